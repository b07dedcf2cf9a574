import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { NewEntrySheet } from '@/components/front/new-entry-sheet';
import { Touchable } from '@/components/ui/controls/touchable';
import { Icon } from '@/components/ui/display/icon';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import { TOUCH_SIZE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { getWholeGap } from '@/services/history/history.service';
import { run } from '@/store/run-service';
import type { TimeRange } from '@/types/model';
import { placeGapTargets } from '@/utils/gaps';
import { shownLength } from '@/utils/history-days';

const ICON = 14;

type Props = { gaps: TimeRange[]; day: TimeRange; stripHeight: number };

/** Lies over a day's strip. Each gap, however thin, can be tapped with a thumb to fill it. */
export function GapButtons({ gaps, day, stripHeight }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const [width, setWidth] = useState(0);
  const targets = width > 0 ? placeGapTargets(gaps, day, width, TOUCH_SIZE) : [];
  const scale = width / (day.to - day.from);
  const spanOf = ({ from, to }: TimeRange): string =>
    t('history.span', { from: format.time(from), to: format.time(to) });

  async function fill(gap: TimeRange): Promise<void> {
    const whole = await run(getWholeGap, gap);
    if (whole.ok) open(<NewEntrySheet startAt={whole.value.from} endAt={whole.value.to} />);
  }

  function choose(near: TimeRange[]): void {
    if (near.length === 1) return void fill(near[0]!);
    const options = near.map((gap, index) => ({
      value: String(index),
      label: spanOf(gap),
      detail: format.duration(shownLength({ startAt: gap.from, endAt: gap.to }, gap.to)),
    }));
    const onPick = (index: string): void => void fill(near[Number(index)]!);
    open(<PickerSheet title={t('history.gap.which')} options={options} onPick={onPick} />);
  }

  function labelOf(near: TimeRange[]): string {
    const span = spanOf({ from: near[0]!.from, to: near.at(-1)!.to });
    return near.length === 1
      ? t('history.gap.fill', { span })
      : t('history.gap.fillOneOf', { span, total: near.length });
  }

  return (
    <View
      style={styles.over}
      // A covered screen is laid out with no width.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {targets.map(({ left, right, gaps: near }) => (
        <Touchable
          key={near[0]!.from}
          label={labelOf(near)}
          onPress={() => choose(near)}
          style={[styles.target, { left, width: right - left }]}
        >
          {near.map(({ from, to }) => {
            const place = { left: (from - day.from) * scale - left, width: (to - from) * scale };
            return (
              <View key={from} style={[styles.gap, place, { height: stripHeight }]}>
                {place.width >= ICON && <Icon name="add" size={ICON} tone="muted" />}
              </View>
            );
          })}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', inset: 0 },
  target: { position: 'absolute', top: 0 },
  gap: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
