import type { Instant } from '@/types/model';
import { firstIndexWhere } from '@/utils/first-index';

import type { SourceInterval } from '../source-data';
import type { Job } from './job';
import { KeyMaker } from './keys';
import { type PendingEntries, entryKey } from './pending-entries';
import type { Roster } from './roster';
import { longText, shortText } from './text';

type Fault = 'frontOfNobody' | 'noStart' | 'futureStart' | 'noEnd' | 'noLength';

/** Answers "when is the next later start?", sorting the starts only if it is ever asked. */
function nextStartFinder(
  intervals: Iterable<SourceInterval>,
  now: Instant,
): (after: Instant) => Instant | null {
  let starts: Float64Array | undefined;
  return (after) => {
    starts ??= Float64Array.from(intervals, ({ start }) => start ?? 0).sort();
    const next = starts[firstIndexWhere(starts, (start) => start > after)];
    return next === undefined || next > now ? null : next;
  };
}

/** Turns the file's intervals into entries, skipping those that cannot be stored. */
export async function addIntervals(
  job: Job,
  roster: Roster,
  pending: PendingEntries,
): Promise<void> {
  const { data, findings, pace, now, fileTime } = job;
  const nextStart = nextStartFinder(data.intervals, now);
  const keys = new KeyMaker<SourceInterval>(
    job,
    'frontEntries',
    data.intervals,
    ({ member, start }) => entryKey(roster.keyAt(roster.findNamed(member)), start),
  );
  if (data.intervals.length > 0) await pace.each(pending.all, ({ key }) => keys.reserve(key));
  const skip = (fault: Fault): void =>
    findings.skipped('frontEntries', `importing.skipped.${fault}`);

  await pace.each(data.intervals, (interval, index) => {
    const { start, end } = interval;
    if (!interval.member) return skip('frontOfNobody');
    if (start === null) return skip('noStart');
    if (start > now) return skip('futureStart');
    if (end === null) return skip('noEnd');

    let endAt = end === 'open' ? null : end === 'next-start' ? nextStart(start) : end;
    const endsInFuture = endAt !== null && endAt > now;
    // Time that has not passed would otherwise be counted as time at the front.
    if (endsInFuture) endAt = fileTime > start ? fileTime : now;
    if (endAt !== null && endAt <= start) return skip('noLength');

    const member = roster.findOrPlaceholder(interval.member);
    const key = keys.keyFor(interval, index);
    if (key === null) return;
    if (endsInFuture) findings.repaired('frontEntries', 'importing.repaired.futureEnd');
    pending.add(
      {
        key,
        member,
        startAt: start,
        endAt,
        isPrimary: interval.primary ?? null,
        status: shortText(interval.status),
        notes: longText(interval.notes),
      },
      interval.row ?? interval.id,
    );
  });
}
