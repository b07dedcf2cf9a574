import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import type { Series } from '@/types/stats';
import { columnShape, sum } from '@/utils/chart-geometry';

import { AXIS_HEIGHT, AxisLabel } from './axis-label';
import { ChartCard } from './chart-card';
import { ChartFrame } from './chart-frame';
import { useSeriesLook } from './use-series-look';
import { useStatsWords } from './use-stats-words';

const HEIGHT = 34;
const QUARTER = 6;
const QUARTERS = [0, 6, 12, 18];

/** A row of 24 hours for each series, under its name. */
export function HoursCard({ series }: { series: Series[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const lookOf = useSeriesLook();
  const { spoken } = useStatsWords();
  // Any day will do on which no country changes its clocks.
  const clock = (hour: number): string => format.time(new Date(2021, 0, 12, hour).getTime());

  function row({ memberId, byHour }: Series, index: number): ReactElement {
    const { name, color, edge } = lookOf(memberId);
    const highest = Math.max(1, ...byHour);
    const hasAxis = index === series.length - 1;
    const parts = spoken(
      QUARTERS.map((hour) => [
        t('stats.range.span', { first: clock(hour), last: clock(hour + QUARTER) }),
        format.hours(sum(byHour.slice(hour, hour + QUARTER))),
      ]),
    );
    const columns = (slot: number): string[] =>
      byHour.map((time, hour) => {
        const top = HEIGHT - Math.max(2, (time / highest) * (HEIGHT - 1));
        return time > 0 ? columnShape(hour * slot + 1.5, slot - 3, top, HEIGHT) : '';
      });

    return (
      <View key={String(memberId)}>
        <Stack wrap gap="none" style={styles.heading}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" size={12} tone="muted">
            {t('stats.hours.upTo', { time: format.hours(highest) })}
          </AppText>
        </Stack>
        <ChartFrame
          summary={t('stats.hours.summary', { name, parts })}
          height={HEIGHT + 1 + (hasAxis ? AXIS_HEIGHT : 0)}
        >
          {(width) => (
            <>
              <Svg width={width} height={HEIGHT + 1}>
                <Path
                  d={QUARTERS.map((hour) => `M${(hour / 24) * width} 0V${HEIGHT}`).join('')}
                  stroke={colors.border}
                />
                <Line
                  x1={0}
                  x2={width}
                  y1={HEIGHT + 0.5}
                  y2={HEIGHT + 0.5}
                  stroke={colors.border}
                />
                <Path d={columns(width / 24).join('')} fill={color} stroke={edge} />
              </Svg>
              {hasAxis &&
                QUARTERS.map((hour) => (
                  <AxisLabel
                    key={hour}
                    text={clock(hour)}
                    align="left"
                    left={(hour / 24) * width}
                    top={HEIGHT + 6}
                    width={width / 4}
                  />
                ))}
            </>
          )}
        </ChartFrame>
      </View>
    );
  }

  return (
    <ChartCard title={t('stats.hours.title')} hint={t('stats.hours.explained')}>
      {series.map(row)}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingBottom: 2 },
  name: { paddingRight: SPACE.sm },
});
