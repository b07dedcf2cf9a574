import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Conversation } from '@/components/chat/conversation';
import { TextSheet } from '@/components/together/text-sheet';
import { IconButton } from '@/components/ui/controls/icon-button';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { MAX_LENGTH } from '@/constants/limits';
import { useData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { deleteChannel, getChannel, saveChannel } from '@/services/together/chat.service';
import { run } from '@/store/run-service';
import type { ScreenProps } from '@/types/navigation';
import { allowedLength } from '@/utils/length-rules';

export function ChannelScreen({ navigation, route }: ScreenProps<'Channel'>): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { channelId, messageId } = route.params;
  // The messages are read alongside the name, not after it.
  const channel = useData(getChannel, channelId).data;

  const edit = (name: string): void =>
    open(
      <TextSheet
        title={t('chat.editChannel')}
        label={t('chat.channelName')}
        draftKey={`channel:${channelId}`}
        stored={name}
        max={allowedLength(MAX_LENGTH.name, name)}
        save={(text) => run(saveChannel, channelId, text)}
        deletion={{
          label: t('chat.deleteChannel'),
          title: t('chat.deleteChannelTitle'),
          remove: () => run(deleteChannel, channelId),
          onDeleted: navigation.goBack,
        }}
      />,
    );

  return (
    <ScreenFrame
      eyebrow={t('chat.title')}
      title={channel?.name ?? t('chat.title')}
      actions={
        channel && (
          <IconButton
            icon="create-outline"
            label={t('chat.editChannel')}
            onPress={() => edit(channel.name)}
          />
        )
      }
    >
      <Conversation channelId={channelId} messageId={messageId} />
    </ScreenFrame>
  );
}
