import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon-button';
import { AppText } from '@/components/ui/display/app-text';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { Card } from '@/components/ui/layout/card';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { Stack } from '@/components/ui/layout/stack';
import { useLayout } from '@/hooks/use-layout';
import type { MemberFormValues } from '@/hooks/use-member-form';

// Past this many, empty fields wait behind a button, so that the form stays short and quick.
const OFFERED_AT_FIRST = 15;

type Props = { control: Control<MemberFormValues>; systemKeys: string[] };

/** Every field that anyone has, as one short row each. */
export function CustomFieldsEditor({ control, systemKeys }: Props): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const { fields, append, remove } = useFieldArray({ control, name: 'customFields' });
  const [showsAll, setShowsAll] = useState(false);
  const known = new Set(systemKeys);
  const rows = fields
    .map((field, index) => ({ ...field, index, isNew: !known.has(field.key) }))
    .filter(({ index, value, isNew }) => showsAll || index < OFFERED_AT_FIRST || value || isNew);

  return (
    <Stack gap="sm">
      <SectionTitle title={t('members.field.customFields')} />
      <Card>
        {rows.map(({ id, key, index, isNew }) =>
          isNew ? (
            <Stack key={id} row gap="xs">
              <Stack grow gap="sm">
                <FormTextField
                  control={control}
                  name={`customFields.${index}.key`}
                  label={t('members.custom.name')}
                />
                <FormTextField
                  control={control}
                  name={`customFields.${index}.value`}
                  label={t('members.custom.value')}
                  multiline
                  lines={1}
                />
              </Stack>
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={t('members.custom.remove')}
                onPress={() => remove(index)}
              />
            </Stack>
          ) : (
            <Stack key={id} row={!isCramped} gap="sm">
              <AppText aria-hidden variant="label" tone="muted" style={!isCramped && styles.name}>
                {key}
              </AppText>
              <Stack grow={!isCramped}>
                <FormTextField
                  hideLabel
                  control={control}
                  name={`customFields.${index}.value`}
                  label={key}
                  multiline
                  lines={1}
                />
              </Stack>
            </Stack>
          ),
        )}
        {rows.length < fields.length && (
          <Button
            small
            variant="quiet"
            label={t('members.custom.showAll', { count: fields.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
        {rows.length > 0 && (
          <AppText variant="caption" tone="muted">
            {t('members.custom.hint')}
          </AppText>
        )}
        <Button
          small
          variant="secondary"
          icon="add"
          label={t('members.custom.add')}
          onPress={() =>
            append({ key: '', value: '' }, { focusName: `customFields.${fields.length}.key` })
          }
        />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { width: '34%' },
});
