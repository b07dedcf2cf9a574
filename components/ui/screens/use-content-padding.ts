import type { ViewStyle } from 'react-native';

import { CRISIS_BUTTON, SPACE } from '@/constants/theme';
import { useIsTab } from '@/hooks/use-back';
import { useLayout } from '@/hooks/use-layout';

/** The gutters of scrolling content, and the room that keeps its end clear of the crisis button. */
export function useContentPadding(): ViewStyle {
  const { bottomClearance } = useLayout();
  const aboveTabBar = CRISIS_BUTTON.size + 2 * CRISIS_BUTTON.margin;
  return {
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: useIsTab() ? aboveTabBar : bottomClearance,
  };
}
