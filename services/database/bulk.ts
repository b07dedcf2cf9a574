import type { Pace } from '@/utils/pace';
import type { LongList } from '@/utils/packed-list';

import type { Session } from './database';
import type { SqlValue } from './driver';

// Each statement is a round trip in the browser and blocks the thread in Node, so long lists go
// in chunks: large enough to be few, small enough that the screen gets its turn between them.
const ROWS_PER_CHUNK = 1000;

/** Booleans arrive in SQLite as 0 and 1. */
export type BulkRow = (SqlValue | boolean)[];

/** Hands each chunk of `items` to `send` as values, leaving out those that give null. */
export async function inChunks<T, Value>(
  items: LongList<T>,
  toValue: (item: T, index: number) => Value | null,
  send: (values: Value[], itemsDone: number) => Promise<unknown>,
  pace: Pace,
  from = 0,
): Promise<void> {
  for (let index = from, { length } = items; index < length;) {
    const values: Value[] = [];
    for (let count = 0; index < length && count < ROWS_PER_CHUNK; index++) {
      const value = toValue(items.at(index) as T, index);
      if (value !== null) values[count++] = value;
    }
    if (values.length > 0) await send(values, index);
    await pace.breathe();
  }
}

/** The same, with each chunk as a JSON array. */
export function inJsonChunks<T>(
  items: readonly T[],
  toValue: (item: T, index: number) => unknown,
  send: (json: string) => Promise<unknown>,
  pace: Pace,
): Promise<void> {
  return inChunks(items, toValue, (values) => send(JSON.stringify(values)), pace);
}

/**
 * The rows of one parameter, a JSON array of `BulkRow`, each as `value`. The subquery parses a row
 * once for all of its columns, and its OFFSET keeps SQLite from dissolving it.
 */
const JSON_ROWS = '(SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)';

/** A statement that inserts the rows of its one parameter, a JSON array of `BulkRow`. */
export function insertFromJson(table: string, columns: string, verb = 'INSERT'): string {
  const values = columns.split(',').map((_, index) => `value->>${index}`);
  return `${verb} INTO "${table}" (${columns}) SELECT ${values.join(', ')} FROM ${JSON_ROWS}`;
}

export type Scan = { table: string; columns: string; where?: string; params?: SqlValue[] };

/** Reads a table page by page, in the order in which its rows were added. */
export async function scanTable<Row extends SqlValue[]>(
  session: Session,
  { table, columns, where = '1', params = [] }: Scan,
  onPage: (rows: Row[]) => void,
  pace: Pace,
): Promise<void> {
  // Without NOT INDEXED, SQLite may pick an index for `where` and sort it all again for each page.
  const sql = `SELECT ${columns}, rowid FROM "${table}" NOT INDEXED
    WHERE rowid > ? AND (${where}) ORDER BY rowid LIMIT ${ROWS_PER_CHUNK}`;
  for (let after: SqlValue = 0; ;) {
    const rows: Row[] = await session.rows<Row>(sql, [after, ...params]);
    if (rows.length > 0) onPage(rows);
    await pace.breathe();
    if (rows.length < ROWS_PER_CHUNK) return;
    after = rows.at(-1)?.at(-1) ?? null;
  }
}
