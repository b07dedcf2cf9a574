import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActingChip } from '@/components/together/acting-chip';
import { TimeSheet } from '@/components/together/time-sheet';
import { Chip } from '@/components/ui/controls/chip';
import { Stack } from '@/components/ui/layout/stack';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { JournalFilter } from '@/services/together/journal.service';

type Props = { filter: JournalFilter; onChange: (filter: JournalFilter) => void };

export function JournalFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const { authorId, day } = filter;
  const askForDay = (): void =>
    open(
      <TimeSheet
        title={t('journal.jump')}
        label={t('journal.date')}
        mode="date"
        initial={day}
        onPick={(picked) => onChange({ authorId, day: picked })}
      />,
    );

  return (
    <Stack wrap gap="sm">
      <ActingChip
        label={t('notes.from')}
        noneLabel={t('notes.everyone')}
        memberId={authorId}
        onChange={(picked) => onChange({ authorId: picked, day })}
      />
      <Chip
        icon="calendar-outline"
        selected={day !== null}
        label={day === null ? t('journal.jump') : t('journal.upTo', { date: format.date(day) })}
        onPress={askForDay}
      />
      {day !== null && (
        <Chip
          icon="arrow-up"
          label={t('journal.toNewest')}
          onPress={() => onChange({ authorId, day: null })}
        />
      )}
    </Stack>
  );
}
