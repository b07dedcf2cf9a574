import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalForm } from '@/components/journal/journal-form';
import { WithRecord } from '@/components/together/with-record';
import { useFronter } from '@/hooks/use-acting-member';
import { getJournalEntry } from '@/services/together/journal.service';
import type { ScreenProps } from '@/types/navigation';

export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>): ReactElement | null {
  const { t } = useTranslation();
  const fronter = useFronter();
  if (!route.params)
    return fronter === undefined ? null : (
      <JournalForm entry={null} authorId={fronter?.id ?? null} />
    );
  return (
    <WithRecord title={t('journal.edit')} load={getJournalEntry} id={route.params.entryId}>
      {(entry) => <JournalForm entry={entry} authorId={entry.memberId} />}
    </WithRecord>
  );
}
