import { i18n } from '@/locales/i18n';
import type { Member } from '@/types/model';

import { mergeFields } from '../records/merge-fields';
import { RECORDS } from '../records/registry';

/** Fields that hold one short value, with the label under which the other profile's is kept. */
const ONE_VALUE = [
  ['name', 'members.merge.otherName'],
  ['pronouns', 'members.field.pronouns'],
  ['emoji', 'members.field.emoji'],
] as const;

/** The profile that stays, with whatever was written only in the other one. */
export function mergeProfiles(kept: Member, other: Member): Member {
  const merged = mergeFields(RECORDS.members.fields, kept, other);
  const fields: { key: string; value: string }[] = [
    ...kept.customFields,
    ...other.customFields.filter(
      (field) =>
        !kept.customFields.some(({ key, value }) => key === field.key && value === field.value),
    ),
  ];
  for (const [name, label] of ONE_VALUE) {
    const [mine, theirs] = [kept[name], other[name]];
    Object.assign(merged, { [name]: mine ?? theirs });
    if (mine && theirs && mine.toLowerCase() !== theirs.toLowerCase())
      fields.push({ key: i18n.t(label), value: theirs });
  }
  const { color, isCustomFront, importSource, externalId } = kept;
  return {
    ...merged,
    ...{ color, isCustomFront, importSource, externalId },
    customFields: fields.map(({ key, value }, order) => ({ key, value, order })),
    archived: kept.archived && other.archived,
  };
}
