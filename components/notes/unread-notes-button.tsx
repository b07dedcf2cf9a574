import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { useData } from '@/hooks/use-data';
import { getHomeNotes } from '@/services/together/home-notes.service';

/** For Home's header, where it is seen without scrolling and its coming moves no tile. */
export function UnreadNotesButton(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [first] = useData(getHomeNotes).data?.unread ?? [];
  if (!first) return null;
  return (
    <IconButton
      variant="primary"
      icon="mail-unread"
      label={t('notes.readWaiting')}
      onPress={() => navigate('Notes', { readerId: first.memberId, unreadOnly: true })}
    />
  );
}
