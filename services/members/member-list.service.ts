import type { Instant, MemberSummary } from '@/types/model';
import { shownName } from '@/utils/not-sure';
import { textOrder } from '@/utils/text';

import type { Context } from '../context';
import { readColumns } from '../database/columns';

export type ListedMember = MemberSummary & {
  /** The name, with the pronouns where someone else has the same name. */
  label: string;
};

type Text = string | null;
type Columns = [string[], string[], Text[], string[], Text[], number[], number[], number[], Text[]];

const COLUMNS = [
  'id',
  'name',
  'pronouns',
  'color',
  'photo_uri',
  'archived',
  'favorite',
  'is_custom_front',
  'emoji',
];

/** Everyone, archived and custom fronts too, by name in the app's language. */
export async function listMembers({ db }: Context): Promise<ListedMember[]> {
  // SQLite reads these from `members_listed`, whose order leaves the slow collator little to do.
  const [ids, names, pronouns, colors, photos, archived, favorite, custom, emoji] = await db.read(
    (session) => readColumns<Columns>(session, COLUMNS, 'members'),
  );
  const members = ids.map((id, at) => ({
    id,
    name: shownName(id, names[at]!),
    label: shownName(id, names[at]!),
    pronouns: pronouns[at] as Text,
    color: colors[at]!,
    photoUri: photos[at] as Text,
    archived: archived[at] === 1,
    favorite: favorite[at] === 1,
    isCustomFront: custom[at] === 1,
    emoji: emoji[at] as Text,
  }));
  const compare = textOrder();
  members.sort((a, b) => compare(a.name, b.name));
  labelNamesakes(members);
  return members;
}

/** Sorting has put namesakes side by side. */
function labelNamesakes(members: ListedMember[]): void {
  for (let at = 1; at < members.length; at++) {
    const one = members[at - 1]!;
    const other = members[at]!;
    if (one.name.length !== other.name.length) continue;
    if (one.name.toLowerCase() !== other.name.toLowerCase()) continue;
    for (const namesake of [one, other]) {
      if (namesake.pronouns) namesake.label = `${namesake.name} (${namesake.pronouns})`;
    }
  }
}

export type MemberTime = 'lastFronted' | 'newest';

/** Stands for the time of a member who is fronting now. */
export const STILL_FRONTING = Number.MAX_SAFE_INTEGER;

const TIMES: Record<MemberTime, string> = {
  lastFronted: `(SELECT max(coalesce(end_at, ${STILL_FRONTING})) FROM front_entries
    WHERE member_id = members.id)`,
  newest: 'created_at',
};

/** For sorting: when each member last fronted, if ever, or was added. Null asks for nothing. */
export async function getMemberTimes(
  { db }: Context,
  time: MemberTime | null,
): Promise<Record<string, Instant | null>> {
  if (time === null) return {};
  const [ids, times] = await db.read((session) =>
    readColumns<[string[], (Instant | null)[]]>(session, ['id', TIMES[time]], 'members'),
  );
  return Object.fromEntries(ids.map((id, at) => [id, times[at] ?? null]));
}
