import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MemberField } from '@/components/members/member-field';
import { AuthorField } from '@/components/together/author-field';
import { EditorFrame } from '@/components/together/editor-frame';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { MAX_LENGTH } from '@/constants/limits';
import { useDraftForm } from '@/hooks/use-draft-form';
import { saveNote } from '@/services/together/note.service';
import { run } from '@/store/run-service';
import type { Note } from '@/types/model';
import { requiredText } from '@/utils/form-rules';
import { allowedLength } from '@/utils/length-rules';

type Props = Pick<Note, 'authorId' | 'toMemberId'> & { note: Note | null };

export function NoteForm({ note, authorId, toMemberId }: Props): ReactElement {
  const { t } = useTranslation();
  const picked = note ? 'choice' : 'suggested';
  // A note begun from a profile has its own draft, so words meant for one never open for another.
  const isFromProfile = !note && toMemberId !== null;
  const draft = useDraftForm({
    draftKey: isFromProfile ? `note-to:${toMemberId}` : `note:${note?.id ?? 'new'}`,
    schema: z.object({
      body: requiredText(MAX_LENGTH.note, note?.body),
      authorId: z.string().nullable(),
      toMemberId: z.string().nullable(),
    }),
    stored: { body: note?.body ?? '', authorId, toMemberId },
    fields: {
      body: { kind: 'text', label: t('notes.body') },
      toMemberId: { kind: picked, label: t('notes.to') },
      authorId: { kind: picked, label: t('notes.from') },
    },
    chosen: isFromProfile ? ['toMemberId'] : [],
  });
  const { control } = draft.form;

  return (
    <EditorFrame
      title={t(note ? 'notes.edit' : 'notes.new')}
      draft={draft}
      save={(values) => run(saveNote, note?.id ?? null, values)}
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
