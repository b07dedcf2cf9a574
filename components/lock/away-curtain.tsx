import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCurtained } from '@/hooks/use-lock';
import { useTheme } from '@/hooks/use-theme';

/** Drawn as the app leaves, so that its first frame on coming back shows nothing before the lock. */
export function AwayCurtain(): ReactElement | null {
  const { colors } = useTheme();
  if (!useIsCurtained()) return null;
  return (
    <View
      testID="away-curtain"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.screen[0] }]}
    />
  );
}
