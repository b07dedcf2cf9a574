import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextSheet } from '@/components/together/text-sheet';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Row } from '@/components/ui/controls/row';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Card } from '@/components/ui/layout/card';
import { List } from '@/components/ui/screens/list';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { MAX_LENGTH } from '@/constants/limits';
import { useData } from '@/hooks/use-data';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { listChannels, saveChannel } from '@/services/together/chat.service';
import { type Outcome, run } from '@/store/run-service';
import type { ScreenProps } from '@/types/navigation';

export function ChannelsScreen({ navigation }: ScreenProps<'Channels'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const query = useData(listChannels);

  async function createAndEnter(name: string): Promise<Outcome<string>> {
    const outcome = await run(saveChannel, null, name);
    if (outcome.ok) navigation.navigate('Channel', { channelId: outcome.value });
    return outcome;
  }
  const create = (): void =>
    open(
      <TextSheet
        title={t('chat.newChannel')}
        label={t('chat.channelName')}
        draftKey="channel:new"
        max={MAX_LENGTH.name}
        save={createAndEnter}
      />,
    );

  return (
    <ScreenFrame
      title={t('chat.title')}
      actions={<IconButton icon="add" label={t('chat.newChannel')} onPress={create} />}
    >
      <List
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name, messageCount: count, lastMessageAt } }) => (
          <Card flush>
            <Row
              icon="chatbubbles-outline"
              label={name}
              detail={
                lastMessageAt === null
                  ? t('chat.noMessages')
                  : `${t('chat.messageCount', { count })} · ${format.date(lastMessageAt)}`
              }
              onPress={() => navigation.navigate('Channel', { channelId: id })}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            message={t('chat.empty')}
            action={{ label: t('chat.first'), onPress: create }}
          />
        }
      />
    </ScreenFrame>
  );
}
