import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/markdown';
import { Byline } from '@/components/together/byline';
import { useConfirmDelete } from '@/components/together/use-confirm-delete';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon-button';
import { AppText } from '@/components/ui/display/app-text';
import { Badge } from '@/components/ui/display/badge';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { useFormat } from '@/hooks/use-format';
import { useMemberNames } from '@/hooks/use-member-names';
import { type BoardNote, deleteNote, setNotePinned } from '@/services/together/note.service';
import { run } from '@/store/run-service';

type Props = { note: BoardNote; readerId: string | null; onSetRead: (isRead: boolean) => void };

export function NoteCard({ note, readerId, onSetRead }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const confirmDelete = useConfirmDelete();
  const { nameOf, namesOf } = useMemberNames();
  const { id, toMemberId, pinned, readBy } = note;
  const isRead = readerId !== null && readBy.includes(readerId);

  return (
    <Card>
      <Byline memberId={note.authorId} detail={format.dateTime(note.createdAt)} />
      <Stack wrap gap="sm">
        <Badge
          label={
            toMemberId ? t('notes.toName', { name: nameOf(toMemberId) }) : t('notes.toEveryone')
          }
        />
        {pinned && <Badge icon="bookmark" label={t('notes.pinned')} />}
        {note.isUnread && <Badge icon="mail-unread" label={t('notes.unread')} />}
      </Stack>
      <Markdown text={note.body} />
      {readBy.length > 0 && (
        <AppText variant="caption" tone="muted">
          {t('notes.readBy', { names: namesOf(readBy) })}
        </AppText>
      )}
      <Stack wrap gap="xs" style={styles.actions}>
        <Button
          small
          variant={note.isUnread ? 'primary' : 'secondary'}
          label={t(isRead ? 'notes.markUnread' : 'notes.markRead')}
          onPress={() => onSetRead(!isRead)}
        />
        <Stack row gap="none">
          <IconButton
            variant="plain"
            icon={pinned ? 'bookmark' : 'bookmark-outline'}
            label={t(pinned ? 'notes.unpin' : 'notes.pin')}
            onPress={() => run(setNotePinned, id, !pinned)}
          />
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('notes.edit')}
            onPress={() => navigate('NoteEditor', { noteId: id })}
          />
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('notes.delete')}
            onPress={() =>
              confirmDelete({ title: t('notes.deleteTitle'), remove: () => run(deleteNote, id) })
            }
          />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between' },
});
