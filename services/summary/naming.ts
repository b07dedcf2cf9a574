import { i18n } from '@/locales/i18n';
import { importedWords } from '@/locales/imported-words';
import { createNameHider, distinctInitials, withoutTags } from '@/utils/initials';
import { NOT_SURE_ID } from '@/utils/not-sure';

import type { Context } from '../context';
import { type ListedMember, listMembers } from '../members/member-list.service';

export type Named = { name: string; initials: string; color: string };

/** The only way in which a name or anyone's writing gets into a summary or a CSV. */
export type Naming = {
  of(memberId: string | null): Named | undefined;
  /** With initials, hides the names in a text. */
  screen(text: string): string;
};

const NAME_FIELDS = Object.values(importedWords).flatMap(({ fields }) => [
  fields.fullName,
  fields.displayName,
]);

/** Hides members' names, and the display names and full names that imports keep in custom fields. */
async function readNameHider(
  { db }: Context,
  people: (ListedMember & Named)[],
): Promise<Naming['screen']> {
  const standIns = [
    i18n.t('importedWords.names.unnamed'),
    i18n.t('importedWords.names.unknownMember'),
  ];
  // "Asleep" and "Unknown member" name nobody, and are words that a note needs.
  const named = people.filter(
    ({ name, isCustomFront }) => !isCustomFront && !standIns.includes(name),
  );
  const initialsOf = new Map(named.map(({ id, initials }) => [id, initials]));
  const fields = await db.read(({ rows }) =>
    rows<[string, string]>(
      `SELECT members.id, field.value->>'value' FROM members, json_each(custom_fields) field
       WHERE field.value->>'key' IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(NAME_FIELDS)],
    ),
  );
  const otherNames = fields.flatMap(([id, name]) => {
    const initials = initialsOf.get(id);
    return initials ? { name: withoutTags(name), initials } : [];
  });
  return createNameHider([...named, ...otherNames]);
}

export async function readNaming(context: Context, useInitials: boolean): Promise<Naming> {
  const byId = new Map((await listMembers(context)).map((member) => [member.id, member]));
  // Oldest first, so that "A.2" is the same member in the next summary.
  const ids = await context.db.read(({ rows }) =>
    rows<[string]>('SELECT id FROM members ORDER BY is_custom_front, created_at, rowid'),
  );
  const members = ids.flatMap(([id]) => byId.get(id) ?? []);
  const initials = distinctInitials(members.map(({ name }) => name));
  const people = members.map((member, index) => ({
    ...member,
    initials: member.id === NOT_SURE_ID ? '?' : initials[index]!,
  }));
  const screen = useInitials
    ? await readNameHider(context, people)
    : (text: string): string => text;

  const named = new Map(
    people.map(({ id, label, initials, color, isCustomFront }) => {
      // A custom front's initial would say nothing, so it keeps its name.
      const name =
        !useInitials || id === NOT_SURE_ID ? label : isCustomFront ? screen(label) : initials;
      return [id, { name, initials, color }];
    }),
  );
  return { of: (memberId) => named.get(memberId ?? ''), screen };
}
