import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupsRow } from '@/components/backups/backups-row';
import { DeleteAllRow } from '@/components/backups/delete-all-row';
import { ReadingSection } from '@/components/settings/reading-section';
import { WordsSection } from '@/components/settings/words-section';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <WordsSection />
      <ReadingSection />
      <Section title={t('settings.data')}>
        <BackupsRow />
        <DeleteAllRow />
      </Section>
    </Screen>
  );
}
