import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/controls/button';
import { DraftNotice } from '@/components/ui/display/draft-notice';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import type { TextFieldProps } from '@/components/ui/fields/text-field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useCloseOverlay } from '@/hooks/use-overlay';
import type { Outcome } from '@/store/run-service';
import { requiredText } from '@/utils/form-rules';

import { useConfirmDelete } from './use-confirm-delete';

type Props = Pick<TextFieldProps, 'label' | 'max' | 'multiline'> & {
  title: string;
  draftKey: string;
  stored?: string;
  save: (text: string) => Promise<Outcome<unknown>>;
  deletion?: {
    label: string;
    title: string;
    remove: () => Promise<Outcome<void>>;
    onDeleted?: () => void;
  };
};

/** A sheet that writes, changes or deletes one piece of text. */
export function TextSheet({
  title,
  draftKey,
  stored = '',
  save,
  deletion,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const confirmDelete = useConfirmDelete();
  const schema = z.object({ text: requiredText(field.max, stored) });
  const draft = useDraftForm({
    draftKey,
    schema,
    stored: { text: stored },
    fields: { text: { kind: field.multiline ? 'text' : 'line', label: field.label } },
  });

  async function submit(): Promise<void> {
    if ((await draft.submit(({ text }) => save(text)))?.ok) close();
  }

  function leaveDeleted(): void {
    draft.discard();
    close();
    deletion?.onDeleted?.();
  }

  return (
    <Sheet title={title} footer={<Button label={t('common.save')} onPress={submit} />}>
      <DraftNotice draft={draft} />
      <FormTextField
        {...field}
        control={draft.form.control}
        name="text"
        lines={3}
        onSubmitEditing={field.multiline ? undefined : submit}
      />
      {deletion && (
        <Button
          variant="danger"
          label={deletion.label}
          onPress={() =>
            confirmDelete({
              title: deletion.title,
              remove: deletion.remove,
              onDeleted: leaveDeleted,
            })
          }
        />
      )}
    </Sheet>
  );
}
