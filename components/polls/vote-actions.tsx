import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextSheet } from '@/components/together/text-sheet';
import { Button } from '@/components/ui/controls/button';
import { Stack } from '@/components/ui/layout/stack';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useMemberNames } from '@/hooks/use-member-names';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { castVote, commentOnVote } from '@/services/together/vote.service';
import { run } from '@/store/run-service';
import type { Poll } from '@/types/model';

type Props = { pollId: string; vote: Poll['votes'][number] };

/** What a voter can do with the vote that they have cast. */
export function VoteActions({ pollId, vote: { memberId, comment } }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const open = useOpenOverlay();
  const name = useMemberNames().nameOf(memberId);

  const deletion = {
    label: t('polls.deleteComment'),
    title: t('polls.deleteCommentTitle'),
    remove: () => run(commentOnVote, pollId, memberId, ''),
  };
  const write = (): void =>
    open(
      <TextSheet
        multiline
        title={name}
        label={t('polls.comment')}
        draftKey={`vote:${memberId}:${pollId}`}
        stored={comment ?? ''}
        save={(text) => run(commentOnVote, pollId, memberId, text)}
        deletion={comment ? deletion : undefined}
      />,
    );

  async function takeBack(): Promise<void> {
    const question = {
      title: t('polls.takeBackTitle'),
      confirmLabel: t('polls.takeBack'),
      danger: true,
    };
    if (!comment || (await confirm(question))) await run(castVote, pollId, memberId, null);
  }

  return (
    <Stack wrap gap="sm">
      <Button
        small
        variant="secondary"
        icon="chatbox-outline"
        label={t(comment ? 'polls.editComment' : 'polls.addComment')}
        onPress={write}
      />
      <Button small variant="quiet" label={t('polls.takeBack')} onPress={takeBack} />
    </Stack>
  );
}
