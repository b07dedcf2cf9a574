import type { FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { SPACE } from '@/constants/theme';
import { MINUTE } from '@/constants/time';
import { usePagedData } from '@/hooks/use-data';
import { useNow } from '@/hooks/use-now';
import { listMessages } from '@/services/chat.service';
import type { ChatMessage } from '@/types/model';

import { Composer } from './composer';
import { MessageBubble } from './message-bubble';

// Opens at the newest message, and holds its place while older ones load above.
const ANCHORED_TO_BOTTOM = { startRenderingFromBottom: true };

export function Conversation({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const list = useRef<FlashListRef<ChatMessage>>(null);
  const query = usePagedData(listMessages, channelId);
  const messages = [...(query.data ?? [])].reverse();

  // Only this device writes here, so a new last message is one that was just sent.
  const newestId = messages.at(-1)?.id;
  useEffect(() => {
    list.current?.scrollToEnd({ animated: false });
  }, [newestId]);

  return (
    <>
      <List
        // The place to start from is fixed when the list is first drawn.
        key={String(messages.length > 0)}
        ref={list}
        query={query}
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <MessageBubble
            message={item}
            now={now}
            startsDay={!isSameDay(item.createdAt, messages[index - 1]?.createdAt ?? NaN)}
          />
        )}
        empty={<EmptyState icon="chatbubbles-outline" message={t('chat.sayHello')} />}
        maintainVisibleContentPosition={ANCHORED_TO_BOTTOM}
        onStartReached={query.loadMore}
        onStartReachedThreshold={1}
        onEndReached={null}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      <Composer channelId={channelId} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
