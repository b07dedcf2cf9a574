import { getTableName, is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from './schema';

const TABLES = Object.values(schema).filter((value) => is(value, SQLiteTable));
export const TABLE_NAMES: string[] = TABLES.map((table) => getTableName(table));
const MENTION = new RegExp(`\\b(?:${TABLE_NAMES.join('|')})\\b`, 'g');
const WRITE = /\b(insert(?: or \w+)? into|replace into|update(?: or \w+)?|delete from)\s+"?(\w+)/gi;

/** Each table with the tables that it refers to. */
const REFERENCES = TABLES.map(getTableConfig).map(({ name, foreignKeys }) => ({
  child: name,
  parents: foreignKeys.map((key) => getTableName(key.reference().foreignTable)),
}));

/** The table itself, and those that a delete from it reaches through foreign keys. */
function withDependents(name: string, found = new Set<string>()): Set<string> {
  found.add(name);
  for (const { child, parents } of REFERENCES) {
    if (parents.includes(name) && !found.has(child)) withDependents(child, found);
  }
  return found;
}

/** Every table, each after all those that refer to it, so that emptying them cascades nowhere. */
export function tablesLeavesFirst(): string[] {
  const reach = new Map(TABLE_NAMES.map((name) => [name, withDependents(name).size]));
  return [...reach].sort(([, a], [, b]) => a - b).map(([name]) => name);
}

/** Every table that a statement names. One too many costs only a refresh. */
export function tablesMentioned(sql: string): string[] {
  return sql.match(MENTION) ?? [];
}

export function tablesChanged(sql: string): string[] {
  const changed: string[] = [];
  for (const [, verb = '', name = ''] of sql.matchAll(WRITE)) {
    changed.push(...(/^delete/i.test(verb) ? withDependents(name) : [name]));
  }
  return changed;
}
