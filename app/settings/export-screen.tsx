import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/export/export-button';
import { Segmented } from '@/components/ui/controls/segmented';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Card } from '@/components/ui/layout/card';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { Screen } from '@/components/ui/screens/screen';
import { useExport } from '@/hooks/use-export';
import { useFormat } from '@/hooks/use-format';
import { useSettings } from '@/store/settings';

const CONTAINERS = { zip: 'pluralPortZip', json: 'pluralPortJson' } as const;
type Container = keyof typeof CONTAINERS;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const exporter = useExport();
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  const [container, setContainer] = useState<Container>('zip');
  const containers = (Object.keys(CONTAINERS) as Container[]).map((value) => ({
    value,
    label: t(`exporting.pluralPort.${value}`),
  }));

  return (
    <Screen title={t('exporting.title')}>
      <Notice icon="lock-open-outline" message={t('exporting.notEncrypted')} />

      <SectionTitle title={t('exporting.full.title')} />
      <Card>
        <AppText>{t('exporting.full.about')}</AppText>
        <AppText variant="caption" tone="muted">
          {lastExportAt === null
            ? t('backups.noExport')
            : t('backups.lastExport', { when: format.dateTime(lastExportAt) })}
        </AppText>
        <ExportButton exporter={exporter} kind="full" label={t('exporting.full.action')} />
        {exporter.photosTooLarge && (
          <ExportButton
            exporter={exporter}
            kind="fullWithoutPhotos"
            label={t('exporting.full.withoutPhotos')}
            variant="secondary"
          />
        )}
      </Card>

      <SectionTitle title={t('exporting.pluralPort.title')} />
      <Card>
        <AppText>{t('exporting.pluralPort.about')}</AppText>
        <AppText size={14} tone="muted">
          {t('exporting.pluralPort.holds')}
        </AppText>
        <AppText size={14} tone="muted">
          {t('exporting.pluralPort.leavesOut')} {t('exporting.pluralPort.nameShows')}
        </AppText>
        <Segmented
          label={t('exporting.pluralPort.kind')}
          options={containers}
          value={container}
          // While a file is being made, its progress and Cancel must stay in view.
          onChange={(chosen) => !exporter.running && setContainer(chosen)}
        />
        <AppText variant="caption" tone="muted">
          {t(`exporting.pluralPort.${container}Hint`)}
        </AppText>
        <ExportButton
          exporter={exporter}
          kind={CONTAINERS[container]}
          label={t('exporting.pluralPort.action')}
          variant="secondary"
        />
      </Card>
    </Screen>
  );
}
