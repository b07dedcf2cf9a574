import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CopySection } from '@/components/backups/copy-section';
import { useRestorer } from '@/components/backups/use-restorer';
import { Button } from '@/components/ui/controls/button';
import { Row } from '@/components/ui/controls/row';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Card } from '@/components/ui/layout/card';
import { Section } from '@/components/ui/layout/section';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { Screen } from '@/components/ui/screens/screen';
import { recover, useCopiesOnDevice } from '@/hooks/use-recovery';
import { recoverFromCopy, startAgain } from '@/services/backups/recovery.service';
import { connect } from '@/store/start-app';
import { describeError, isDamage } from '@/utils/app-error';

/** Nothing is restored or started afresh unless the user asks, and nothing here shows their data. */
export function OpenFailedScreen({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const copies = useCopiesOnDevice();
  const restorer = useRestorer(t('backups.recovery.restoreEffect'), (id) =>
    recover((home) => recoverFromCopy(home, id)),
  );
  const [doing, setDoing] = useState<'opening' | 'startingAgain' | null>(null);
  const [hasRetried, setRetried] = useState(false);
  const isBusy = doing !== null || restorer.restoringId !== null;

  async function tryAgain(): Promise<void> {
    setDoing('opening');
    await connect();
    setDoing(null);
    setRetried(true);
  }

  async function offerToStartAgain(): Promise<void> {
    const agreed = await confirm({
      title: t('backups.recovery.startAgainQuestion'),
      message: t('backups.recovery.startAgainEffect'),
      confirmLabel: t('backups.recovery.startAgain'),
      danger: true,
    });
    if (!agreed) return;
    setDoing('startingAgain');
    await recover(startAgain);
    setDoing(null);
  }

  return (
    <Screen title={t('backups.recovery.title')}>
      <Card>
        <AppText>{isDamage(error) ? t('backups.recovery.damaged') : describeError(error)}</AppText>
        <Button
          label={t('common.tryAgain')}
          busy={doing === 'opening'}
          disabled={isBusy}
          onPress={tryAgain}
        />
        {hasRetried && !isBusy && <Notice isError message={t('backups.recovery.stillFailing')} />}
      </Card>
      {copies?.length === 0 && <Notice message={t('backups.recovery.noCopies')} />}
      <CopySection
        title={t('backups.recovery.copies')}
        copies={copies ?? []}
        restorer={restorer}
        disabled={isBusy}
      />
      <Section title={t('backups.recovery.otherWay')}>
        <Row
          icon="download-outline"
          label={t('backups.recovery.startAgain')}
          detail={t('backups.recovery.startAgainDetail')}
          disabled={isBusy}
          onPress={offerToStartAgain}
        />
      </Section>
    </Screen>
  );
}
