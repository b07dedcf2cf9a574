import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { GlanceRow } from '@/components/together/glance-row';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Section } from '@/components/ui/layout/section';
import { List } from '@/components/ui/screens/list';
import { Loaded } from '@/components/ui/screens/loaded';
import { SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { searchKinds } from '@/services/search/search.service';
import { PROFILE_KINDS, WRITING_KINDS } from '@/services/search/sources';
import type { PlaceKind } from '@/types/place';
import { searchWords } from '@/utils/search-words';

import { HitRow } from './hit-row';
import { KIND_TITLES } from './kind-titles';

type Props = { text: string; onKind: (kind: PlaceKind) => void };

/** The first few results of each kind. */
export function AllResults({ text, onKind }: Props): ReactElement {
  const { t } = useTranslation();
  // Profiles are few, so they show while years of writing are still being read.
  const profiles = useData(searchKinds, PROFILE_KINDS, text);
  const writing = useData(searchKinds, WRITING_KINDS, text);
  const data = profiles.data ? [...profiles.data, ...(writing.data ?? [])] : [];
  const isSearching = profiles.isOutdated || writing.isOutdated;
  const words = searchWords(text);
  return (
    <List
      query={profiles}
      data={data}
      keyExtractor={({ kind }) => kind}
      keyboardDismissMode="on-drag"
      renderItem={({ item: { kind, hits, hasMore } }) => (
        <View style={styles.section}>
          <Section title={t(KIND_TITLES[kind])}>
            {hits.map((hit) => (
              <HitRow key={hit.id} hit={hit} words={words} />
            ))}
            {hasMore && (
              <GlanceRow
                icon="list-outline"
                label={t('search.showAll', { place: t(KIND_TITLES[kind]) })}
                onPress={() => onKind(kind)}
              />
            )}
          </Section>
        </View>
      )}
      empty={null}
      ListFooterComponent={
        profiles.data && (
          <Loaded query={{ ...writing, data: isSearching ? undefined : writing.data }}>
            {() =>
              data.length === 0 && (
                <EmptyState icon="search-outline" message={t('common.noMatches')} />
              )
            }
          </Loaded>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACE.sm },
});
