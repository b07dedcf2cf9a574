import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { rememberFocus } from '@/services/device/screen-reader';

type Props = ViewProps & { covered: boolean };

/**
 * Fills its parent. While covered it is out of reach of touch, keyboard and screen reader;
 * afterwards the focus returns to where it was.
 */
export function Coverable({ covered, style, ...props }: Props): ReactElement {
  useLayoutEffect(() => (covered ? rememberFocus() : undefined), [covered]);
  // Only the browser knows `inert`, which is what keeps the keyboard out.
  const reach = { 'aria-hidden': covered, inert: covered };
  return (
    <View
      {...reach}
      style={[StyleSheet.absoluteFill, covered && styles.covered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  covered: { pointerEvents: 'none' },
});
