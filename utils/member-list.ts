/** Which members the Members tab shows, and in what order. */
import type { Instant, MemberSummary } from '@/types/model';

import { addToGroup } from './group-by';
import { membersOfBranch, type PlacedGroup } from './group-tree';
import { compareText, firstCharacter, foldText } from './text';

export const SHELVES = ['active', 'customFronts', 'archived'] as const;
export type Shelf = (typeof SHELVES)[number];

export const MEMBER_SORTS = ['name', 'lastFronted', 'newest'] as const;
export type MemberSort = (typeof MEMBER_SORTS)[number];

/** In place of a group's id, for those who are in none. */
export const NO_GROUP = 'no-group';

export type LetterHeading = { letter: string };

export function shelfOf({ archived, isCustomFront }: MemberSummary): Shelf {
  if (archived) return 'archived';
  return isCustomFront ? 'customFronts' : 'active';
}

/** A group counts with its subgroups. */
export function groupMatcher(tree: PlacedGroup[], groupId: string | null): (id: string) => boolean {
  if (groupId === null) return () => true;
  if (groupId === NO_GROUP) {
    const grouped = new Set(tree.flatMap(({ memberIds }) => memberIds));
    return (id) => !grouped.has(id);
  }
  const inside = membersOfBranch(tree, groupId);
  return (id) => inside.has(id);
}

/** Those with no time come last, and equals keep their order. */
export function latestFirst<Member extends { id: string }>(
  members: Member[],
  times: Record<string, Instant | null>,
): Member[] {
  const timeOf = ({ id }: Member): number => times[id] ?? Number.MIN_SAFE_INTEGER;
  return [...members].sort((a, b) => Math.sign(timeOf(b) - timeOf(a)));
}

/** “Élodie” is under E, and so is “✨Eve✨”. A name with a digit first, or no letter, is under #. */
function letterOf(name: string): string {
  const [start = ''] = /[\p{L}\p{N}]/u.exec(foldText(name)) ?? [];
  return /\p{L}/u.test(start) ? firstCharacter(start.toUpperCase()) : '#';
}

/** Members, given by name, under a heading for each letter. */
export function underLetters<Member extends { name: string }>(
  members: Member[],
): (Member | LetterHeading)[] {
  const sections = new Map<string, Member[]>();
  for (const member of members) addToGroup(sections, letterOf(member.name), member);
  return [...sections]
    .sort(([a], [b]) => compareText(a, b))
    .flatMap(([letter, section]) => [{ letter }, ...section]);
}
