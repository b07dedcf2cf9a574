import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { DateTimeField } from '@/components/ui/fields/date-time-field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useCloseOverlay } from '@/hooks/use-overlay';
import type { Instant } from '@/types/model';

type Props = {
  title: string;
  label: string;
  mode: 'date' | 'both';
  initial: Instant | null;
  onPick: (at: Instant) => void;
  /** Shortcuts above the field. */
  children?: ReactNode;
};

/** Asks where in time a list should begin. */
export function TimeSheet({ title, initial, onPick, children, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const [at, setAt] = useState(() => initial ?? Date.now());
  const pick = (): void => {
    close();
    onPick(at);
  };
  return (
    <Sheet title={title} footer={<Button label={t('common.done')} onPress={pick} />}>
      {children}
      <DateTimeField {...field} value={at} onChange={setAt} />
    </Sheet>
  );
}
