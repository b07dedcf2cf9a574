import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

type Props = {
  look: { name: string; color: string; edge: string | undefined };
  time: string;
  percent: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  /** Small words under the bar. A blank one holds the line's place. */
  details: string[];
  leading?: ReactNode;
  hint: string;
  onPress: () => void;
};

/** A member's or a group's time, as words and as a bar. */
export function TimeBarRow(props: Props): ReactElement {
  const { look, time, percent, fraction, details, leading, hint, onPress } = props;
  const { colors } = useTheme();
  const { isCramped } = useLayout();
  const bar = {
    width: `${fraction * 100}%`,
    backgroundColor: look.color,
    borderColor: look.edge ?? look.color,
  } as const;

  return (
    <Touchable
      label={[look.name, time, percent, ...details.filter((detail) => detail.trim())].join(', ')}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.row}
    >
      {!isCramped && leading}
      <Stack grow gap="xs">
        <Stack row={!isCramped} gap={isCramped ? 'none' : 'sm'}>
          <AppText variant="strong" style={!isCramped && styles.name}>
            {look.name}
          </AppText>
          <Stack wrap gap="sm">
            <AppText size={14} tone="muted">
              {time}
            </AppText>
            <AppText variant="strong" style={!isCramped && styles.percent}>
              {percent}
            </AppText>
          </Stack>
        </Stack>
        <View style={[styles.track, { backgroundColor: colors.inset }]}>
          <View style={[styles.bar, bar]} />
        </View>
        <Stack wrap gap="none">
          {details.map((detail) => (
            <AppText key={detail} style={styles.detail} variant="caption" size={12} tone="muted">
              {detail}
            </AppText>
          ))}
        </Stack>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  name: { flex: 1 },
  percent: { minWidth: 40, textAlign: 'right' },
  detail: { paddingRight: SPACE.sm + 2 },
  track: { borderRadius: RADIUS.pill },
  bar: { minWidth: 8, height: 8, borderWidth: 1, borderRadius: RADIUS.pill },
});
