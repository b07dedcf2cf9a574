import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FONT_LICENCE from '@/assets/fonts/license.json';
import { AppMark } from '@/components/ui/app-mark';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Sheet } from '@/components/ui/sheet';
import { APP } from '@/constants/app';
import { useOpenOverlay } from '@/hooks/use-overlay';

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
