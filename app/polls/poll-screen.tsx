import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Ballot } from '@/components/polls/ballot';
import { useConfirmDelete } from '@/components/together/use-confirm-delete';
import { WithRecord } from '@/components/together/with-record';
import { IconButton } from '@/components/ui/controls/icon-button';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { deletePoll, getPoll } from '@/services/together/poll.service';
import { run } from '@/store/run-service';
import type { ScreenProps } from '@/types/navigation';

export function PollScreen({ navigation, route }: ScreenProps<'Poll'>): ReactElement {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const { pollId, voterId } = route.params;
  const askToDelete = (): Promise<void> =>
    confirmDelete({
      title: t('polls.deleteTitle'),
      remove: () => run(deletePoll, pollId),
      onDeleted: navigation.goBack,
    });

  return (
    <WithRecord title={t('polls.one')} load={getPoll} id={pollId}>
      {(poll) => (
        <ScreenFrame
          title={t('polls.one')}
          actions={
            <>
              <IconButton
                icon="create-outline"
                label={t('polls.edit')}
                onPress={() => navigation.navigate('PollEditor', { pollId })}
              />
              <IconButton icon="trash-outline" label={t('polls.delete')} onPress={askToDelete} />
            </>
          }
        >
          <Ballot poll={poll} firstVoterId={voterId} />
        </ScreenFrame>
      )}
    </WithRecord>
  );
}
