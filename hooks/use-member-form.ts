import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';
import { checkFieldName, type MemberProfile, saveMember } from '@/services/members/member.service';
import { run } from '@/store/run-service';
import { colorCode, requiredText, withRule } from '@/utils/form-rules';

import { type DraftForm, useDraftForm } from './use-draft-form';

const schema = z.object({
  name: requiredText(MAX_LENGTH.name),
  pronouns: z.string(),
  roles: z.string(),
  color: colorCode,
  photoUri: z.string().nullable(),
  description: z.string(),
  helps: z.string(),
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

export function useMemberForm(
  start: MemberFormStart,
): DraftForm<MemberFormValues> & { save: () => Promise<boolean> } {
  const stored: MemberFormValues = {
    name: start.name ?? '',
    pronouns: start.pronouns ?? '',
    roles: start.roles?.join(', ') ?? '',
    color: start.color,
    photoUri: start.photoUri ?? null,
    description: start.description ?? '',
    helps: start.helps ?? '',
    customFields: start.customFields?.map(({ key, value }) => ({ key, value })) ?? [],
    groupIds: start.groupIds ?? [],
    favorite: start.favorite ?? false,
    isCustomFront: start.isCustomFront,
  };
  const draftKey = `member:${start.id ?? (start.isCustomFront ? 'new-custom-front' : 'new')}`;
  const draft = useDraftForm({ draftKey, schema, stored });

  async function save(): Promise<boolean> {
    const outcome = await draft.submit((values) => {
      // An imported role can hold a comma, so roles that were not touched are not split again.
      const roles = values.roles === stored.roles ? (start.roles ?? []) : values.roles.split(',');
      return run(saveMember, start.id ?? null, { ...values, roles });
    });
    return outcome?.ok ?? false;
  }
  return { ...draft, save };
}
