import type { ReactElement } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/display/notice';

import type { EntryValues } from './entry-schema';

type Props = { control: Control<EntryValues>; refusal: string };

/** Stands beside Save, from where a field's own message may have scrolled out of view. */
export function SaveProblem({ control, refusal }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const message = Object.keys(errors).length > 0 ? t('front.entry.seeAbove') : refusal;
  return message ? <Notice isError message={message} /> : null;
}
