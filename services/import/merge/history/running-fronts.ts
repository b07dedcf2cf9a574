/** The fronts that are running in the file and not here. Each is asked about by itself. */
import { DAY } from '@/constants/time';
import type { Instant } from '@/types/model';
import { firstIndexWhere } from '@/utils/first-index';

import { type HistoryMerge, personOf, runningHere, stays } from './history-merge';
import { ALLOWANCE } from './spans';
import type { RunningAnswer } from '../../choices';
import type { RunningFront, RunningOption } from '../../preview';

/** A file older than this is not taken to know who is fronting now. */
const FRESH_FOR = 2 * DAY;
/** An entry that had run this long when others began was more likely never closed. */
const FORGOTTEN_AFTER = 7 * DAY;

/** Up to when the entry has come over already, so that no answer may end it earlier. */
export function timeSettled({ incoming, lists, brought }: HistoryMerge, index: number): Instant {
  const ends = (brought.get(index) ?? []).map(({ to }) => to).filter(Number.isFinite);
  const guess = lists.frontEntries.links[index]?.guessedEnd ?? -Infinity;
  return Math.max(incoming.frontEntries[index]!.startAt, guess, ...ends);
}

/** The first switch here that is later than all that the file knows of. */
function firstLaterSwitchHere({ here, file }: HistoryMerge): Instant {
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
  const { frontEntries, fileTime, isSwitchLog } = merge.incoming;
  const latest = Math.min(fileTime, firstLaterSwitchHere(merge));
  return (index) => {
    const { startAt } = frontEntries[index]!;
    // Each switch of a log says again who is fronting, so nothing there is left open by mistake.
    const isForgotten = !isSwitchLog && fileTime - startAt > FORGOTTEN_AFTER;
    return isForgotten ? Math.min(latest, merge.file.startAfter(startAt)) : latest;
  };
}

function prefersRunning(merge: HistoryMerge, isAnyoneFronting: boolean): boolean {
  const { choices, incoming, now } = merge;
  const isFresh = choices.running
    ? choices.running === 'keep'
    : now - incoming.fileTime < FRESH_FOR;
  return isFresh && (isAnyoneFronting || firstLaterSwitchHere(merge) === Infinity);
}

/** Settles where each ends, by the user's answers or else the preselection. */
export function askAboutRunningFronts(merge: HistoryMerge, takesFile: boolean): RunningFront[] {
  const { incoming, lists, choices, now, file, here, wanted, runningEnds, names } = merge;
  const fronting = runningHere(merge);
  const hasRunningEntry = new Set(fronting.map(({ person }) => person));
  // One whose running entry is only being written anew does not stop fronting.
  for (const ours of here.values()) {
    if (!stays(ours) && ours.endByFile === Infinity) hasRunningEntry.add(ours.person);
  }
  const asked = merge.runningInFile.filter((index) => {
    const comesOver =
      lists.frontEntries.isNew(index) || wanted.get(index)?.some(({ to }) => to === Infinity);
    return comesOver && !hasRunningEntry.has(personOf(merge, index));
  });
  if (asked.length === 0) return [];

  const isAgreed = fronting.every(({ endByFile }) => endByFile === Infinity);
  const canRun = takesFile || isAgreed;
  const runsUnasked = canRun && prefersRunning(merge, isAgreed && fronting.length > 0);
  const likeliestEnd = endIfNotRunning(merge);
  const startsHere = Float64Array.from([...here.values()].filter(stays), ({ from }) => from).sort();

  return asked.map((index) => {
    const { member, startAt } = incoming.frontEntries[index]!;
    const option = (answer: RunningAnswer, end: Instant): RunningOption => {
      if (end === Infinity) return { answer, endAt: null, lengthMs: now - startAt };
      const endAt = Math.max(Math.min(end, now), timeSettled(merge, index));
      return { answer, endAt, lengthMs: endAt - startAt };
    };
    const nextHere =
      startsHere[firstIndexWhere(startsHere, (start) => start > startAt + ALLOWANCE)];
    const nextFront = Math.min(file.startAfter(startAt), nextHere ?? Infinity);
    const options = [
      ...(canRun ? [option('still', Infinity)] : []),
      option('file-time', incoming.fileTime),
      ...(nextFront < Infinity ? [option('next-front', nextFront)] : []),
    ];

    const given = choices.runningAnswers[index];
    const end = runsUnasked ? Infinity : likeliestEnd(index);
    const likeliest = option(end, end);
    const chosen =
      (typeof given === 'number'
        ? option(given, given)
        : options.find(({ answer }) => answer === given)) ??
      options.find(({ endAt }) => endAt === likeliest.endAt) ??
      likeliest;
    runningEnds.set(index, chosen.endAt ?? Infinity);
    const { color } = incoming.members[member]!;
    return {
      index,
      name: names.get(personOf(merge, index))!,
      color,
      since: startAt,
      options,
      chosen,
    };
  });
}
