import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_SIZE } from '@/constants/theme';

import { isSecondTap } from './second-tap';
import { SpringPressable } from '../display/motion';
import type { SpringPressableProps } from '../display/motion.types';
import { PRESS_ON_SPACE } from '../screens/browser-fixes';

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
