import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import type { Member } from '@/types/model';

/** What helps comes first: it is what someone looks for in a hard moment. */
export function ProfileDetails({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const details = [
    { key: t('members.field.helps'), value: member.helps },
    { key: t('members.field.description'), value: member.description },
    ...member.customFields,
  ].filter(({ value }) => value);
  if (details.length === 0) return null;

  return (
    <Card>
      {details.map(({ key, value }, index) => (
        <Stack key={index} gap="none">
          <AppText variant="label" tone="muted">
            {key}
          </AppText>
          <AppText selectable>{value}</AppText>
        </Stack>
      ))}
    </Card>
  );
}
