import { type ReactElement, useEffect } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MemberField } from '@/components/members/member-field';
import { useFronter } from '@/hooks/use-acting-member';

/** Undefined in a new form stands for whoever is fronting. */
export const authorRule = z.string().nullable().optional();

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, z.output<typeof authorRule>>;
};

/** Settles on the fronter once typing starts, so that a draft keeps its author through a switch. */
export function AuthorField<Values extends FieldValues>({
  control,
  name,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const fronterId = useFronter()?.id ?? null;
  const { value, onChange } = useController({ control, name }).field;
  const { isDirty } = useFormState({ control });
  const isOpen = value === undefined;

  useEffect(() => {
    if (isDirty && isOpen) onChange(fronterId);
  }, [isDirty, isOpen, fronterId, onChange]);

  return (
    <MemberField
      label={t('notes.from')}
      noneLabel={t('members.nobody')}
      value={isOpen ? fronterId : value}
      onChange={onChange}
    />
  );
}
