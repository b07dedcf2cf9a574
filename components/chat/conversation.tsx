import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useMemberNames } from '@/hooks/use-member-names';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { MessageFilter, ShownMessage } from '@/services/together/message-list.service';
import { plainText } from '@/utils/markdown/plain-text';

import { Composer } from './composer';
import { MessageEditor } from './message-editor';
import { MessageList } from './message-list';
import { useUnsentMessage } from './use-unsent-message';

const QUOTE_LENGTH = 120;

export function Conversation({ channelId, messageId: firstId }: MessageFilter): ReactElement {
  const { t } = useTranslation();
  const { choose } = useDialog();
  const { nameOf } = useMemberNames();
  const open = useOpenOverlay();
  const unsent = useUnsentMessage(channelId);
  // Counted, so that going to the same message again scrolls back to it.
  const [place, setPlace] = useState({ messageId: firstId, jumps: 0 });
  const goTo = (messageId?: string): void => setPlace({ messageId, jumps: place.jumps + 1 });

  async function offerActions(message: ShownMessage): Promise<void> {
    const action = await choose({
      title: nameOf(message.memberId),
      message: plainText(message.body, QUOTE_LENGTH),
      choices: [
        { value: 'reply', label: t('chat.reply') },
        { value: 'edit', label: t('chat.editOrDelete'), variant: 'secondary' },
      ],
    });
    if (action === 'reply') unsent.change({ replyToId: message.id });
    if (action === 'edit') open(<MessageEditor message={message} />);
  }

  return (
    <>
      <MessageList
        key={place.jumps}
        channelId={channelId}
        messageId={place.messageId}
        onPress={offerActions}
        onGoTo={goTo}
      />
      <Composer channelId={channelId} unsent={unsent} onSent={() => place.messageId && goTo()} />
    </>
  );
}
