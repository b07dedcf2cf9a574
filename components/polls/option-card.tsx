import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/markdown';
import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { Row } from '@/components/ui/controls/row';
import { AppText } from '@/components/ui/display/app-text';
import { ProgressBar } from '@/components/ui/display/progress-bar';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useMemberNames } from '@/hooks/use-member-names';
import type { Poll } from '@/types/model';
import { plainText, spoilerStandIn } from '@/utils/markdown/plain-text';

type Props = {
  label: string;
  votes: Poll['votes'];
  totalVotes: number;
  selected: boolean;
  /** Missing once the poll is closed. */
  onVote?: () => void;
};

/** One option of a poll, with its result and who chose it, and why. */
export function OptionCard({ label, votes, totalVotes, selected, onVote }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf, namesOf } = useMemberNames();
  const count = votes.length;
  const words = plainText(label, label.length);
  const silentIds = votes.filter(({ comment }) => !comment).map(({ memberId }) => memberId);
  const share = count > 0 ? count / totalVotes : 0;
  const detail =
    count > 0
      ? `${t('polls.voteCount', { count })} · ${format.percent(share)}`
      : t('polls.noVotes');

  return (
    <Card flush>
      {onVote ? (
        <ChoiceRow label={words} detail={detail} selected={selected} onPress={onVote} />
      ) : (
        <Row label={words} detail={detail} />
      )}
      <Stack gap="sm" style={styles.result}>
        {words.includes(spoilerStandIn()) && <Markdown text={label} />}
        <ProgressBar fraction={share} />
        {silentIds.length > 0 && (
          <AppText variant="caption" tone="muted">
            {namesOf(silentIds)}
          </AppText>
        )}
        {votes.map(({ memberId, comment }) =>
          comment ? (
            <Stack key={memberId} gap="none">
              <AppText variant="label" size={13} tone="muted">
                {nameOf(memberId)}
              </AppText>
              <Markdown variant="caption" text={comment} />
            </Stack>
          ) : null,
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  result: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
