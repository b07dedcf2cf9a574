import { useEffect, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '@/locales/i18n';
import { readDraft, writeDraft } from '@/store/drafts';
import type { Outcome } from '@/store/run-service';
import { showToast } from '@/store/toasts';

type Options<Values extends FieldValues> = {
  /** `kind:id`, or `kind:new`. */
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  /** What is stored now. */
  stored: Values;
  /** For a new record whose suggested values, such as the time, would differ on coming back. */
  keepsWhole?: boolean;
};

export type DraftForm<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  /** The form opened with changes that were typed earlier and never saved. */
  isRestored: boolean;
  discard: () => void;
  /** Validates, saves, and only then forgets the draft. Gives null if nothing was tried. */
  submit: <T>(save: (values: Values) => Promise<Outcome<T>>) => Promise<Outcome<T> | null>;
};

/** Only changed fields are kept, so a draft never undoes what was stored in another meanwhile. */
export function changedFields<Values extends FieldValues>(
  values: Values,
  stored: Values,
): Partial<Values> | undefined {
  const changed = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(stored[name]),
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Values>) : undefined;
}

/** A validated form whose unsaved changes survive going back, the lock and a restart. */
export function useDraftForm<Values extends FieldValues>(
  options: Options<Values>,
): DraftForm<Values> {
  const { draftKey, schema, keepsWhole } = options;
  const [stored] = useState(options.stored);
  const [restored, setRestored] = useState(() => readDraft<Partial<Values>>(draftKey));
  const [saving] = useState(() => new Set<string>());
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...stored, ...restored } as DefaultValues<Values>,
  });

  useEffect(() => {
    let wasEdited = false;
    const stop = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const draft = changedFields(values, stored);
        if (!draft && !readDraft(draftKey)) return;
        wasEdited = true;
        writeDraft(draftKey, draft && keepsWhole ? { ...values } : draft);
      },
    });
    return () => {
      stop();
      if (wasEdited && saving.size === 0 && readDraft(draftKey))
        showToast({ message: i18n.t('common.draft.kept') });
    };
  }, [form, stored, draftKey, keepsWhole, saving]);

  return {
    form,
    isRestored: restored !== undefined,
    discard() {
      form.reset(stored);
      writeDraft(draftKey, undefined);
      setRestored(undefined);
    },
    async submit<T>(save: (values: Values) => Promise<Outcome<T>>) {
      // A second tap on Save must not store a second record.
      if (saving.has(draftKey)) return null;
      saving.add(draftKey);
      let outcome = null as Outcome<T> | null;
      await form.handleSubmit(async (values) => {
        outcome = await save(values);
      })();
      if (outcome?.ok) writeDraft(draftKey, undefined);
      saving.delete(draftKey);
      return outcome;
    },
  };
}
