import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/ui/controls/touchable';
import { Icon } from '@/components/ui/display/icon';
import { CRISIS_BUTTON, FLOATING_SHADOW } from '@/constants/theme';
import { useFloatingBottom } from '@/hooks/use-floating-bottom';
import { useTheme } from '@/hooks/use-theme';
import { showCrisisPage, useCrisis } from '@/store/crisis';

function openHelp(): void {
  Keyboard.dismiss();
  showCrisisPage('lines');
}

/** Drawn once, above everything, and always in the same corner of what is visible. */
export function CrisisButton(): ReactElement {
  const { t } = useTranslation();
  const { colors, highContrast } = useTheme();
  const { right } = useSafeAreaInsets();
  const bottom = useFloatingBottom();
  const isOnCrisisScreen = useCrisis((crisis) => crisis.page === 'lines');

  const look = {
    right: right + CRISIS_BUTTON.margin,
    bottom,
    backgroundColor: colors.crisis,
    borderColor: colors.onCrisis,
    boxShadow: highContrast ? undefined : FLOATING_SHADOW,
  };
  return (
    <Touchable
      testID="crisis-button"
      label={t('crisis.button')}
      onPress={openHelp}
      style={[styles.button, look, isOnCrisisScreen && styles.hidden]}
    >
      <Icon name="call" size={26} color={colors.onCrisis} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Not removed, so that the focus can come back to it.
  hidden: { display: 'none' },
  button: {
    position: 'absolute',
    width: CRISIS_BUTTON.size,
    height: CRISIS_BUTTON.size,
    borderRadius: CRISIS_BUTTON.size / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
