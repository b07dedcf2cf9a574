/** Two apps' entries for one front: the same member, with starts and ends within the allowance. */
import type { TimeRange } from '@/types/model';
import { firstIndexWhere } from '@/utils/first-index';
import { sortByTime } from '@/utils/sort-by-time';

import type { EntryHere } from './entry-here';
import { type HistoryMerge, stays } from './history-merge';
import { ALLOWANCE, apart, spanOf } from './spans';

// However many entries a file crowds into a few minutes, each is weighed against only this many.
const NEIGHBOURS_EACH_SIDE = 8;

export function isSameFront(a: TimeRange, b: TimeRange): boolean {
  return apart(a.from, b.from) <= ALLOWANCE && apart(a.to, b.to) <= ALLOWANCE;
}

/** Matches the file's new entries with unclaimed ones here, nearest first. Gives those matched. */
export async function matchSameFronts(merge: HistoryMerge): Promise<number[]> {
  const { incoming, lists, file, hereOf, pace } = merge;
  const list = lists.frontEntries;
  const matched: number[] = [];
  const pairs: { index: number; ours: EntryHere; distance: number }[] = [];
  function claim(index: number, ours: EntryHere): void {
    if (!list.isNew(index) || ours.claimedBy !== null) return;
    ours.claimedBy = index;
    list.match(index, ours.id);
    matched.push(index);
  }

  for (const [person, entries] of hereOf) {
    const unclaimed = entries.filter(
      (ours) => stays(ours) && ours.claimedBy === null && !ours.isSameSource,
    );
    const free = await sortByTime(unclaimed, ({ from }) => from, pace);
    await pace.each(free.length > 0 ? file.entriesOf(person) : [], (index) => {
      if (!list.isNew(index)) return;
      const span = spanOf(incoming.frontEntries.at(index)!);
      const next = firstIndexWhere(free, ({ from }) => from >= span.from);
      const end = Math.min(next + NEIGHBOURS_EACH_SIDE, free.length);
      for (let at = Math.max(0, next - NEIGHBOURS_EACH_SIDE); at < end; at++) {
        const ours = free[at]!;
        if (ours.from > span.from + ALLOWANCE) break;
        if (ours.from < span.from - ALLOWANCE || !isSameFront(span, ours)) continue;
        const distance = apart(span.from, ours.from) + apart(span.to, ours.to);
        // Equal times are the nearest there are, and by far the most usual.
        if (distance === 0) claim(index, ours);
        else pairs.push({ index, ours, distance });
      }
    });
  }
  await pace.each(await sortByTime(pairs, ({ distance }) => distance, pace), ({ index, ours }) =>
    claim(index, ours),
  );
  return matched;
}
