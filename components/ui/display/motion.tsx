// The kit's two movements. On a phone they run off the JavaScript thread.
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  DISABLED_OPACITY,
  FADE_DOWN,
  type MovingProps,
  PRESSED,
  type SpringPressableProps,
} from './motion.types';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

function between(
  progress: Animated.Value,
  from: number,
  to: number,
): Animated.AnimatedInterpolation<number> {
  return progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
}

export function SpringPressable({ style, ...props }: SpringPressableProps): ReactElement {
  const [press] = useState(() => new Animated.Value(0));
  const scale = useReducedMotion() ? 1 : PRESSED.scale;
  const springTo = (toValue: number): void =>
    Animated.spring(press, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  const rest = props.disabled ? DISABLED_OPACITY : 1;
  const pressed = {
    opacity: between(press, rest, rest * PRESSED.opacity),
    transform: [{ scale: between(press, 1, scale) }],
  };
  return (
    <AnimatedPressable
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[style, pressed]}
      {...props}
    />
  );
}

export function FadeDown({ style, children }: MovingProps): ReactElement {
  const isStill = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(isStill ? 1 : 0));
  useEffect(() => {
    if (!isStill)
      Animated.timing(shown, { toValue: 1, duration: FADE_DOWN.ms, useNativeDriver: true }).start();
  }, [shown, isStill]);
  const entering = {
    opacity: shown,
    transform: [{ translateY: between(shown, -FADE_DOWN.distance, 0) }],
  };
  return <Animated.View style={[style, entering]}>{children}</Animated.View>;
}
