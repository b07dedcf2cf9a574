/** What is known about the end of a front that is running in the file. */
import { DAY } from '@/constants/time';
import type { Instant } from '@/types/model';

import { type HistoryMerge, stays } from './history-merge';
import { ALLOWANCE } from './spans';

/** For this long after its time, a file is taken to know who is fronting. */
export const FRESH_FOR = 2 * DAY;
/** An entry that had run this long when others began was more likely never closed. */
const FORGOTTEN_AFTER = 7 * DAY;

/** Up to when the entry has come over already, so that no answer may end it earlier. */
export function timeSettled({ incoming, lists, brought }: HistoryMerge, index: number): Instant {
  const ends = (brought.get(index) ?? []).map(({ to }) => to).filter(Number.isFinite);
  const guess = lists.frontEntries.linkAt(index)?.guessedEnd ?? -Infinity;
  return Math.max(incoming.frontEntries.at(index)!.startAt, guess, ...ends);
}

/** The first switch here that is later than all that the file knows of, or Infinity. */
export function firstLaterSwitchHere({ here, file }: HistoryMerge): Instant {
  const known = file.lastSwitch + ALLOWANCE;
  let first = Infinity;
  for (const entry of here.values()) {
    if (!stays(entry)) continue;
    // The end of what this source brought may be a guess, and no switch.
    const time = entry.from > known || entry.isSameSource ? entry.from : entry.to;
    if (time > known && time < first) first = time;
  }
  return first;
}

/** Gives the likeliest end of a running entry, for when it is not to run on. */
export function endIfNotRunning(merge: HistoryMerge): (index: number) => Instant {
  const { frontEntries, fileTime, isSwitchLog, isUndated } = merge.incoming;
  const laterSwitch = firstLaterSwitchHere(merge);
  return (index) => {
    const { startAt } = frontEntries.at(index)!;
    // Such a file's time is only its last switch, which says nothing of how long that front lasted.
    const endsAtLastSwitch = isUndated && (isSwitchLog || startAt >= fileTime);
    const latest =
      endsAtLastSwitch && laterSwitch - fileTime < FRESH_FOR
        ? laterSwitch
        : Math.min(fileTime, laterSwitch);
    // Each switch of a log says again who is fronting, so nothing there is left open by mistake.
    const isForgotten = !isSwitchLog && fileTime - startAt > FORGOTTEN_AFTER;
    return isForgotten ? Math.min(latest, merge.file.startAfter(startAt)) : latest;
  };
}
