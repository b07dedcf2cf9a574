import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { Notice } from '@/components/ui/display/notice';
import { Section } from '@/components/ui/layout/section';
import { useDeviceQuery } from '@/hooks/use-device-query';
import { turnLockOn } from '@/hooks/use-lock';
import { deviceLock } from '@/services/device/device-lock';
import { changeSettings, useSettings } from '@/store/settings';

const checkPasscode = (): Promise<boolean> => deviceLock.hasPasscode();

export function LockSection(): ReactElement {
  const { t } = useTranslation();
  const isOn = useSettings((settings) => settings.biometricLock);
  const hasPasscode = useDeviceQuery(checkPasscode, []).data;
  const [wasRefused, setWasRefused] = useState(false);
  const { isAvailable } = deviceLock;

  async function turn(on: boolean): Promise<void> {
    if (on) setWasRefused((await turnLockOn()) !== 'unlocked');
    else await changeSettings({ biometricLock: false });
  }

  const obstacle = t(hasPasscode === false ? 'lock.needsPasscode' : 'lock.staysOff');
  return (
    <>
      <Section title={t('lock.section')} hint={isAvailable ? t('lock.hint') : undefined}>
        <ToggleRow
          icon="lock-closed-outline"
          label={t('lock.toggle')}
          detail={t(isAvailable ? 'lock.toggleDetail' : 'common.notAvailableHere')}
          disabled={!isAvailable && !isOn}
          value={isOn}
          onChange={turn}
        />
      </Section>
      {(isOn ? hasPasscode === false : wasRefused) && <Notice isError message={obstacle} />}
    </>
  );
}
