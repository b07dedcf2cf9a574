import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Stack } from '@/components/ui/layout/stack';
import type { MemberFormValues } from '@/hooks/use-member-form';
import { useTheme } from '@/hooks/use-theme';
import { pickPhoto } from '@/services/device/photo-picker';
import { storePhoto } from '@/services/members/photo.service';
import { run } from '@/store/run-service';
import { AppError } from '@/utils/app-error';
import { typedColor } from '@/utils/color';

import { MemberAvatar } from './member-avatar';

export function PhotoField({ form }: { form: UseFormReturn<MemberFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [name, color, photoUri] = useWatch({
    control: form.control,
    name: ['name', 'color', 'photoUri'],
  });
  const [isStoring, setIsStoring] = useState(false);

  async function choose(): Promise<void> {
    await run(async (context) => {
      const bytes = await pickPhoto().catch(() =>
        Promise.reject(new AppError('members.photo.couldNotOpen')),
      );
      if (!bytes) return;
      setIsStoring(true);
      form.setValue('photoUri', await storePhoto(context, bytes));
    });
    setIsStoring(false);
  }

  return (
    <Stack wrap gap="lg">
      <MemberAvatar
        member={{ name: name.trim(), color: typedColor(color) ?? colors.inset, photoUri }}
        size={88}
      />
      <Stack gap="xs">
        <Button
          small
          variant="secondary"
          icon="image-outline"
          label={t('members.photo.choose')}
          busy={isStoring}
          onPress={choose}
        />
        {photoUri && (
          <Button
            small
            variant="quiet"
            label={t('members.photo.remove')}
            onPress={() => form.setValue('photoUri', null)}
          />
        )}
      </Stack>
    </Stack>
  );
}
