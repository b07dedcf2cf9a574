import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

// Headings are large already; growing them in full would break words in two.
const VARIANTS = {
  display: { size: 34, weight: '800', maxScale: 1.2 },
  title: { size: 26, weight: '800', maxScale: 1.2 },
  heading: { size: 18, weight: '700', maxScale: 1.6 },
  body: { size: 16, weight: '400', maxScale: undefined },
  strong: { size: 16, weight: '600', maxScale: undefined },
  label: { size: 14, weight: '600', maxScale: undefined },
  caption: { size: 13, weight: '400', maxScale: undefined },
  eyebrow: { size: 12, weight: '700', maxScale: undefined },
} as const;

export type Tone = 'text' | 'muted' | 'accent' | 'danger' | 'onPrimary';

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** For text on a member's colour; otherwise use a tone. */
  color?: string;
  centered?: boolean;
  /** Only for text in a box that cannot grow, such as initials. */
  maxScale?: number;
  size?: number;
};

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  centered,
  maxScale,
  size,
  style,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  const look = VARIANTS[variant];
  const limit = maxScale ?? look.maxScale;
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        theme.font(size ?? look.size, look.weight, limit),
        { color: color ?? theme.colors[tone] },
        variant === 'eyebrow' && styles.eyebrow,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Without `minWidth`, a browser lets one long word push its neighbours off the screen.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.9 },
  centered: { textAlign: 'center' },
});
