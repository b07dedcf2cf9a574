import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Stack } from '@/components/ui/layout/stack';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { byRecordType } from '@/services/import/findings';
import type { DoneStep } from '@/store/import-flow';

import { AddPhotos } from './add-photos';
import { CountsSection } from './counts-section';
import { FindingsSection } from './findings-section';
import { StepCard } from './step-card';

type Props = {
  step: DoneStep;
  onPickFile: () => void;
  onUndo: () => Promise<void>;
  onDone: () => void;
};

export function Summary({
  step: { result, fileName },
  onPickFile,
  onUndo,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const [isUndoing, setIsUndoing] = useState(false);
  const { added, alreadyHere, findings } = result;
  const changed = result.snapshotId !== null;
  const counts = byRecordType((type) => ({ new: added[type], alreadyHere: alreadyHere[type] }));
  const offersPhotos = result.format === 'simply-plural' && added.photos + alreadyHere.photos === 0;

  const isPhotoStep =
    result.format === 'simply-plural' &&
    Object.entries(added).every(([type, count]) => (type === 'photos') === count > 0);
  const whatUndoDoes = isPhotoStep
    ? t('importResult.undo.photosMessage')
    : t('importResult.undo.message', { file: fileName });

  async function undo(): Promise<void> {
    const losesMore = result.recordedSince();
    const agreed = await confirm({
      title: t('importResult.undo.title'),
      message: losesMore
        ? `${t('importResult.undo.recordedSince')}\n\n${whatUndoDoes}`
        : whatUndoDoes,
      confirmLabel: t(losesMore ? 'importResult.undo.anyway' : 'common.undo'),
      danger: losesMore,
    });
    if (!agreed) return;
    setIsUndoing(true);
    await onUndo();
    setIsUndoing(false);
  }

  return (
    <>
      <StepCard
        icon="checkmark-circle-outline"
        title={t(changed ? 'importResult.done.title' : 'importResult.done.nothingTitle')}
        message={t(changed ? 'importResult.done.message' : 'importResult.done.nothingMessage')}
      >
        <Stack gap="xs">
          <Button label={t('common.done')} disabled={isUndoing} onPress={onDone} />
          {changed && (
            <Button
              variant="quiet"
              label={t(isPhotoStep ? 'importResult.undo.photos' : 'importResult.undo.start')}
              busy={isUndoing}
              onPress={undo}
            />
          )}
          {changed && (
            <AppText variant="caption" tone="muted" centered>
              {t('importResult.undo.later')}
            </AppText>
          )}
        </Stack>
      </StepCard>
      {offersPhotos && !isUndoing && <AddPhotos onPickFile={onPickFile} />}
      <CountsSection tense="added" counts={counts} findings={findings} />
      {result.differencesTaken > 0 && (
        <Notice
          message={t('importChoices.differences.taken', { count: result.differencesTaken })}
        />
      )}
      <FindingsSection findings={findings} />
    </>
  );
}
