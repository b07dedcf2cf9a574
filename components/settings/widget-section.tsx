import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { Section } from '@/components/ui/layout/section';
import { askPermission, usePermission } from '@/hooks/use-permission';
import { useDeviceTrouble } from '@/store/follow-on-device';
import { changeSettings, useSettings } from '@/store/settings';

import { RefusalNotice } from './refusal-notice';

export function WidgetSection(): ReactElement {
  const { t } = useTranslation();
  const { lockScreenActivity: isOn, biometricLock, showNamesWhileLocked } = useSettings();
  const permission = usePermission('activity');
  const hasTrouble = useDeviceTrouble((trouble) => trouble.activity);
  const [wasAsked, setWasAsked] = useState(false);
  const isAvailable = permission !== 'unavailable';

  async function turn(on: boolean): Promise<void> {
    const isAllowed = on && (await askPermission('activity')) === 'granted';
    setWasAsked(on);
    await changeSettings({ lockScreenActivity: isAllowed });
  }

  const isRefused = permission === 'denied' || permission === 'askable' || hasTrouble;
  return (
    <>
      <Section title={t('widget.section')} hint={isAvailable ? t('widget.hint') : undefined}>
        <ToggleRow
          icon="phone-portrait-outline"
          label={t('widget.activity')}
          detail={t(isAvailable ? 'widget.activityDetail' : 'common.notAvailableHere')}
          disabled={!isAvailable && !isOn}
          value={isOn}
          onChange={turn}
        />
        {biometricLock && isAvailable && (
          <ToggleRow
            icon="eye-outline"
            label={t('widget.names')}
            detail={t('widget.namesDetail')}
            value={showNamesWhileLocked}
            onChange={(show) => changeSettings({ showNamesWhileLocked: show })}
          />
        )}
      </Section>
      {(isOn || wasAsked) && isRefused && <RefusalNotice message={t('widget.refused')} />}
    </>
  );
}
