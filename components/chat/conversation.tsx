import { type ReactElement, useEffect, useRef } from 'react';
import { type NativeScrollEvent, StyleSheet } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/display/empty-state';
import { Stack } from '@/components/ui/layout/stack';
import { List } from '@/components/ui/screens/list';
import { SPACE, TOUCH_SIZE } from '@/constants/theme';
import { MINUTE } from '@/constants/time';
import { usePagedData } from '@/hooks/use-data';
import { useNow } from '@/hooks/use-now';
import { listMessages } from '@/services/together/chat.service';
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

  const isAtEnd = useRef(true);
  function notePlace({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    isAtEnd.current = contentSize.height - contentOffset.y - layoutMeasurement.height < TOUCH_SIZE;
  }
  // The keyboard and a growing composer take room from the list's bottom edge.
  function keepNewestInView(): void {
    if (isAtEnd.current) list.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <Stack grow onLayout={keepNewestInView}>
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
          onScroll={({ nativeEvent }) => notePlace(nativeEvent)}
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.content}
        />
      </Stack>
      <Composer channelId={channelId} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
