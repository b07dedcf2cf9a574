import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACE, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** A sheet's main action: always in view, and below the crisis button as the tab bar is. */
export function SheetFooter({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { colors, borderWidth } = useTheme();
  return (
    <View
      style={{ paddingBottom: bottom, borderTopWidth: borderWidth, borderColor: colors.border }}
    >
      <View style={styles.bar}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    minHeight: TAB_BAR_HEIGHT,
    paddingHorizontal: SPACE.lg,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
