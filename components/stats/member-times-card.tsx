import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Segmented } from '@/components/ui/controls/segmented';
import { AppText } from '@/components/ui/display/app-text';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { type Report, usePatterns } from '@/hooks/use-stats';
import { withOwnSeries } from '@/utils/stats-figures';

import { ChartCard } from './chart-card';
import { type Measure, MemberTimeRow } from './member-time-row';
import { MemberTimesSheet } from './member-times-sheet';
import { useSeriesLook } from './use-series-look';

const MEASURES = ['share', 'presence'] as const;
/** A longer list would bury the charts, so it opens in a sheet. */
const MOST_ROWS = 10;

type Props = { report: Report; measure: Measure; onMeasure: (measure: Measure) => void };

export function MemberTimesCard({ report, measure, onMeasure }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenOverlay();
  const lookOf = useSeriesLook();
  const fronts = usePatterns(report).data?.fronts;
  const { members, range } = report.totals;
  const shown = members.length > MOST_ROWS ? withOwnSeries(members) : members;
  const openHistory = (memberId: string): void =>
    navigation.navigate('MemberHistory', { memberId, range });

  return (
    <ChartCard title={t('stats.people.title')}>
      <Segmented
        label={t('stats.people.view')}
        options={MEASURES.map((value) => ({ value, label: t(`stats.people.${value}`) }))}
        value={measure}
        onChange={onMeasure}
      />
      <AppText variant="caption" tone="muted">
        {t(`stats.people.${measure}Explained`)}
      </AppText>
      <View>
        {shown.map((total) => (
          <MemberTimeRow
            key={total.memberId}
            total={total}
            look={lookOf(total.memberId)}
            measure={measure}
            fronts={fronts?.[total.memberId]}
            onPress={() => openHistory(total.memberId)}
          />
        ))}
      </View>
      {shown.length < members.length && (
        <Button
          variant="secondary"
          label={t('stats.people.showAll', { total: members.length })}
          onPress={() =>
            open(<MemberTimesSheet report={report} measure={measure} onPick={openHistory} />)
          }
        />
      )}
    </ChartCard>
  );
}
