/** Each list of the full export, read page by page in the order in which its records were added. */
import { type Scan, scanTable } from '@/services/database/bulk';
import type { Session } from '@/services/database/database';
import type { SqlValue } from '@/services/database/driver';
import { TABLE_OF } from '@/services/records/import-links.service';
import type { Collection, ImportLink } from '@/types/import-link';
import { addToGroup } from '@/utils/group-by';
import type { Pace } from '@/utils/pace';

export type Exported = Record<string, unknown>;
export type ListReader = (
  session: Session,
  onPage: (records: Exported[]) => void,
  pace: Pace,
) => Promise<void>;

export function isoTime(time: SqlValue): string | null {
  return time === null ? null : new Date(time).toISOString();
}

const CONVERSIONS = {
  time: isoTime,
  flag: (value: SqlValue) => value === 1,
  json: (value: SqlValue): unknown => JSON.parse(String(value)),
};

/** Fields by their exported names, in their exported order. Each column is named like its field. */
type Fields = Record<string, keyof typeof CONVERSIONS | 'asStored'>;
/** A field that lists the rows of another table that belong to the record. */
type Part = { table: string; owner: string; fields: string | Fields; orderBy?: string };

const columnOf = (field: string): string =>
  `"${field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`)}"`;

function recordMaker(fields: Fields): (row: SqlValue[]) => Exported {
  const names = Object.keys(fields);
  const conversions = Object.values(fields).map((kind) =>
    kind === 'asStored' ? null : CONVERSIONS[kind],
  );
  return (row) => {
    const record: Exported = {};
    for (let index = 0; index < names.length; index++) {
      const convert = conversions[index];
      record[names[index]!] = convert ? convert(row[index]!) : row[index];
    }
    return record;
  };
}

async function readPart(session: Session, part: Part): Promise<Map<unknown, unknown[]>> {
  const { table, owner, fields, orderBy = 'rowid' } = part;
  const names = typeof fields === 'string' ? [fields] : Object.keys(fields);
  const toItem = typeof fields === 'string' ? (row: SqlValue[]) => row[0] : recordMaker(fields);
  const rows = await session.rows(
    `SELECT ${[...names, owner].map(columnOf).join(', ')} FROM ${table} ORDER BY ${orderBy}`,
  );
  const itemsOf = new Map<unknown, unknown[]>();
  for (const row of rows) addToGroup(itemsOf, row.at(-1), toItem(row));
  return itemsOf;
}

function list(
  scan: Omit<Scan, 'columns'>,
  fields: Fields,
  parts: Record<string, Part> = {},
): ListReader {
  const columns = Object.keys(fields).map(columnOf).join(', ');
  const toRecord = recordMaker(fields);
  return async (session, onPage, pace) => {
    const owned: [string, Map<unknown, unknown[]>][] = [];
    for (const [name, part] of Object.entries(parts)) {
      owned.push([name, await readPart(session, part)]);
    }
    const onRows = (rows: SqlValue[][]): void => {
      const records = rows.map(toRecord);
      for (const [name, itemsOf] of owned) {
        for (const record of records) record[name] = itemsOf.get(record.id) ?? [];
      }
      onPage(records);
    };
    await scanTable(session, { ...scan, columns }, onRows, pace);
  };
}

const asStored = (...names: string[]): Fields =>
  Object.fromEntries(names.map((name) => [name, 'asStored']));

/** Members still have `photoUri`, for the photo to be put in its place as it is written. */
export const LISTS: Record<Collection, ListReader> = {
  members: list(
    { table: 'members' },
    {
      ...asStored('id', 'name', 'pronouns'),
      roles: 'json',
      ...asStored('color', 'description', 'helps'),
      customFields: 'json',
      archived: 'flag',
      favorite: 'flag',
      isCustomFront: 'flag',
      createdAt: 'time',
      ...asStored('importSource', 'externalId', 'photoUri'),
    },
  ),
  groups: list(
    { table: 'groups' },
    asStored('id', 'name', 'description', 'parentId', 'color', 'order'),
    { memberIds: { table: 'group_members', owner: 'groupId', fields: 'memberId' } },
  ),
  frontEntries: list(
    { table: 'front_entries' },
    {
      ...asStored('id', 'memberId'),
      startAt: 'time',
      endAt: 'time',
      isPrimary: 'flag',
      ...asStored('status', 'notes'),
    },
  ),
  notes: list(
    { table: 'notes' },
    { ...asStored('id', 'authorId', 'toMemberId', 'body'), pinned: 'flag', createdAt: 'time' },
    { readBy: { table: 'note_reads', owner: 'noteId', fields: 'memberId' } },
  ),
  chatChannels: list({ table: 'chat_channels' }, asStored('id', 'name')),
  chatMessages: list(
    { table: 'chat_messages' },
    { ...asStored('id', 'channelId', 'memberId', 'body'), createdAt: 'time', editedAt: 'time' },
  ),
  journalEntries: list(
    { table: 'journal_entries' },
    { ...asStored('id', 'title', 'body', 'memberId'), createdAt: 'time', updatedAt: 'time' },
  ),
  polls: list(
    { table: 'polls' },
    { ...asStored('id', 'question'), closed: 'flag', createdAt: 'time' },
    {
      options: {
        table: 'poll_options',
        owner: 'pollId',
        fields: asStored('id', 'label'),
        orderBy: '"order"',
      },
      votes: { table: 'poll_votes', owner: 'pollId', fields: asStored('memberId', 'optionId') },
    },
  ),
  reminders: list(
    { table: 'reminders' },
    { ...asStored('id', 'time'), weekdays: 'json', enabled: 'flag' },
  ),
};

/** The links whose records still exist, by source and type. */
export const readImportLinks: ListReader = async (session, onPage, pace) => {
  const kinds = await session.rows<[string, ImportLink['recordType']]>(
    'SELECT DISTINCT source, record_type FROM import_links ORDER BY source, record_type',
  );
  const fields = asStored('source', 'recordType', 'externalId', 'recordId');
  for (const params of kinds) {
    const where = `source = ? AND record_type = ?
      AND EXISTS (SELECT 1 FROM "${TABLE_OF[params[1]]}" WHERE id = record_id)`;
    await list({ table: 'import_links', where, params }, fields)(session, onPage, pace);
  }
};
