import { createNameHider, distinctInitials } from '@/utils/initials';
import { NOT_SURE_ID } from '@/utils/not-sure';

import type { Context } from '../context';
import { listMembers } from '../members/member-list.service';

export type Named = { name: string; initials: string; color: string };

/** The only way in which a name or anyone's writing gets into a summary or a CSV. */
export type Naming = {
  of(memberId: string | null): Named | undefined;
  /** With initials, hides the names in a text. */
  screen(text: string): string;
};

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
  // A custom front such as "Asleep" names nobody, and its initial would say nothing.
  const screen = useInitials
    ? createNameHider(people.filter(({ isCustomFront }) => !isCustomFront))
    : (text: string): string => text;

  const named = new Map(
    people.map(({ id, label, initials, color, isCustomFront }) => {
      const name =
        !useInitials || id === NOT_SURE_ID ? label : isCustomFront ? screen(label) : initials;
      return [id, { name, initials, color }];
    }),
  );
  return { of: (memberId) => named.get(memberId ?? ''), screen };
}
