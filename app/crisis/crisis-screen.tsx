import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCard } from '@/components/crisis/emergency-card';
import { LineCard } from '@/components/crisis/line-card';
import { MessageCard } from '@/components/crisis/message-card';
import { CountryRow } from '@/components/settings/country-row';
import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Section } from '@/components/ui/layout/section';
import { Stack } from '@/components/ui/layout/stack';
import { Screen } from '@/components/ui/screens/screen';
import { useIsLocked } from '@/hooks/use-lock';
import { useConnection } from '@/store/connection';
import { showCrisisPage } from '@/store/crisis';
import { changeSettings, useSettings } from '@/store/settings';
import { emergencyNumberIn, linesIn } from '@/utils/crisis-contact';

/** Everything here comes from memory and the bundle, so it works offline and with no database. */
export function CrisisScreen(): ReactElement {
  const { t } = useTranslation();
  const isLocked = useIsLocked();
  const canReachData = useConnection(({ phase }) => phase === 'ready') && !isLocked;
  const storedCountry = useSettings((settings) => settings.country);
  const [pickedCountry, setPickedCountry] = useState<string>();
  const country = pickedCountry ?? storedCountry;
  const lines = linesIn(country);

  function changeCountry(picked: string): void {
    setPickedCountry(picked);
    if (canReachData) void changeSettings({ country: picked });
  }

  return (
    <Screen title={t('crisis.title')}>
      <Section>
        <CountryRow country={country} onChange={changeCountry} />
      </Section>
      <EmergencyCard key={country} number={emergencyNumberIn(country)} />
      {lines.map((line) => (
        <LineCard key={country + line.name} line={line} />
      ))}
      {lines.length === 0 && (
        <Notice message={t(country ? 'crisis.noLines' : 'crisis.noCountry')} />
      )}
      <Stack wrap gap="sm">
        <Button
          grow
          variant="secondary"
          icon="leaf-outline"
          label={t('crisis.grounding')}
          onPress={() => showCrisisPage('grounding')}
        />
        {canReachData && (
          <Button
            grow
            variant="secondary"
            icon="shield-checkmark-outline"
            label={t('crisis.safetyPlan')}
            onPress={() => showCrisisPage('safetyPlan')}
          />
        )}
      </Stack>
      {canReachData && lines.length > 0 && <MessageCard country={country} canText />}
      <AppText variant="caption" tone="muted" centered>
        {t('crisis.disclaimer')}
      </AppText>
    </Screen>
  );
}
