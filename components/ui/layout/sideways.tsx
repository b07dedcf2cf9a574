import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

/** One row of chips or tiles that scrolls out to the screen's edges. */
export function Sideways({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toEdges}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -SPACE.lg },
  row: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
});
