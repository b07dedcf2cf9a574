/** Fills and reads tables from the schema alone, so that it knows of a column that nothing else does. */
import { getTableColumns, getTableName, is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from '@/services/database/schema';
import { storeShrunkPhoto } from '@/services/members/photo.service';

export const SCHEMA_TABLES = Object.fromEntries(
  Object.values(schema)
    .filter((value) => is(value, SQLiteTable))
    .map((table) => [getTableName(table), table]),
);

const HOUR = 3_600_000;

/** For columns that have rules of their own. A JSON column must be here. */
const VALUES = {
  color: () => '#123abc',
  order: (row) => row - 1,
  time: () => '08:30',
  weekdays: () => [2, 7],
  roles: (row) => [`role ${row}`],
  customFields: (row) => [{ key: 'Age', value: `${row}`, order: 0 }],
  sections: () => [{ key: 'reasons', items: ['The sea'] }],
  startAt: (row) => row * 10 * HOUR,
  endAt: (row) => (row * 10 + 1) * HOUR,
};

async function valueFor(context, table, name, column, row) {
  const here = getTableName(table);
  const reference = getTableConfig(table)
    .foreignKeys.map((key) => key.reference())
    .find(({ columns }) => columns.includes(column));
  if (reference) {
    const target = getTableName(reference.foreignTable);
    // The first row points at the second, which comes later in a file.
    if (target === here) return row === 1 ? `${here}-2` : null;
    return `${target}-${target === 'members' || target === 'poll_options' ? row : 1}`;
  }
  if (name === 'id') return column.dataType === 'number' ? schema.ONLY_ROW : `${here}-${row}`;
  if (name === 'photoUri') return storeShrunkPhoto(context, Buffer.from(`${here} photo ${row}`));
  if (name in VALUES) return VALUES[name](row);
  if (column.dataType === 'json') throw new Error(`Give ${here}.${name} a value in VALUES`);
  if (column.dataType === 'boolean') return !column.default;
  return column.dataType === 'number' ? row * HOUR + name.length : `${here} ${name} ${row}`;
}

/** Two rows a table, or one where it has only one, with no column left at its default. */
export async function fillEveryColumn(context, names) {
  const inserts = [];
  for (const table of names.map((name) => SCHEMA_TABLES[name])) {
    const columns = getTableColumns(table);
    for (const row of columns.id?.dataType === 'number' ? [1] : [1, 2]) {
      const values = {};
      for (const [name, column] of Object.entries(columns)) {
        values[name] = await valueFor(context, table, name, column, row);
      }
      inserts.push([table, values]);
    }
  }
  await context.db.write(async ({ orm, rows }) => {
    await rows('PRAGMA defer_foreign_keys = ON');
    for (const [table, values] of inserts) await orm.insert(table).values(values);
  });
}

/** Each row by its columns' names, with a photo's bytes in place of its path. */
export async function readTables({ db, files }, names) {
  const tables = {};
  for (const name of names) {
    const columns = await db.read(({ rows }) =>
      rows('SELECT name FROM pragma_table_info(?)', [name]),
    );
    const found = await db.read(({ rows }) => rows(`SELECT * FROM "${name}"`));
    tables[name] = found.map((row) => Object.fromEntries(row.map((v, at) => [columns[at][0], v])));
    for (const row of tables[name].filter(({ photo_uri }) => photo_uri)) {
      row.photo_uri = String(Buffer.from(await files.read(row.photo_uri)));
    }
  }
  return tables;
}
