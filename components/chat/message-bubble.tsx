import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useMemberNames } from '@/hooks/use-member-names';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useTheme } from '@/hooks/use-theme';
import type { ChatMessage, Instant } from '@/types/model';

import { MessageEditor } from './message-editor';

const AVATAR_SIZE = 32;

type Props = { message: ChatMessage; startsDay: boolean; now: Instant };

export function MessageBubble({ message, startsDay, now }: Props): ReactElement {
  const { t } = useTranslation();
  const { surface } = useTheme();
  const { isCramped } = useLayout();
  const format = useFormat();
  const open = useOpenOverlay();
  const name = useMemberNames().nameOf(message.memberId);
  const member = useMembers().byId.get(message.memberId ?? '');
  const time = format.time(message.createdAt);
  const when = message.editedAt === null ? time : `${time} · ${t('chat.edited')}`;

  return (
    <Stack gap="sm">
      {startsDay && (
        <AppText
          variant="eyebrow"
          tone="muted"
          role="heading"
          aria-level={2}
          centered
          style={styles.day}
        >
          {format.day(message.createdAt, now)}
        </AppText>
      )}
      <Stack row gap="sm" style={styles.line}>
        {!isCramped && <MemberAvatar member={member} size={AVATAR_SIZE} />}
        <Touchable
          label={`${name}, ${when}: ${message.body}`}
          accessibilityHint={t('chat.editHint')}
          onPress={() => open(<MessageEditor message={message} />)}
          style={[styles.bubble, surface]}
        >
          <View style={styles.heading}>
            <AppText variant="label" tone="accent">
              {name}
            </AppText>
            <AppText variant="caption" tone="muted">
              {when}
            </AppText>
          </View>
          <AppText>{message.body}</AppText>
        </Touchable>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACE.sm },
  line: { alignItems: 'flex-start' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: SPACE.xs,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
