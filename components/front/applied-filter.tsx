import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/controls/chip';
import { Stack } from '@/components/ui/layout/stack';

type Props = { name: string; onRemove: () => void };

/** Says what a list is narrowed to, and lets go of it when pressed. */
export function AppliedFilter({ name, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack wrap>
      <Chip
        selected
        label={name}
        spokenLabel={t('common.removeNamed', { name })}
        trailingIcon="close"
        onPress={onRemove}
      />
    </Stack>
  );
}
