import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { ActingChip } from '@/components/together/acting-chip';
import { GlanceRow } from '@/components/together/glance-row';
import { Chip } from '@/components/ui/controls/chip';
import { AppText } from '@/components/ui/display/app-text';
import { Section } from '@/components/ui/layout/section';
import { Stack } from '@/components/ui/layout/stack';
import { useData } from '@/hooks/use-data';
import { useFormat } from '@/hooks/use-format';
import { useMemberNames } from '@/hooks/use-member-names';
import { useNow } from '@/hooks/use-now';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { type Absence, countWaitingBefore } from '@/services/catch-up/absence.service';
import type { CatchUpFilter } from '@/services/catch-up/catch-up.service';
import type { Instant } from '@/types/model';

import { SinceSheet } from './since-sheet';
import { useAbsenceWords } from './use-absence-words';

const MOST_NAMES = 8;

type Props = {
  filter: CatchUpFilter;
  absence: Absence | null;
  onReader: (memberId: string | null) => void;
  onSince: (since: Instant | null) => void;
  onToggle: (name: 'newestFirst' | 'writtenOnly') => void;
};

/** Whose catch-up it is and since when, and what waits for them from before. */
export function CatchUpHeader({
  filter,
  absence,
  onReader,
  onSince,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const open = useOpenOverlay();
  const { readerId, since } = filter;
  const name = useMemberNames().nameOf(readerId);
  const describe = useAbsenceWords(MOST_NAMES);
  const now = useNow();
  const sinceWords = isSameDay(since, now) ? format.time(since) : format.date(since);
  const words = absence && describe(absence);
  const { notes = 0, polls = 0 } = useData(countWaitingBefore, readerId, since).data ?? {};

  return (
    <>
      {words && (
        <Stack gap="none">
          <AppText variant="strong">{words.label}</AppText>
          <AppText tone="muted" size={14}>
            {words.detail}
          </AppText>
        </Stack>
      )}
      <Stack wrap gap="sm">
        <ActingChip
          label={t('catchUp.reader')}
          noneLabel={t('catchUp.anyone')}
          memberId={readerId}
          onChange={onReader}
        />
        <Chip
          label={t('common.labelAndValue', {
            label: t('catchUp.since'),
            value: sinceWords,
          })}
          trailingIcon="chevron-down"
          onPress={() =>
            open(
              <SinceSheet since={since} readerName={absence ? name : undefined} onPick={onSince} />,
            )
          }
        />
        {(['writtenOnly', 'newestFirst'] as const).map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={t(`catchUp.${option}`)}
            selected={filter[option]}
            onPress={() => onToggle(option)}
          />
        ))}
      </Stack>
      {notes + polls > 0 && (
        <Section>
          {notes > 0 && (
            <GlanceRow
              icon="mail-unread-outline"
              label={t('catchUp.olderNotes', { count: notes })}
              onPress={() => navigate('Notes', { readerId, unreadOnly: true })}
            />
          )}
          {polls > 0 && (
            <GlanceRow
              icon="podium-outline"
              label={t('catchUp.olderPolls', { count: polls, name })}
              onPress={() => navigate('Polls', { voterId: readerId! })}
            />
          )}
        </Section>
      )}
    </>
  );
}
