import { MAX_LENGTH } from '@/constants/limits';
import { sortByTime } from '@/utils/sort-by-time';

import type { IncomingEntry } from '../incoming';
import type { SourceJournalEntry } from '../source-data';
import { joinParagraphs } from '../values';
import { addComments } from './comments';
import { addIntervals } from './intervals';
import type { Job } from './job';
import { type PendingEntry, PendingEntries } from './pending-entries';
import type { Roster } from './roster';
import { addSwitchLog } from './switch-log';
import { fitted } from './text';

/** Of one member's two open entries, the earlier ends where the later starts. */
function endEarlierOpenEntries({ findings }: Job, pending: PendingEntry[]): PendingEntry[] {
  const openOf = new Map<number, PendingEntry>();
  let emptied = 0;
  for (const entry of pending.filter(({ endAt }) => endAt === null)) {
    const earlier = openOf.get(entry.member);
    openOf.set(entry.member, entry);
    if (!earlier) continue;
    earlier.endAt = entry.startAt;
    if (earlier.startAt === entry.startAt) emptied++;
    else findings.repaired('frontEntries', 'importing.repaired.secondOpen');
  }
  findings.skipped('frontEntries', 'importing.skipped.noLength', emptied);
  return emptied > 0 ? pending.filter(({ startAt, endAt }) => startAt !== endAt) : pending;
}

function cutStatus({ findings }: Job, entry: PendingEntry, status: string): void {
  entry.status = fitted(status, MAX_LENGTH.status);
  if (entry.status === status) return;
  entry.notes = joinParagraphs([status, entry.notes]);
  findings.repaired('frontEntries', 'importing.repaired.statusCut');
}

/** The file's front history, oldest first, and the comments that found no entry to go on. */
export async function normaliseEntries(
  job: Job,
  roster: Roster,
): Promise<{ entries: IncomingEntry[]; looseComments: SourceJournalEntry[] }> {
  const pending = new PendingEntries(job.data);
  await addSwitchLog(job, roster, pending);
  await addIntervals(job, roster, pending);
  const sorted = await sortByTime(pending.all, ({ startAt }) => startAt, job.pace);
  const entries = endEarlierOpenEntries(job, sorted);
  const looseComments = await addComments(job, pending, entries);

  let primaryUntil = -Infinity;
  await job.pace.each(entries, (entry) => {
    entry.isPrimary ??= entry.startAt >= primaryUntil;
    if (entry.isPrimary) primaryUntil = Math.max(primaryUntil, entry.endAt ?? Infinity);
    if (entry.status !== null && entry.status.length > MAX_LENGTH.status) {
      cutStatus(job, entry, entry.status);
    }
  });
  // Every flag is decided by now, and a copy of each entry would only cost memory.
  return { entries: entries as IncomingEntry[], looseComments };
}
