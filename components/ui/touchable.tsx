import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TOUCH_SIZE } from '@/constants/theme';

import { NATIVE_DRIVER } from './native-driver';
import { isSecondTap } from './second-tap';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<
  PressableProps,
  'style' | 'children' | 'aria-label' | 'accessibilityLabel'
> & {
  /** What a screen reader says. Required, so that no control goes without. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Every control is built on this: labelled, large enough for a thumb, and visibly pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const [press] = useState(() => new Animated.Value(0));
  const isStill = useReducedMotion();
  const springTo = (toValue: number): void =>
    Animated.spring(press, {
      toValue,
      speed: 40,
      bounciness: 4,
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  const pressed = {
    opacity: press.interpolate({
      inputRange: [0, 1],
      outputRange: disabled ? [0.5, 0.5] : [1, 0.8],
    }),
    transform: [
      { scale: press.interpolate({ inputRange: [0, 1], outputRange: [1, isStill ? 1 : 0.98] }) },
    ],
  };

  return (
    <SpringPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => isSecondTap(event) || onPress?.(event)}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[styles.target, style, pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, userSelect: 'none' },
});
