import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useCloseOverlay } from '@/hooks/use-overlay';

import { ModalFrame } from './modal-frame';
import { Button, type ButtonVariant } from '../controls/button';
import { AppText } from '../display/app-text';
import { Card } from '../layout/card';
import { Stack } from '../layout/stack';
import { FocusedHeading } from '../screens/focused-heading';

export type Question<Answer> = {
  title: string;
  message?: string;
  choices: { value: Answer; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
};

type Props<Answer> = Question<Answer> & { onAnswer: (answer: Answer) => void };

export function Dialog<Answer>({
  title,
  message,
  choices,
  cancelLabel,
  onAnswer,
}: Props<Answer>): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const room = {
    paddingTop: useSafeAreaInsets().top + SPACE.xl,
    paddingBottom: useLayout().bottomClearance,
  };
  const answer = (value: Answer): void => {
    onAnswer(value);
    close();
  };

  return (
    <ModalFrame label={title} style={[styles.frame, room]}>
      <Card flush style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <FocusedHeading title={title} />
          {message ? <AppText tone="muted">{message}</AppText> : null}
          <Stack gap="sm">
            {choices.map(({ value, label, variant }) => (
              <Button key={label} label={label} variant={variant} onPress={() => answer(value)} />
            ))}
            <Button variant="quiet" label={cancelLabel ?? t('common.cancel')} onPress={close} />
          </Stack>
        </ScrollView>
      </Card>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.xl, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: 400, flexShrink: 1 },
  content: { padding: SPACE.xl, gap: SPACE.md },
});
