import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalForm } from '@/components/journal/journal-form';
import { WithRecord } from '@/components/together/with-record';
import { getJournalEntry } from '@/services/together/journal.service';
import type { ScreenProps } from '@/types/navigation';

export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>): ReactElement {
  const { t } = useTranslation();
  if (!route.params) return <JournalForm entry={null} />;
  return (
    <WithRecord title={t('journal.edit')} load={getJournalEntry} id={route.params.entryId}>
      {(entry) => <JournalForm entry={entry} />}
    </WithRecord>
  );
}
