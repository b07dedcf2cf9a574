import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/markdown';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Field } from '@/components/ui/fields/field';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { Stack } from '@/components/ui/layout/stack';
import { MAX_LENGTH } from '@/constants/limits';
import { i18n } from '@/locales/i18n';
import type { DraftFields } from '@/services/drafts/draft-rules';

import type { WordValues } from './entry-schema';

export function wordDraftFields(): DraftFields<WordValues> {
  return {
    status: { kind: 'line', label: i18n.t('front.entry.status') },
    notes: { kind: 'text', label: i18n.t('front.entry.notes') },
  };
}

type Props = { storedNotes?: string; onDone?: () => void };

/** Stored notes are first shown to be read, formatted and with their spoilers covered. */
export function EntryWords({ storedNotes, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<WordValues>();
  const [wasDrafted] = useState(() => getValues('notes') !== storedNotes);
  const [isEditing, setEditing] = useState(false);
  const label = t('front.entry.notes');
  return (
    <>
      <FormTextField
        control={control}
        name="status"
        label={t('front.entry.status')}
        max={MAX_LENGTH.status}
        enterKeyHint="done"
        onSubmitEditing={onDone}
      />
      {storedNotes && !wasDrafted && !isEditing ? (
        <Field label={label}>
          <Stack row gap="xs">
            <Stack grow>
              <Markdown text={storedNotes} />
            </Stack>
            <IconButton
              variant="plain"
              icon="create-outline"
              label={t('front.entry.editNotes')}
              onPress={() => setEditing(true)}
            />
          </Stack>
        </Field>
      ) : (
        <FormTextField
          control={control}
          name="notes"
          label={label}
          multiline
          lines={2}
          autoFocus={isEditing}
        />
      )}
    </>
  );
}
