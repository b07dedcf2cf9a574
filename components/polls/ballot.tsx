import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/members/member-picker';
import { ActingChip } from '@/components/together/acting-chip';
import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Badge } from '@/components/ui/display/badge';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { ScrollContent } from '@/components/ui/screens/scroll-content';
import { useActingMember } from '@/hooks/use-acting-member';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { castVote, setPollClosed } from '@/services/together/poll.service';
import { run } from '@/store/run-service';
import type { MemberSummary, Poll } from '@/types/model';

import { OptionCard } from './option-card';

const canVote = (member: MemberSummary): boolean => !member.isCustomFront;

/** A poll's question, its options with their results, and the voting. */
export function Ballot({ poll }: { poll: Poll }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const [voterId, setVoterId] = useActingMember({ membersOnly: true });
  const { id, votes, closed } = poll;
  const chosenId = votes.find(({ memberId }) => memberId === voterId)?.optionId;

  function vote(optionId: string | null): void {
    const voteAs = (memberId: string | null): void => {
      setVoterId(memberId);
      if (memberId) void run(castVote, id, memberId, optionId);
    };
    if (voterId) voteAs(voterId);
    else open(<MemberPicker title={t('polls.whoIsVoting')} include={canVote} onPick={voteAs} />);
  }

  return (
    <ScrollContent>
      <Card>
        <AppText selectable variant="heading" role="heading" aria-level={2}>
          {poll.question}
        </AppText>
        <Stack wrap gap="sm">
          <Badge
            icon={closed ? 'lock-closed-outline' : undefined}
            label={t(closed ? 'polls.isClosed' : 'polls.isOpen')}
          />
          <AppText variant="caption" tone="muted">
            {format.date(poll.createdAt)}
          </AppText>
        </Stack>
      </Card>
      {!closed && (
        <Stack row>
          <ActingChip
            label={t('polls.votingAs')}
            include={canVote}
            memberId={voterId}
            onChange={setVoterId}
          />
        </Stack>
      )}
      <Stack gap="sm" role={closed ? undefined : 'radiogroup'}>
        {poll.options.map((option) => (
          <OptionCard
            key={option.id}
            label={option.label}
            voterIds={votes
              .filter(({ optionId }) => optionId === option.id)
              .map(({ memberId }) => memberId)}
            totalVotes={votes.length}
            selected={option.id === chosenId}
            onVote={closed ? undefined : () => vote(option.id)}
          />
        ))}
      </Stack>
      <Button
        variant="secondary"
        label={t(closed ? 'polls.reopen' : 'polls.close')}
        onPress={() => run(setPollClosed, id, !closed)}
      />
      {!closed && chosenId && (
        <Button variant="quiet" label={t('polls.takeBack')} onPress={() => vote(null)} />
      )}
    </ScrollContent>
  );
}
