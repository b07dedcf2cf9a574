import { asc, eq, getTableColumns, sql } from 'drizzle-orm';

import { inTreeOrder, type PlacedGroup } from '@/utils/group-tree';

import type { Session } from './database/database';
import { groupMembers, groups } from './database/schema';
import type { Context } from './device/context';

// UNION, not UNION ALL, so that the walk ends even if the parent links form a loop.
const BRANCH = `WITH RECURSIVE branch(id) AS (
  SELECT ? UNION SELECT groups.id FROM groups JOIN branch ON groups.parent_id = branch.id)`;

/** Every group, each before its subgroups. `memberIds` holds only its own members. */
export async function listGroups({ db }: Context): Promise<PlacedGroup[]> {
  const memberIds = sql`json_group_array(${groupMembers.memberId})
    FILTER (WHERE ${groupMembers.memberId} IS NOT NULL)`.mapWith(
    (json: string) => JSON.parse(json) as string[],
  );
  const rows = await db.read(({ orm }) =>
    orm
      .select({ ...getTableColumns(groups), memberIds })
      .from(groups)
      .leftJoin(groupMembers, eq(groupMembers.groupId, groups.id))
      .groupBy(groups.id)
      .orderBy(asc(groups.order), asc(groups.id)),
  );
  return inTreeOrder(rows);
}

/** The members of a group and of its subgroups, each once. */
export async function readGroupMemberIds(session: Session, groupId: string): Promise<string[]> {
  const rows = await session.rows<[string]>(
    `${BRANCH} SELECT DISTINCT member_id FROM group_members WHERE group_id IN branch`,
    [groupId],
  );
  return rows.map(([memberId]) => memberId);
}
