import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteForm } from '@/components/notes/note-form';
import { WithRecord } from '@/components/together/with-record';
import { useFronter } from '@/hooks/use-acting-member';
import { getNote } from '@/services/together/note.service';
import type { ScreenProps } from '@/types/navigation';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement | null {
  const { t } = useTranslation();
  const fronter = useFronter();
  const { noteId, toMemberId = null } = route.params ?? {};
  if (!noteId)
    return fronter === undefined ? null : (
      <NoteForm note={null} authorId={fronter?.id ?? null} toMemberId={toMemberId} />
    );
  return (
    <WithRecord title={t('notes.edit')} load={getNote} id={noteId}>
      {(note) => <NoteForm note={note} authorId={note.authorId} toMemberId={note.toMemberId} />}
    </WithRecord>
  );
}
