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

type Columns = [memberIds: string[], starts: Instant[], ends: Instant[]];

// Three JSON arrays cross from SQLite many times faster than a row for each entry.
const COLUMNS = `json_group_array(member_id), json_group_array(start_at),
  json_group_array(min(coalesce(end_at, ?), ?))`;

/** Those begun earlier come first, in any order, and then the rest by their start. */
async function readEntries(
  session: Session,
  { from, to }: TimeRange,
  scope: Scope,
  now: Instant,
): Promise<Columns[]> {
  // An entry that ends just as the range starts decides whether that instant is a switch.
  const justBefore = from - 1;
  const end = Math.min(to, now);
  const earlier = rowidsAcross(justBefore);
  const ids = JSON.stringify(scope.memberIds);
  // The plus keeps SQLite on the indexes of time, which spare it a sort.
  const inScope = `+member_id ${scope.kind === 'only' ? '' : 'NOT'} IN (SELECT value FROM json_each(?))`;
  const rows = await session.rows<string[]>(
    `SELECT ${COLUMNS} FROM front_entries WHERE rowid IN (${earlier.sql}) AND ${inScope}
     UNION ALL SELECT ${COLUMNS} FROM (
       SELECT member_id, start_at, end_at FROM front_entries
       WHERE start_at >= ? AND start_at < ? AND ${inScope} ORDER BY start_at)`,
    [end, end, ...earlier.params, ids, end, end, justBefore, Math.min(to, now + 1), ids],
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

  const latestRuns = new Map<string, Run>();
  let lastSwitch = range.from - 1;
  for (const [memberIds, starts, ends] of await readEntries(session, range, scope, now)) {
    for (let index = 0; index < starts.length; index++) {
      const memberId = memberIds[index] as string;
      const start = starts[index] as Instant;
      const to = ends[index] as Instant;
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
