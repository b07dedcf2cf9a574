import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { DayLabel } from '@/components/together/day-label';
import { Chip } from '@/components/ui/controls/chip';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Stack } from '@/components/ui/layout/stack';
import { List } from '@/components/ui/screens/list';
import { SPACE, TOUCH_SIZE } from '@/constants/theme';
import { MINUTE } from '@/constants/time';
import { usePagedData } from '@/hooks/use-data';
import { useNow } from '@/hooks/use-now';
import {
  listLaterMessages,
  listMessages,
  type MessageFilter,
  type ShownMessage,
} from '@/services/together/message-list.service';

import { MessageBubble } from './message-bubble';

// Short conversations sit at the bottom, and the place holds while older messages load above.
const ANCHORED_TO_BOTTOM = { startRenderingFromBottom: true };

type Props = MessageFilter & {
  onPress: (message: ShownMessage) => void;
  /** Without an id, to the newest message. */
  onGoTo: (messageId?: string) => void;
};

/** Opens at the newest message or at `messageId`, and loads both ways from there. */
export function MessageList({ channelId, messageId, onPress, onGoTo }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const list = useRef<FlashListRef<ShownMessage>>(null);
  const isAtEnd = useRef(!messageId);
  const [isPlaced, setPlaced] = useState(!messageId);
  const earlier = usePagedData(listMessages, { channelId, messageId });
  const later = usePagedData(listLaterMessages, { channelId, messageId });
  const messages = earlier.data && later.data && [...[...earlier.data].reverse(), ...later.data];
  const hasLater = Boolean(later.data?.length);

  // Only this device writes here, so a new last message is one that was just sent.
  const newestId = hasLater ? undefined : messages?.at(-1)?.id;
  useEffect(() => {
    if (newestId) list.current?.scrollToEnd({ animated: false });
  }, [newestId]);

  const openedIndex = hasLater && earlier.data ? earlier.data.length - 1 : undefined;
  // The list starts from guessed heights, and loses its place if older messages come meanwhile.
  async function showOpened(): Promise<void> {
    if (!messages?.length) return;
    if (openedIndex !== undefined)
      await list.current?.scrollToIndex({ index: openedIndex, viewPosition: 0.3 });
    setPlaced(true);
  }

  function notePlace({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    isAtEnd.current = contentSize.height - contentOffset.y - layoutMeasurement.height < TOUCH_SIZE;
  }
  // The keyboard and a growing composer take room from the list's bottom edge.
  function keepNewestInView(): void {
    if (isAtEnd.current) list.current?.scrollToEnd({ animated: false });
  }

  return (
    <Stack grow gap="none" onLayout={keepNewestInView}>
      <List
        // The place to start from is fixed when the list is first drawn.
        key={String(Boolean(messages?.length))}
        ref={list}
        query={{ ...earlier, data: messages, error: earlier.error ?? later.error }}
        data={messages}
        initialScrollIndex={openedIndex}
        onLoad={showOpened}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <Stack gap="sm">
            <DayLabel at={item.createdAt} previousAt={messages?.[index - 1]?.createdAt} now={now} />
            <MessageBubble
              message={item}
              isMarked={item.id === messageId}
              onPress={() => onPress(item)}
              onGoTo={onGoTo}
            />
          </Stack>
        )}
        empty={<EmptyState icon="chatbubbles-outline" message={t('chat.sayHello')} />}
        maintainVisibleContentPosition={ANCHORED_TO_BOTTOM}
        onStartReached={isPlaced ? earlier.loadMore : null}
        onStartReachedThreshold={1}
        onEndReached={later.loadMore}
        onScroll={({ nativeEvent }) => notePlace(nativeEvent)}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {hasLater && (
        <Stack row style={styles.newest}>
          <Chip icon="arrow-down" label={t('chat.toNewest')} onPress={() => onGoTo()} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  newest: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
