import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MemberField } from '@/components/members/member-field';
import { Segmented } from '@/components/ui/controls/segmented';
import { NOT_SURE_ID } from '@/utils/not-sure';

import type { EntryValues } from './entry-schema';
import { type Role, roleOf } from './role';

const ROLES: Role[] = ['primary', 'coFront'];

export function EntryWho({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { field: member } = useController<EntryValues, 'memberId'>({ name: 'memberId' });
  const { field: isPrimary } = useController<EntryValues, 'isPrimary'>({ name: 'isPrimary' });
  const isRunning = useWatch<EntryValues, 'endAt'>({ name: 'endAt' }) === null;
  return (
    <>
      <MemberField
        label={label}
        // As the first row, since it is no stored profile until it has been used.
        noneLabel={t('front.notSure.name')}
        value={member.value === NOT_SURE_ID ? null : member.value}
        include={({ id, archived }) => id !== NOT_SURE_ID && !(archived && isRunning)}
        onChange={(id) => member.onChange(id ?? NOT_SURE_ID)}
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
