import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullExportCard } from '@/components/export/full-export-card';
import { PluralKitCard } from '@/components/export/pluralkit-card';
import { PluralPortCard } from '@/components/export/pluralport-card';
import { Notice } from '@/components/ui/display/notice';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { Screen } from '@/components/ui/screens/screen';
import { type Destination, useExport } from '@/hooks/use-export';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { choose } = useDialog();
  const exporter = useExport(() =>
    choose<Destination>({
      title: t('exporting.destination.title'),
      message: t('exporting.destination.message'),
      choices: [
        { value: 'save', label: t('exporting.destination.save') },
        { value: 'send', label: t('exporting.destination.send'), variant: 'secondary' },
      ],
    }),
  );

  return (
    <Screen title={t('exporting.title')}>
      <Notice icon="lock-open-outline" message={t('exporting.notEncrypted')} />
      <FullExportCard exporter={exporter} />
      <PluralPortCard exporter={exporter} />
      <PluralKitCard exporter={exporter} />
    </Screen>
  );
}
