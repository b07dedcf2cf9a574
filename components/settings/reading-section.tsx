import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { Section } from '@/components/ui/layout/section';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { changeSettings, useSettings } from '@/store/settings';
import { APPEARANCES } from '@/types/settings';

export function ReadingSection(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { appearance, font, highContrast } = useSettings();
  const chooseAppearance = (): void =>
    open(
      <PickerSheet
        title={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onPick={(picked) => changeSettings({ appearance: picked })}
      />,
    );

  return (
    <Section title={t('settings.reading')} hint={t('settings.readingHint')}>
      <Row
        icon="moon-outline"
        label={t('settings.appearance')}
        value={t(`settings.appearances.${appearance}`)}
        onPress={chooseAppearance}
      />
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
