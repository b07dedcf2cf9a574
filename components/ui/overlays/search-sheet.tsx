import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { searchMatcher } from '@/utils/text';

import { Sheet } from './sheet';
import { AppText } from '../display/app-text';
import { SearchField } from '../fields/search-field';
import { ANCHORED_TO_TOP } from '../screens/list';

type Props<Item> = {
  title: string;
  /** Scrolls away above the first item. */
  header?: ReactElement;
  items: Item[];
  keyOf: (item: Item) => string;
  row: (item: Item) => ReactElement;
} &
  /** What the search looks through. */
  (
    | { textsOf: (item: Item) => (string | null)[] }
    /** Or a search of the caller's own, which also sets the order. */
    | { find: (items: Item[], search: string) => Item[] }
  );

/** A tall sheet with a search field over a list of any length. */
export function SearchSheet<Item>({
  title,
  header,
  items,
  keyOf,
  row,
  ...searching
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { bottomClearance } = useLayout();
  const [search, setSearch] = useState('');
  const matches = searchMatcher(search);
  const found =
    'find' in searching
      ? searching.find(items, search)
      : items.filter((item) => matches(...searching.textsOf(item)));
  return (
    <Sheet tall title={title}>
      <View style={styles.search}>
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      </View>
      <FlashList
        data={found}
        keyExtractor={keyOf}
        renderItem={({ item }) => row(item)}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <AppText tone="muted" centered style={styles.nothing}>
            {t('common.noMatches')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={ANCHORED_TO_TOP}
        contentContainerStyle={{ paddingBottom: bottomClearance }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg },
  header: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  nothing: { padding: SPACE.xl },
});
