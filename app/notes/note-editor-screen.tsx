import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteForm } from '@/components/notes/note-form';
import { WithRecord } from '@/components/together/with-record';
import { getNote } from '@/services/together/note.service';
import type { ScreenProps } from '@/types/navigation';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useTranslation();
  if (!route.params) return <NoteForm note={null} />;
  return (
    <WithRecord title={t('notes.edit')} load={getNote} id={route.params.noteId}>
      {(note) => <NoteForm note={note} />}
    </WithRecord>
  );
}
