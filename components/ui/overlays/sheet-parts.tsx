// The sheet library's own ground and handle carry English labels and a slider role.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function SheetGround({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.ground, useTheme().surface]} />;
}

export function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: useTheme().colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderTopLeftRadius: RADIUS.card + 4, borderTopRightRadius: RADIUS.card + 4 },
  handle: { paddingTop: SPACE.sm + 2, paddingBottom: SPACE.sm, alignItems: 'center' },
  grip: { width: 40, height: 4, borderRadius: RADIUS.pill },
});
