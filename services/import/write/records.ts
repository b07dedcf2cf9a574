import { insertFromJson } from '@/services/database/bulk';
import { ONLY_ROW } from '@/services/database/schema';
import { RECORDS } from '@/services/records/registry';
import { writeSettings } from '@/services/settings/settings.service';
import { dropTallies } from '@/services/stats/tally-cache';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import type { Instant } from '@/types/model';

import { endArchivedFronts, writeEdits, writeRemovals } from './edits';
import { withIndexesBuiltLast } from './indexes';
import { writeLinks } from './links';
import { columnList, rowMaker } from './rows';
import type { Writer } from './writer';
import { endOf } from '../merge/history/spans';
import { type PhotoOwner, THE_SYSTEM } from '../merge/photos';

export type StoredPhotos = Map<PhotoOwner, string>;
type WriteList = (writer: Writer, photos: StoredPhotos) => Promise<void>;

/** From here on it pays to take indexes and triggers away and make them anew. */
const MANY_RECORDS = 500;

const countNew = ({ decisions }: Writer, collection: Collection): number =>
  decisions.lists[collection].fates.reduce(
    (count, fate) => (fate === 'new' ? count + 1 : count),
    0,
  );

function insertMany(writer: Writer, collection: Collection): Promise<void> {
  const insert = (): Promise<void> => writer.insertNew(collection);
  const count = countNew(writer, collection);
  if (count < MANY_RECORDS) return insert();
  return withIndexesBuiltLast(writer.session, RECORDS[collection].table, count, insert);
}

const writeMembers: WriteList = async (writer, photos) => {
  await writer.insertNew('members', (member, index) => ({
    ...member,
    photoUri: photos.get(index),
  }));
  await writer.runFor(
    'UPDATE members SET photo_uri = value->>1 FROM json_each(?) WHERE members.id = value->>0',
    [...photos].filter(([owner]) => typeof owner === 'string'),
  );
};

const writeGroups: WriteList = async (writer) => {
  const [last] = await writer.session.rows<[number | null]>('SELECT max("order") FROM "groups"');
  const firstOrder = (last?.[0] ?? -1) + 1;
  await writer.insertNew('groups', (group, index) => ({
    ...group,
    order: firstOrder + writer.incoming.groups[index]!.order,
  }));
};

/** A changed entry is deleted and written anew, so that no member has two running in between. */
const writeEntries: WriteList = async (writer) => {
  const { removedIds, written } = writer.decisions.history;
  const { table, fields } = RECORDS.frontEntries;
  const toRow = rowMaker(fields, writer.idsFor);
  if (written.length + removedIds.length + countNew(writer, 'frontEntries') >= MANY_RECORDS)
    await dropTallies(writer.session);
  await writer.runFor(
    `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
    removedIds,
  );
  await insertMany(writer, 'frontEntries');
  await writer.insert(insertFromJson(table, columnList(['id'], fields)), written, (entry) =>
    toRow([entry.id], { ...entry, member: entry.person, startAt: entry.from, endAt: endOf(entry) }),
  );
};

/** The lists that need more than their new records inserted as they are. */
const WRITTEN_WITH_CARE: Partial<Record<Collection, WriteList>> = {
  members: writeMembers,
  groups: writeGroups,
  frontEntries: writeEntries,
  chatMessages: (writer) => insertMany(writer, 'chatMessages'),
};

/** Writes all that the merge decided, inside the caller's transaction. */
export async function writeRecords(
  writer: Writer,
  photos: StoredPhotos,
  now: Instant,
): Promise<void> {
  const { session, decisions } = writer;
  await writer.assignIds();
  // A group's parent, or the message that one answers, may come in a later chunk. This lasts
  // until the transaction ends.
  await session.rows('PRAGMA defer_foreign_keys = ON');
  for (const collection of COLLECTIONS) {
    await (WRITTEN_WITH_CARE[collection]?.(writer, photos) ?? writer.insertNew(collection));
  }
  await writeEdits(writer);
  await writeRemovals(writer);
  await endArchivedFronts(writer, now);
  const systemPhoto = photos.get(THE_SYSTEM);
  if (systemPhoto)
    await session.rows('UPDATE system_profile SET photo_uri = ? WHERE id = ?', [
      systemPhoto,
      ONLY_ROW,
    ]);
  if (decisions.settings) await writeSettings(session, decisions.settings);
  await writeLinks(writer);
}
