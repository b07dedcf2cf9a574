// In the browser Animated would draw each frame through React, so CSS does the moving.
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  DISABLED_OPACITY,
  FADE_DOWN,
  type MovingProps,
  PRESSED,
  type SpringPressableProps,
} from './motion.types';

export function SpringPressable({ style, ...props }: SpringPressableProps): ReactElement {
  const isStill = useReducedMotion();
  return (
    <Pressable
      style={({ pressed }) => [
        style,
        props.disabled && styles.disabled,
        pressed && styles.dimmed,
        pressed && !isStill && styles.shrunk,
      ]}
      {...props}
    />
  );
}

export function FadeDown({ style, children }: MovingProps): ReactElement {
  return <View style={[style, !useReducedMotion() && styles.entering]}>{children}</View>;
}

const styles = StyleSheet.create({
  // React Native's types lack the CSS that react-native-web passes on.
  shrunk: {
    transform: `scale(${PRESSED.scale})`,
    // On the way in only: springing back would redraw the page while the tap's result waits.
    transition: 'transform 150ms cubic-bezier(0.3, 1.5, 0.6, 1)',
  } as ViewStyle,
  entering: {
    animationDuration: `${FADE_DOWN.ms}ms`,
    animationKeyframes: [
      { from: { opacity: 0, transform: `translateY(-${FADE_DOWN.distance}px)` } },
    ],
  } as ViewStyle,
  disabled: { opacity: DISABLED_OPACITY },
  dimmed: { opacity: PRESSED.opacity },
});
