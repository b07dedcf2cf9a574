/** Reads records here into the shape of incoming ones, with ids for references. */
import type { SqlValue } from '@/services/database/driver';
import type { Field } from '@/services/records/fields';
import type { RecordKind } from '@/services/records/registry';

import type { Values } from './facts';
import type { StoredRecords } from '../stored-records';

const columnsOf = (fields: Field[]): string => fields.map(({ column }) => column).join();

function toValues(fields: Field[], row: SqlValue[]): Values {
  const values: Values = {};
  fields.forEach(({ kind, incomingName }, place) => {
    const value = row[place];
    if (kind === 'flag') values[incomingName] = value === 1;
    else values[incomingName] = kind === 'json' ? JSON.parse(value as string) : value;
  });
  return values;
}

/** By id. With null for `ids`, all of the table. */
export async function readRecords(
  stored: StoredRecords,
  { table, fields, parts }: RecordKind,
  ids: string[] | null,
): Promise<Map<SqlValue, Values>> {
  const records = new Map<SqlValue, Values>();
  const scan = { table, columns: `${columnsOf(fields)}, id` };
  const keep = (row: SqlValue[]): unknown =>
    records.set(row[fields.length]!, toValues(fields, row));
  await (ids ? stored.eachWith(scan, ids, keep) : stored.each(scan, keep));

  // An item that refers to an earlier one, as a vote does to an option, holds that item itself.
  const itemsById = new Map<unknown, Values>();
  for (const { table, incomingName, owner, position, fields, isBare } of Object.values(parts)) {
    const rows: SqlValue[][] = [];
    const columns = columnsOf([...fields, owner, position ?? owner]);
    await stored.eachWith({ table, columns, column: owner.column }, ids ?? [], (row) =>
      rows.push(row),
    );
    if (position) rows.sort((a, b) => (a.at(-1) as number) - (b.at(-1) as number));

    for (const record of records.values()) record[incomingName] = [];
    for (const row of rows) {
      const item = toValues(fields, row);
      for (const { target, incomingName: name } of fields) {
        if (target) item[name] = itemsById.get(item[name]) ?? item[name];
      }
      if (item.id) itemsById.set(item.id, item);
      (records.get(row.at(-2)!)![incomingName] as unknown[]).push(isBare ? row[0] : item);
    }
  }
  return records;
}
