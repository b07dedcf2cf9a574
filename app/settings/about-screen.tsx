import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppMark } from '@/components/ui/display/app-mark';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Screen } from '@/components/ui/screens/screen';
import { APP } from '@/constants/app';
import { useOpenOverlay } from '@/hooks/use-overlay';
import FONT_LICENCE from '@/assets/fonts/license.json';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const showLicence = (): void =>
    open(
      <Sheet title={t('settings.about.fontLicence')}>
        <AppText variant="caption">{FONT_LICENCE.join('\n\n')}</AppText>
      </Sheet>,
    );

  return (
    <Screen title={t('settings.about.title')}>
      <Card>
        <AppMark />
        <AppText variant="heading">{t('settings.about.version', { version: APP.version })}</AppText>
        <AppText>{t('settings.about.privacy')}</AppText>
        <AppText>{t('crisis.disclaimer')}</AppText>
        <AppText tone="muted">{t('settings.about.modelWritten')}</AppText>
      </Card>
      <SectionTitle title={t('settings.about.credits')} />
      <Card>
        <AppText tone="muted">{t('settings.about.fontCredit')}</AppText>
        <Button variant="secondary" label={t('settings.about.fontLicence')} onPress={showLicence} />
      </Card>
    </Screen>
  );
}
