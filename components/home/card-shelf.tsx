import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CRISIS_BUTTON, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Keeps cards in view under a grid too long to scroll past. With none, it takes no room. */
export function CardShelf({ children }: { children: ReactNode }): ReactElement {
  const { colors, borderWidth } = useTheme();
  const [isFilled, setFilled] = useState(false);
  const edge = { borderTopWidth: borderWidth, borderColor: colors.border };
  return (
    <View style={[styles.shelf, isFilled && [styles.filled, edge]]}>
      <ScrollView
        tabIndex={isFilled ? 0 : -1}
        contentContainerStyle={styles.cards}
        onContentSizeChange={(_, height) => setFilled(height > 0)}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { maxHeight: '24%' },
  filled: { paddingVertical: SPACE.sm },
  cards: {
    paddingLeft: SPACE.lg,
    paddingRight: CRISIS_BUTTON.size + 2 * CRISIS_BUTTON.margin,
    gap: SPACE.sm,
  },
});
