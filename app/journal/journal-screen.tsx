import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalCard } from '@/components/journal/journal-card';
import { JournalFilters } from '@/components/journal/journal-filters';
import { IconButton } from '@/components/ui/controls/icon-button';
import { EmptyState } from '@/components/ui/display/empty-state';
import { List } from '@/components/ui/screens/list';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { usePagedData } from '@/hooks/use-data';
import { type JournalFilter, listJournal } from '@/services/together/journal.service';
import type { ScreenProps } from '@/types/navigation';

const EVERYTHING: JournalFilter = { authorId: null, day: null };

export function JournalScreen({ navigation, route }: ScreenProps<'Journal'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<JournalFilter>({ ...EVERYTHING, ...route.params });
  const query = usePagedData(listJournal, filter);
  const isFiltered = filter.authorId !== null || filter.day !== null;

  // A filter could hide the new entry, which would look as if it had not been saved.
  function write(): void {
    navigation.navigate('JournalEditor');
    setFilter(EVERYTHING);
  }
  return (
    <ScreenFrame
      title={t('journal.title')}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('common.search')}
            onPress={() => navigation.navigate('Search', { kind: 'journal' })}
          />
          <IconButton icon="add" label={t('journal.new')} onPress={write} />
        </>
      }
    >
      <List
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        header={
          (isFiltered || Boolean(query.data?.length)) && (
            <JournalFilters filter={filter} onChange={setFilter} />
          )
        }
        renderItem={({ item }) => (
          <JournalCard
            entry={item}
            onPress={() => navigation.navigate('JournalEntry', { entryId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="book-outline"
            message={t(isFiltered ? 'journal.noneHere' : 'journal.empty')}
            action={
              isFiltered
                ? { label: t('journal.showAll'), onPress: () => setFilter(EVERYTHING) }
                : { label: t('journal.first'), onPress: write }
            }
          />
        }
      />
    </ScreenFrame>
  );
}
