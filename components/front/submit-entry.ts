import type { FieldValues } from 'react-hook-form';

import type { DraftForm } from '@/hooks/use-draft-form';
import { i18n } from '@/locales/i18n';
import type { Outcome } from '@/store/run-service';
import { showToast } from '@/store/toasts';

/** Says so when a field stops the save: Save is pinned, and that field may be out of view. */
export async function submitEntry<Values extends FieldValues, Result>(
  draft: DraftForm<Values>,
  save: (values: Values) => Promise<Outcome<Result>>,
): Promise<Outcome<Result> | null> {
  if (!(await draft.form.trigger())) showToast({ message: i18n.t('front.entry.seeField') });
  return draft.submit(save);
}
