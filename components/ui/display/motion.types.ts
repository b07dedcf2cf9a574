import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export type MovingProps = { style?: StyleProp<ViewStyle>; children: ReactNode };
export type SpringPressableProps = Omit<PressableProps, keyof MovingProps> & MovingProps;

export const PRESSED = { opacity: 0.8, scale: 0.98 } as const;
export const FADE_DOWN = { ms: 180, distance: 8 } as const;
export const DISABLED_OPACITY = 0.5;
