import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupsRow } from '@/components/backups/backups-row';
import { DeleteAllRow } from '@/components/backups/delete-all-row';
import { ExportRow } from '@/components/backups/export-row';
import { ImportRow } from '@/components/import/import-row';
import { HomeCardsSection } from '@/components/settings/home-cards-section';
import { LockSection } from '@/components/settings/lock-section';
import { ReadingSection } from '@/components/settings/reading-section';
import { WidgetSection } from '@/components/settings/widget-section';
import { WordsSection } from '@/components/settings/words-section';
import { Section } from '@/components/ui/layout/section';
import { Screen } from '@/components/ui/screens/screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <WordsSection />
      <ReadingSection />
      <LockSection />
      <WidgetSection />
      <HomeCardsSection />
      <Section title={t('settings.data')}>
        <ImportRow />
        <ExportRow />
        <BackupsRow />
        <DeleteAllRow />
      </Section>
    </Screen>
  );
}
