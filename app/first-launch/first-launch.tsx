import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryRow } from '@/components/settings/country-row';
import { LanguageChoices } from '@/components/settings/language-choices';
import { MemberWordForm } from '@/components/settings/member-word-form';
import { Button } from '@/components/ui/controls/button';
import { Row } from '@/components/ui/controls/row';
import { AppMark } from '@/components/ui/display/app-mark';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Section } from '@/components/ui/layout/section';
import { Stack } from '@/components/ui/layout/stack';
import { Screen } from '@/components/ui/screens/screen';
import { useLayout } from '@/hooks/use-layout';
import { saveCountry } from '@/store/crisis';
import { changeSettings, useSettings } from '@/store/settings';
import type { StackRoutes } from '@/types/navigation';

/** The screen that opens over Home when first launch ends. */
export type FirstMove =
  { name: 'MemberEditor' } | { name: 'Import'; params: StackRoutes['Import'] } | null;

const TITLES = [
  'onboarding.welcome',
  'settings.word.title',
  'onboarding.where',
  'onboarding.begin',
] as const;

export function FirstLaunch({ onChoose }: { onChoose: (move: FirstMove) => void }): ReactElement {
  const { t } = useTranslation();
  const { language, country } = useSettings();
  const { isCramped } = useLayout();
  const [step, setStep] = useState(0);
  const next = (): void => setStep(step + 1);

  function finish(move: FirstMove): void {
    onChoose(move);
    // The defaults came from the device; stored, they no longer change with it.
    void changeSettings({ firstLaunchDone: true, language, country, exportAdvisedAt: Date.now() });
  }

  return (
    <Screen
      key={step}
      eyebrow={t('onboarding.step', { step: step + 1, steps: TITLES.length })}
      title={t(TITLES[step] ?? TITLES[0])}
      onBack={step > 0 ? () => setStep(step - 1) : undefined}
    >
      {step === 0 && (
        <>
          <Stack row={!isCramped} gap="lg">
            <AppMark />
            <AppText>{t('onboarding.promise')}</AppText>
          </Stack>
          <LanguageChoices />
          <Button label={t('common.continue')} onPress={next} />
        </>
      )}
      {step === 1 && (
        <MemberWordForm
          submitLabel={t('common.continue')}
          onDone={next}
          layout={(fields, submit) => (
            <>
              {fields}
              {submit}
            </>
          )}
        />
      )}
      {step === 2 && (
        <>
          <Section hint={t('settings.countryHint')}>
            <CountryRow country={country} onChange={saveCountry} />
          </Section>
          <Notice icon="call-outline" message={t('onboarding.buttonStays')} />
          <Button label={t('common.continue')} onPress={next} />
        </>
      )}
      {step === 3 && (
        <Section>
          <Row
            icon="person-add-outline"
            label={t('members.createFirst')}
            detail={t('onboarding.createDetail')}
            onPress={() => finish({ name: 'MemberEditor' })}
          />
          <Row
            icon="download-outline"
            label={t('onboarding.import')}
            detail={t('onboarding.importDetail')}
            onPress={() => finish({ name: 'Import', params: { firstLaunch: true } })}
          />
          <Row
            icon="arrow-forward-outline"
            label={t('onboarding.skip')}
            detail={t('onboarding.skipDetail')}
            onPress={() => finish(null)}
          />
        </Section>
      )}
      {step === 3 && <Notice icon="phone-portrait-outline" message={t('onboarding.onlyHere')} />}
    </Screen>
  );
}
