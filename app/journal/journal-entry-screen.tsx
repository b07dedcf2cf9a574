import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/markdown';
import { Byline } from '@/components/together/byline';
import { useConfirmDelete } from '@/components/together/use-confirm-delete';
import { WithRecord } from '@/components/together/with-record';
import { WrittenHeading } from '@/components/together/written-heading';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Card } from '@/components/ui/layout/card';
import { Screen } from '@/components/ui/screens/screen';
import { useFormat } from '@/hooks/use-format';
import { deleteJournalEntry, getJournalEntry } from '@/services/together/journal.service';
import { run } from '@/store/run-service';
import type { ScreenProps } from '@/types/navigation';

export function JournalEntryScreen({
  navigation,
  route,
}: ScreenProps<'JournalEntry'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmDelete = useConfirmDelete();
  const { entryId } = route.params;
  const askToDelete = (): Promise<void> =>
    confirmDelete({
      title: t('journal.deleteTitle'),
      remove: () => run(deleteJournalEntry, entryId),
      onDeleted: navigation.goBack,
    });

  return (
    <WithRecord title={t('journal.title')} load={getJournalEntry} id={entryId}>
      {({ title, body, memberId, createdAt }) => (
        <Screen
          title={t('journal.title')}
          actions={
            <>
              <IconButton
                icon="create-outline"
                label={t('journal.edit')}
                onPress={() => navigation.navigate('JournalEditor', { entryId })}
              />
              <IconButton icon="trash-outline" label={t('journal.delete')} onPress={askToDelete} />
            </>
          }
        >
          <Card>
            <Byline memberId={memberId} detail={format.dateTime(createdAt)} />
            {title ? <WrittenHeading text={title} /> : null}
            {body ? <Markdown unfolded text={body} /> : null}
          </Card>
        </Screen>
      )}
    </WithRecord>
  );
}
