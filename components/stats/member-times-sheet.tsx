import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SearchSheet } from '@/components/ui/overlays/search-sheet';
import { SPACE } from '@/constants/theme';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { type Report, usePatterns } from '@/hooks/use-stats';

import { type Measure, MemberTimeRow } from './member-time-row';
import { useSeriesLook } from './use-series-look';

type Props = { report: Report; measure: Measure; onPick: (memberId: string) => void };

/** Everyone who fronted in the range, however many they are. */
export function MemberTimesSheet({ report, measure, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const lookOf = useSeriesLook();
  const fronts = usePatterns(report).data?.fronts;

  return (
    <SearchSheet
      title={t(`stats.people.${measure}`)}
      items={report.totals.members}
      keyOf={({ memberId }) => memberId}
      textsOf={({ memberId }) => [lookOf(memberId).name]}
      row={(total) => (
        <View style={styles.gutter}>
          <MemberTimeRow
            total={total}
            look={lookOf(total.memberId)}
            measure={measure}
            fronts={fronts?.[total.memberId]}
            onPress={() => {
              close();
              onPick(total.memberId);
            }}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACE.lg },
});
