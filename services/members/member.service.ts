import { eq } from 'drizzle-orm';

import { MAX_LENGTH } from '@/constants/limits';
import type { Member } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { requireColor } from '@/utils/color';
import { requireText } from '@/utils/length-rules';
import { textOrNull } from '@/utils/text';

import type { Context } from '../context';
import { removeUnusedPhotos } from './photo.service';
import type { Session } from '../database/database';
import { groupMembers, members } from '../database/schema';
import { endOpenEntry } from '../front/front.service';

export type MemberProfile = Member & { groupIds: string[] };

export type MemberInput = Pick<
  MemberProfile,
  | 'name'
  | 'pronouns'
  | 'roles'
  | 'color'
  | 'photoUri'
  | 'description'
  | 'helps'
  | 'favorite'
  | 'isCustomFront'
  | 'groupIds'
> & { customFields: { key: string; value: string }[] };

export async function readMember({ orm }: Session, memberId: string): Promise<Member> {
  const [member] = await orm.select().from(members).where(eq(members.id, memberId));
  if (!member) throw new AppError('common.errors.notFound');
  return member;
}

/** Null once the member has been deleted or merged away. */
export function getMemberProfile({ db }: Context, memberId: string): Promise<MemberProfile | null> {
  return db.read(async ({ orm }) => {
    const [member] = await orm.select().from(members).where(eq(members.id, memberId));
    const groups = await orm.select().from(groupMembers).where(eq(groupMembers.memberId, memberId));
    return member ? { ...member, groupIds: groups.map(({ groupId }) => groupId) } : null;
  });
}

/** A field with a value needs a name. A row with neither is simply left out. */
export function checkFieldName({ key, value }: MemberInput['customFields'][number]): void {
  if (value.trim()) requireText(key);
}

function tidy({
  groupIds: _,
  ...input
}: MemberInput): Omit<
  Member,
  'id' | 'archived' | 'createdAt' | 'importSource' | 'externalId' | 'emoji'
> {
  input.customFields.forEach(checkFieldName);
  return {
    ...input,
    name: requireText(input.name, MAX_LENGTH.name),
    color: requireColor(input.color),
    pronouns: textOrNull(input.pronouns),
    description: textOrNull(input.description),
    helps: textOrNull(input.helps),
    roles: [...new Set(input.roles.map((role) => role.trim()).filter(Boolean))],
    customFields: input.customFields
      .filter(({ key }) => key.trim())
      .map(({ key, value }, order) => ({ key: key.trim(), value: value.trim(), order })),
  };
}

async function setGroups({ rows }: Session, memberId: string, groupIds: string[]): Promise<void> {
  const params = [memberId, JSON.stringify(groupIds)];
  const chosen = '(SELECT value FROM json_each(?))';
  await rows(`DELETE FROM group_members WHERE member_id = ? AND group_id NOT IN ${chosen}`, params);
  // Selected from the table, since a draft can name a group that has been deleted.
  await rows(
    `INSERT OR IGNORE INTO group_members (member_id, group_id) SELECT ?, id FROM groups WHERE id IN ${chosen}`,
    params,
  );
}

/** Creates a member when `memberId` is null, and gives the id. */
export async function saveMember(
  context: Context,
  memberId: string | null,
  input: MemberInput,
): Promise<string> {
  const fields = tidy(input);
  const id = memberId ?? context.newId();
  const before = await context.db.write(async (session) => {
    const stored = memberId === null ? null : await readMember(session, id);
    await (stored
      ? session.orm.update(members).set(fields).where(eq(members.id, id))
      : session.orm.insert(members).values({ ...fields, id, createdAt: context.now() }));
    await setGroups(session, id, input.groupIds);
    return stored;
  });
  if (before?.photoUri && before.photoUri !== fields.photoUri)
    await removeUnusedPhotos(context, [before.photoUri]);
  return id;
}

/** Archiving hides a member and keeps everything. It ends their front. */
export function setArchived(
  { db, now }: Context,
  memberId: string,
  archived: boolean,
): Promise<void> {
  const time = now();
  return db.write(async (session) => {
    if (archived) await endOpenEntry(session, memberId, time);
    await session.orm.update(members).set({ archived }).where(eq(members.id, memberId));
  });
}
