import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = {
  fraction: number;
  /** Without a label the bar only decorates a figure that is written beside it. */
  label?: string;
  color?: string;
};

export function ProgressBar({ fraction, label, color }: Props): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(100, Math.max(0, fraction * 100));
  const spoken = {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuenow': Math.round(percent),
    'aria-valuemin': 0,
    'aria-valuemax': 100,
  } as const;
  return (
    <View
      {...(label ? spoken : { 'aria-hidden': true })}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
