import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import { Sheet } from '@/components/ui/overlays/sheet';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useCloseOverlay, useOpenOverlay } from '@/hooks/use-overlay';
import { saveCountry } from '@/store/crisis';
import { changeSettings, useSettings } from '@/store/settings';
import { LANGUAGES } from '@/types/settings';

import { CountryRow } from './country-row';
import { MemberWordForm } from './member-word-form';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

function MemberWordSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberWordForm
      submitLabel={t('common.save')}
      onDone={useCloseOverlay()}
      layout={(fields, submit) => (
        <Sheet title={t('settings.word.title')} footer={submit}>
          {fields}
        </Sheet>
      )}
    />
  );
}

/** The choices made at first launch. */
export function WordsSection(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { language, country } = useSettings();
  const chooseLanguage = (): void =>
    open(
      <PickerSheet
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onPick={(picked) => changeSettings({ language: picked })}
      />,
    );

  return (
    <Section title={t('settings.wordsAndPlace')} hint={t('settings.countryHint')}>
      <Row
        icon="people-outline"
        label={t('settings.word.title')}
        value={t('members.title')}
        onPress={() => open(<MemberWordSheet />)}
      />
      <Row
        icon="language-outline"
        label={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={chooseLanguage}
      />
      <CountryRow country={country} onChange={saveCountry} />
    </Section>
  );
}
