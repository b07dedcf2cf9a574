import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { type Report, usePatterns } from '@/hooks/use-stats';
import { searchMatcher } from '@/utils/text';

import { type Measure, MemberTimeRow } from './member-time-row';
import { useSeriesLook } from './use-series-look';

type Props = { report: Report; measure: Measure; onPick: (memberId: string) => void };

/** Everyone who fronted in the range, however many they are. */
export function MemberTimesSheet({ report, measure, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const { bottomClearance } = useLayout();
  const lookOf = useSeriesLook();
  const fronts = usePatterns(report).data?.fronts;
  const [search, setSearch] = useState('');
  const matches = searchMatcher(search);

  return (
    <Sheet tall title={t(`stats.people.${measure}`)}>
      <View style={styles.gutter}>
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      </View>
      <FlashList
        data={report.totals.members.filter(
          ({ memberId }) => !search || matches(lookOf(memberId).name),
        )}
        keyExtractor={({ memberId }) => memberId}
        renderItem={({ item }) => (
          <MemberTimeRow
            total={item}
            look={lookOf(item.memberId)}
            measure={measure}
            fronts={fronts?.[item.memberId]}
            onPress={() => {
              close();
              onPick(item.memberId);
            }}
          />
        )}
        ListEmptyComponent={
          <AppText tone="muted" centered style={styles.nothing}>
            {t('common.noMatches')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.gutter, { paddingBottom: bottomClearance }]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACE.lg },
  nothing: { padding: SPACE.xl },
});
