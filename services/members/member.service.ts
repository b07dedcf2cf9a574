import { eq } from 'drizzle-orm';

import { MAX_LENGTH } from '@/constants/limits';
import { PALETTE } from '@/constants/palette';
import type { CustomField, Member } from '@/types/model';
import { requireColor } from '@/utils/color';
import { requireText } from '@/utils/length-rules';
import { textOrNull } from '@/utils/text';

import type { Context } from '../context';
import { changeMembers } from './bulk-change.service';
import { addToGroups, removeFromGroups } from './membership';
import { removeUnusedPhotos } from './photo.service';
import type { Session } from '../database/database';
import { groupMembers, members } from '../database/schema';
import { found } from '../records/queries';
import { RECORDS } from '../records/registry';

/** What only an import, or an action of its own, may set. */
const NOT_EDITED = ['id', 'archived', 'createdAt', 'importSource', 'externalId'] as const;

type Editable = Omit<Member, (typeof NOT_EDITED)[number]>;

export type MemberProfile = Member & { groupIds: string[] };

/** What is left out stays as it is stored. */
export type MemberChanges = Partial<Editable> & { joinsGroups?: string[]; leavesGroups?: string[] };

/** A text that a profile may lack, such as the pronouns. */
export type OptionalText = Exclude<
  { [Name in keyof Editable]: string | null extends Editable[Name] ? Name : never }[keyof Editable],
  'photoUri'
>;

/** From the schema, so that a new text is tidied, drafted and saved without being named here. */
export const OPTIONAL_TEXTS = RECORDS.members.fields
  .filter(({ kind, isNullable }) => kind === 'text' && isNullable)
  .map(({ name }) => name)
  .filter((name) => !NOT_EDITED.some((other) => other === name)) as OptionalText[];

export async function readMember({ orm }: Session, memberId: string): Promise<Member> {
  return found(await orm.select().from(members).where(eq(members.id, memberId)));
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
export function checkFieldName({ key, value }: Omit<CustomField, 'order'>): void {
  if (value.trim()) requireText(key);
}

function tidy(changes: Partial<Editable>): Partial<Editable> {
  const { name, color, roles, customFields } = changes;
  const tidied = { ...changes };
  for (const text of OPTIONAL_TEXTS) if (text in changes) tidied[text] = textOrNull(changes[text]);
  if (name !== undefined) tidied.name = requireText(name, MAX_LENGTH.name);
  if (color !== undefined) tidied.color = requireColor(color);
  if (roles) tidied.roles = [...new Set(roles.map((role) => role.trim()).filter(Boolean))];
  if (customFields) {
    customFields.forEach(checkFieldName);
    tidied.customFields = customFields
      .map(({ key, value, order }) => ({ key: key.trim(), value: value.trim(), order }))
      .filter(({ key }) => key);
  }
  return tidied;
}

/** Creates a member when `memberId` is null, and gives the id. */
export async function saveMember(
  context: Context,
  memberId: string | null,
  { joinsGroups = [], leavesGroups = [], ...changes }: MemberChanges,
): Promise<string> {
  const fields = tidy(changes);
  const id = memberId ?? context.newId();
  const before = await context.db.write(async (session) => {
    const stored = memberId === null ? null : await readMember(session, id);
    if (!stored) {
      const name = requireText(fields.name ?? '');
      const start = { id, name, color: PALETTE.violet, createdAt: context.now() };
      await session.orm.insert(members).values({ ...start, ...fields });
    } else if (Object.keys(fields).length > 0) {
      await session.orm.update(members).set(fields).where(eq(members.id, id));
    }
    await removeFromGroups(session, leavesGroups, [id]);
    await addToGroups(session, joinsGroups, [id]);
    return stored;
  });
  if (before?.photoUri && 'photoUri' in fields)
    await removeUnusedPhotos(context, [before.photoUri]);
  return id;
}

/** Archiving hides a member and keeps everything. It ends their front. */
export async function setArchived(
  context: Context,
  memberId: string,
  archived: boolean,
): Promise<void> {
  await changeMembers(context, [memberId], { set: 'archived', to: archived });
}
