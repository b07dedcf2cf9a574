import { MAX_LENGTH } from '@/constants/limits';
import { sortByTime } from '@/utils/sort-by-time';

import type { IncomingEntry } from '../incoming';
import type { SourceJournalEntry } from '../source-data';
import { joinParagraphs } from '../values';
import { addComments } from './comments';
import { type Draft, Drafts } from './drafts';
import { addIntervals } from './intervals';
import type { Job } from './job';
import type { Roster } from './roster';
import { addSwitchLog } from './switch-log';
import { fitted } from './text';

/** Of one member's two open entries, the earlier ends where the later starts. */
function endEarlierOpenEntries({ findings }: Job, drafts: Draft[]): Draft[] {
  const openOf = new Map<number, Draft>();
  let emptied = 0;
  for (const draft of drafts.filter(({ endAt }) => endAt === null)) {
    const earlier = openOf.get(draft.member);
    openOf.set(draft.member, draft);
    if (!earlier) continue;
    earlier.endAt = draft.startAt;
    if (earlier.startAt === draft.startAt) emptied++;
    else findings.repaired('frontEntries', 'importing.repaired.secondOpen');
  }
  findings.skipped('frontEntries', 'importing.skipped.noLength', emptied);
  return emptied > 0 ? drafts.filter(({ startAt, endAt }) => startAt !== endAt) : drafts;
}

function cutStatus({ findings }: Job, draft: Draft, status: string): void {
  draft.status = fitted(status, MAX_LENGTH.status);
  if (draft.status === status) return;
  draft.notes = joinParagraphs([status, draft.notes]);
  findings.repaired('frontEntries', 'importing.repaired.statusCut');
}

/** The file's front history, oldest first, and the comments that found no entry to go on. */
export async function normaliseEntries(
  job: Job,
  roster: Roster,
): Promise<{ entries: IncomingEntry[]; looseComments: SourceJournalEntry[] }> {
  const drafts = new Drafts(job.data);
  await addSwitchLog(job, roster, drafts);
  await addIntervals(job, roster, drafts);
  const sorted = await sortByTime(drafts.all, ({ startAt }) => startAt, job.pace);
  const entries = endEarlierOpenEntries(job, sorted);
  const looseComments = await addComments(job, drafts, entries);

  let primaryUntil = -Infinity;
  await job.pace.each(entries, (draft) => {
    draft.isPrimary ??= draft.startAt >= primaryUntil;
    if (draft.isPrimary) primaryUntil = Math.max(primaryUntil, draft.endAt ?? Infinity);
    if (draft.status !== null && draft.status.length > MAX_LENGTH.status) {
      cutStatus(job, draft, draft.status);
    }
  });
  // Every flag is decided by now, and a copy of each entry would only cost memory.
  return { entries: entries as IncomingEntry[], looseComments };
}
