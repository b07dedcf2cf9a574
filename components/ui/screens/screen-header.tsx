import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SPACE, TOUCH_SIZE } from '@/constants/theme';
import { GoBackContext } from '@/hooks/use-back';
import { useLayout } from '@/hooks/use-layout';

import { FocusedHeading } from './focused-heading';
import { IconButton } from '../controls/icon-button';
import { AppText } from '../display/app-text';
import { Stack } from '../layout/stack';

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
  // With large text there is no room for the title between two buttons, so it goes under them.
  const isStacked = isCramped && onBack !== null;
  // Navigation moves the focus to its own screens, but knows nothing of the crisis pages.
  const isOverTheApp = useContext(GoBackContext) !== null;
  const look = {
    variant: 'title',
    size: onBack || isCramped ? 22 : undefined,
    numberOfLines: 3,
  } as const;
  const words = (
    <Stack grow={!isStacked} gap="none">
      {eyebrow && !isCramped ? (
        <AppText variant="eyebrow" tone="muted" numberOfLines={1}>
          {eyebrow}
        </AppText>
      ) : null}
      {isOverTheApp ? (
        <FocusedHeading title={title} {...look} />
      ) : (
        <AppText role="heading" aria-level={1} {...look}>
          {title}
        </AppText>
      )}
    </Stack>
  );

  return (
    <Stack gap="xs" style={styles.header}>
      <Stack row style={styles.line}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        {isStacked ? <Stack grow /> : words}
        {actions ? (
          <Stack row gap="sm">
            {actions}
          </Stack>
        ) : null}
      </Stack>
      {isStacked && words}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // As tall as a button, so that one appearing moves nothing below.
  line: { minHeight: TOUCH_SIZE },
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.md },
});
