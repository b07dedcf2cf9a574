import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { Section } from '@/components/ui/layout/section';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { changeSettings, useSettings } from '@/store/settings';
import { LANGUAGES } from '@/types/settings';

export function LanguageChoices(): ReactElement {
  const { t } = useTranslation();
  const chosen = useSettings((settings) => settings.language);
  return (
    <Section title={t('settings.language')}>
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          label={LANGUAGE_NAMES[language]}
          selected={language === chosen}
          onPress={() => changeSettings({ language })}
        />
      ))}
    </Section>
  );
}
