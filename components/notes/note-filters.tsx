import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActingChip } from '@/components/together/acting-chip';
import { Chip } from '@/components/ui/controls/chip';
import { Stack } from '@/components/ui/layout/stack';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useMemberNames } from '@/hooks/use-member-names';
import { markAllNotesRead, type NoteFilter } from '@/services/together/note.service';
import { run } from '@/store/run-service';

type Props = {
  filter: NoteFilter;
  onShowAll: () => void;
  onReader: (memberId: string | null) => void;
  onUnreadOnly: (unreadOnly: boolean) => void;
};

export function NoteFilters({ filter, onReader, onUnreadOnly, onShowAll }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { nameOf } = useMemberNames();
  const { readerId, unreadOnly, fromId, toId, noteId } = filter;
  const narrowedTo =
    (fromId && t('notes.fromName', { name: nameOf(fromId) })) ??
    (toId && t('notes.toName', { name: nameOf(toId) })) ??
    (noteId && t('notes.oneNote'));

  async function markAll(memberId: string): Promise<void> {
    const title = t('notes.markAllTitle', { name: nameOf(memberId) });
    if (await confirm({ title, confirmLabel: t('notes.markAllRead') }))
      await run(markAllNotesRead, memberId);
  }

  return (
    <Stack wrap gap="sm">
      <ActingChip label={t('notes.readingAs')} memberId={readerId} onChange={onReader} />
      {narrowedTo && (
        <Chip
          selected
          label={narrowedTo}
          spokenLabel={`${narrowedTo}, ${t('notes.showAll')}`}
          trailingIcon="close"
          onPress={onShowAll}
        />
      )}
      {!noteId && (
        <Chip
          role="checkbox"
          label={t('notes.unreadOnly')}
          selected={unreadOnly}
          onPress={() => onUnreadOnly(!unreadOnly)}
        />
      )}
      {readerId && unreadOnly && !narrowedTo && (
        <Chip
          icon="checkmark-done"
          label={t('notes.markAllRead')}
          onPress={() => markAll(readerId)}
        />
      )}
    </Stack>
  );
}
