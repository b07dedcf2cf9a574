import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Stack } from '@/components/ui/layout/stack';
import { showCrisisPage } from '@/store/crisis';

/** From the crisis screen to grounding and the safety plan. */
export function CopingButtons({ showsPlan }: { showsPlan: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack wrap gap="sm">
      <Button
        grow
        small
        variant="secondary"
        icon="leaf-outline"
        label={t('crisis.grounding')}
        onPress={() => showCrisisPage('grounding')}
      />
      {showsPlan && (
        <Button
          grow
          small
          variant="secondary"
          icon="shield-checkmark-outline"
          label={t('crisis.safetyPlan')}
          onPress={() => showCrisisPage('safetyPlan')}
        />
      )}
    </Stack>
  );
}
