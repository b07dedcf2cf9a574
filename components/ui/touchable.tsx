import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_SIZE } from '@/constants/theme';

import { PRESS_ON_SPACE } from './browser-fixes';
import { SpringPressable } from './motion';
import type { SpringPressableProps } from './motion.types';
import { isSecondTap } from './second-tap';

export type TouchableProps = Omit<SpringPressableProps, 'aria-label' | 'accessibilityLabel'> & {
  /** What a screen reader says. Required, so that no control goes without. */
  label: string;
};

/** Every control is built on this: labelled, large enough for a thumb, and visibly pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <SpringPressable
      role={role}
      aria-label={label}
      onPress={(event) => isSecondTap(event) || onPress?.(event)}
      style={[styles.target, style]}
      {...PRESS_ON_SPACE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, userSelect: 'none' },
});
