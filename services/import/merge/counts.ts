import type { Session } from '@/services/database/database';
import { RECORDS } from '@/services/records/registry';
import { COLLECTIONS } from '@/types/import-link';
import type { TimeRange } from '@/types/model';
import type { Pace } from '@/utils/pace';

import { type Finding, RECORD_TYPES, type RecordType } from '../findings';
import type { Incoming } from '../incoming';
import type { Counts, ImportPreview, Tally } from '../preview';
import { byRecordType } from '../tally';
import type { Decisions } from './decisions';

const MEMBERS_WHERE: Partial<Record<RecordType, string>> = {
  members: 'NOT is_custom_front',
  customFronts: 'is_custom_front',
  photos: 'photo_uri IS NOT NULL',
};

/** How many records of each type are here now. */
export async function countHere(session: Session): Promise<Tally> {
  const selects = RECORD_TYPES.map((type) => {
    const table = type === 'customFronts' || type === 'photos' ? 'members' : RECORDS[type].table;
    const where = MEMBERS_WHERE[type];
    return `(SELECT count(*) FROM "${table}"${where ? ` WHERE ${where}` : ''})`;
  });
  const [row] = await session.rows<number[]>(`SELECT ${selects.join(', ')}`);
  return byRecordType((type) => row?.[RECORD_TYPES.indexOf(type)] ?? 0);
}

export function countOutcomes(
  incoming: Incoming,
  { matches, front, photos }: Decisions,
  findings: Finding[],
): ImportPreview['counts'] {
  const counts = byRecordType<Counts>(() => ({
    new: 0,
    alreadyHere: 0,
    deletedHere: 0,
    leftOut: 0,
    skipped: 0,
    notBroughtOver: 0,
  }));
  for (const collection of COLLECTIONS) {
    const { ids } = matches[collection];
    for (let index = 0; index < ids.length; index++) {
      const isCustomFront = collection === 'members' && incoming.members[index]?.isCustomFront;
      const count = isCustomFront ? counts.customFronts : counts[collection];
      if (ids[index] === null) count.new++;
      else count.alreadyHere++;
    }
  }
  counts.frontEntries.new -= front.dropped.size;
  counts.photos.new = photos.toStore.size;
  counts.photos.alreadyHere = photos.alreadyHere;
  for (const { kind, type, count } of findings) {
    if (type && (kind === 'skipped' || kind === 'notBroughtOver')) counts[type][kind] += count;
  }
  return counts;
}

/** From the earliest front or writing in the file to the latest. */
export async function findSpan(incoming: Incoming, pace: Pace): Promise<TimeRange | null> {
  let from = Infinity;
  let to = -Infinity;
  const see = (start: number, end: number): void => {
    if (start < from) from = start;
    if (end > to) to = end;
  };
  await pace.each(incoming.frontEntries, ({ startAt, endAt }) => see(startAt, endAt ?? startAt));
  for (const collection of ['notes', 'chatMessages', 'journalEntries', 'polls'] as const) {
    await pace.each<{ createdAt: number }>(incoming[collection], ({ createdAt }) =>
      see(createdAt, createdAt),
    );
  }
  return from <= to ? { from, to } : null;
}
