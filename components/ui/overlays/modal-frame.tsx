import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useBackButton } from '@/hooks/use-back';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { useTheme } from '@/hooks/use-theme';
import { leaveErrorBehind } from '@/store/toasts';

import { isSecondTap } from '../controls/second-tap';

type Props = { label: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/**
 * What sheets and dialogs share: a dimmed ground and the ways out. It is not marked as modal,
 * since that would hide the crisis button from screen readers.
 */
export function ModalFrame({ label, style, children }: Props): ReactElement {
  const close = useCloseOverlay();
  const { colors } = useTheme();
  useBackButton(close);
  useEffect(() => leaveErrorBehind, []);
  return (
    <View
      role="dialog"
      aria-label={label}
      // Flattened away, it would never hear VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={close}
      style={[StyleSheet.absoluteFill, style]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => isSecondTap(event) || close()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {children}
    </View>
  );
}
