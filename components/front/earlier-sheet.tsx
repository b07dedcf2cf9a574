import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { DateTimeField } from '@/components/ui/fields/date-time-field';
import { Stack } from '@/components/ui/layout/stack';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useCloseOverlay } from '@/hooks/use-overlay';
import type { Instant } from '@/types/model';

import { QUICK_LENGTHS, useMoveSwitch } from './use-move-switch';

/** Puts the switch that is recorded at `switchAt` at another time. */
export function EarlierSheet({ switchAt }: { switchAt: Instant }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const close = useCloseOverlay();
  const moveSwitch = useMoveSwitch();
  const [picked, setPicked] = useState(switchAt);
  const lengths = QUICK_LENGTHS.filter((length) => now - length < switchAt);

  async function save(to: Instant): Promise<void> {
    if ((await moveSwitch(switchAt, to)).ok) close();
  }

  return (
    <Sheet
      title={t('corrections.earlier.title')}
      footer={<Button label={t('common.save')} onPress={() => save(picked)} />}
    >
      {lengths.length > 0 && (
        <Stack wrap gap="sm">
          {lengths.map((length) => (
            <Button
              key={length}
              grow
              small
              variant="secondary"
              label={t('corrections.earlier.ago', { length: format.duration(length) })}
              onPress={() => save(Date.now() - length)}
            />
          ))}
        </Stack>
      )}
      <DateTimeField
        label={t('corrections.earlier.when')}
        hint={t('corrections.earlier.hint')}
        value={picked}
        onChange={setPicked}
      />
    </Sheet>
  );
}
