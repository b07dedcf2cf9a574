/**
 * Like `findIndex`, by binary search, for a list in which the items that pass `test` all come
 * after those that fail it. Gives the list's length if none passes.
 */
export function firstIndexWhere<T>(items: ArrayLike<T>, test: (item: T) => boolean): number {
  let low = 0;
  for (let high = items.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (test(items[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}
