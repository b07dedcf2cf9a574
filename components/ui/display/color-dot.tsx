import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

type Props = { color: string | null; size?: number };

export function ColorDot({ color, size = 14 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: color ?? colors.outline,
      }}
    />
  );
}
