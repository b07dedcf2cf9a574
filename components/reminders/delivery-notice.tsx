import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusalNotice } from '@/components/settings/refusal-notice';
import { Notice } from '@/components/ui/display/notice';
import { askPermission, usePermission } from '@/hooks/use-permission';
import { openAlarmSettings } from '@/services/device/system-settings';
import { useDeviceTrouble } from '@/store/follow-on-device';
import type { Reminder } from '@/types/model';
import { countRepeats, MAX_REPEATS } from '@/utils/reminder-times';

/** The first thing, if any, that would keep these reminders from arriving on time. */
export function DeliveryNotice({ reminders }: { reminders: Reminder[] }): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePermission('reminders');
  const hasTrouble = useDeviceTrouble((trouble) => trouble.reminders);
  const repeats = countRepeats(reminders);

  if (permission === 'unavailable') return <Notice message={t('reminders.unavailable')} />;
  if (permission === 'denied') return <RefusalNotice message={t('reminders.denied')} />;
  if (!permission || repeats === 0) return null;
  if (permission === 'askable') {
    const ask = { label: t('reminders.allow'), onPress: () => askPermission('reminders') };
    return <RefusalNotice message={t('reminders.denied')} ask={ask} />;
  }
  if (hasTrouble) return <Notice isError message={t('reminders.notScheduled')} />;
  if (repeats > MAX_REPEATS) {
    return <Notice isError message={t('reminders.errors.tooMany', { max: MAX_REPEATS })} />;
  }
  if (!openAlarmSettings) return null;
  const action = { label: t('reminders.openAlarmSettings'), onPress: openAlarmSettings };
  return <Notice icon="alarm-outline" message={t('reminders.late')} action={action} />;
}
