import { asc, eq, getTableColumns, sql } from 'drizzle-orm';

import { MAX_LENGTH } from '@/constants/limits';
import type { Group } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { requireColor } from '@/utils/color';
import { inTreeOrder, type PlacedGroup } from '@/utils/group-tree';
import { requireText } from '@/utils/length-rules';
import { textOrNull } from '@/utils/text';

import type { Context } from '../context';
import type { Session } from '../database/database';
import { groups } from '../database/schema';
import { forgetDraftsOf } from '../drafts/draft.service';
import { asList, found } from '../records/queries';

export type GroupInput = Pick<Group, 'name' | 'description' | 'color' | 'parentId'>;

// UNION, not UNION ALL, so that the walk ends even if the parent links form a loop.
const BRANCH = `WITH RECURSIVE branch(id) AS (
  SELECT ? UNION SELECT groups.id FROM groups JOIN branch ON groups.parent_id = branch.id)`;
const LAST_PLACE = sql`(SELECT coalesce(max("order") + 1, 0) FROM groups)`;

/** Every group, each before its subgroups. `memberIds` holds only its own members. */
export async function listGroups({ db }: Context): Promise<PlacedGroup[]> {
  const memberIds = asList<string>(
    sql`(SELECT json_group_array(member_id) FROM group_members WHERE group_id = groups.id)`,
  );
  const rows = await db.read(({ orm }) =>
    orm
      .select({ ...getTableColumns(groups), memberIds })
      .from(groups)
      .orderBy(asc(groups.order), asc(groups.id)),
  );
  return inTreeOrder(rows);
}

export async function getGroup(context: Context, groupId: string): Promise<PlacedGroup> {
  return found((await listGroups(context)).filter(({ id }) => id === groupId));
}

/** The members of a group and of its subgroups, each once. */
export async function readGroupMemberIds(session: Session, groupId: string): Promise<string[]> {
  const rows = await session.rows<[string]>(
    `${BRANCH} SELECT DISTINCT member_id FROM group_members WHERE group_id IN branch`,
    [groupId],
  );
  return rows.map(([memberId]) => memberId);
}

async function readGroup({ orm }: Session, id: string): Promise<Omit<Group, 'memberIds'>> {
  return found(await orm.select().from(groups).where(eq(groups.id, id)));
}

async function checkParent(session: Session, id: string, parentId: string): Promise<void> {
  const [parent] = await session.rows<[number]>(
    `${BRANCH} SELECT id IN branch FROM groups WHERE id = ?`,
    [id, parentId],
  );
  if (!parent) throw new AppError('groups.errors.parentGone');
  if (parent[0]) throw new AppError('groups.errors.cycle');
}

/** Unlike a member, a group may have no colour. */
export function groupColor(text: string | null): string | null {
  return text?.trim() ? requireColor(text) : null;
}

/** Creates the group when `groupId` is null. A new or moved group comes last among its siblings. */
export function saveGroup(
  { db, newId }: Context,
  groupId: string | null,
  input: GroupInput,
): Promise<string> {
  return db.write(async (session) => {
    const before = groupId ? await readGroup(session, groupId) : null;
    const id = groupId ?? newId();
    const { parentId } = input;
    const stays = before?.parentId === parentId;
    if (parentId && !stays) await checkParent(session, id, parentId);
    const fields = {
      name: requireText(input.name, MAX_LENGTH.name, before?.name),
      description: textOrNull(input.description),
      color: groupColor(input.color),
      parentId,
      order: stays ? before.order : LAST_PLACE,
    };
    await session.orm
      .insert(groups)
      .values({ id, ...fields })
      .onConflictDoUpdate({ target: groups.id, set: fields });
    return id;
  });
}

export function setGroupMembers({ db }: Context, id: string, memberIds: string[]): Promise<void> {
  return db.write(async (session) => {
    await readGroup(session, id);
    await session.rows('DELETE FROM group_members WHERE group_id = ?', [id]);
    await session.rows(
      `INSERT INTO group_members (group_id, member_id)
       SELECT ?, id FROM members WHERE id IN (SELECT value FROM json_each(?))`,
      [id, JSON.stringify(memberIds)],
    );
  });
}

export function removeFromGroup({ db }: Context, id: string, memberId: string): Promise<void> {
  return db.write(async ({ rows }) => {
    await rows('DELETE FROM group_members WHERE group_id = ? AND member_id = ?', [id, memberId]);
  });
}

/** Its subgroups move up one level. No member is deleted. */
export function deleteGroup({ db }: Context, id: string): Promise<void> {
  return db.write(async (session) => {
    const { parentId } = await readGroup(session, id);
    await session.orm.update(groups).set({ parentId }).where(eq(groups.parentId, id));
    await session.orm.delete(groups).where(eq(groups.id, id));
    await forgetDraftsOf(session, id);
  });
}
