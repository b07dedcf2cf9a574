import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { useData } from '@/hooks/use-data';
import { countUnreadOfFronters } from '@/services/together/note.service';

/** For Home's header, where it is seen without scrolling and its coming moves no tile. */
export function UnreadNotesButton(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [first] = useData(countUnreadOfFronters).data ?? [];
  if (!first) return null;
  return (
    <IconButton
      variant="primary"
      icon="mail-unread"
      label={t('notes.readWaiting')}
      onPress={() => navigate('Notes', { unreadFor: first.memberId })}
    />
  );
}
