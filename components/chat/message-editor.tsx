import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextSheet } from '@/components/together/text-sheet';
import { MAX_LENGTH } from '@/constants/limits';
import { deleteMessage, editMessage } from '@/services/together/chat.service';
import { run } from '@/store/run-service';
import type { ChatMessage } from '@/types/model';
import { allowedLength } from '@/utils/length-rules';

export function MessageEditor({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const { id, body } = message;
  return (
    <TextSheet
      multiline
      title={t('chat.editMessage')}
      label={t('chat.message')}
      draftKey={`message:${id}`}
      stored={body}
      max={allowedLength(MAX_LENGTH.chatMessage, body)}
      save={(text) => run(editMessage, id, text)}
      deletion={{
        label: t('chat.deleteMessage'),
        title: t('chat.deleteMessageTitle'),
        remove: () => run(deleteMessage, id),
      }}
    />
  );
}
