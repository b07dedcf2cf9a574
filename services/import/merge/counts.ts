import type { Session } from '@/services/database/database';
import { RECORDS } from '@/services/records/registry';
import { COLLECTIONS } from '@/types/import-link';
import type { TimeRange } from '@/types/model';
import type { Pace } from '@/utils/pace';

import { byRecordType, RECORD_TYPES, type RecordType } from '../findings';
import type { Incoming } from '../incoming';
import type { CountByType, Counts, ImportPreview } from '../preview';
import type { HistoryPlan } from './history';
import type { PhotoPlan } from './photos';
import type { Planning } from './planning';

const MEMBERS_WHERE: Partial<Record<RecordType, string>> = {
  members: 'NOT is_custom_front',
  customFronts: 'is_custom_front',
  photos: 'photo_uri IS NOT NULL',
};

/** How many records of each type are here now. */
export async function countHere(session: Session): Promise<CountByType> {
  const selects = RECORD_TYPES.map((type) => {
    const table = type === 'customFronts' || type === 'photos' ? 'members' : RECORDS[type].table;
    const where = MEMBERS_WHERE[type];
    return `(SELECT count(*) FROM "${table}"${where ? ` WHERE ${where}` : ''})`;
  });
  const [row] = await session.rows<number[]>(`SELECT ${selects.join(', ')}`);
  return byRecordType((type) => row?.[RECORD_TYPES.indexOf(type)] ?? 0);
}

/** Of two members who are one profile here, only the first one's vote in a poll comes over. */
export function reportSharedVotes({ incoming, lists, findings }: Planning): void {
  incoming.polls.forEach(({ votes }, index) => {
    const voters = new Set(votes.map(({ member }) => lists.members.targetOf(member)));
    if (lists.polls.isNew(index))
      findings.skipped(null, 'importing.skipped.extraVote', votes.length - voters.size);
  });
}

/** `new` is what will be written, so an entry that comes over in two pieces counts twice. */
export function countOutcomes(
  { incoming, lists, findings }: Planning,
  history: HistoryPlan,
  photos: PhotoPlan,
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
    lists[collection].fates.forEach((fate, index) => {
      const isCustomFront = collection === 'members' && incoming.members[index]!.isCustomFront;
      // What is skipped is counted with its reason, below.
      if (fate !== 'skipped') counts[isCustomFront ? 'customFronts' : collection][fate]++;
    });
  }
  counts.frontEntries.new += history.addedEntries;
  counts.frontEntries.alreadyHere -= history.entriesAdding;
  Object.assign(counts.photos, {
    new: photos.toStore.size,
    alreadyHere: photos.alreadyHere,
    leftOut: photos.leftOut,
  });
  for (const { kind, type, count } of findings.list()) {
    if (type && (kind === 'skipped' || kind === 'notBroughtOver')) counts[type][kind] += count;
  }
  return counts;
}

/** From the first switch in the file to the last. With none, it ends before it starts. */
export async function findFrontSpan(
  { frontEntries }: Incoming,
  pace: Pace,
): Promise<Planning['frontSpan']> {
  let [from, to, runsOn] = [Infinity, -Infinity, false];
  await pace.each(frontEntries, ({ startAt, endAt }) => {
    if (endAt === null) runsOn = true;
    if (startAt < from) from = startAt;
    if ((endAt ?? startAt) > to) to = endAt ?? startAt;
  });
  return { from, to, runsOn };
}

/** From the earliest front or writing in the file to the latest. */
export async function findSpan(
  incoming: Incoming,
  fronts: TimeRange,
  pace: Pace,
): Promise<TimeRange | null> {
  let { from, to } = fronts;
  for (const collection of ['notes', 'chatMessages', 'journalEntries', 'polls'] as const) {
    await pace.each<{ createdAt: number }>(incoming[collection], ({ createdAt }) => {
      if (createdAt < from) from = createdAt;
      if (createdAt > to) to = createdAt;
    });
  }
  return from <= to ? { from, to } : null;
}
