import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { IconTile } from '@/components/ui/display/icon-tile';
import { Notice } from '@/components/ui/display/notice';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { Screen } from '@/components/ui/screens/screen';
import { SPACE } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back';
import { promptOnce, unlock, useLock } from '@/hooks/use-lock';
import { leaveApp, onPresenceChange } from '@/services/device/presence';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const outcome = useLock((lock) => lock.outcome);
  // Otherwise Back would close the screens that wait behind the lock.
  useBackButton(leaveApp);

  useEffect(() => {
    Keyboard.dismiss();
    promptOnce();
    return onPresenceChange(promptOnce);
  }, []);

  return (
    <Screen eyebrow={t('common.appName')} title={t('lock.title')}>
      <Card>
        <Stack style={styles.words}>
          <IconTile name="lock-closed-outline" size={72} />
          <AppText tone="muted" centered>
            {t('lock.how')}
          </AppText>
        </Stack>
        {outcome === 'failed' && <Notice isError message={t('lock.failed')} />}
        <Button label={t('lock.unlock')} icon="finger-print-outline" onPress={unlock} />
      </Card>
      <Notice icon="call-outline" message={t('lock.helpStaysOpen')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { alignItems: 'center', paddingVertical: SPACE.xl },
});
