import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { FadeDown } from '../display/motion';

type Props = {
  children: ReactNode;
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, flush, style }: Props): ReactElement {
  const { surface } = useTheme();
  return (
    <FadeDown style={[styles.card, surface, !flush && styles.padded, style]}>{children}</FadeDown>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  padded: { padding: SPACE.lg, gap: SPACE.md },
});
