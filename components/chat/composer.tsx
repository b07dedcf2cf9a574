import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActingChip } from '@/components/together/acting-chip';
import { IconButton } from '@/components/ui/controls/icon-button';
import { TextField } from '@/components/ui/fields/text-field';
import { Stack } from '@/components/ui/layout/stack';
import { MAX_LENGTH } from '@/constants/limits';
import { CRISIS_BUTTON, RADIUS, SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { postMessage } from '@/services/together/chat.service';
import { getQuote } from '@/services/together/message-list.service';
import { attempt } from '@/store/run-service';

import { QuoteLine } from './quote-line';
import type { UnsentMessage } from './use-unsent-message';

const MOST_LINES = 4;

type Props = { channelId: string; unsent: UnsentMessage; onSent: () => void };

/** Sits under the conversation. Its right edge is left to Send, with the crisis button above. */
export function Composer({ channelId, unsent, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const { surface } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { isCramped } = useLayout();
  const { body: text, memberId, replyToId } = unsent.message;
  const quote = useData(getQuote, replyToId).data;
  const [error, setError] = useState<string>();
  const isSending = useRef(false);

  async function send(): Promise<void> {
    if (isSending.current) return;
    isSending.current = true;
    const outcome = await attempt(postMessage, channelId, unsent.message);
    isSending.current = false;
    if (!outcome.ok) return setError(outcome.message);
    unsent.clearSent();
    onSent();
  }

  function change(next: string): void {
    setError(undefined);
    unsent.change({ body: next });
  }

  return (
    <Stack row gap="sm" style={[surface, styles.panel, { paddingBottom: bottom + SPACE.md }]}>
      <Stack grow gap="sm">
        {replyToId && quote?.id === replyToId && (
          <QuoteLine quote={quote} onRemove={() => unsent.change({ replyToId: null })} />
        )}
        <Stack row>
          <ActingChip
            label={t('chat.postingAs')}
            nameOnly={isCramped}
            noneLabel={t('members.nobody')}
            memberId={memberId}
            onChange={(picked) => unsent.change({ memberId: picked })}
          />
        </Stack>
        <TextField
          multiline
          hideLabel
          lines={1}
          maxLines={isCramped ? 2 : MOST_LINES}
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={text}
          onChangeText={change}
          max={MAX_LENGTH.chatMessage}
          error={error}
        />
      </Stack>
      <View style={styles.send}>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('chat.send')}
          disabled={!text.trim()}
          onPress={send}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'flex-end',
    paddingTop: SPACE.lg,
    paddingLeft: SPACE.lg,
    paddingRight: CRISIS_BUTTON.margin,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderBottomWidth: 0,
  },
  send: { width: CRISIS_BUTTON.size, height: 50 },
});
