import type { ReactElement } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/hooks/use-theme';

import type { Tone } from './app-text';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decoration only: what it means is said by a label beside or around it. */
export function Icon({ name, size = 20, tone = 'accent', color }: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
