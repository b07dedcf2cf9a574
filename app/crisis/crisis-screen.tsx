import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CopingButtons } from '@/components/crisis/coping-buttons';
import { EmergencyCard } from '@/components/crisis/emergency-card';
import { LineCard } from '@/components/crisis/line-card';
import { TrustedPeopleAndMessage } from '@/components/crisis/trusted-people';
import { CountryRow } from '@/components/settings/country-row';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Section } from '@/components/ui/layout/section';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { ScrollContent } from '@/components/ui/screens/scroll-content';
import { RADIUS, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useIsLocked } from '@/hooks/use-lock';
import { useTheme } from '@/hooks/use-theme';
import { useConnection } from '@/store/connection';
import { saveCountry, useCrisis, visitCountry } from '@/store/crisis';
import { useSettings } from '@/store/settings';
import { emergencyNumberIn, linesIn } from '@/utils/crisis-contact';

/** The lines come from memory and the bundle, so they work offline and with no database. */
export function CrisisScreen(): ReactElement {
  const { t } = useTranslation();
  const { surface } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { isCramped } = useLayout();
  const isLocked = useIsLocked();
  const canReachData = useConnection(({ phase }) => phase === 'ready') && !isLocked;
  const storedCountry = useSettings((settings) => settings.country);
  const country = useCrisis((crisis) => crisis.unsavedCountry) ?? storedCountry;
  const lines = linesIn(country);
  const coping = <CopingButtons showsPlan={canReachData} />;

  return (
    <ScreenFrame title={t('crisis.title')}>
      <ScrollContent>
        <Section>
          <CountryRow country={country} onChange={canReachData ? saveCountry : visitCountry} />
        </Section>
        <EmergencyCard key={country} number={emergencyNumberIn(country)} />
        {/* With large text, a bar that stays in view would leave the lines no room. */}
        {isCramped && coping}
        {lines.map((line) => (
          <LineCard key={country + line.name} line={line} />
        ))}
        {lines.length === 0 && (
          <Notice message={t(country ? 'crisis.noLines' : 'crisis.noCountry')} />
        )}
        {canReachData && <TrustedPeopleAndMessage country={country} />}
        <AppText variant="caption" tone="muted" centered>
          {t('crisis.disclaimer')}
        </AppText>
      </ScrollContent>
      {!isCramped && (
        <View style={[surface, styles.bar, { paddingBottom: bottom + SPACE.md }]}>{coping}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderBottomWidth: 0,
  },
});
