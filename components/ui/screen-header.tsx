import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Stack } from './stack';

export type HeaderProps = {
  title: string;
  eyebrow?: string;
  /** Icon buttons, or one small button, at the right. */
  actions?: ReactNode;
};

type Props = HeaderProps & { onBack: (() => void) | null };

export function ScreenHeader({ title, eyebrow, actions, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const words = (
    <Stack grow={!isCramped} gap="none">
      {eyebrow && !isCramped ? (
        <AppText variant="eyebrow" tone="muted" numberOfLines={1}>
          {eyebrow}
        </AppText>
      ) : null}
      <AppText
        variant="title"
        size={onBack || isCramped ? 22 : undefined}
        role="heading"
        aria-level={1}
        numberOfLines={3}
      >
        {title}
      </AppText>
    </Stack>
  );

  // With large text the title gets a line of its own, under the buttons.
  return (
    <Stack gap="xs" style={styles.header}>
      <Stack row>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        {isCramped ? <Stack grow /> : words}
        {actions ? (
          <Stack row gap="sm">
            {actions}
          </Stack>
        ) : null}
      </Stack>
      {isCramped && words}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.md },
});
