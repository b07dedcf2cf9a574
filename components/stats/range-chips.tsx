import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/controls/chip';
import { Stack } from '@/components/ui/layout/stack';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { TimeRange } from '@/types/model';
import { RANGE_PRESETS, type RangeChoice } from '@/types/stats';

import { DaysSheet } from './days-sheet';

const OPTIONS = [...RANGE_PRESETS, 'custom'] as const;
type Option = (typeof OPTIONS)[number];

type Props = {
  value: RangeChoice;
  /** The days on screen, from which a custom range starts. */
  shown: TimeRange | undefined;
  onChange: (value: RangeChoice) => void;
};

export function RangeChips({ value, shown, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { isCramped } = useLayout();
  const current = typeof value === 'string' ? value : 'custom';
  const label = t('stats.range.label');

  // The later choices lie beyond the edge, and "Show all time" picks one from outside the row.
  const row = useRef<ScrollView>(null);
  useEffect(() => {
    if (OPTIONS.indexOf(current) > OPTIONS.length / 2) row.current?.scrollToEnd();
  }, [current]);

  const labelOf = (option: Option): string =>
    option === 'today' || option === 'yesterday'
      ? t(`common.${option}`)
      : t(`stats.range.${option}`);

  function choose(option: Option): void {
    if (option !== 'custom') return onChange(option);
    open(<DaysSheet shown={shown} onPick={onChange} />);
  }

  // Eight chips of very large text would fill the screen.
  if (isCramped) {
    const options = OPTIONS.map((option) => ({ value: option, label: labelOf(option) }));
    return (
      <Chip
        label={labelOf(current)}
        spokenLabel={t('common.labelAndValue', { label, value: labelOf(current) })}
        selected
        trailingIcon="chevron-down"
        onPress={() =>
          open(<PickerSheet title={label} options={options} value={current} onPick={choose} />)
        }
      />
    );
  }
  return (
    <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false} style={styles.toEdges}>
      <Stack row gap="xs" role="radiogroup" aria-label={label} style={styles.gutter}>
        {OPTIONS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            icon={option === 'custom' ? 'calendar-outline' : undefined}
            selected={option === current}
            onPress={() => choose(option)}
          />
        ))}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toEdges: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  gutter: { paddingHorizontal: SPACE.lg },
});
