import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/members/member-picker';
import { NoteCard } from '@/components/notes/note-card';
import { NoteFilters } from '@/components/notes/note-filters';
import { IconButton } from '@/components/ui/controls/icon-button';
import { EmptyState } from '@/components/ui/display/empty-state';
import { List } from '@/components/ui/screens/list';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useActingMember } from '@/hooks/use-acting-member';
import { usePagedData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { listNotes, setNoteRead } from '@/services/together/note.service';
import { run } from '@/store/run-service';
import type { ScreenProps } from '@/types/navigation';

export function NotesScreen({ navigation, route }: ScreenProps<'Notes'>): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { readerId: initialId, unreadOnly: startsUnread = false, ...opened } = route.params ?? {};
  const [readerId, setReaderId] = useActingMember({ initialId, membersOnly: true });
  const [unreadOnly, setUnreadOnly] = useState(startsUnread);
  const [narrowing, setNarrowing] = useState(opened);
  const filter = { ...narrowing, readerId, unreadOnly };
  const query = usePagedData(listNotes, filter);
  const isFiltered = unreadOnly || Object.keys(narrowing).length > 0;

  function showAll(): void {
    setUnreadOnly(false);
    setNarrowing({});
  }

  // A filter could hide the new note, which would look as if it had not been saved.
  function write(): void {
    navigation.navigate('NoteEditor', { toMemberId: narrowing.toId });
    showAll();
  }

  function setRead(noteId: string, isRead: boolean): void {
    const markFor = (memberId: string | null): void => {
      setReaderId(memberId);
      if (memberId) void run(setNoteRead, noteId, memberId, isRead);
    };
    if (readerId) markFor(readerId);
    else open(<MemberPicker title={t('notes.whoIsReading')} onPick={markFor} />);
  }

  const filters = (
    <NoteFilters
      filter={filter}
      onShowAll={showAll}
      onReader={setReaderId}
      onUnreadOnly={setUnreadOnly}
    />
  );
  return (
    <ScreenFrame
      title={t('notes.title')}
      actions={<IconButton icon="add" label={t('notes.new')} onPress={write} />}
    >
      <List
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        header={isFiltered || query.data?.length ? filters : null}
        renderItem={({ item }) => (
          <NoteCard
            note={item}
            readerId={readerId}
            onSetRead={(isRead) => setRead(item.id, isRead)}
          />
        )}
        empty={
          isFiltered ? (
            <EmptyState
              icon={unreadOnly ? 'checkmark-done-outline' : 'mail-outline'}
              message={t(unreadOnly ? 'notes.nothingUnread' : 'notes.noneHere')}
              action={{ label: t('notes.showAll'), onPress: showAll }}
            />
          ) : (
            <EmptyState
              icon="mail-outline"
              message={t('notes.empty')}
              action={{ label: t('notes.first'), onPress: write }}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
