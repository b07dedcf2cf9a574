import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { ProgressBar } from '@/components/ui/display/progress-bar';

import { StepCard } from './step-card';

type Props = { job: 'reading' | 'importing'; fraction: number; onCancel: () => void };

export function WorkingStep({ job, fraction, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(`importFlow.working.${job}`);
  return (
    <StepCard icon="hourglass-outline" title={title} message={t(`importFlow.working.${job}Hint`)}>
      <ProgressBar label={title} fraction={fraction} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </StepCard>
  );
}
