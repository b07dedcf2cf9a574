import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/fields/field';
import { SelectField } from '@/components/ui/fields/select-field';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';

import { MemberAvatar } from './member-avatar';
import { type MemberChoices, MemberPicker } from './member-picker';

type Props = FieldProps &
  MemberChoices & { value: string | null; onChange: (memberId: string | null) => void };

export function MemberField({
  value,
  onChange,
  noneLabel,
  include,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const member = useMembers().byId.get(value ?? '');
  return (
    <SelectField
      {...field}
      value={member?.label ?? noneLabel ?? t('members.choose')}
      leading={member && <MemberAvatar member={member} size={28} />}
      onPress={() =>
        open(
          <MemberPicker
            title={field.label}
            noneLabel={noneLabel}
            include={include}
            value={value}
            onPick={onChange}
          />,
        )
      }
    />
  );
}
