import { asc, eq, getTableColumns, sql } from 'drizzle-orm';

import { MAX_LENGTH } from '@/constants/limits';
import type { Group } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { requireColor } from '@/utils/color';
import { inTreeOrder, type PlacedGroup } from '@/utils/group-tree';
import { requireText } from '@/utils/length-rules';
import { isSameName, textOrNull } from '@/utils/text';

import type { Context } from '../context';
import { addToGroups } from './membership';
import type { Session } from '../database/database';
import { groups } from '../database/schema';
import { forgetDraftsOf } from '../drafts/draft.service';
import { asList, found } from '../records/queries';

type StoredGroup = Omit<Group, 'memberIds'>;
type Place = Pick<Group, 'name' | 'parentId'>;
export type GroupChanges = Partial<Omit<StoredGroup, 'id' | 'order'>>;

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

export async function readGroup({ orm }: Session, id: string): Promise<StoredGroup> {
  return found(await orm.select().from(groups).where(eq(groups.id, id)));
}

/** With no parent, the groups at the top. */
export function readSubgroups({ orm }: Session, parentId: string | null): Promise<StoredGroup[]> {
  return orm
    .select()
    .from(groups)
    .where(sql`parent_id IS ${parentId}`);
}

/** Whether a group is `topId`, or inside it at any depth. */
export async function isInBranch(session: Session, id: string, topId: string): Promise<boolean> {
  return (
    (await session.rows(`${BRANCH} SELECT 1 FROM branch WHERE id = ?`, [topId, id])).length > 0
  );
}

/** Unlike a member, a group may have no colour. */
export function groupColor(text: string | null): string | null {
  return text?.trim() ? requireColor(text) : null;
}

/** Two groups side by side may not share a name, unless they already did: an import can bring such. */
export function checkSiblingNames(
  { name, parentId }: Place,
  before: (Place & { id: string }) | null,
  others: (Place & { id: string })[],
): void {
  const isAlike = (group: Place): boolean =>
    group.parentId === parentId && isSameName(group.name, name);
  if (before && isAlike(before)) return;
  if (others.some((group) => group.id !== before?.id && isAlike(group))) {
    throw new AppError('groups.errors.nameTaken');
  }
}

/**
 * Creates the group when `groupId` is null. What is not among the changes stays. A new or moved
 * group comes last among its siblings, and one whose parent has been deleted goes to the top.
 */
export function saveGroup(
  { db, newId }: Context,
  groupId: string | null,
  changes: GroupChanges,
): Promise<string> {
  return db.write(async (session) => {
    const before = groupId ? await readGroup(session, groupId) : null;
    const id = groupId ?? newId();
    const input = { ...before, ...changes };
    const [parent] = await session.rows<[string]>('SELECT id FROM groups WHERE id = ?', [
      input.parentId ?? null,
    ]);
    const parentId = parent?.[0] ?? null;
    const stays = before?.parentId === parentId;
    if (parentId && !stays && (await isInBranch(session, parentId, id))) {
      throw new AppError('groups.errors.cycle');
    }
    const fields = {
      name: requireText(input.name ?? '', MAX_LENGTH.name, before?.name),
      description: textOrNull(input.description),
      emoji: textOrNull(input.emoji),
      color: groupColor(input.color ?? null),
      parentId,
      order: stays ? before.order : LAST_PLACE,
    };
    checkSiblingNames(fields, before, await readSubgroups(session, parentId));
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
    await addToGroups(session, [id], memberIds);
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
