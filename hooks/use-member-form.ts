import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';
import type { DraftFields } from '@/services/drafts/draft-rules';
import { toOwnFields, withOfferedFields } from '@/services/members/field-order';
import {
  checkFieldName,
  type MemberChanges,
  type MemberProfile,
  OPTIONAL_TEXTS,
  type OptionalText,
  saveMember,
} from '@/services/members/member.service';
import { run } from '@/store/run-service';
import { colorCode, requiredText, withRule } from '@/utils/form-rules';

import { changedFields, type DraftForm, useDraftForm } from './use-draft-form';

/** Typed on one line, which matters when a draft is laid over a changed profile. */
const ONE_LINE: OptionalText[] = ['pronouns', 'emoji'];

function forEachText<Value>(make: (name: OptionalText) => Value): Record<OptionalText, Value> {
  const entries = OPTIONAL_TEXTS.map((name) => [name, make(name)]);
  return Object.fromEntries(entries) as Record<OptionalText, Value>;
}

const schema = z.object({
  ...forEachText(() => z.string()),
  name: requiredText(MAX_LENGTH.name),
  roles: z.string(),
  color: colorCode,
  photoUri: z.string().nullable(),
  customFields: z.array(
    withRule(z.object({ key: z.string(), value: z.string() }), checkFieldName, ['key']),
  ),
  groupIds: z.array(z.string()),
  favorite: z.boolean(),
  isCustomFront: z.boolean(),
});
export type MemberFormValues = z.infer<typeof schema>;

/** A stored profile, or the few things that a new one starts with. */
export type MemberFormStart = Partial<MemberProfile> &
  Pick<MemberProfile, 'color' | 'isCustomFront'>;

function toValues(start: MemberFormStart, systemKeys: string[]): MemberFormValues {
  return {
    ...forEachText((name) => start[name] ?? ''),
    name: start.name ?? '',
    roles: start.roles?.join(', ') ?? '',
    color: start.color,
    photoUri: start.photoUri ?? null,
    customFields: withOfferedFields(start.customFields ?? [], systemKeys),
    groupIds: start.groupIds ?? [],
    favorite: start.favorite ?? false,
    isCustomFront: start.isCustomFront,
  };
}

function useDraftFields(isNew: boolean): DraftFields<MemberFormValues> {
  const { t } = useTranslation();
  return {
    name: { kind: 'line', label: t('members.field.name') },
    ...forEachText((name) => ({
      kind: ONE_LINE.includes(name) ? ('line' as const) : ('text' as const),
      label: t(`members.field.${name}`),
    })),
    roles: { kind: 'line', label: t('members.field.roles') },
    color: { kind: isNew ? 'suggested' : 'choice', label: t('common.color.label') },
    photoUri: { kind: 'choice', label: t('members.field.photo') },
    customFields: { kind: 'list', itemKey: 'key', label: t('members.field.customFields') },
    groupIds: { kind: 'list', label: t('members.groups') },
    favorite: { kind: 'choice', label: t('members.favorite') },
    isCustomFront: { kind: 'choice', label: t('members.customFront') },
  };
}

/** `systemKeys` names the custom fields that anyone has, in order. */
export function useMemberForm(
  profile: MemberFormStart,
  systemKeys: string[],
): DraftForm<MemberFormValues> & { save: () => Promise<boolean> } {
  const [start] = useState(profile);
  const [stored] = useState(() => toValues(start, systemKeys));
  const draft = useDraftForm({
    draftKey: `member:${start.id ?? (start.isCustomFront ? 'new-custom-front' : 'new')}`,
    schema,
    stored,
    fields: useDraftFields(!start.id),
  });

  /** Only what was touched, so that nothing else is undone, nor an imported role split at a comma. */
  function toChanges(values: MemberFormValues): MemberChanges {
    const touched = start.id ? changedFields(values, stored) : values;
    const { roles, customFields, groupIds = stored.groupIds, ...plain } = touched ?? {};
    return {
      ...plain,
      ...(roles !== undefined && { roles: roles.split(',') }),
      ...(customFields && {
        customFields: toOwnFields(customFields, start.customFields ?? [], systemKeys),
      }),
      joinsGroups: groupIds.filter((id) => !stored.groupIds.includes(id)),
      leavesGroups: stored.groupIds.filter((id) => !groupIds.includes(id)),
    };
  }

  async function save(): Promise<boolean> {
    const outcome = await draft.submit((values) =>
      run(saveMember, start.id ?? null, toChanges(values)),
    );
    return outcome?.ok ?? false;
  }
  return { ...draft, save };
}
