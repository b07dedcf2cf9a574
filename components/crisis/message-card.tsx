import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { Stack } from '@/components/ui/layout/stack';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useCrisis } from '@/store/crisis';

import { MessageSheet } from './message-sheet';

type Props = { country: string; /** Whether the screen has a Text button. */ canText: boolean };

export function MessageCard(props: Props): ReactElement {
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
          onPress={() => open(<MessageSheet message={message} {...props} />)}
        />
      </Card>
    </Stack>
  );
}
