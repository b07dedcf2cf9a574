import type { ReactElement } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { FormColorField } from '@/components/ui/fields/form-color-field';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { Card } from '@/components/ui/layout/card';
import { Section } from '@/components/ui/layout/section';
import { MAX_LENGTH } from '@/constants/limits';
import type { MemberFormValues } from '@/hooks/use-member-form';
import { useTheme } from '@/hooks/use-theme';
import { typedColor } from '@/utils/color';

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

type Form = UseFormReturn<MemberFormValues>;

/** Apart from the form, so that typing a name redraws only this. */
function MemberPhoto({ form }: { form: Form }): ReactElement {
  const { colors } = useTheme();
  const [name, color, photoUri, emoji] = useWatch({
    control: form.control,
    name: ['name', 'color', 'photoUri', 'emoji'],
  });
  return (
    <PhotoField
      face={{
        name: name.trim(),
        color: typedColor(color) ?? colors.inset,
        photoUri,
        emoji: emoji.trim(),
      }}
      onChange={(path) => form.setValue('photoUri', path)}
    />
  );
}

export function MemberForm({
  form,
  systemKeys,
}: {
  form: Form;
  systemKeys: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <Card>
        <MemberPhoto form={form} />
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
        <FormTextField
          control={control}
          name="emoji"
          label={t('members.field.emoji')}
          hint={t('members.field.emojiHint')}
          autoCorrect={false}
        />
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
      <CustomFieldsEditor control={control} systemKeys={systemKeys} />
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
