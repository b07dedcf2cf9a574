import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon-button';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { Card } from '@/components/ui/layout/card';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import type { MemberFormValues } from '@/hooks/use-member-form';

export function CustomFieldsEditor({
  control,
}: {
  control: Control<MemberFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'customFields' });
  return (
    <Stack gap="sm">
      <SectionTitle title={t('members.field.customFields')} />
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Card key={id}>
            <FormTextField
              control={control}
              name={`customFields.${index}.key`}
              label={t('members.custom.name', { number })}
            />
            <FormTextField
              control={control}
              name={`customFields.${index}.value`}
              label={t('members.custom.value', { number })}
              multiline
              lines={2}
            />
            <Stack row gap="xs" style={styles.tools}>
              <IconButton
                variant="plain"
                icon="arrow-up"
                label={t('members.custom.up', { number })}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                variant="plain"
                icon="arrow-down"
                label={t('members.custom.down', { number })}
                disabled={number === fields.length}
                onPress={() => move(index, index + 1)}
              />
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={t('members.custom.remove', { number })}
                onPress={() => remove(index)}
              />
            </Stack>
          </Card>
        );
      })}
      <Button
        variant="secondary"
        icon="add"
        label={t('members.custom.add')}
        onPress={() => append({ key: '', value: '' })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  tools: { marginVertical: -SPACE.sm },
});
