import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { FormColorField } from '@/components/ui/fields/form-color-field';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { Card } from '@/components/ui/layout/card';
import { Section } from '@/components/ui/layout/section';
import { MAX_LENGTH } from '@/constants/limits';
import type { MemberFormValues } from '@/hooks/use-member-form';

import { CustomFieldsEditor } from './custom-fields-editor';
import { GroupsField } from './groups-field';
import { PhotoField } from './photo-field';

const SWITCHES = [
  {
    name: 'favorite',
    icon: 'star-outline',
    label: 'members.favorite',
    detail: 'members.field.favoriteHint',
  },
  {
    name: 'isCustomFront',
    icon: 'moon-outline',
    label: 'members.customFront',
    detail: 'members.field.customFrontHint',
  },
] as const;

export function MemberForm({ form }: { form: UseFormReturn<MemberFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <Card>
        <PhotoField form={form} />
        <FormTextField
          control={control}
          name="name"
          label={t('members.field.name')}
          max={MAX_LENGTH.name}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="pronouns"
          label={t('members.field.pronouns')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="roles"
          label={t('members.field.roles')}
          hint={t('members.field.rolesHint')}
        />
      </Card>
      <Card>
        <FormColorField control={control} name="color" />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="helps"
          label={t('members.field.helps')}
          multiline
          lines={3}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('members.field.description')}
          multiline
        />
        <Controller
          control={control}
          name="groupIds"
          render={({ field }) => <GroupsField value={field.value} onChange={field.onChange} />}
        />
      </Card>
      <CustomFieldsEditor control={control} />
      <Section>
        {SWITCHES.map(({ name, icon, label, detail }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <ToggleRow
                icon={icon}
                label={t(label)}
                detail={t(detail)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </Section>
    </>
  );
}
