import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MemberField } from '@/components/members/member-field';
import { AuthorField, authorRule } from '@/components/together/author-field';
import { EditorFrame } from '@/components/together/editor-frame';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { MAX_LENGTH } from '@/constants/limits';
import { useDraftForm } from '@/hooks/use-draft-form';
import { saveNote } from '@/services/together/note.service';
import { run } from '@/store/run-service';
import type { Note } from '@/types/model';
import { requiredText } from '@/utils/form-rules';
import { allowedLength } from '@/utils/length-rules';

export function NoteForm({ note }: { note: Note | null }): ReactElement {
  const { t } = useTranslation();
  const draft = useDraftForm({
    draftKey: `note:${note?.id ?? 'new'}`,
    schema: z.object({
      body: requiredText(MAX_LENGTH.note, note?.body),
      authorId: authorRule,
      toMemberId: z.string().nullable(),
    }),
    stored: {
      body: note?.body ?? '',
      authorId: note?.authorId,
      toMemberId: note?.toMemberId ?? null,
    },
  });
  const { control } = draft.form;

  return (
    <EditorFrame
      title={t(note ? 'notes.edit' : 'notes.new')}
      draft={draft}
      save={({ authorId = null, ...values }) =>
        run(saveNote, note?.id ?? null, { ...values, authorId })
      }
    >
      <FormTextField
        control={control}
        name="body"
        label={t('notes.body')}
        multiline
        lines={6}
        max={allowedLength(MAX_LENGTH.note, note?.body)}
      />
      <Controller
        control={control}
        name="toMemberId"
        render={({ field }) => (
          <MemberField
            label={t('notes.to')}
            noneLabel={t('notes.everyone')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <AuthorField control={control} name="authorId" />
    </EditorFrame>
  );
}
