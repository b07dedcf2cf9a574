/** Who is fronting stays as it is here, unless the user says that the file is right. */
import type { Instant } from '@/types/model';
import { addToGroup } from '@/utils/group-by';

import { changeEntry, type EntryHere } from './entry-here';
import { type HistoryMerge, personOf, runningHere, stays } from './history-merge';
import { endIfNotRunning, timeSettled } from './running-ends';
import { ALLOWANCE, apart, runsMeeting } from './spans';
import type { FrontQuestion } from '../../preview';

/** Where the file first shows the member not fronting. Null if it knows of nothing later. */
function endInFile({ file }: HistoryMerge, { person, from }: EntryHere): Instant | null {
  const runs = file.runsOf(person);
  const [nearest] = runsMeeting({ from, to: from + ALLOWANCE + 1 }, runs).sort(
    (a, b) => apart(a.from, from) - apart(b.from, from),
  );
  if (nearest) return nearest.to;
  const next = file.switchAfter(from);
  if (next === Infinity) return null;
  return runsMeeting({ from: next, to: next + 1 }, runs)[0]?.to ?? next;
}

export const isDisputed = ({ to, endByFile }: EntryHere): boolean =>
  to === Infinity && endByFile !== null && endByFile < Infinity;

export function askAboutFront(merge: HistoryMerge): FrontQuestion | null {
  const { incoming, lists, names, brought, runningInFile } = merge;
  const running = runningHere(merge).sort((a, b) => a.from - b.from);
  const here = running.map((ours) => {
    const end = (ours.endByFile = endInFile(merge, ours));
    const until = isDisputed(ours) ? end : null;
    // Where the file goes on in another role, ours ends with its own entry and the rest comes over.
    const isOwn = ours.claimedBy !== null && brought.get(ours.claimedBy)?.includes(ours);
    const ownEnd = isOwn ? incoming.frontEntries.at(ours.claimedBy!)!.endAt : null;
    if (until !== null && ownEnd !== null && ownEnd > ours.from)
      ours.endByFile = Math.min(until, ownEnd);
    return { name: names.get(ours.person)!, since: ours.from, until };
  });
  if (!running.some(isDisputed)) return null;

  const fronting = new Set(running.map(({ person }) => person));
  const endFor = endIfNotRunning(merge);
  const inFile = runningInFile
    .filter(
      (index) => lists.frontEntries.willBeHere(index) && !fronting.has(personOf(merge, index)),
    )
    .map((index) => {
      const end = endFor(index);
      const comesOver = lists.frontEntries.isNew(index) && end > timeSettled(merge, index);
      const since = incoming.frontEntries.at(index)!.startAt;
      return {
        name: names.get(personOf(merge, index))!,
        since,
        untilIfKept: comesOver ? end : null,
      };
    });
  return { here, inFile };
}

/** Ends ours where the file says, and lets the file's run even if they were ended here. */
export function takeFilesFront(merge: HistoryMerge): void {
  const { lists, freed, wanted, runningInFile } = merge;
  for (const ours of runningHere(merge).filter(isDisputed)) {
    addToGroup(freed, ours.person, { from: ours.endByFile!, to: Infinity });
    changeEntry(ours, { to: ours.endByFile! });
  }
  for (const index of runningInFile) {
    const runsHere = merge.brought.get(index)?.some((ours) => ours.to === Infinity && stays(ours));
    if (lists.frontEntries.fates[index] !== 'alreadyHere' || runsHere) continue;
    addToGroup(wanted, index, { from: timeSettled(merge, index), to: Infinity });
  }
}
