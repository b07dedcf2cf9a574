/** Whether what comes over is primary or a co-front. */
import type { TimeRange } from '@/types/model';

import { changeEntry, type EntryHere } from './entry-here';
import { type HistoryMerge, stays } from './history-merge';
import { ALLOWANCE, isWithin, runsMeeting, spanOf, subtract, toRuns } from './spans';

export type Roles = {
  /** Whether some entry's role is not the one that it was read with. */
  areReworked: boolean;
  isPrimary(index: number, span: TimeRange): boolean;
};

/**
 * Where a file has no roles, an entry was read as a co-front if a primary one was running, and one
 * that was never closed ran for ever. Gives the entries whose role changes now that it has an end.
 */
async function reworkInferredRoles({
  incoming,
  lists,
  runningInFile,
  runningEnds,
  wanted,
  pace,
}: HistoryMerge): Promise<Set<number>> {
  const endOf = (index: number): number =>
    runningEnds.get(index) ??
    (wanted.has(index) ? null : lists.frontEntries.linkAt(index)?.guessedEnd) ??
    Infinity;
  const changed = new Set<number>();
  if (!incoming.lacksRoles || runningInFile.every((index) => endOf(index) === Infinity))
    return changed;

  let primaryUntil = -Infinity;
  await pace.each(incoming.frontEntries, ({ startAt, endAt, isPrimary }, index) => {
    const isFirst = startAt >= primaryUntil;
    if (isFirst) primaryUntil = endAt ?? endOf(index);
    if (isFirst !== isPrimary) changed.add(index);
  });
  return changed;
}

/** The time that the user's answers change, in which earlier imports' roles no longer hold. */
function timeReopened({ freed, wanted, choices }: HistoryMerge): TimeRange[] {
  return toRuns(
    [...freed.values(), ...(choices.differences === 'all' ? wanted.values() : [])].flat(),
  );
}

export async function settleRoles(merge: HistoryMerge): Promise<Roles> {
  const { incoming, here, brought, taken, choices } = merge;
  const reworked = await reworkInferredRoles(merge);
  const isPrimaryInFile = (index: number): boolean =>
    incoming.frontEntries.at(index)!.isPrimary !== reworked.has(index);
  // A file may name several as primary, and does not contradict itself by that.
  const isAsInFile = (ours: EntryHere): boolean =>
    ours.isSameSource &&
    ours.claimedBy !== null &&
    isWithin(ours, spanOf(incoming.frontEntries.at(ours.claimedBy)!));

  const reopened = timeReopened(merge);
  const open = reopened.length === 0 ? [] : [...brought.values()].flat();
  const rejudged = open.filter(
    (ours) => stays(ours) && isAsInFile(ours) && runsMeeting(ours, reopened).length > 0,
  );
  for (const ours of choices.differences === 'all' ? rejudged : []) {
    if (ours.isPrimary && !isPrimaryInFile(ours.claimedBy!))
      changeEntry(ours, { isPrimary: false });
  }

  const others = toRuns(
    [...here.values()].filter(
      (ours) =>
        ours.isPrimary && stays(ours) && !(isAsInFile(ours) && isPrimaryInFile(ours.claimedBy!)),
    ),
  );
  // Nor does a second primary run on beside one that is running here.
  const isTakenByOther = ({ from, to }: TimeRange): boolean =>
    (to === Infinity && others.at(-1)!.to === Infinity) ||
    subtract({ from, to: from + ALLOWANCE + 1 }, others).length === 0;
  const isPrimary = (index: number, span: TimeRange): boolean =>
    isPrimaryInFile(index) && (others.length === 0 || taken.has(index) || !isTakenByOther(span));
  for (const ours of rejudged) {
    if (!ours.isPrimary && isPrimary(ours.claimedBy!, ours)) changeEntry(ours, { isPrimary: true });
  }
  return { areReworked: reworked.size > 0, isPrimary };
}
