import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';

import { PRESS_ON_ENTER } from '../screens/browser-fixes';

type Props = { style?: StyleProp<TextStyle>; onPress?: () => void; children: ReactNode };

/** A stretch inside an `AppText`, whose look it inherits. With `onPress` it is a link. */
export function TextSpan({ style, onPress, children }: Props): ReactElement {
  const link = onPress && { role: 'link' as const, onPress, ...PRESS_ON_ENTER };
  return (
    <Text allowFontScaling={false} style={style} {...link}>
      {children}
    </Text>
  );
}
