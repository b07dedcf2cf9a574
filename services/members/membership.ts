import type { Session } from '../database/database';

const LISTED = '(SELECT value FROM json_each(?))';

/** Gives the members who were not there yet. A draft can name a deleted group, which is passed over. */
export async function addToGroups(
  { rows }: Session,
  groupIds: string[],
  memberIds: string[],
): Promise<string[]> {
  const added = await rows<[string]>(
    `INSERT OR IGNORE INTO group_members (group_id, member_id)
     SELECT groups.id, members.id FROM groups, members
     WHERE groups.id IN ${LISTED} AND members.id IN ${LISTED} RETURNING member_id`,
    [JSON.stringify(groupIds), JSON.stringify(memberIds)],
  );
  return added.flat();
}

/** Gives the members who were there. */
export async function removeFromGroups(
  { rows }: Session,
  groupIds: string[],
  memberIds: string[],
): Promise<string[]> {
  const removed = await rows<[string]>(
    `DELETE FROM group_members WHERE group_id IN ${LISTED} AND member_id IN ${LISTED}
     RETURNING member_id`,
    [JSON.stringify(groupIds), JSON.stringify(memberIds)],
  );
  return removed.flat();
}
