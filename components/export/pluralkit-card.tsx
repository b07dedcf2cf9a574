import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Section } from '@/components/ui/layout/section';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { useData } from '@/hooks/use-data';
import type { Exporter } from '@/hooks/use-export';
import { hasPluralKitHistory } from '@/services/export/pluralkit';

import { ExportButton } from './export-button';

export function PluralKitCard({ exporter }: { exporter: Exporter }): ReactElement {
  const { t } = useTranslation();
  const { data: cameFromThere = false } = useData(hasPluralKitHistory);
  const [isPrivate, setIsPrivate] = useState(true);
  const [onlyNewSwitches, setOnlyNewSwitches] = useState(true);
  const request = { kind: 'pluralKit', keepsPrivacy: !isPrivate, onlyNewSwitches } as const;

  return (
    <>
      <SectionTitle title={t('exportPluralKit.title')} />
      <Card>
        <AppText>{t('exportPluralKit.about')}</AppText>
        <AppText size={14} tone="muted">
          {t('exportPluralKit.holds')} {t('exportPluralKit.limits')}
        </AppText>
        <Section>
          <ToggleRow
            label={t('exportPluralKit.private')}
            detail={t('exportPluralKit.privateHint')}
            value={isPrivate}
            onChange={setIsPrivate}
          />
          {cameFromThere && (
            <ToggleRow
              label={t('exportPluralKit.onlyNew')}
              detail={t('exportPluralKit.onlyNewHint')}
              value={onlyNewSwitches}
              onChange={setOnlyNewSwitches}
            />
          )}
        </Section>
        <ExportButton
          exporter={exporter}
          kind="pluralKit"
          label={t('exportPluralKit.action')}
          variant="secondary"
          onPress={() => exporter.start(request)}
        />
      </Card>
    </>
  );
}
