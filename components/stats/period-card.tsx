import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { TimeRange } from '@/types/model';
import type { FrontPatterns } from '@/types/stats';
import { sum } from '@/utils/chart-geometry';

import { ChartCard } from './chart-card';
import { PeriodColumns } from './period-columns';
import { useSeriesLook } from './use-series-look';
import { useStatsWords } from './use-stats-words';

const PERIOD_NAMES = {
  day: { weekday: 'long', month: 'short', day: 'numeric' },
  week: null,
  month: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} as const;

/** Time per day, week, month or year, with the chosen column spelled out below. */
export function PeriodCard({
  patterns,
  range,
}: {
  patterns: FrontPatterns;
  range: TimeRange;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCramped } = useLayout();
  const format = useFormat();
  const lookOf = useSeriesLook();
  const { days } = useStatsWords();
  const { periods, series, unit } = patterns;
  const [picked, setPicked] = useState<number | null>(null);

  const heights = periods.map((_, index) =>
    sum(series.map(({ byPeriod }) => byPeriod[index] ?? 0)),
  );
  const selected = Math.min(picked ?? heights.map(Boolean).lastIndexOf(true), periods.length - 1);
  const nameOf = (index: number): string => {
    const [period = range, parts] = [periods[index], PERIOD_NAMES[unit]];
    return parts ? format.parts(period.from, parts) : days(period);
  };
  const describe = (height: number): string =>
    `${nameOf(heights.indexOf(height))}, ${format.hours(height)}`;
  const title = t(`stats.periods.${unit}`);
  const summary = t('stats.periods.summary', {
    title,
    range: days(range),
    most: describe(Math.max(...heights)),
    least: describe(Math.min(...heights)),
  });
  // Every series is listed, since this is also the key to the other columns.
  const lines = series.map(({ memberId, byPeriod }) => ({
    ...lookOf(memberId),
    key: String(memberId),
    time: byPeriod[selected] ?? 0,
  }));
  const heading = (
    <AppText variant="label" centered aria-live="polite" style={!isCramped && styles.grow}>
      {nameOf(selected)}
    </AppText>
  );

  return (
    <ChartCard title={title} hint={t('stats.periods.explained')}>
      <PeriodColumns
        patterns={patterns}
        heights={heights}
        summary={summary}
        selected={selected}
        onSelect={setPicked}
      />
      <View style={[styles.readout, { backgroundColor: colors.inset }]}>
        <Stack row gap="none" style={styles.stepper}>
          <IconButton
            variant="plain"
            icon="chevron-back"
            label={t('stats.periods.earlier')}
            disabled={selected <= 0}
            onPress={() => setPicked(selected - 1)}
          />
          {!isCramped && heading}
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label={t('stats.periods.later')}
            disabled={selected === periods.length - 1}
            onPress={() => setPicked(selected + 1)}
          />
        </Stack>
        {isCramped && heading}
        {lines.map(({ key, name, color, edge, time }) => (
          <Stack key={key} wrap gap="none" accessible style={styles.line}>
            <Stack row gap="sm" style={styles.name}>
              <View
                style={[styles.swatch, { backgroundColor: color, borderColor: edge ?? color }]}
              />
              <AppText size={14}>{name}</AppText>
            </Stack>
            <AppText
              variant={time > 0 ? 'label' : 'body'}
              size={14}
              tone={time > 0 ? 'text' : 'muted'}
            >
              {format.hours(time)}
            </AppText>
          </Stack>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  readout: { paddingBottom: SPACE.md, borderRadius: RADIUS.iconButton, gap: SPACE.xs },
  stepper: { justifyContent: 'space-between' },
  grow: { flex: 1 },
  line: { paddingHorizontal: SPACE.lg, justifyContent: 'flex-end' },
  name: { maxWidth: '100%', marginRight: 'auto', paddingRight: SPACE.sm },
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1 },
});
