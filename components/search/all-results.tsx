import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlanceRow } from '@/components/together/glance-row';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Section } from '@/components/ui/layout/section';
import { List } from '@/components/ui/screens/list';
import { useData } from '@/hooks/use-data';
import { searchEverything } from '@/services/search/search.service';
import type { PlaceKind } from '@/types/place';
import { searchWords } from '@/utils/search-words';

import { HitRow } from './hit-row';
import { KIND_TITLES } from './kind-titles';

type Props = { text: string; onKind: (kind: PlaceKind) => void };

/** The first few results of each kind. */
export function AllResults({ text, onKind }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useData(searchEverything, text);
  // "Nothing matches" must not stand while the search for other words is still running.
  const data = query.isOutdated && !query.data?.length ? undefined : query.data;
  const words = searchWords(text);
  return (
    <List
      query={{ ...query, data }}
      data={data}
      keyExtractor={({ kind }) => kind}
      keyboardDismissMode="on-drag"
      renderItem={({ item: { kind, hits, hasMore } }) => (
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
      )}
      empty={<EmptyState icon="search-outline" message={t('common.noMatches')} />}
    />
  );
}
