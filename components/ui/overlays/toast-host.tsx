import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, CRISIS_BUTTON, FLOATING_SHADOW, SPACE } from '@/constants/theme';
import { SECOND } from '@/constants/time';
import { useFloatingBottom } from '@/hooks/use-floating-bottom';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { hideToast, markToastsVisible, useShownToast } from '@/store/toasts';

import { Button } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { AppText } from '../display/app-text';
import { Card } from '../layout/card';
import { Stack } from '../layout/stack';

const BUTTON_ROOM = CRISIS_BUTTON.size + CRISIS_BUTTON.margin;

/** Beside the crisis button: the one band of a screen that holds no header, bar or footer. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const bottom = useFloatingBottom();
  const { isCramped } = useLayout();
  const toast = useShownToast((state) => state.toast);

  useEffect(() => markToastsVisible(), []);
  useEffect(() => {
    if (!toast || toast.isError) return undefined;
    const timer = setTimeout(hideToast, (toast.action ? 12 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  const act = (): void => {
    hideToast();
    action?.onPress();
  };
  // Large text needs the whole width, so it goes above the button.
  const place = isCramped
    ? { left, right, bottom: bottom + BUTTON_ROOM }
    : { left, right: right + BUTTON_ROOM, bottom };
  // One that only informs lets a tap through, as a phone's own toasts do.
  const isPassing = !isError && !action;
  const border = { borderColor: isError ? colors.danger : colors.outline };
  return (
    <View testID="toast" style={[styles.place, place]}>
      <Card flush style={[styles.toast, border, isPassing && styles.onlyControls]}>
        <Stack wrap grow gap="sm" style={[styles.words, isPassing && styles.untouchable]}>
          <AppText size={14} tone={isError ? 'danger' : 'text'}>
            {message}
          </AppText>
          {action && <Button small variant="secondary" label={action.label} onPress={act} />}
        </Stack>
        <IconButton variant="plain" icon="close" label={t('common.close')} onPress={hideToast} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    marginHorizontal: CRISIS_BUTTON.margin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    minHeight: CRISIS_BUTTON.size,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    boxShadow: FLOATING_SHADOW,
  },
  onlyControls: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  words: { paddingVertical: SPACE.xs, justifyContent: 'space-between' },
});
