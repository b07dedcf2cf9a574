import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeSheet } from '@/components/together/time-sheet';
import { Chip } from '@/components/ui/controls/chip';
import { Stack } from '@/components/ui/layout/stack';
import { DAY } from '@/constants/time';
import { useCloseOverlay } from '@/hooks/use-overlay';
import type { Instant } from '@/types/model';

type Props = {
  since: Instant;
  /** Set if there is a time when the reader was last here. Picking it gives null. */
  readerName?: string;
  onPick: (since: Instant | null) => void;
};

export function SinceSheet({ since, readerName, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();

  function goBack(days: number | null): void {
    close();
    onPick(days === null ? null : Date.now() - days * DAY);
  }

  return (
    <TimeSheet
      title={t('catchUp.sinceWhen')}
      label={t('catchUp.since')}
      mode="both"
      initial={since}
      onPick={onPick}
    >
      <Stack wrap gap="sm">
        {readerName && (
          <Chip
            label={t('catchUp.sinceLastHere', { name: readerName })}
            onPress={() => goBack(null)}
          />
        )}
        <Chip label={t('catchUp.lastDay')} onPress={() => goBack(1)} />
        <Chip label={t('catchUp.lastWeek')} onPress={() => goBack(7)} />
      </Stack>
    </TimeSheet>
  );
}
