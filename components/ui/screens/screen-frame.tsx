import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH } from '@/constants/theme';
import { useBackButton, useGoBack } from '@/hooks/use-back';
import { useScreenActive } from '@/hooks/use-screen-active';
import { useTheme } from '@/hooks/use-theme';
import { leaveErrorBehind } from '@/store/toasts';

import { type HeaderProps, ScreenHeader } from './screen-header';
import { Coverable } from '../overlays/coverable';

export type ScreenFrameProps = HeaderProps & {
  /** In place of leaving the screen, for one that has steps of its own. */
  onBack?: () => void;
  children: ReactNode;
};

/** The gradient and header of every screen. Its child fills the rest and does its own scrolling. */
export function ScreenFrame({ onBack, children, ...header }: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isActive = useScreenActive();
  const back = onBack ?? goBack;
  useBackButton((isActive && onBack) || null);
  useEffect(() => (isActive ? leaveErrorBehind : undefined), [isActive]);

  return (
    <Coverable
      covered={!isActive}
      onAccessibilityEscape={back ?? undefined}
      style={{ backgroundColor: colors.screen[0] }}
    >
      <LinearGradient colors={colors.screen} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { marginLeft: left, marginRight: right }]}
      >
        <View style={[styles.column, { paddingTop: top }]}>
          <ScreenHeader {...header} onBack={back} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Coverable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
});
