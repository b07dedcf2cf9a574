import { useEffect, useEffectEvent, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '@/locales/i18n';
import {
  type DraftFields,
  findChanges,
  type FormDraft,
  restoreDraft,
  type RestoredDraft,
} from '@/services/drafts/draft-rules';
import { isSame } from '@/services/drafts/merge-changes';
import { readDraft, writeDraft } from '@/store/drafts';
import type { Outcome } from '@/store/run-service';
import { showToast } from '@/store/toasts';

import { useFronter } from './use-acting-member';

type Options<Values extends FieldValues> = {
  /** `kind:id`, or `kind:new`. */
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  /** What is stored now, or what a new record starts with. */
  stored: Values;
  fields: DraftFields<NoInfer<Values>>;
  /** Fields that were picked on the way to this form, which an old draft must not replace. */
  chosen?: (keyof NoInfer<Values>)[];
};

export type DraftForm<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  /** Set while the form shows changes that were typed earlier and never saved. */
  restored: RestoredDraft<Values> | undefined;
  discard: () => void;
  /** Validates, saves, and only then forgets the draft. Gives null if nothing was tried. */
  submit: <T>(save: (values: Values) => Promise<Outcome<T>>) => Promise<Outcome<T> | null>;
};

/** For saving only the fields that were touched. */
export function changedFields<Values extends FieldValues>(
  values: Values,
  stored: Values,
): Partial<Values> | undefined {
  const changed = Object.entries(values).filter(([name, value]) => !isSame(value, stored[name]));
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Values>) : undefined;
}

/** A validated form whose unsaved changes survive going back, the lock and a restart. */
export function useDraftForm<Values extends FieldValues>(
  options: Options<Values>,
): DraftForm<Values> {
  const { draftKey, schema, chosen, fields } = options;
  const fronterId = useFronter()?.id ?? null;
  const [stored] = useState(options.stored);
  const [restored, setRestored] = useState(() => {
    const draft = readDraft<FormDraft>(draftKey);
    return draft && restoreDraft(draft, stored, fields, chosen);
  });
  const [saving] = useState(() => new Set<string>());
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: (restored?.values ?? stored) as DefaultValues<Values>,
  });

  function discard(): void {
    writeDraft(draftKey, undefined);
    setRestored(undefined);
    form.reset(stored);
  }

  const keep = useEffectEvent((values: Values) => {
    const changes = findChanges(values, stored, fields);
    const before = readDraft<FormDraft>(draftKey);
    if (changes) {
      const origin = before ? before.origin : { fronterId, at: Date.now() };
      writeDraft(draftKey, { changes, origin } satisfies FormDraft);
    } else if (before) {
      // With the old words erased, their author and date must not pass to the next ones.
      if (restored) discard();
      else writeDraft(draftKey, undefined);
    }
  });

  const forgetIfSpent = useEffectEvent(() => {
    if (!restored && readDraft(draftKey)) writeDraft(draftKey, undefined);
  });

  useEffect(() => {
    forgetIfSpent();
    let wasEdited = false;
    const stop = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        wasEdited = true;
        keep(values);
      },
    });
    return () => {
      stop();
      if (wasEdited && saving.size === 0 && readDraft(draftKey))
        showToast({ message: i18n.t('drafts.kept') });
    };
  }, [form, draftKey, saving]);

  return {
    form,
    restored,
    discard,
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
