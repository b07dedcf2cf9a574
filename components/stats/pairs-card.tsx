import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Divider } from '@/components/ui/layout/divider';
import { Stack } from '@/components/ui/layout/stack';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import type { CoFrontPair, FrontPatterns } from '@/types/stats';

import { ChartCard } from './chart-card';
import { PairArcs } from './pair-arcs';
import { useSeriesLook } from './use-series-look';
import { useStatsWords } from './use-stats-words';

const FIRST_PAIRS = 5;
const MORE_PAIRS = 15;

/** Who co-fronts with whom. */
export function PairsCard({
  pairs,
  pairCount,
}: Pick<FrontPatterns, 'pairs' | 'pairCount'>): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const format = useFormat();
  const lookOf = useSeriesLook();
  const { spoken } = useStatsWords();
  const [limit, setLimit] = useState(FIRST_PAIRS);
  if (pairs.length === 0)
    return <ChartCard title={t('stats.pairs.title')} hint={t('stats.pairs.none')} />;

  const namesOf = ({ memberIds: [first, second] }: CoFrontPair): string =>
    t('stats.pairs.both', { first: lookOf(first).name, second: lookOf(second).name });
  const parts = spoken(
    pairs.slice(0, FIRST_PAIRS).map((pair) => [namesOf(pair), format.hours(pair.durationMs)]),
  );
  const shown = pairs.slice(0, limit);

  return (
    <ChartCard title={t('stats.pairs.title')} hint={t('stats.pairs.explained')}>
      <PairArcs pairs={pairs} summary={t('stats.pairs.summary', { count: pairCount, parts })} />
      <Divider />
      {shown.map((pair) => (
        <Stack
          key={pair.memberIds.join()}
          row={!isCramped}
          gap={isCramped ? 'none' : 'md'}
          accessible
        >
          {!isCramped && (
            <Stack row gap="none">
              <MemberAvatar member={lookOf(pair.memberIds[0]).member} size={28} />
              <View style={styles.second}>
                <MemberAvatar member={lookOf(pair.memberIds[1]).member} size={28} />
              </View>
            </Stack>
          )}
          <AppText size={14} style={!isCramped && styles.names}>
            {namesOf(pair)}
          </AppText>
          <AppText variant="label">{format.hours(pair.durationMs)}</AppText>
        </Stack>
      ))}
      {shown.length < pairCount && (
        <AppText variant="caption" tone="muted" centered>
          {t('stats.pairs.someOf', { shown: shown.length, total: pairCount })}
        </AppText>
      )}
      {shown.length < pairs.length && (
        <Button
          variant="secondary"
          label={t('stats.pairs.more')}
          onPress={() => setLimit(limit + MORE_PAIRS)}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  second: { marginLeft: -6 },
  names: { flex: 1 },
});
