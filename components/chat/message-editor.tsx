import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthorField } from '@/components/together/author-field';
import { useConfirmDelete } from '@/components/together/use-confirm-delete';
import { Button } from '@/components/ui/controls/button';
import { DraftNotice } from '@/components/ui/display/draft-notice';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { MAX_LENGTH } from '@/constants/limits';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { deleteMessage, editMessage } from '@/services/together/chat.service';
import type { ShownMessage } from '@/services/together/message-list.service';
import { run } from '@/store/run-service';
import { requiredText } from '@/utils/form-rules';
import { allowedLength } from '@/utils/length-rules';

import { QuoteLine } from './quote-line';

export function MessageEditor({ message }: { message: ShownMessage }): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const confirmDelete = useConfirmDelete();
  const { id, body, memberId, replyToId, quote } = message;
  const draft = useDraftForm({
    draftKey: `message:${id}`,
    schema: z.object({
      text: requiredText(MAX_LENGTH.chatMessage, body),
      memberId: z.string().nullable(),
      replyToId: z.string().nullable(),
    }),
    stored: { text: body, memberId, replyToId },
    fields: {
      text: { kind: 'text', label: t('chat.message') },
      memberId: { kind: 'choice', label: t('notes.from') },
      replyToId: { kind: 'choice', label: t('chat.reply') },
    },
  });
  const { control } = draft.form;
  const reply = useController({ control, name: 'replyToId' }).field;

  async function save(): Promise<void> {
    const outcome = await draft.submit(({ text, ...values }) =>
      run(editMessage, id, { ...values, body: text }),
    );
    if (outcome?.ok) close();
  }

  function leaveDeleted(): void {
    draft.discard();
    close();
  }

  return (
    <Sheet
      title={t('chat.editMessage')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <DraftNotice draft={draft} />
      {quote && reply.value ? (
        <QuoteLine quote={quote} onRemove={() => reply.onChange(null)} />
      ) : null}
      <FormTextField
        control={control}
        name="text"
        label={t('chat.message')}
        multiline
        lines={3}
        max={allowedLength(MAX_LENGTH.chatMessage, body)}
      />
      <AuthorField control={control} name="memberId" />
      <Button
        variant="danger"
        label={t('chat.deleteMessage')}
        onPress={() =>
          confirmDelete({
            title: t('chat.deleteMessageTitle'),
            remove: () => run(deleteMessage, id),
            onDeleted: leaveDeleted,
          })
        }
      />
    </Sheet>
  );
}
