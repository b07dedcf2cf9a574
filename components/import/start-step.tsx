import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Icon } from '@/components/ui/display/icon';
import { Stack } from '@/components/ui/layout/stack';

import { AddPhotos } from './add-photos';
import { KnownApps } from './known-apps';
import { StepCard } from './step-card';

const PROMISES = [
  ['eye-outline', 'importFlow.start.promisePreview'],
  ['lock-closed-outline', 'importFlow.start.promisePrivate'],
  ['arrow-undo-outline', 'importFlow.start.promiseUndo'],
] as const;

export function StartStep({ onPickFile }: { onPickFile: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StepCard
        icon="download-outline"
        title={t('importFlow.start.heading')}
        message={t('importFlow.start.lead')}
      >
        <Button
          icon="folder-open-outline"
          label={t('importFlow.start.choose')}
          onPress={onPickFile}
        />
        <Stack>
          {PROMISES.map(([icon, words]) => (
            <Stack key={icon} row>
              <Icon name={icon} />
              <AppText size={14}>{t(words)}</AppText>
            </Stack>
          ))}
        </Stack>
      </StepCard>
      <AddPhotos onPickFile={onPickFile} />
      <KnownApps />
    </>
  );
}
