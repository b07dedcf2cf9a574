import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';

import { SPACE } from '@/constants/theme';
import type { Data } from '@/hooks/use-data';

import { Loaded } from './loaded';
import { useContentPadding } from './use-content-padding';
import { Stack } from '../layout/stack';

// FlashList would otherwise keep the old first row in view and hide a new one above it.
export const ANCHORED_TO_TOP = { disabled: true };

type Props<Item> = Omit<FlashListProps<Item>, 'ListHeaderComponent' | 'ListEmptyComponent'> & {
  /** Where the items come from, for the spinner, a failure and further pages. */
  query: Data<unknown> & { loadMore?: () => void };
  /** Scrolls away above the first item. */
  header?: ReactNode;
  /** The first-item prompt. */
  empty: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
};

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A long list that draws only what is in view. */
export function List<Item>({ query, header, empty, ...list }: Props<Item>): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={ANCHORED_TO_TOP}
      contentContainerStyle={useContentPadding()}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACE.sm },
  header: { paddingBottom: SPACE.md },
});
