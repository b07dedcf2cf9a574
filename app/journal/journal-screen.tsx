import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalCard } from '@/components/journal/journal-card';
import { IconButton } from '@/components/ui/controls/icon-button';
import { EmptyState } from '@/components/ui/display/empty-state';
import { List } from '@/components/ui/screens/list';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { usePagedData } from '@/hooks/use-data';
import { listJournal } from '@/services/together/journal.service';
import type { ScreenProps } from '@/types/navigation';

export function JournalScreen({ navigation }: ScreenProps<'Journal'>): ReactElement {
  const { t } = useTranslation();
  const query = usePagedData(listJournal, null);
  const write = (): void => navigation.navigate('JournalEditor');
  return (
    <ScreenFrame
      title={t('journal.title')}
      actions={<IconButton icon="add" label={t('journal.new')} onPress={write} />}
    >
      <List
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <JournalCard
            entry={item}
            onPress={() => navigation.navigate('JournalEntry', { entryId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="book-outline"
            message={t('journal.empty')}
            action={{ label: t('journal.first'), onPress: write }}
          />
        }
      />
    </ScreenFrame>
  );
}
