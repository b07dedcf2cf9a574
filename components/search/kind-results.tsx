import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/controls/chip';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { List } from '@/components/ui/screens/list';
import { usePagedData } from '@/hooks/use-data';
import { searchKind } from '@/services/search/search.service';
import type { PlaceKind } from '@/types/place';
import { searchWords } from '@/utils/search-words';

import { HitRow } from './hit-row';
import { KIND_TITLES } from './kind-titles';

type Props = { text: string; kind: PlaceKind; onEverywhere: () => void };

/** All results of one kind. */
export function KindResults({ text, kind, onEverywhere }: Props): ReactElement {
  const { t } = useTranslation();
  const query = usePagedData(searchKind, { kind, text });
  const words = searchWords(text);
  const everywhere = t('search.everywhere');
  const place = t(KIND_TITLES[kind]);
  return (
    <List
      query={query}
      data={query.data}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      header={
        <Stack row>
          <Chip
            selected
            label={place}
            spokenLabel={`${place}, ${everywhere}`}
            trailingIcon="close"
            onPress={onEverywhere}
          />
        </Stack>
      }
      renderItem={({ item }) => (
        <Card flush>
          <HitRow hit={item} words={words} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="search-outline"
          message={t('common.noMatches')}
          action={{ label: everywhere, onPress: onEverywhere }}
        />
      }
    />
  );
}
