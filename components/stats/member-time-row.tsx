import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { MemberFronts, MemberTotal } from '@/types/stats';

import type { SeriesLook } from './use-series-look';

export type Measure = 'share' | 'presence';

type Props = {
  total: MemberTotal;
  look: SeriesLook;
  measure: Measure;
  /** Missing until the charts' figures have been counted. */
  fronts: MemberFronts | undefined;
  onPress: () => void;
};

export function MemberTimeRow({ total, look, measure, fronts, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCramped } = useLayout();
  const format = useFormat();
  const [time, percent] = [format.duration(total.durationMs), format.percent(total[measure])];
  const details = fronts ? [t('stats.people.fronts', { count: fronts.count })] : [];
  // A single front's average and longest would only repeat the time.
  if (fronts && fronts.count > 1) {
    details.push(
      t('stats.people.average', { time: format.duration(fronts.averageMs) }),
      t('stats.people.longest', { time: format.duration(fronts.longestMs) }),
    );
  }
  const bar = {
    width: `${total[measure] * 100}%`,
    backgroundColor: look.color,
    borderColor: look.edge ?? look.color,
  } as const;

  return (
    <Touchable
      label={[look.name, time, percent, ...details].join(', ')}
      accessibilityHint={t('stats.people.opensHistory')}
      onPress={onPress}
      style={styles.row}
    >
      {!isCramped && <MemberAvatar member={look.member} />}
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
          {/* A blank holds the line's place until the fronts are counted. */}
          {(fronts ? details : [' ']).map((detail) => (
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
