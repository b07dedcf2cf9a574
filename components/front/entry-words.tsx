import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/fields/form-text-field';
import { MAX_LENGTH } from '@/constants/limits';

import type { EntryValues } from './entry-schema';

type Props = { control: Control<EntryValues>; noteLines: number; onDone?: () => void };

export function EntryWords({ control, noteLines, onDone }: Props): ReactElement {
  const { t } = useTranslation();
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
      <FormTextField
        control={control}
        name="notes"
        label={t('front.entry.notes')}
        multiline
        lines={noteLines}
      />
    </>
  );
}
