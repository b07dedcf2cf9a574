import type { Instant, TimeRange } from '@/types/model';
import type { StatsQuery } from '@/types/stats';

import type { Session } from '../database/database';
import { readGroupMemberIds } from '../members/group.service';

/** Whose entries count: only these members', or all but theirs. */
type Scope = { kind: 'only' | 'except'; memberIds: string[] };

/** A query with its blanks filled in from the database. */
export type Selection = { range: TimeRange; scope: Scope; firstStart: Instant };

async function readScope(session: Session, query: StatsQuery): Promise<Scope> {
  const leftOut = query.withoutCustomFronts
    ? (await session.rows<[string]>('SELECT id FROM members WHERE is_custom_front')).flat().sort()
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
  return { range, scope: await readScope(session, query), firstStart };
}
