import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PollForm } from '@/components/polls/poll-form';
import { WithRecord } from '@/components/together/with-record';
import { getPoll } from '@/services/together/poll.service';
import type { ScreenProps } from '@/types/navigation';

export function PollEditorScreen({ route }: ScreenProps<'PollEditor'>): ReactElement {
  const { t } = useTranslation();
  if (!route.params) return <PollForm poll={null} />;
  return (
    <WithRecord title={t('polls.edit')} load={getPoll} id={route.params.pollId}>
      {(poll) => <PollForm poll={poll} />}
    </WithRecord>
  );
}
