import type { MemberSummary } from '@/types/model';
import { textOrder } from '@/utils/text';

import type { Context } from './device/context';

export type ListedMember = MemberSummary & {
  /** The name, with the pronouns where someone else has the same name. */
  label: string;
};

type Row = [string, string, string | null, string, string | null, number, number, number];

/** Everyone, archived and custom fronts too, by name in the app's language. */
export async function listMembers({ db }: Context): Promise<ListedMember[]> {
  // SQLite's rough order leaves little for the collator, which is slow, to do. The index
  // `members_listed` holds just these columns, in that order.
  const rows = await db.read(({ rows }) =>
    rows<Row>(`SELECT id, name, pronouns, color, photo_uri, archived, favorite, is_custom_front
               FROM members ORDER BY name COLLATE NOCASE`),
  );
  const members = rows.map((row) => ({
    id: row[0],
    name: row[1],
    label: row[1],
    pronouns: row[2],
    color: row[3],
    photoUri: row[4],
    archived: row[5] === 1,
    favorite: row[6] === 1,
    isCustomFront: row[7] === 1,
  }));
  const compare = textOrder();
  members.sort((a, b) => compare(a.name, b.name));
  labelNamesakes(members);
  return members;
}

function labelNamesakes(members: ListedMember[]): void {
  const firstWithName = new Map<string, ListedMember>();
  for (const member of members) {
    const name = member.name.toLowerCase();
    const namesake = firstWithName.get(name);
    if (!namesake) firstWithName.set(name, member);
    else
      for (const one of [namesake, member])
        if (one.pronouns) one.label = `${one.name} (${one.pronouns})`;
  }
}
