import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CopySection } from '@/components/backups/copy-section';
import { describeSize } from '@/components/backups/describe-size';
import { ExportRow } from '@/components/backups/export-row';
import { useRestorer } from '@/components/backups/use-restorer';
import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Card } from '@/components/ui/layout/card';
import { Section } from '@/components/ui/layout/section';
import { Loaded } from '@/components/ui/screens/loaded';
import { Screen } from '@/components/ui/screens/screen';
import { useFormat } from '@/hooks/use-format';
import { useKeptCopies } from '@/hooks/use-kept-copies';
import { backUpNow } from '@/services/backups/backup.service';
import { restoreSnapshot } from '@/services/backups/restore.service';
import { run } from '@/store/run-service';
import { showToast } from '@/store/toasts';

export function BackupsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const kept = useKeptCopies();
  const restorer = useRestorer(t('backups.restore.effect'), (id) =>
    run(restoreSnapshot, id).finally(kept.reload),
  );
  const [isBackingUp, setBackingUp] = useState(false);

  async function backUp(): Promise<void> {
    setBackingUp(true);
    const { ok } = await run(backUpNow).finally(kept.reload);
    setBackingUp(false);
    if (ok) showToast({ message: t('backups.backedUp') });
  }

  return (
    <Screen title={t('backups.title')}>
      <Card>
        <AppText>{t('backups.about')}</AppText>
        {kept.data?.backups.length === 0 && <AppText tone="muted">{t('backups.noBackup')}</AppText>}
        <Button
          icon="archive-outline"
          label={t('backups.backUpNow')}
          busy={isBackingUp}
          disabled={restorer.restoringId !== null}
          onPress={backUp}
        />
      </Card>
      <Section title={t('backups.outside')} hint={t('backups.goWithTheApp')}>
        <ExportRow />
      </Section>
      <Loaded query={kept}>
        {({ backups, snapshots, totalBytes, damagedBytes }) => (
          <>
            <CopySection
              title={t('backups.saved')}
              hint={t('backups.savedHint')}
              copies={backups}
              restorer={restorer}
              disabled={isBackingUp}
            />
            <CopySection
              title={t('backups.snapshots')}
              hint={t('backups.snapshotsHint')}
              copies={snapshots}
              restorer={restorer}
              disabled={isBackingUp}
            />
            {totalBytes > 0 && (
              <AppText variant="caption" tone="muted" centered>
                {t('backups.roomTaken', { size: describeSize(totalBytes, format) })}
              </AppText>
            )}
            {damagedBytes > 0 && (
              <Notice
                message={t('backups.damagedKept', { size: describeSize(damagedBytes, format) })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
