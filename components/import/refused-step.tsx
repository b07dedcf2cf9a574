import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';

import { KnownApps } from './known-apps';
import { StepCard } from './step-card';

type Props = {
  fileName: string;
  /** False for a file that was read but cannot be used yet, such as photos before their data. */
  isUnreadable: boolean;
  cause: string;
  onPickFile: () => void;
};

export function RefusedStep({ fileName, isUnreadable, cause, onPickFile }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StepCard
        icon="document-outline"
        title={t(isUnreadable ? 'formats.unreadable' : 'importFlow.refused.notYet')}
        message={fileName}
      >
        <Notice message={cause} />
        <AppText variant="caption" tone="muted" centered>
          {t('importFlow.refused.unchanged')}
        </AppText>
        <Button label={t('importFlow.chooseAnother')} onPress={onPickFile} />
      </StepCard>
      <KnownApps />
    </>
  );
}
