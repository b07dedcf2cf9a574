import type { Instant, TimeRange } from '@/types/model';

import type { Session } from '../database/database';
import { rowidsAcross } from '../front-rows';

/** Whose entries count: only these members', or all but theirs. */
export type Scope = { kind: 'only' | 'except'; memberIds: string[] };
export const EVERYONE: Scope = { kind: 'except', memberIds: [] };

/** An open entry has no length. */
export type Columns = [memberIds: string[], starts: Instant[], lengths: (number | null)[]];

// Three JSON arrays cross from SQLite many times faster than a row for each entry.
const COLUMNS = `json_group_array(member_id), json_group_array(start_at),
  json_group_array(end_at - start_at)`;

function inScope({ kind, memberIds }: Scope): { sql: string; params: string[] } {
  if (kind === 'except' && memberIds.length === 0) return { sql: 'TRUE', params: [] };
  // The plus keeps SQLite on the indexes of time, which spare it a sort.
  const sql = `+member_id ${kind === 'only' ? 'IN' : 'NOT IN'} (SELECT value FROM json_each(?))`;
  return { sql, params: [JSON.stringify(memberIds)] };
}

const toColumns = ([row]: string[][]): Columns =>
  row!.map((column) => JSON.parse(column) as unknown) as Columns;

/** The entries that began before an instant and had not ended by it, in any order. */
export async function readBegunBefore(
  { rows }: Session,
  at: Instant,
  scope: Scope,
): Promise<Columns> {
  const [earlier, counted] = [rowidsAcross(at), inScope(scope)];
  return toColumns(
    await rows<string[]>(
      `SELECT ${COLUMNS} FROM front_entries WHERE rowid IN (${earlier.sql}) AND ${counted.sql}`,
      [...earlier.params, ...counted.params],
    ),
  );
}

/** The entries that begin in a range, by their start. */
export async function readBegunIn(
  { rows }: Session,
  { from, to }: TimeRange,
  scope: Scope,
): Promise<Columns> {
  const counted = inScope(scope);
  return toColumns(
    await rows<string[]>(
      `SELECT ${COLUMNS} FROM (
         SELECT member_id, start_at, end_at FROM front_entries
         WHERE start_at >= ? AND start_at < ? AND ${counted.sql} ORDER BY start_at)`,
      [from, to, ...counted.params],
    ),
  );
}
