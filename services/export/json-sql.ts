/** SQL that gives records as JSON text, which SQLite writes several times faster than JavaScript. */
import type { Field, FieldKind } from '@/services/records/fields';
import type { Part } from '@/services/records/registry';

/** As `toISOString` writes it, for the years 0 to 9999. */
export function timeJson(column: string): string {
  const text = `datetime(${column} / 1000.0, 'unixepoch', 'subsec')`;
  return `coalesce('"' || replace(${text}, ' ', 'T') || 'Z"', 'null')`;
}

const BY_KIND: Partial<Record<FieldKind, (column: string) => string>> = {
  time: timeJson,
  flag: (column) => `CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' ELSE 'null' END`,
  json: (column) => `coalesce(${column}, 'null')`,
};

function fieldJson({ kind, column }: Field): string {
  return BY_KIND[kind]?.(column) ?? `json_quote(${column})`;
}

export function fieldsJson(fields: Field[]): Record<string, string> {
  return Object.fromEntries(fields.map((field) => [field.name, fieldJson(field)]));
}

/** An object from SQL that gives each of its values as JSON. The names must be plain words. */
export function objectJson(values: Record<string, string>): string {
  const pairs = Object.entries(values).map(([name, value]) => `"${name}":', ${value}, '`);
  return `concat('{${pairs.join(',')}}')`;
}

function listJson(item: string): string {
  return `concat('[', group_concat(${item}, ','), ']')`;
}

/** The list that belongs to the row called `record`. */
export function partJson({ table, owner, fields, position, isBare }: Part): string {
  const item = isBare ? fieldJson(fields[0]!) : objectJson(fieldsJson(fields));
  const rows = `SELECT * FROM "${table}" WHERE ${owner.column} = record.id
    ORDER BY ${position?.column ?? 'rowid'}`;
  return `(SELECT ${listJson(item)} FROM (${rows}))`;
}
