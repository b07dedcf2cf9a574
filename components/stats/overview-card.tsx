import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import type { Report } from '@/hooks/use-stats';

import { ChartCard } from './chart-card';
import { ShareRing } from './share-ring';
import { useStatsWords } from './use-stats-words';

const WIDTH_FOR_TWO_COLUMNS = 350;

type Props = { totals: Report['totals']; isOneGroup: boolean };

export function OverviewCard({ totals, isOneGroup }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { days } = useStatsWords();
  const isWide = useLayout().textWidth >= WIDTH_FOR_TWO_COLUMNS;
  const figures = [
    { label: t('stats.tracked'), value: format.hours(totals.trackedMs) },
    { label: t('stats.untracked'), value: format.hours(totals.untrackedMs) },
    { label: t('stats.switches'), value: format.number(totals.switches) },
  ];

  return (
    <ChartCard title={days(totals.range)} hint={isOneGroup ? t('stats.groupOnly') : undefined}>
      <Stack row={isWide} gap="xl">
        {totals.members.length > 0 && <ShareRing members={totals.members} />}
        <Stack grow={isWide} gap={isWide ? 'md' : 'sm'}>
          {figures.map((figure) => (
            <Stack
              key={figure.label}
              gap="none"
              wrap={!isWide}
              style={styles.figure}
              accessible
              role="group"
              aria-label={t('common.labelAndValue', figure)}
            >
              <AppText variant="caption" tone="muted" style={styles.label}>
                {figure.label}
              </AppText>
              <AppText variant="heading">{figure.value}</AppText>
            </Stack>
          ))}
        </Stack>
      </Stack>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: 'space-between' },
  label: { paddingRight: SPACE.sm },
});
