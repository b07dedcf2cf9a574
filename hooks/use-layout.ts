import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, CRISIS_BUTTON, TAB_BAR_HEIGHT } from '@/constants/theme';

import { useTheme } from './use-theme';

// Under this width, counted in ordinary-sized text, things side by side no longer fit.
const CRAMPED_WIDTH = 270;

export type Layout = {
  /** The width that content has, divided by how large text is. */
  textWidth: number;
  isCramped: boolean;
  /** From the bottom of the window to the bottom of the crisis button. */
  crisisButtonBottom: number;
  /** Room to leave under content that reaches the window's bottom, so the button covers nothing. */
  bottomClearance: number;
};

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const textWidth = Math.min(width, CONTENT_WIDTH) / useTheme().textScale;
  const crisisButtonBottom = bottom + TAB_BAR_HEIGHT + CRISIS_BUTTON.margin;
  return {
    textWidth,
    isCramped: textWidth < CRAMPED_WIDTH,
    crisisButtonBottom,
    bottomClearance: crisisButtonBottom + CRISIS_BUTTON.size + CRISIS_BUTTON.margin,
  };
}
