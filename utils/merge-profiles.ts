import { i18n } from '@/locales/i18n';
import type { Member } from '@/types/model';

function joined(kept: string | null, other: string | null): string | null {
  return [...new Set([kept, other].filter(Boolean))].join('\n\n') || null;
}

/** The profile that stays, with whatever was written only in the other one. */
export function mergeProfiles(kept: Member, other: Member): Member {
  const differing = (
    key: string,
    mine: string | null,
    theirs: string | null,
  ): { key: string; value: string }[] =>
    mine && theirs && mine.toLowerCase() !== theirs.toLowerCase() ? [{ key, value: theirs }] : [];
  const fields = [
    ...kept.customFields,
    ...other.customFields.filter(
      (field) =>
        !kept.customFields.some(({ key, value }) => key === field.key && value === field.value),
    ),
    ...differing(i18n.t('members.merge.otherName'), kept.name, other.name),
    ...differing(i18n.t('members.field.pronouns'), kept.pronouns, other.pronouns),
  ];
  return {
    ...kept,
    pronouns: kept.pronouns ?? other.pronouns,
    photoUri: kept.photoUri ?? other.photoUri,
    roles: [...new Set([...kept.roles, ...other.roles])],
    description: joined(kept.description, other.description),
    helps: joined(kept.helps, other.helps),
    customFields: fields.map(({ key, value }, order) => ({ key, value, order })),
    favorite: kept.favorite || other.favorite,
    archived: kept.archived && other.archived,
    createdAt: Math.min(kept.createdAt, other.createdAt),
  };
}
