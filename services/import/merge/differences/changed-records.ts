/** Compares the profiles and writing that are already here with the file's. */
import { collectionOf, RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import { NOT_SURE_ID } from '@/utils/not-sure';
import type { LongList } from '@/utils/packed-list';

import { aspectsOf } from './aspects';
import { RecordComparer } from './compare';
import type { Values } from './facts';
import { readRecords } from './read-records';
import { describeRecord, labelOf } from './shown';
import { withoutMadeUp } from './versions';
import { wasBrought } from '../links';
import { needsComparing, type Planning } from '../planning';

// So that a large export of our own is never in memory twice.
const RECORDS_AT_ONCE = 1000;

/** Gives a test of whether a record names one that is added, brought back or matched anew. */
function createMentionTest(
  { lists, moves, restoredMembers }: Planning,
  collection: Collection,
): (record: Values) => boolean {
  const hasAny = moves.size + restoredMembers.size > 0 || lists.members.fates.includes('new');
  const { table, fields } = RECORDS[collection];
  // A reply, or a group inside another, whose other end was left out before.
  const intoOwnList = fields.find(({ target }) => target === table)?.incomingName;
  const pointsAtNew = (record: Values): boolean =>
    intoOwnList !== undefined && lists[collection].isNew(record[intoOwnList] as number);
  if (!hasAny) return pointsAtNew;
  const aspects = aspectsOf(RECORDS[collection]);
  const isAffected = (member: number): boolean =>
    lists.members.isNew(member) || moves.has(member) || restoredMembers.has(member);
  return (record) =>
    pointsAtNew(record) ||
    aspects.some((aspect) =>
      aspect
        .read(record, () => '')
        .some(
          ({ mentions }) =>
            mentions?.collection === 'members' && isAffected(mentions.target as number),
        ),
    );
}

/** The names of all that these records refer to. */
async function readMentionedNames(
  { stored }: Planning,
  collection: Collection,
  records: Values[],
  names: Map<unknown, string>,
): Promise<void> {
  for (const field of RECORDS[collection].fields) {
    const target = collectionOf(field);
    const ids = target ? records.map((record) => record[field.incomingName]) : [];
    const unknown = [...new Set(ids)].filter((id) => id && !names.has(id)) as string[];
    if (!target || unknown.length === 0) continue;
    for (const [id, record] of await readRecords(stored, RECORDS[target], unknown))
      names.set(id, labelOf(record));
  }
}

async function compareList(
  planning: Planning,
  collection: Collection,
  names: Map<unknown, string>,
): Promise<void> {
  const { stored, incoming, lists, edits, pace } = planning;
  const { ids, fates } = lists[collection];
  const records: LongList<Values> = incoming[collection];
  const kind = RECORDS[collection];
  const mentionsAffected = createMentionTest(planning, collection);
  const said = withoutMadeUp(incoming, collection);
  const comparer = new RecordComparer(planning, kind, names);

  const places: number[] = [];
  await pace.each(records, (record, index) => {
    if (fates[index] !== 'alreadyHere' || ids[index] === NOT_SURE_ID) return;
    if (needsComparing(planning, collection, index) || mentionsAffected(record)) places.push(index);
  });

  for (let start = 0; start < places.length; start += RECORDS_AT_ONCE) {
    const some = places.slice(start, start + RECORDS_AT_ONCE);
    const here = await readRecords(
      stored,
      kind,
      some.map((index) => ids[index]!),
    );
    await readMentionedNames(planning, collection, [...here.values()], names);
    await pace.each(some, (index) => {
      const [id, link, record] = [ids[index]!, lists[collection].linkAt(index), records.at(index)!];
      const theirs = said(record, index);
      const ours = here.get(id);
      // A stand-in for someone whom the file no longer has knows nothing about them.
      if (!ours || (theirs.name === null && theirs.archived)) return;
      const values = comparer.compare({
        key: `${collection}/${record.key as string}`,
        get about() {
          return describeRecord(incoming, collection, record);
        },
        ours,
        theirs,
        remembered: link?.version ?? null,
        isOwnedByFile: link !== undefined && wasBrought(link),
      });
      if (values) edits.push({ kind, id, values });
    });
  }
}

export async function compareRecords(planning: Planning): Promise<void> {
  const names = new Map<unknown, string>();
  await planning.stored.each<[string, string]>(
    { table: 'members', columns: 'id, name' },
    ([id, name]) => names.set(id, name),
  );
  for (const collection of COLLECTIONS) {
    const { isLeftOut, fates } = planning.lists[collection];
    if (collection === 'frontEntries' || isLeftOut || !fates.includes('alreadyHere')) continue;
    await compareList(planning, collection, names);
  }
}
