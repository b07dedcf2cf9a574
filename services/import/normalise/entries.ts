import { MAX_LENGTH } from '@/constants/limits';
import { type LongList, toChange } from '@/utils/packed-list';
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
async function endEarlierOpenEntries(
  { findings, pace }: Job,
  pending: LongList<PendingEntry>,
): Promise<LongList<PendingEntry>> {
  const openOf = new Map<number, number>();
  let emptied = 0;
  await pace.each(pending, (entry, index) => {
    if (entry.endAt !== null) return;
    const place = openOf.get(entry.member);
    openOf.set(entry.member, index);
    if (place === undefined) return;
    const earlier = toChange(pending, place);
    earlier.endAt = entry.startAt;
    if (earlier.startAt === entry.startAt) emptied++;
    else findings.repaired('frontEntries', 'importing.repaired.secondOpen');
  });
  findings.skipped('frontEntries', 'importing.skipped.noLength', emptied);
  return emptied > 0 ? [...pending].filter(({ startAt, endAt }) => startAt !== endAt) : pending;
}

function cutStatus({ findings }: Job, entry: PendingEntry, status: string): void {
  entry.status = fitted(status, MAX_LENGTH.status);
  if (entry.status === status) return;
  entry.notes = joinParagraphs([status, entry.notes]);
  findings.repaired('frontEntries', 'importing.repaired.statusCut');
}

async function settleRolesAndStatuses(job: Job, entries: LongList<PendingEntry>): Promise<void> {
  let primaryUntil = -Infinity;
  await job.pace.each(entries, ({ startAt, endAt, isPrimary: stated, status }, index) => {
    const isPrimary = stated ?? startAt >= primaryUntil;
    if (stated === null) toChange(entries, index).isPrimary = isPrimary;
    if (isPrimary && (endAt ?? Infinity) > primaryUntil) primaryUntil = endAt ?? Infinity;
    if (status !== null && status.length > MAX_LENGTH.status) {
      cutStatus(job, toChange(entries, index), status);
    }
  });
}

/** The file's front history, oldest first, and the comments that found no entry to go on. */
export async function normaliseEntries(
  job: Job,
  roster: Roster,
): Promise<{ entries: LongList<IncomingEntry>; looseComments: SourceJournalEntry[] }> {
  const pending = new PendingEntries(job.data);
  await addSwitchLog(job, roster, pending);
  await addIntervals(job, roster, pending);
  const entries = pending.areTidy
    ? pending.all
    : await endEarlierOpenEntries(
        job,
        await sortByTime(pending.all, ({ startAt }) => startAt, job.pace),
      );
  const looseComments = await addComments(job, pending, entries);
  // What comes of a log of switches has its role already, and no status.
  if (job.data.intervals.length > 0) await settleRolesAndStatuses(job, entries);
  // Every flag is decided by now, and a copy of each entry would only cost memory.
  return { entries: entries as LongList<IncomingEntry>, looseComments };
}
