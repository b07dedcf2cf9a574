import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthorField } from '@/components/together/author-field';
import { EditorFrame } from '@/components/together/editor-frame';
import { DateTimeField } from '@/components/ui/fields/date-time-field';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { useDraftForm } from '@/hooks/use-draft-form';
import {
  checkJournalDate,
  checkJournalText,
  type JournalInput,
  saveJournalEntry,
} from '@/services/together/journal.service';
import { run } from '@/store/run-service';
import type { JournalEntry } from '@/types/model';
import { withRule } from '@/utils/form-rules';

function schemaFor(entry: JournalEntry | null): z.ZodType<JournalInput, JournalInput> {
  const fields = z.object({
    title: z.string(),
    body: z.string(),
    memberId: z.string().nullable(),
    createdAt: withRule(z.number(), (date) => checkJournalDate(date, Date.now(), entry?.createdAt)),
  });
  return withRule(fields, checkJournalText, ['body']);
}

type Props = { entry: JournalEntry | null; authorId: string | null };

export function JournalForm({ entry, authorId }: Props): ReactElement {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);
  const picked = entry ? 'choice' : 'suggested';
  const draft = useDraftForm({
    draftKey: `journal:${entry?.id ?? 'new'}`,
    schema: schemaFor(entry),
    stored: {
      title: entry?.title ?? '',
      body: entry?.body ?? '',
      memberId: authorId,
      createdAt: entry?.createdAt ?? openedAt,
    },
    fields: {
      title: { kind: 'line', label: t('journal.entryTitle') },
      body: { kind: 'text', label: t('journal.body') },
      memberId: { kind: picked, label: t('notes.from') },
      createdAt: { kind: picked, label: t('journal.date') },
    },
  });
  const { control } = draft.form;

  return (
    <EditorFrame
      title={t(entry ? 'journal.edit' : 'journal.new')}
      draft={draft}
      save={(values) => run(saveJournalEntry, entry?.id ?? null, values)}
    >
      <FormTextField control={control} name="title" label={t('journal.entryTitle')} />
      <FormTextField control={control} name="body" label={t('journal.body')} multiline lines={8} />
      <AuthorField control={control} name="memberId" />
      <Controller
        control={control}
        name="createdAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label={t('journal.date')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </EditorFrame>
  );
}
