import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { Row } from '@/components/ui/controls/row';
import { AppText } from '@/components/ui/display/app-text';
import { ProgressBar } from '@/components/ui/display/progress-bar';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useMemberNames } from '@/hooks/use-member-names';

type Props = {
  label: string;
  voterIds: string[];
  totalVotes: number;
  selected: boolean;
  /** Missing once the poll is closed. */
  onVote?: () => void;
};

/** One option of a poll, with its result and who chose it. */
export function OptionCard({ label, voterIds, totalVotes, selected, onVote }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { namesOf } = useMemberNames();
  const count = voterIds.length;
  const share = count > 0 ? count / totalVotes : 0;
  const detail =
    count > 0
      ? `${t('polls.voteCount', { count })} · ${format.percent(share)}`
      : t('polls.noVotes');

  return (
    <Card flush>
      {onVote ? (
        <ChoiceRow label={label} detail={detail} selected={selected} onPress={onVote} />
      ) : (
        <Row label={label} detail={detail} />
      )}
      <Stack gap="sm" style={styles.result}>
        <ProgressBar fraction={share} />
        {count > 0 && (
          <AppText variant="caption" tone="muted">
            {namesOf(voterIds)}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  result: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
