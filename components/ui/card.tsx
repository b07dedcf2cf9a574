import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { NATIVE_DRIVER } from './native-driver';

type Props = {
  children: ReactNode;
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, flush, style }: Props): ReactElement {
  const { surface } = useTheme();
  const isStill = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(isStill ? 1 : 0));
  useEffect(() => {
    if (!isStill)
      Animated.timing(shown, { toValue: 1, duration: 180, useNativeDriver: NATIVE_DRIVER }).start();
  }, [shown, isStill]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [-SPACE.sm, 0] });
  return (
    <Animated.View
      style={[
        styles.card,
        surface,
        !flush && styles.padded,
        style,
        { opacity: shown, transform: [{ translateY }] },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  padded: { padding: SPACE.lg, gap: SPACE.md },
});
