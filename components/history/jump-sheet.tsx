import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { DateTimeField } from '@/components/ui/fields/date-time-field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useCloseOverlay } from '@/hooks/use-overlay';
import type { Instant } from '@/types/model';

type Props = { initial?: Instant; onJump: (day: Instant) => void };

export function JumpSheet({ initial, onJump }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const [day, setDay] = useState(() => initial ?? Date.now());
  const jump = (): void => {
    close();
    onJump(day);
  };
  return (
    <Sheet title={t('history.jump.title')}>
      <DateTimeField mode="date" label={t('history.jump.date')} value={day} onChange={setDay} />
      <Button label={t('history.jump.go')} onPress={jump} />
    </Sheet>
  );
}
