import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/display/notice';
import { openSystemSettings } from '@/services/device/system-settings';

type Props = {
  message: string;
  /** In place of the link to the phone's settings, while the system would still ask. */
  ask?: { label: string; onPress: () => void } | false;
};

/** Says what the phone does not allow, with the way to allow it. */
export function RefusalNotice({ message, ask }: Props): ReactElement {
  const { t } = useTranslation();
  const toSettings = openSystemSettings && {
    label: t('phone.openSettings'),
    onPress: openSystemSettings,
  };
  return <Notice message={message} action={ask || toSettings || undefined} />;
}
