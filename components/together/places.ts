import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@/components/ui/display/icon';
import type { Place, PlaceKind } from '@/types/place';

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  member: 'person-outline',
  group: 'people-outline',
  note: 'mail-outline',
  // eslint-disable-next-line no-restricted-syntax -- an icon's name, not words
  message: 'chatbubbles-outline',
  journal: 'book-outline',
  poll: 'podium-outline',
  front: 'time-outline',
};

/** Opens a record where it lives. `readerId` is who then reads a note or votes in a poll. */
export function useOpenPlace(readerId?: string): (place: Place) => void {
  const { navigate } = useNavigation();
  return ({ kind, id, at, channelId }) => {
    switch (kind) {
      case 'member':
        return navigate('MemberProfile', { memberId: id });
      case 'group':
        return navigate('Group', { groupId: id });
      case 'note':
        return navigate('Notes', { noteId: id, readerId });
      case 'message':
        return navigate('Channel', { channelId: channelId!, messageId: id });
      case 'journal':
        return navigate('JournalEntry', { entryId: id });
      case 'poll':
        return navigate('Poll', { pollId: id, voterId: readerId });
      case 'front':
        return navigate('HistoryDay', { at, entryId: id });
    }
  };
}
