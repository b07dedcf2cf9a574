import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MemberField } from '@/components/members/member-field';
import { Segmented } from '@/components/ui/controls/segmented';

import type { EntryValues } from './entry-schema';
import { type Role, roleOf } from './role';

const ROLES: Role[] = ['primary', 'coFront'];

export function EntryWho({ control }: { control: Control<EntryValues> }): ReactElement {
  const { t } = useTranslation();
  const member = useController({ control, name: 'memberId' });
  const { field: isPrimary } = useController({ control, name: 'isPrimary' });
  return (
    <>
      <MemberField
        label={t('front.entry.who')}
        value={member.field.value}
        error={member.fieldState.error?.message}
        onChange={member.field.onChange}
      />
      <Segmented
        label={t('front.entry.role')}
        options={ROLES.map((value) => ({ value, label: t(`front.role.${value}`) }))}
        value={roleOf({ isPrimary: isPrimary.value })}
        onChange={(role) => isPrimary.onChange(role === 'primary')}
      />
    </>
  );
}
