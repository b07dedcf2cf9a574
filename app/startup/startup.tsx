import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstLaunch, type FirstMove } from '@/app/first-launch/first-launch';
import { Navigator } from '@/app/navigator';
import { EmptyState } from '@/components/ui/display/empty-state';
import { OverlayHost } from '@/components/ui/overlays/overlay-host';
import { Screen } from '@/components/ui/screens/screen';
import { useUpkeep } from '@/hooks/use-upkeep';
import { useConnection } from '@/store/connection';
import { useSettings } from '@/store/settings';
import { startApp } from '@/store/start-app';

import { OpenFailedScreen } from './open-failed-screen';

/** Opens the database and shows what fits its state. The crisis button does not wait for it. */
export function Startup(): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const firstLaunchDone = useSettings((settings) => settings.firstLaunchDone);
  const [firstMove, setFirstMove] = useState<FirstMove>(null);
  useUpkeep();

  useEffect(() => {
    void startApp();
  }, []);

  switch (connection.phase) {
    case 'opening':
      return <Screen title={t('common.appName')}>{null}</Screen>;
    case 'otherTab':
      return (
        <Screen title={t('navigation.otherTab.title')}>
          <EmptyState icon="browsers-outline" message={t('navigation.otherTab.message')} />
        </Screen>
      );
    case 'failed':
      return (
        <OverlayHost key="failed">
          <OpenFailedScreen error={connection.error} />
        </OverlayHost>
      );
    case 'ready':
      return firstLaunchDone ? (
        <Navigator firstMove={firstMove} />
      ) : (
        <OverlayHost key="firstLaunch">
          <FirstLaunch onChoose={setFirstMove} />
        </OverlayHost>
      );
  }
}
