import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MemberField } from '@/components/members/member-field';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
};

export function AuthorField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController(props).field;
  return (
    <MemberField
      label={t('notes.from')}
      noneLabel={t('members.nobody')}
      value={value}
      onChange={onChange}
    />
  );
}
