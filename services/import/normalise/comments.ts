import type { LongList } from '@/utils/packed-list';
import { sortByTime } from '@/utils/sort-by-time';

import type { SourceJournalEntry } from '../source-data';
import type { Job } from './job';
import type { PendingEntry, PendingEntries } from './pending-entries';
import { longText } from './text';

const byTime = ({ time }: { time?: number | null }): number => time ?? 0;

/**
 * Puts the file's comments on `entries`, which are in order of start. Gives back, as journal
 * entries, those that are to be kept although nobody was fronting.
 */
export async function addComments(
  { data, findings, pace }: Job,
  pending: PendingEntries,
  entries: LongList<PendingEntry>,
): Promise<SourceJournalEntry[]> {
  const report = (): void => findings.skipped(null, 'importing.skipped.commentOfNothing');

  await pace.each(await sortByTime(data.comments, byTime, pace), (comment) => {
    const text = longText(comment.text);
    if (text === null) return;
    const ofRow = pending.ofRow.get(comment.row) ?? [];
    const kept = ofRow.filter(({ startAt, endAt }) => startAt !== endAt);
    if (kept.length > 0) pending.addToNotes(kept, text);
    else report();
  });

  const journal: SourceJournalEntry[] = [];
  let running: PendingEntry[] = [];
  let next = 0;
  await pace.each(await sortByTime(data.timedComments, byTime, pace), (comment) => {
    const text = longText(comment.text);
    if (text === null) return;
    const time = byTime(comment);
    while (next < entries.length && entries.at(next)!.startAt <= time)
      running.push(entries.at(next++)!);
    running = running.filter(({ endAt }) => endAt === null || endAt > time);

    if (running.length > 0) {
      pending.addToNotes(
        comment.reach === 'all-running' ? running : running.slice(0, 1),
        longText(comment.signedText) ?? text,
      );
    } else if (comment.otherwise === 'journal') {
      const id = comment.id && `comment:${comment.id}`;
      journal.push({ id, member: comment.author, body: text, createdAt: comment.time });
    } else {
      report();
    }
  });
  return journal;
}
