import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GlanceRow } from '@/components/together/glance-row';
import { Section } from '@/components/ui/layout/section';
import { useData } from '@/hooks/use-data';
import { useMemberNames } from '@/hooks/use-member-names';
import { getHomeNotes } from '@/services/together/home-notes.service';
import { plainText } from '@/utils/markdown/plain-text';

const PREVIEW_LENGTH = 120;

/** Unread notes of whoever is fronting, and pinned notes. With neither, it draws nothing. */
export function UnreadNotesCard(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { nameOf } = useMemberNames();
  const { data } = useData(getHomeNotes);
  if (!data || data.unread.length + data.pinnedCount === 0) return null;
  const morePinned = data.pinnedCount - data.pinned.length;
  // The shelf shows two of these rows unscrolled, so co-fronters' counts follow the pinned notes.
  const [firstUnread, ...otherUnread] = data.unread.map(({ memberId, count }) => (
    <GlanceRow
      key={memberId}
      icon="mail-unread-outline"
      label={t(memberId ? 'notes.waiting' : 'notes.waitingForAnyone', {
        count,
        name: nameOf(memberId),
      })}
      onPress={() => navigate('Notes', { readerId: memberId, unreadOnly: true })}
    />
  ));

  return (
    <Section>
      {firstUnread}
      {data.pinned.map(({ id, preview }) => {
        const value = plainText(preview, PREVIEW_LENGTH).replace(/\s+/g, ' ');
        return (
          <GlanceRow
            key={id}
            icon="bookmark"
            label={value}
            spokenLabel={t('common.labelAndValue', { label: t('notes.pinned'), value })}
            onPress={() => navigate('Notes', { noteId: id })}
          />
        );
      })}
      {morePinned > 0 && (
        <GlanceRow
          icon="bookmarks-outline"
          label={t('notes.morePinned', { count: morePinned })}
          onPress={() => navigate('Notes')}
        />
      )}
      {otherUnread}
    </Section>
  );
}
