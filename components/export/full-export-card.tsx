import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { SectionTitle } from '@/components/ui/layout/section-title';
import type { Exporter } from '@/hooks/use-export';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useSettings } from '@/store/settings';

import { ExportButton } from './export-button';
import { PassphraseSheet } from './passphrase-sheet';

export function FullExportCard({ exporter }: { exporter: Exporter }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  const protect = (passphrase: string): void =>
    void exporter.start({ kind: 'protected', passphrase });

  return (
    <>
      <SectionTitle title={t('exporting.full.title')} />
      <Card>
        <AppText>{t('exporting.full.about')}</AppText>
        <AppText variant="caption" tone="muted">
          {lastExportAt === null
            ? t('backups.noExport')
            : t('backups.lastExport', { when: format.dateTime(lastExportAt) })}
        </AppText>
        <ExportButton
          exporter={exporter}
          kind="full"
          label={t('exporting.full.action')}
          onPress={() => exporter.start({ kind: 'full' })}
        />
        <ExportButton
          exporter={exporter}
          kind="protected"
          label={t('exportPassphrase.action')}
          icon="key-outline"
          variant="secondary"
          onPress={() => open(<PassphraseSheet onChosen={protect} />)}
        />
      </Card>
    </>
  );
}
