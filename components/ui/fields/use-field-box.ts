import type { ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The box that every kind of field is drawn in. */
export function useFieldBox(hasError = false): ViewStyle {
  const { colors, borderWidth } = useTheme();
  return {
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth,
    borderColor: hasError ? colors.danger : colors.outline,
    backgroundColor: colors.card,
  };
}
