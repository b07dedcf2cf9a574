import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActingChip } from '@/components/together/acting-chip';
import { Chip } from '@/components/ui/controls/chip';
import { Stack } from '@/components/ui/layout/stack';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useMemberNames } from '@/hooks/use-member-names';
import { markAllNotesRead, type NoteFilter } from '@/services/together/note.service';
import { run } from '@/store/run-service';

type Props = NoteFilter & {
  onReader: (memberId: string | null) => void;
  onUnreadOnly: (unreadOnly: boolean) => void;
};

export function NoteFilters({ readerId, unreadOnly, onReader, onUnreadOnly }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { nameOf } = useMemberNames();

  async function markAll(memberId: string): Promise<void> {
    const title = t('notes.markAllTitle', { name: nameOf(memberId) });
    if (await confirm({ title, confirmLabel: t('notes.markAllRead') }))
      await run(markAllNotesRead, memberId);
  }

  return (
    <Stack wrap gap="sm">
      <ActingChip label={t('notes.readingAs')} memberId={readerId} onChange={onReader} />
      {readerId && (
        <Chip
          role="checkbox"
          label={t('notes.unreadOnly')}
          selected={unreadOnly}
          onPress={() => onUnreadOnly(!unreadOnly)}
        />
      )}
      {readerId && unreadOnly && (
        <Chip
          icon="checkmark-done"
          label={t('notes.markAllRead')}
          onPress={() => markAll(readerId)}
        />
      )}
    </Stack>
  );
}
