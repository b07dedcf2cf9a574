import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { DateTimeField } from '@/components/ui/fields/date-time-field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useCloseOverlay } from '@/hooks/use-overlay';
import type { TimeRange } from '@/types/model';
import type { PickedDays } from '@/types/stats';
import { dayAround } from '@/utils/history-days';

type Props = { shown: TimeRange | undefined; onPick: (days: PickedDays) => void };

export function DaysSheet({ shown, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const [days, setDays] = useState(() => {
    const { from, to } = shown ?? dayAround(Date.now());
    return { firstDay: from, lastDay: to - 1 };
  });
  const isBackwards = days.lastDay < dayAround(days.firstDay).from;

  return (
    <Sheet title={t('stats.range.customTitle')}>
      <DateTimeField
        mode="date"
        label={t('stats.range.firstDay')}
        value={days.firstDay}
        onChange={(firstDay) => setDays({ ...days, firstDay })}
      />
      <DateTimeField
        mode="date"
        label={t('stats.range.lastDay')}
        value={days.lastDay}
        error={isBackwards ? t('stats.range.backwards') : undefined}
        onChange={(lastDay) => setDays({ ...days, lastDay })}
      />
      <Button
        label={t('stats.range.show')}
        disabled={isBackwards}
        onPress={() => {
          close();
          onPick(days);
        }}
      />
    </Sheet>
  );
}
