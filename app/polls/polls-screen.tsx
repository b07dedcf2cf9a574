import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { Row } from '@/components/ui/controls/row';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Card } from '@/components/ui/layout/card';
import { List } from '@/components/ui/screens/list';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useActingMember } from '@/hooks/use-acting-member';
import { usePagedData } from '@/hooks/use-data';
import { useFormat } from '@/hooks/use-format';
import { useMemberNames } from '@/hooks/use-member-names';
import { listPolls, type PollSummary } from '@/services/together/poll.service';
import type { ScreenProps } from '@/types/navigation';
import { plainText } from '@/utils/markdown/plain-text';

export function PollsScreen({ navigation, route }: ScreenProps<'Polls'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [voterId] = useActingMember({ initialId: route.params?.voterId, membersOnly: true });
  const name = useMemberNames().nameOf(voterId);
  const query = usePagedData(listPolls, voterId);
  const create = (): void => navigation.navigate('PollEditor');
  const describe = ({ closed, voteCount: count, createdAt, awaitsVote }: PollSummary): string =>
    [
      t(closed ? 'polls.isClosed' : 'polls.isOpen'),
      count > 0 ? t('polls.voteCount', { count }) : t('polls.noVotes'),
      format.date(createdAt),
      ...(awaitsVote ? [t('polls.awaitsVote', { name })] : []),
    ].join(' · ');

  return (
    <ScreenFrame
      title={t('polls.title')}
      actions={<IconButton icon="add" label={t('polls.new')} onPress={create} />}
    >
      <List
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Card flush>
            <Row
              icon={item.closed ? 'lock-closed-outline' : 'podium-outline'}
              label={plainText(item.question)}
              detail={describe(item)}
              onPress={() => navigation.navigate('Poll', { pollId: item.id, ...route.params })}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="podium-outline"
            message={t('polls.empty')}
            action={{ label: t('polls.first'), onPress: create }}
          />
        }
      />
    </ScreenFrame>
  );
}
