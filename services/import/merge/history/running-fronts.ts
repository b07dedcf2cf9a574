/** The fronts that are running in the file and not here. Each is asked about by itself. */
import type { Instant } from '@/types/model';
import { firstIndexWhere } from '@/utils/first-index';

import { type HistoryMerge, personOf, runningHere, stays, timeHereNow } from './history-merge';
import { endIfNotRunning, firstLaterSwitchHere, FRESH_FOR, timeSettled } from './running-ends';
import { ALLOWANCE, spanOf } from './spans';
import type { RunningAnswer } from '../../choices';
import type { RunningFront, RunningOption } from '../../preview';
import { NO_RECORD } from '../links';

/** A front that an earlier import of this file left out can still be had, but only by an answer. */
function offerLeftOutAgain({
  lists,
  standing,
  runningInFile,
  wanted,
  incoming,
}: HistoryMerge): Set<number> {
  const leftOut = runningInFile.filter((index) => {
    const { fates } = lists.frontEntries;
    return (
      standing.isLatest &&
      fates[index] === 'alreadyHere' &&
      lists.frontEntries.linkAt(index)?.recordId === NO_RECORD &&
      !wanted.has(index)
    );
  });
  for (const index of leftOut) wanted.set(index, [spanOf(incoming.frontEntries.at(index)!)]);
  return new Set(leftOut);
}

/** Those that would bring time, other than to a front here that is only being written anew. */
function findAsked(merge: HistoryMerge): number[] {
  const { incoming, lists, here, wanted } = merge;
  const rewritten = [...here.values()].filter(
    (ours) => !stays(ours) && ours.endByFile === Infinity,
  );
  const goingOn = new Set(rewritten.map(({ person }) => person));
  const timeOf = timeHereNow(merge);
  return merge.runningInFile.filter((index) => {
    const person = personOf(merge, index);
    const spans = lists.frontEntries.isNew(index)
      ? [spanOf(incoming.frontEntries.at(index)!)]
      : wanted.get(index);
    const brings = spans?.some(
      (span) => span.to === Infinity && timeOf(person).missingOf(span).length > 0,
    );
    return brings && !goingOn.has(person);
  });
}

/** Gives, for each entry, whether "still fronting" is on offer and whether it is preselected. */
function createRunningRule(
  merge: HistoryMerge,
  takesFile: boolean,
): (index: number) => 'no' | 'offered' | 'preselected' {
  const { incoming, choices, now, file } = merge;
  const fronting = runningHere(merge);
  const since = new Map(fronting.map(({ person, from }) => [person, from]));
  const isAgreed = fronting.every(({ endByFile }) => endByFile === Infinity);
  const isFresh = choices.running
    ? choices.running === 'keep'
    : now - incoming.fileTime < FRESH_FOR;
  // An undated log may be from today however old its last switch, so the user's word decides.
  const isVouchedFor =
    takesFile && choices.running === null && incoming.isUndated && incoming.isSwitchLog;
  const laterSwitch = firstLaterSwitchHere(merge);
  const likeliestEnd = endIfNotRunning(merge);
  const knowsOurFront =
    isAgreed &&
    fronting.length > 0 &&
    fronting.every(({ from }) => from <= file.lastSwitch + ALLOWANCE);

  return (index) => {
    const runsHereSince = since.get(personOf(merge, index));
    if (runsHereSince !== undefined) {
      // The file's front leads into theirs here, unless much time or another switch lies between.
      const leadsIn = laterSwitch >= runsHereSince && runsHereSince - incoming.fileTime < FRESH_FOR;
      return leadsIn ? 'preselected' : 'offered';
    }
    if (!takesFile && !isAgreed) return 'no';
    const isConfirmed = isVouchedFor && likeliestEnd(index) >= incoming.fileTime;
    return (isFresh || isConfirmed) && (knowsOurFront || laterSwitch === Infinity)
      ? 'preselected'
      : 'offered';
  };
}

/** Settles where each ends, by the user's answers or else the preselection. */
export function askAboutRunningFronts(merge: HistoryMerge, takesFile: boolean): RunningFront[] {
  const { incoming, choices, now, file, here, runningEnds, names } = merge;
  const leftOutBefore = offerLeftOutAgain(merge);
  const asked = findAsked(merge);
  if (asked.length === 0) return [];
  const mayRun = createRunningRule(merge, takesFile);
  const likeliestEnd = endIfNotRunning(merge);
  const startsHere = Float64Array.from([...here.values()].filter(stays), ({ from }) => from).sort();

  return asked.map((index) => {
    const { member, startAt } = incoming.frontEntries.at(index)!;
    const option = (answer: RunningAnswer, end: Instant): RunningOption => {
      if (end === Infinity) return { answer, endAt: null, lengthMs: now - startAt };
      const endAt = Math.max(Math.min(end, now), timeSettled(merge, index));
      return { answer, endAt, lengthMs: endAt - startAt };
    };
    const nextHere =
      startsHere[firstIndexWhere(startsHere, (start) => start > startAt + ALLOWANCE)];
    const nextFront = Math.min(file.startAfter(startAt), nextHere ?? Infinity);
    const options = [
      ...(mayRun(index) === 'no' ? [] : [option('still', Infinity)]),
      option('file-time', incoming.fileTime),
      ...(nextFront < Infinity ? [option('next-front', nextFront)] : []),
    ];

    const likelyEnd = mayRun(index) === 'preselected' ? Infinity : likeliestEnd(index);
    const end = leftOutBefore.has(index) ? startAt : likelyEnd;
    const preselected =
      options.find(({ endAt }) => endAt === option(end, end).endAt) ?? option(end, end);
    const given = choices.runningAnswers[index];
    const answered =
      typeof given === 'number'
        ? option(given, given)
        : options.find(({ answer }) => answer === given);
    const chosen = answered ?? preselected;
    runningEnds.set(index, chosen.endAt ?? Infinity);
    const name = names.get(personOf(merge, index))!;
    return { index, name, color: incoming.members[member]!.color, since: startAt, options, chosen };
  });
}
