import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CRISIS_BUTTON, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/**
 * The most that the shelf covers: on a usual phone, the away line, an unread count and a pinned
 * note. The grid always leaves this much free at its end.
 */
export function useShelfHeight(): number {
  return Math.round(useWindowDimensions().height * 0.23);
}

/**
 * Keeps cards in view at the foot of Home. It lies over the grid, since one that gave room back
 * would move the tiles when scrolled to their end. With no cards it draws nothing.
 */
export function CardShelf({ children }: { children: ReactNode }): ReactElement {
  const { colors, borderWidth } = useTheme();
  const maxHeight = useShelfHeight();
  const [isFilled, setFilled] = useState(false);
  const ground = {
    paddingVertical: SPACE.sm,
    borderTopWidth: borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.screen[1],
  };
  return (
    <View style={[styles.shelf, { maxHeight }, isFilled && ground]}>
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
  shelf: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  cards: {
    paddingLeft: SPACE.lg,
    paddingRight: CRISIS_BUTTON.size + 2 * CRISIS_BUTTON.margin,
    gap: SPACE.sm,
  },
});
