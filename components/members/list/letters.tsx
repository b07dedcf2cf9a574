import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon } from '@/components/ui/display/icon';
import { Stack } from '@/components/ui/layout/stack';
import { Sheet } from '@/components/ui/overlays/sheet';
import { RADIUS, SPACE } from '@/constants/theme';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { useTheme } from '@/hooks/use-theme';

/** A letter's heading in the list. It opens the letters, so the next jump needs no scrolling back. */
export function LetterButton({
  letter,
  onPress,
}: {
  letter: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      label={`${letter}, ${t('memberList.jump')}`}
      onPress={onPress}
      style={styles.heading}
    >
      <AppText variant="heading" tone="muted">
        {letter}
      </AppText>
      <Icon name="chevron-expand-outline" size={16} tone="muted" />
    </Touchable>
  );
}

type Props = { letters: string[]; onPick: (letter: string) => void };

/** An index down the list's edge could not give each letter room for a thumb. */
export function LetterSheet({ letters, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const close = useCloseOverlay();
  return (
    <Sheet title={t('memberList.jump')}>
      <Stack wrap gap="sm">
        {letters.map((letter) => (
          <Touchable
            key={letter}
            label={letter}
            style={[styles.key, { backgroundColor: colors.inset }]}
            onPress={() => {
              close();
              onPick(letter);
            }}
          >
            <AppText variant="heading" tone="accent">
              {letter}
            </AppText>
          </Touchable>
        ))}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  key: {
    minWidth: 52,
    minHeight: 52,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
