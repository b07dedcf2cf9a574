import type { Instant, TimeRange } from '@/types/model';

import type { Session } from '../database/database';
import { rowidsAcross } from '../front-rows';

/** Whose entries count: only these members', or all but theirs. */
export type Scope = { kind: 'only' | 'except'; memberIds: string[] };

/** An unbroken front, clipped to the range. `member` is a place in `memberIds`. */
export type Run = { member: number; from: Instant; to: Instant };

export type Runs = {
  memberIds: string[];
  /** In the order that they start. One that only touches the range has no length. */
  runs: Run[];
  switches: number;
};

/** An open entry has no length. */
type Columns = [memberIds: string[], starts: Instant[], lengths: (number | null)[]];

// Three JSON arrays cross from SQLite many times faster than a row for each entry.
const COLUMNS = `json_group_array(member_id), json_group_array(start_at),
  json_group_array(end_at - start_at)`;

function inScope({ kind, memberIds }: Scope): { sql: string; params: string[] } {
  if (kind === 'except' && memberIds.length === 0) return { sql: 'TRUE', params: [] };
  // The plus keeps SQLite on the indexes of time, which spare it a sort.
  const sql = `+member_id ${kind === 'only' ? 'IN' : 'NOT IN'} (SELECT value FROM json_each(?))`;
  return { sql, params: [JSON.stringify(memberIds)] };
}

/** Those begun before the range come first, in any order, and then the rest by their start. */
async function readEntries(
  session: Session,
  { from, to }: TimeRange,
  scope: Scope,
): Promise<Columns[]> {
  const earlier = rowidsAcross(from);
  const counted = inScope(scope);
  const rows = await session.rows<string[]>(
    `SELECT ${COLUMNS} FROM front_entries WHERE rowid IN (${earlier.sql}) AND ${counted.sql}
     UNION ALL SELECT ${COLUMNS} FROM (
       SELECT member_id, start_at, end_at FROM front_entries
       WHERE start_at >= ? AND start_at < ? AND ${counted.sql} ORDER BY start_at)`,
    [...earlier.params, ...counted.params, from, to, ...counted.params],
  );
  return rows.map((row) => row.map((column) => JSON.parse(column) as unknown) as Columns);
}

/** Joins each member's touching and overlapping entries. Every statistic is counted from these. */
export async function readRuns(
  session: Session,
  range: TimeRange,
  scope: Scope,
  now: Instant,
): Promise<Runs> {
  const found: Runs = { memberIds: [], runs: [], switches: 0 };
  if (range.from >= range.to || range.from > now) return found;

  // An entry that ends just as the range starts decides whether that instant is a switch, and one
  // that starts this very moment is a switch already.
  const starting = { from: range.from - 1, to: Math.min(range.to, now + 1) };
  const end = Math.min(range.to, now);
  const latestRuns = new Map<string, Run>();
  let lastSwitch = starting.from;
  for (const [memberIds, starts, lengths] of await readEntries(session, starting, scope)) {
    for (let index = 0; index < starts.length; index++) {
      const memberId = memberIds[index] as string;
      const start = starts[index] as Instant;
      const reach = start + (lengths[index] ?? Infinity);
      const to = reach < end ? reach : end;
      const latest = latestRuns.get(memberId);
      if (latest !== undefined && start <= latest.to) {
        if (to > latest.to) latest.to = to;
        continue;
      }
      if (start > lastSwitch) {
        found.switches++;
        lastSwitch = start;
      }
      const member = latest === undefined ? found.memberIds.push(memberId) - 1 : latest.member;
      const run = { member, from: start < range.from ? range.from : start, to };
      latestRuns.set(memberId, run);
      found.runs.push(run);
    }
  }
  return found;
}
