import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Stack } from '@/components/ui/layout/stack';
import { pickPhoto } from '@/services/device/photo-picker';
import { storePhoto } from '@/services/members/photo.service';
import { run } from '@/store/run-service';
import { AppError } from '@/utils/app-error';

import { type Face, MemberAvatar } from './member-avatar';

type Props = { face: Face; onChange: (photoUri: string | null) => void };

export function PhotoField({ face, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isStoring, setIsStoring] = useState(false);

  async function choose(): Promise<void> {
    await run(async (context) => {
      const bytes = await pickPhoto().catch(() =>
        Promise.reject(new AppError('members.photo.couldNotOpen')),
      );
      if (!bytes) return;
      setIsStoring(true);
      onChange(await storePhoto(context, bytes));
    });
    setIsStoring(false);
  }

  return (
    <Stack wrap gap="lg">
      <MemberAvatar member={face} size={88} />
      <Stack gap="xs">
        <Button
          small
          variant="secondary"
          icon="image-outline"
          label={t('members.photo.choose')}
          busy={isStoring}
          onPress={choose}
        />
        {face.photoUri && (
          <Button
            small
            variant="quiet"
            label={t('members.photo.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Stack>
    </Stack>
  );
}
