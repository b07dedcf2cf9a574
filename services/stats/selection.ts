import { MINUTE } from '@/constants/time';
import type { Instant, TimeRange } from '@/types/model';
import type { StatsQuery } from '@/types/stats';
import { NOT_SURE_ID } from '@/utils/not-sure';

import type { Session } from '../database/database';
import { readGroupMemberIds } from '../members/group.service';

/** Whose entries count: only these members', or all but theirs. */
export type Scope = { kind: 'only' | 'except'; memberIds: string[] };

/** A query with its blanks filled in from the database. */
export type Selection = {
  range: TimeRange;
  scope: Scope;
  /** Starts and ends are rounded down to a multiple of this many milliseconds. */
  step: number;
  firstStart: Instant;
  now: Instant;
};

// "Not sure who" is a member's time, only unnamed, so it stays when custom fronts are left out.
const CUSTOM_FRONTS = 'SELECT id FROM members WHERE is_custom_front AND id != ? ORDER BY id';

async function readScope(session: Session, query: StatsQuery): Promise<Scope> {
  const leftOut = query.withoutCustomFronts
    ? (await session.rows<[string]>(CUSTOM_FRONTS, [NOT_SURE_ID])).flat()
    : [];
  if (!query.groupId) return { kind: 'except', memberIds: leftOut };
  const inGroup = await readGroupMemberIds(session, query.groupId);
  return { kind: 'only', memberIds: inGroup.filter((id) => !leftOut.includes(id)) };
}

export async function readSelection(
  session: Session,
  query: StatsQuery,
  now: Instant,
): Promise<Selection> {
  const [first] = await session.rows<[Instant | null]>('SELECT min(start_at) FROM front_entries');
  const firstStart = Math.min(first?.[0] ?? now, now);
  const range = { from: query.from ?? Math.min(firstStart, query.to), to: query.to };
  const scope = await readScope(session, query);
  return { range, scope, step: query.exact ? 1 : MINUTE, firstStart, now };
}
