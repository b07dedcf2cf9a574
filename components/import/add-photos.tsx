import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { useData } from '@/hooks/use-data';
import { awaitsPhotoStep } from '@/services/import/photo-step';

/** Offers Simply Plural's second file while anyone who came from there has no photo. */
export function AddPhotos({ onPickFile }: { onPickFile: () => void }): ReactElement | null {
  const { t } = useTranslation();
  if (!useData(awaitsPhotoStep).data) return null;
  return (
    <Section>
      <Row
        icon="images-outline"
        label={t('importFlow.photos.add')}
        detail={t('importFlow.photos.detail')}
        onPress={onPickFile}
      />
    </Section>
  );
}
