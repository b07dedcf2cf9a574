import type { Pace } from './pace';
import type { LongList } from './packed-list';

/**
 * Earliest first; ties keep their order. It is a merge sort so that it can pause: the built-in sort
 * of a long history would freeze the screen. A list that is in order already is given back as it is.
 */
export async function sortByTime<T, List extends LongList<T> = T[]>(
  items: List & LongList<T>,
  timeOf: (item: T) => number,
  pace: Pace,
): Promise<List | T[]> {
  const { length } = items;
  const times = new Float64Array(length);
  let inOrder = true;
  await pace.each<T>(items, (item, index) => {
    times[index] = timeOf(item);
    if (index > 0 && times[index]! < times[index - 1]!) inOrder = false;
  });
  if (inOrder) return items;

  let order = new Uint32Array(length).map((_, index) => index);
  let merged = new Uint32Array(length);
  for (let run = 1; run < length; run *= 2) {
    for (let start = 0; start < length; start += 2 * run) {
      const middle = Math.min(start + run, length);
      const end = Math.min(middle + run, length);
      for (let left = start, right = middle, at = start; at < end; at++) {
        const takeLeft =
          right === end || (left < middle && times[order[left]!]! <= times[order[right]!]!);
        merged[at] = order[takeLeft ? left++ : right++]!;
      }
    }
    [order, merged] = [merged, order];
    await pace.breathe();
  }
  return pace.map(items, (_, index) => items.at(order[index]!) as T);
}
