import type { ReactElement } from 'react';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import type { FrontPatterns, PeriodUnit } from '@/types/stats';
import { columnShape, gridTimes } from '@/utils/chart-geometry';

import { AXIS_HEIGHT, AxisLabel } from './axis-label';
import { ChartFrame } from './chart-frame';
import { useSeriesLook } from './use-series-look';

const [TOP, BASE] = [10, 170];
const SCALE_WIDTH = 46;
const WIDEST_COLUMN = 30;
const DAY_AND_MONTH = { month: 'short', day: 'numeric' } as const;

type Axis = { parts: Intl.DateTimeFormatOptions; labelWidth: number };

function axisFor(unit: PeriodUnit, count: number): Axis {
  if (unit === 'day' && count <= 7) return { parts: { weekday: 'short' }, labelWidth: 28 };
  if (unit === 'month' && count <= 13) return { parts: { month: 'short' }, labelWidth: 38 };
  if (unit === 'month') return { parts: { month: 'short', year: 'numeric' }, labelWidth: 76 };
  return unit === 'year'
    ? { parts: { year: 'numeric' }, labelWidth: 42 }
    : { parts: DAY_AND_MONTH, labelWidth: 60 };
}

type Props = {
  patterns: FrontPatterns;
  /** Each period's time over all series. */
  heights: number[];
  summary: string;
  selected: number;
  onSelect: (index: number) => void;
};

/** A column for each period, stacked in the order of the list under it. */
export function PeriodColumns({
  patterns,
  heights,
  summary,
  selected,
  onSelect,
}: Props): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const lookOf = useSeriesLook();
  const { periods, series, unit } = patterns;
  const highest = Math.max(1, ...heights);
  const grid = gridTimes(highest);
  const yOf = (time: number): number => BASE - (time / highest) * (BASE - TOP);
  const slotIn = (width: number): number => (width - SCALE_WIDTH) / periods.length;
  const axis = axisFor(unit, periods.length);

  /** One path a series, however many columns there are. */
  function layers(slot: number): string[] {
    const width = Math.min(WIDEST_COLUMN, slot * 0.72);
    const paths = series.map(() => '');
    heights.forEach((height, period) => {
      const x = (period + 0.5) * slot - width / 2;
      let left = height;
      series.forEach(({ byPeriod }, index) => {
        const time = byPeriod[period] ?? 0;
        if (time === 0) return;
        const [top, bottom] = [yOf(left), yOf(left - time)];
        paths[index] +=
          left === height
            ? columnShape(x, width, top, bottom)
            : `M${x} ${top}h${width}V${bottom}H${x}Z`;
        left -= time;
      });
    });
    return paths;
  }

  return (
    <ChartFrame
      summary={summary}
      height={BASE + AXIS_HEIGHT}
      onTouch={(x, width) =>
        onSelect(Math.max(0, Math.min(periods.length - 1, Math.floor(x / slotIn(width)))))
      }
    >
      {(width) => {
        const slot = slotIn(width);
        const plotWidth = width - SCALE_WIDTH;
        const labelEvery = Math.ceil(axis.labelWidth / slot);
        const labelWidth = labelEvery * slot;
        return (
          <>
            <Svg width={width} height={BASE + 4}>
              <Rect
                x={selected * slot}
                y={0}
                width={slot}
                height={BASE}
                rx={Math.min(8, slot / 2)}
                fill={colors.inset}
              />
              {[0, ...grid].map((time) => (
                <Line
                  key={time}
                  x1={0}
                  x2={plotWidth}
                  y1={yOf(time)}
                  y2={yOf(time)}
                  stroke={colors.border}
                />
              ))}
              {layers(slot).map((path, index) => {
                const { color, edge } = lookOf(series[index]?.memberId ?? null);
                return (
                  <Path
                    key={index}
                    d={path}
                    fill={color}
                    stroke={edge ?? colors.card}
                    strokeWidth={slot > 12 ? 1 : 0.5}
                  />
                );
              })}
              <Rect
                x={selected * slot}
                y={BASE + 1}
                width={slot}
                height={3}
                rx={1.5}
                fill={colors.accent}
              />
            </Svg>
            {grid.map((time) => (
              <AxisLabel
                key={time}
                text={format.hours(time)}
                align="right"
                left={plotWidth}
                top={yOf(time) - 8}
                width={SCALE_WIDTH}
              />
            ))}
            {periods.map(({ from }, index) => {
              const left = (index + 0.5) * slot - labelWidth / 2;
              const isLabelled =
                (periods.length - 1 - index) % labelEvery === 0 && left > -slot / 2;
              return isLabelled ? (
                <AxisLabel
                  key={from}
                  text={format.parts(from, axis.parts)}
                  left={left}
                  top={BASE + 6}
                  width={labelWidth}
                />
              ) : null;
            })}
          </>
        );
      }}
    </ChartFrame>
  );
}
