import { insertFromJson } from '@/services/database/bulk';
import { ONLY_ROW } from '@/services/database/schema';
import { SINGLE_RECORD_NAMES, SINGLE_RECORDS } from '@/services/records/registry';
import { writeSettings } from '@/services/settings/settings.service';
import { type Collection, COLLECTIONS } from '@/types/import-link';

import { columnList, rowMaker } from './rows';
import type { Writer } from './writer';
import { type PhotoOwner, THE_SYSTEM } from '../merge/photos';

export type StoredPhotos = Map<PhotoOwner, string>;
type WriteList = (writer: Writer, photos: StoredPhotos) => Promise<void>;

const writeMembers: WriteList = async (writer, photos) => {
  await writer.insertNew('members', (member, index) => ({
    ...member,
    photoUri: photos.get(index),
  }));
  await writer.insertParts('members');
  const forMembersHere = [...photos].filter(([owner]) => typeof owner === 'string');
  if (forMembersHere.length === 0) return;
  await writer.session.rows(
    'UPDATE members SET photo_uri = value->>1 FROM json_each(?) WHERE members.id = value->>0',
    [JSON.stringify(forMembersHere)],
  );
};

const writeGroups: WriteList = async (writer) => {
  const [last] = await writer.session.rows<[number | null]>('SELECT max("order") FROM "groups"');
  const firstOrder = (last?.[0] ?? -1) + 1;
  await writer.insertNew('groups', (group) => ({ ...group, order: firstOrder + group.order }));
  // A member who was here is not put back in a group that was here.
  await writer.insertParts(
    'groups',
    (group, member) => writer.isNew('groups', group) || writer.isNew('members', member as number),
  );
};

const writeEntries: WriteList = async (writer) => {
  const { ends, endsHere } = writer.decisions.front;
  for (const [id, endAt] of endsHere) {
    await writer.session.rows('UPDATE front_entries SET end_at = ? WHERE id = ?', [endAt, id]);
  }
  await writer.insertNew('frontEntries', (entry, index) =>
    entry.endAt === null ? { ...entry, endAt: ends.get(index) } : entry,
  );
};

/** The lists that need more than their new records and parts inserted as they are. */
const WRITTEN_WITH_CARE: Partial<Record<Collection, WriteList>> = {
  members: writeMembers,
  groups: writeGroups,
  frontEntries: writeEntries,
};

async function writeSingleRecords(writer: Writer, photos: StoredPhotos): Promise<void> {
  const { session, decisions } = writer;
  for (const name of SINGLE_RECORD_NAMES) {
    const record = decisions.personal[name];
    if (!record) continue;
    const { table, fields } = SINGLE_RECORDS[name];
    const toRow = rowMaker(fields, () => []);
    await session.rows(insertFromJson(table, columnList(['id'], fields), 'REPLACE'), [
      JSON.stringify([toRow([ONLY_ROW], { ...record, photoUri: photos.get(THE_SYSTEM) })]),
    ]);
  }
  if (decisions.personal.settings) await writeSettings(session, decisions.personal.settings);
}

/** Writes all that the merge decided, inside the caller's transaction. */
export async function writeRecords(writer: Writer, photos: StoredPhotos): Promise<void> {
  await writer.assignIds();
  // A group's parent, or the message that one answers, may come in a later chunk. This lasts
  // until the transaction ends.
  await writer.session.rows('PRAGMA defer_foreign_keys = ON');
  for (const collection of COLLECTIONS) {
    const writeWithCare = WRITTEN_WITH_CARE[collection];
    if (writeWithCare) await writeWithCare(writer, photos);
    else await writer.insertNew(collection).then(() => writer.insertParts(collection));
  }
  await writeSingleRecords(writer, photos);
  await writer.writeLinks();
}
