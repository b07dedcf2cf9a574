/**
 * Every kind of record that users keep, described once. Columns come from the schema, so the full
 * export, its reader, the import's writer and the merges carry a new one without being told.
 */
import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { PALETTE } from '@/constants/palette';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import { safetySectionsSchema } from '@/types/safety-plan';

import { type Field, fieldsOf } from './fields';
import * as schema from '../database/schema';

type Row<Table extends SQLiteTable> = Table['$inferSelect'];
type Name<Table extends SQLiteTable> = keyof Row<Table> & string;
type JsonName<Table extends SQLiteTable> = {
  [Key in Name<Table>]: Row<Table>[Key] extends object ? Key : never;
}[Name<Table>];

/** What a file may hold in a field, where its kind does not say enough. JSON always needs one. */
type Checks<Table extends SQLiteTable> = {
  [Key in Name<Table>]?: z.ZodType<Row<Table>[Key]>;
} & Record<JsonName<Table>, unknown>;

/** A list inside a record, such as a poll's votes, whose items are rows of another table. */
export type Part = {
  table: string;
  incomingName: string;
  owner: Field;
  /** The column that holds an item's place in the list, if the list has an order of its own. */
  position: Field | undefined;
  /** Without `owner` and `position`. */
  fields: Field[];
  /** Whether an item is its one field's value, and not an object. */
  isBare: boolean;
};

export type RecordKind = {
  table: string;
  /** Without `id`. */
  fields: Field[];
  checks: Partial<Record<string, z.ZodType>>;
  parts: Record<string, Part>;
};

function part<Table extends SQLiteTable>(
  table: Table,
  incomingName: string,
  columns: { owner: Name<Table>; position?: Name<Table>; isBare?: true },
): Part {
  const all = fieldsOf(table);
  const owner = all.find(({ name }) => name === columns.owner)!;
  const position = all.find(({ name }) => name === columns.position);
  const fields = all.filter((field) => field !== owner && field !== position);
  const isBare = columns.isBare ?? false;
  return { table: getTableName(table), incomingName, owner, position, fields, isBare };
}

function record<Table extends SQLiteTable>(
  table: Table,
  checks: NoInfer<Checks<Table>>,
  parts: Record<string, Part> = {},
): RecordKind {
  const fields = fieldsOf(table).filter(({ name }) => name !== 'id');
  return { table: getTableName(table), fields, checks, parts };
}

const color = z.string().regex(/^#[0-9a-f]{6}$/i);

/** The lists of records, each after those that it refers to. */
export const RECORDS: Record<Collection, RecordKind> = {
  members: record(schema.members, {
    color: color.catch(PALETTE.slate),
    roles: z.array(z.string()),
    customFields: z.array(z.object({ key: z.string(), value: z.string(), order: z.int() })),
  }),
  groups: record(
    schema.groups,
    { color: color.nullable().catch(null), order: z.int().default(0) },
    { memberIds: part(schema.groupMembers, 'members', { owner: 'groupId', isBare: true }) },
  ),
  frontEntries: record(schema.frontEntries, { isPrimary: z.boolean().default(false) }),
  notes: record(
    schema.notes,
    {},
    { readBy: part(schema.noteReads, 'readBy', { owner: 'noteId', isBare: true }) },
  ),
  chatChannels: record(schema.chatChannels, {}),
  chatMessages: record(schema.chatMessages, {}),
  journalEntries: record(schema.journalEntries, {}),
  polls: record(
    schema.polls,
    {},
    {
      options: part(schema.pollOptions, 'options', { owner: 'pollId', position: 'order' }),
      votes: part(schema.pollVotes, 'votes', { owner: 'pollId' }),
    },
  ),
  reminders: record(schema.reminders, {
    time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    weekdays: z.array(z.int().min(1).max(7)),
    enabled: z.boolean().default(false),
  }),
};

/** The records of which there is one or none. */
export const SINGLE_RECORDS = {
  systemProfile: record(schema.systemProfile, {}),
  safetyPlan: record(schema.safetyPlan, { sections: safetySectionsSchema }),
  crisisMessage: record(schema.crisisMessage, {}),
};
export type SingleRecord = keyof typeof SINGLE_RECORDS;
export const SINGLE_RECORD_NAMES = Object.keys(SINGLE_RECORDS) as SingleRecord[];

const KINDS = [...Object.values(RECORDS), ...Object.values(SINGLE_RECORDS)];
const RECORDS_AND_PARTS = KINDS.flatMap(({ table, fields, parts }) => [
  { table, fields },
  ...Object.values(parts),
]);

/** Every table that holds records or their parts. */
export const RECORD_TABLES: string[] = RECORDS_AND_PARTS.map(({ table }) => table);

/** Every column of a record or a part that passes the test, with its table. */
export function findColumns(test: (field: Field) => boolean): { table: string; column: string }[] {
  return RECORDS_AND_PARTS.flatMap(({ table, fields }) =>
    fields.filter(test).map(({ column }) => ({ table, column })),
  );
}

/** The list that a reference points into. Undefined for one to a part, as from a vote to an option. */
export function collectionOf({ target }: Field): Collection | undefined {
  return COLLECTIONS.find((name) => RECORDS[name].table === target);
}
