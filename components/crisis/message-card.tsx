import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section-title';
import { Stack } from '@/components/ui/stack';
import { useCrisis } from '@/hooks/use-crisis';
import { useOpenOverlay } from '@/hooks/use-overlay';

import { MessageSheet } from './message-sheet';

export function MessageCard({ country }: { country: string }): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const message = useCrisis((crisis) => crisis.message);
  return (
    <Stack gap="sm">
      <SectionTitle title={t('crisis.message.title')} />
      <Card>
        <AppText selectable tone={message ? 'text' : 'muted'}>
          {message || t('crisis.message.empty')}
        </AppText>
        <Button
          variant="secondary"
          icon="create-outline"
          label={t(message ? 'crisis.message.edit' : 'crisis.message.write')}
          onPress={() => open(<MessageSheet message={message} country={country} />)}
        />
      </Card>
    </Stack>
  );
}
