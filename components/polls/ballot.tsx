import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/markdown';
import { MemberPicker } from '@/components/members/member-picker';
import { ActingChip } from '@/components/together/acting-chip';
import { WrittenHeading } from '@/components/together/written-heading';
import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Badge } from '@/components/ui/display/badge';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { ScrollContent } from '@/components/ui/screens/scroll-content';
import { useActingMember } from '@/hooks/use-acting-member';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { setPollClosed } from '@/services/together/poll.service';
import { castVote } from '@/services/together/vote.service';
import { run } from '@/store/run-service';
import type { MemberSummary, Poll } from '@/types/model';

import { OptionCard } from './option-card';
import { VoteActions } from './vote-actions';

type Props = { poll: Poll; firstVoterId?: string };

/** A poll's question, its options with their results, and the voting. */
export function Ballot({ poll, firstVoterId }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const [voterId, setVoterId] = useActingMember({ initialId: firstVoterId, membersOnly: true });
  const { id, votes, closed } = poll;
  const ownVote = votes.find(({ memberId }) => memberId === voterId);
  const canVote = (member: MemberSummary): boolean => !member.isCustomFront;
  // A voter who has since become a custom front can still take their vote back.
  const hasSay = (member: MemberSummary): boolean =>
    canVote(member) || votes.some(({ memberId }) => memberId === member.id);

  function vote(optionId: string): void {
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
        <WrittenHeading text={poll.question} />
        {poll.description ? <Markdown text={poll.description} /> : null}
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
            include={hasSay}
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
            votes={votes.filter(({ optionId }) => optionId === option.id)}
            totalVotes={votes.length}
            selected={option.id === ownVote?.optionId}
            onVote={closed ? undefined : () => vote(option.id)}
          />
        ))}
      </Stack>
      {!closed && ownVote && <VoteActions pollId={id} vote={ownVote} />}
      <Button
        variant="secondary"
        label={t(closed ? 'polls.reopen' : 'polls.close')}
        onPress={() => run(setPollClosed, id, !closed)}
      />
    </ScrollContent>
  );
}
