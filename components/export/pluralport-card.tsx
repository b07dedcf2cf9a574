import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/ui/controls/segmented';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { SectionTitle } from '@/components/ui/layout/section-title';
import type { Exporter } from '@/hooks/use-export';

import { ExportButton } from './export-button';

const CONTAINERS = { zip: 'pluralPortZip', json: 'pluralPortJson' } as const;
type Container = keyof typeof CONTAINERS;

export function PluralPortCard({ exporter }: { exporter: Exporter }): ReactElement {
  const { t } = useTranslation();
  const [container, setContainer] = useState<Container>('zip');
  const kind = CONTAINERS[container];
  const containers = (Object.keys(CONTAINERS) as Container[]).map((value) => ({
    value,
    label: t(`exporting.pluralPort.${value}`),
  }));

  return (
    <>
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
          kind={kind}
          onPress={() => exporter.start({ kind })}
          label={t('exporting.pluralPort.action')}
          variant="secondary"
        />
      </Card>
    </>
  );
}
