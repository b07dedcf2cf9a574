/** Each list of the full export, read page by page in the order in which its records were added. */
import { type Scan, scanTable } from '@/services/database/bulk';
import type { Session } from '@/services/database/database';
import type { SqlValue } from '@/services/database/driver';
import { importLinks } from '@/services/database/schema';
import { type Field, fieldsOf } from '@/services/records/fields';
import { type Part, type RecordKind, RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS, type ImportLink } from '@/types/import-link';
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

const CONVERSIONS: Partial<Record<Field['kind'], (value: SqlValue) => unknown>> = {
  time: isoTime,
  flag: (value) => value === 1,
  json: (value): unknown => JSON.parse(String(value)),
};

type Exportable = Pick<Field, 'name' | 'column' | 'kind'>;
const ID: Exportable = { name: 'id', column: 'id', kind: 'text' };
const columnsOf = (fields: Exportable[]): string => fields.map(({ column }) => column).join(', ');

function recordMaker(fields: Exportable[]): (row: SqlValue[]) => Exported {
  const conversions = fields.map(({ kind }) => CONVERSIONS[kind]);
  return (row) => {
    const record: Exported = {};
    for (let index = 0; index < fields.length; index++) {
      const convert = conversions[index];
      record[fields[index]!.name] = convert ? convert(row[index]!) : row[index];
    }
    return record;
  };
}

async function readPart(session: Session, part: Part): Promise<Map<unknown, unknown[]>> {
  const { table, owner, fields, position, isBare } = part;
  const toItem = isBare ? ([value]: SqlValue[]) => value : recordMaker(fields);
  const rows = await session.rows(
    `SELECT ${columnsOf([...fields, owner])} FROM ${table} ORDER BY ${position?.column ?? 'rowid'}`,
  );
  const itemsOf = new Map<unknown, unknown[]>();
  for (const row of rows) addToGroup(itemsOf, row.at(-1), toItem(row));
  return itemsOf;
}

function list(
  scan: Omit<Scan, 'columns'>,
  fields: Exportable[],
  parts: Record<string, Part> = {},
): ListReader {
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
    await scanTable(session, { ...scan, columns: columnsOf(fields) }, onRows, pace);
  };
}

/** Records still have `photoUri`, for the photo to be put in its place as it is written. */
export const LISTS = Object.fromEntries(
  COLLECTIONS.map((name) => {
    const { table, fields, parts } = RECORDS[name];
    return [name, list({ table }, [ID, ...fields], parts)];
  }),
) as Record<Collection, ListReader>;

export async function readSingleRecord(
  { rows }: Session,
  { table, fields }: RecordKind,
): Promise<Exported | null> {
  const [row] = await rows(`SELECT ${columnsOf(fields)} FROM ${table}`);
  return row ? recordMaker(fields)(row) : null;
}

/** The links whose records still exist, by source and type. */
export const readImportLinks: ListReader = async (session, onPage, pace) => {
  const kinds = await session.rows<[string, ImportLink['recordType']]>(
    'SELECT DISTINCT source, record_type FROM import_links ORDER BY source, record_type',
  );
  for (const [source, type] of kinds) {
    const where = `source = ? AND record_type = ?
      AND EXISTS (SELECT 1 FROM "${RECORDS[type].table}" WHERE id = record_id)`;
    const scan = { table: 'import_links', where, params: [source, type] };
    await list(scan, fieldsOf(importLinks))(session, onPage, pace);
  }
};
