import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { Section } from '@/components/ui/layout/section';
import { changeSettings, useSettings } from '@/store/settings';

export function ReadingSection(): ReactElement {
  const { t } = useTranslation();
  const { font, highContrast } = useSettings();
  return (
    <Section title={t('settings.reading')} hint={t('settings.readingHint')}>
      <ToggleRow
        icon="text-outline"
        label={t('settings.dyslexicFont')}
        value={font === 'dyslexic'}
        onChange={(isOn) => changeSettings({ font: isOn ? 'dyslexic' : 'system' })}
      />
      <ToggleRow
        icon="contrast-outline"
        label={t('settings.highContrast')}
        value={highContrast}
        onChange={(isOn) => changeSettings({ highContrast: isOn })}
      />
    </Section>
  );
}
