import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useMemberNames } from '@/hooks/use-member-names';
import { useTheme } from '@/hooks/use-theme';
import type { Quote } from '@/services/together/message-list.service';
import { plainText } from '@/utils/markdown/plain-text';

const QUOTE_LENGTH = 80;

export function useQuoteWords(quote: Quote | null): { who: string; text: string } {
  const { t } = useTranslation();
  const name = useMemberNames().nameOf(quote?.memberId ?? null);
  const text = plainText(quote?.preview ?? '', QUOTE_LENGTH).replace(/\s+/g, ' ');
  return { who: t('chat.replyTo', { name }), text };
}

type Props = { quote: Quote; onRemove?: () => void };

/** The start of the message that a reply answers. */
export function QuoteLine({ quote, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const { who, text } = useQuoteWords(quote);
  return (
    <Stack row gap="none" style={[styles.quote, { borderColor: useTheme().colors.primary }]}>
      <Stack gap="none" style={styles.words}>
        <AppText variant="label" size={13} tone="muted" numberOfLines={1}>
          {who}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {text}
        </AppText>
      </Stack>
      {onRemove && (
        <IconButton variant="plain" icon="close" label={t('chat.notAReply')} onPress={onRemove} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: SPACE.sm, borderLeftWidth: 3 },
  words: { flexGrow: 1, flexShrink: 1 },
});
