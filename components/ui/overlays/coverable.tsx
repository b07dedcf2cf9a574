import { type ReactElement, useContext, useLayoutEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CoveredContext } from '@/hooks/use-back';
import { rememberFocus } from '@/services/device/screen-reader';

type Props = ViewProps & { covered: boolean };

/**
 * Fills its parent. While covered it is out of reach of touch, keyboard, screen reader and Back;
 * afterwards the focus returns to where it was.
 */
export function Coverable({ covered, style, children, ...props }: Props): ReactElement {
  const isUnderSomething = useContext(CoveredContext) || covered;
  useLayoutEffect(() => (covered ? rememberFocus() : undefined), [covered]);
  // Only the browser knows `inert`, which is what keeps the keyboard out.
  const reach = { 'aria-hidden': covered, inert: covered };
  return (
    <View
      {...reach}
      // A phone would otherwise make this view only while it is covered, and each time take the
      // navigator or the screen inside it out of the window and put it back.
      collapsable={false}
      style={[StyleSheet.absoluteFill, covered && styles.covered, style]}
      {...props}
    >
      <CoveredContext value={isUnderSomething}>{children}</CoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { pointerEvents: 'none' },
});
