import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { HistoryDay } from '@/types/history';
import type { Instant } from '@/types/model';

import { DayStrip } from './day-strip';

type Props = {
  day: HistoryDay;
  now: Instant;
  /** Some entries are hidden, so the day says nothing about gaps or about changes. */
  isFiltered: boolean;
};

export function DayHeading({ day, now, isFiltered }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = differenceInCalendarDays(day.to, day.from);
  return (
    <Stack gap="sm" style={styles.heading}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {count === 1
          ? format.day(day.from, now)
          : t('history.span', { from: format.date(day.from), to: format.date(day.to - 1) })}
      </AppText>
      {count === 1 ? (
        <DayStrip day={day} now={now} offersGaps={!isFiltered} />
      ) : (
        <AppText variant="caption" tone="muted">
          {t(isFiltered ? 'history.throughout' : 'history.unchanged', { count })}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
});
