/** What the schema says about each column, in the terms that exports, imports and merges need. */
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

export type FieldKind = 'text' | 'integer' | 'flag' | 'time' | 'json' | 'photo' | 'reference';

export type Field = {
  /** In the data model and the full export. */
  name: string;
  /** In a record that is being imported: `member` for `memberId`, `photo` for `photoUri`. */
  incomingName: string;
  /** Quoted, for use in SQL. */
  column: string;
  kind: FieldKind;
  /** The table that a reference points into. */
  target: string | null;
  isNullable: boolean;
  /** What the column holds when it is given nothing. Undefined if it must be given. */
  fallback: unknown;
};

/** A time is an integer whose name ends in `At`, and a photo is named `photoUri`. */
function kindOf(name: string, { dataType }: SQLiteColumn): FieldKind {
  if (name === 'photoUri') return 'photo';
  if (dataType === 'boolean') return 'flag';
  if (dataType === 'json') return 'json';
  if (dataType === 'number') return name.endsWith('At') ? 'time' : 'integer';
  return 'text';
}

function targetOf(table: SQLiteTable, column: SQLiteColumn): string | null {
  const references = getTableConfig(table).foreignKeys.map((key) => key.reference());
  const reference = references.find(({ columns }) => columns.includes(column));
  return reference ? getTableName(reference.foreignTable) : null;
}

/** Every column of the table, in the schema's order. */
export function fieldsOf(table: SQLiteTable): Field[] {
  return Object.entries(getTableColumns(table)).map(([name, column]) => {
    const target = targetOf(table, column);
    const kind = target ? 'reference' : kindOf(name, column);
    return {
      name,
      incomingName: target || kind === 'photo' ? name.replace(/(Id|Uri)$/, '') : name,
      column: `"${toSnakeCase(name)}"`,
      kind,
      target,
      isNullable: !column.notNull,
      fallback: column.notNull ? column.default : null,
    };
  });
}
