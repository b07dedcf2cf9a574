import type { Instant } from '@/types/model';
import type { Pace } from '@/utils/pace';

import type { SourceData } from '../source-data';

/** When the file was exported, or else the latest time in it. Never later than now. */
export async function findFileTime(data: SourceData, now: Instant, pace: Pace): Promise<Instant> {
  if (data.exportedAt !== null) return Math.min(data.exportedAt, now);

  let latest = 0;
  const see = (time: unknown): void => {
    if (typeof time === 'number' && time > latest && time <= now) latest = time;
  };
  await pace.each(data.intervals, ({ start, end }) => {
    see(start);
    see(end);
  });
  await pace.each(data.switches, ({ at }) => see(at));
  for (const comments of [data.comments, data.timedComments]) {
    await pace.each<{ time?: Instant | null }>(comments, ({ time }) => see(time));
  }
  for (const records of [data.members, data.notes, data.messages, data.journal, data.polls]) {
    await pace.each<Partial<Record<'createdAt' | 'updatedAt' | 'editedAt', Instant | null>>>(
      records,
      (record) => {
        see(record.createdAt);
        see(record.updatedAt ?? record.editedAt);
      },
    );
  }
  return latest || now;
}
