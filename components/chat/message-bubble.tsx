import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/markdown';
import { MemberAvatar } from '@/components/members/member-avatar';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useMemberNames } from '@/hooks/use-member-names';
import { useMembers } from '@/hooks/use-members';
import { useTheme } from '@/hooks/use-theme';
import type { ShownMessage } from '@/services/together/message-list.service';
import { plainText } from '@/utils/markdown/plain-text';

import { QuoteLine, useQuoteWords } from './quote-line';

const AVATAR_SIZE = 32;
/** The signs of a spoiler or table, a mention, a link, code that scrolls, or text that folds. */
const MAY_TAKE_TAPS = /[|@]|:\/\/|\]\(|```|^[^]{300}|^(?:.*\n){20}/;

type Props = {
  message: ShownMessage;
  /** The message that the channel was opened at. */
  isMarked: boolean;
  onPress: () => void;
  onGoTo: (messageId: string) => void;
};

/** The bubble's own button lies behind its text, which may hold buttons too. */
export function MessageBubble({ message, isMarked, onPress, onGoTo }: Props): ReactElement {
  const { t } = useTranslation();
  const { surface, colors } = useTheme();
  const { isCramped } = useLayout();
  const { memberId, body, quote } = message;
  const name = useMemberNames().nameOf(memberId);
  const member = useMembers().byId.get(memberId ?? '');
  const quoted = useQuoteWords(quote);
  const time = useFormat().time(message.createdAt);
  const when = message.editedAt === null ? time : `${time} · ${t('chat.edited')}`;
  const takesTaps = MAY_TAKE_TAPS.test(body);
  const marked = { borderColor: colors.primary, borderWidth: 2 };

  return (
    <Stack row gap="sm" style={styles.line}>
      {!isCramped && <MemberAvatar member={member} size={AVATAR_SIZE} />}
      <View style={[styles.bubble, surface, isMarked && marked]}>
        <Touchable
          label={`${name}, ${when}: ${plainText(body)}`}
          accessibilityHint={t('chat.editHint')}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        >
          {null}
        </Touchable>
        <View aria-hidden style={[styles.heading, styles.passesTaps]}>
          <AppText variant="label" tone="accent">
            {name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {when}
          </AppText>
        </View>
        {quote && (
          <Touchable
            label={`${quoted.who}: ${quoted.text}`}
            onPress={() => onGoTo(quote.id)}
            style={styles.quote}
          >
            <QuoteLine quote={quote} />
          </Touchable>
        )}
        <View aria-hidden={!takesTaps} style={!takesTaps && styles.passesTaps}>
          <Markdown text={body} />
        </View>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: SPACE.xs,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  quote: { justifyContent: 'center' },
  passesTaps: { pointerEvents: 'none' },
});
