import { isMatch } from 'date-fns/isMatch';

import { MAX_LENGTH } from '@/constants/limits';
import { importedWords } from '@/locales/imported-words';
import type { groups, members } from '@/services/database/schema';
import { cutText } from '@/utils/text';

import { fitted, LIMITS } from './limits';

type Member = typeof members.$inferSelect;
type Group = typeof groups.$inferSelect;
type Label = 'fullName' | 'displayName' | 'birthday' | 'proxyTags';
type ProxyTag = { prefix: string | null; suffix: string | null };

const allPrivate = (...parts: string[]): Record<string, string> =>
  Object.fromEntries(
    parts.map((part) => [part === 'visibility' ? part : `${part}_privacy`, 'private']),
  );
const COMMON = ['name', 'description', 'banner'];

/** Every privacy setting that PluralKit's importer reads. */
export const PRIVACY = {
  system: allPrivate(
    ...COMMON,
    'avatar',
    'pronoun',
    'member_list',
    'group_list',
    'front',
    'front_history',
  ),
  member: allPrivate(...COMMON, 'visibility', 'avatar', 'birthday', 'pronoun', 'proxy', 'metadata'),
  group: allPrivate(...COMMON, 'visibility', 'icon', 'list', 'metadata'),
};

/** An import labels these fields in the language of its day, so any language's label counts. */
function fieldOf({ customFields }: Member, label: Label): string | undefined {
  const keys = Object.values(importedWords).map(({ fields }) => fields[label]);
  return customFields.find(({ key }) => keys.includes(key))?.value;
}

/** PluralKit writes a birthday without a year in the year 4, a leap year. */
function birthdayOf(text = ''): string | undefined {
  const date = text.replace(/^(--)?(?=\d\d-\d\d$)/, '0004-');
  return /^\d{4}-\d\d-\d\d$/.test(date) && isMatch(date, 'yyyy-MM-dd') ? date : undefined;
}

/** From a field such as "a:text, [text]". Undefined if in doubt: PluralKit then keeps its own. */
function proxyTagsOf(text = ''): ProxyTag[] | undefined {
  const written = text.split('text').length === 2 ? [text] : text.split(', ');
  const tags = written.map((tag) => tag.split('text'));
  const isClear = tags.every((halves) => halves.length === 2 && halves.join('') !== '');
  const fits =
    written.length <= LIMITS.proxyTags && written.every((tag) => tag.length <= LIMITS.proxyTag);
  if (!isClear || !fits) return undefined;
  return tags.map(([prefix, suffix]) => ({ prefix: prefix || null, suffix: suffix || null }));
}

export function memberProfile(member: Member): object {
  const fullName = fieldOf(member, 'fullName');
  const wasCut = fullName && cutText(fullName, MAX_LENGTH.name).trim() === member.name;
  return {
    name: fitted(wasCut ? fullName : member.name, LIMITS.name) ?? '?',
    display_name: fitted(fieldOf(member, 'displayName'), LIMITS.name),
    pronouns: fitted(member.pronouns, LIMITS.pronouns),
    description: fitted(member.description, LIMITS.description),
    color: member.color.slice(1),
    birthday: birthdayOf(fieldOf(member, 'birthday')),
    proxy_tags: proxyTagsOf(fieldOf(member, 'proxyTags')),
  };
}

export function groupProfile(group: Group): object {
  return {
    name: fitted(group.name, LIMITS.name) ?? '?',
    description: fitted(group.description, LIMITS.description),
    color: group.color?.slice(1),
  };
}
