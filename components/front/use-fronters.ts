import { useTranslation } from 'react-i18next';

import { PALETTE } from '@/constants/palette';
import { useMembers } from '@/hooks/use-members';
import type { ListedMember } from '@/services/members/member-list.service';
import { NOT_SURE_ID } from '@/utils/not-sure';

type Fronters = {
  /** Also before its first use has stored it. */
  notSure: ListedMember;
  find: (memberId: string) => ListedMember | undefined;
  /** In the order given. */
  namesOf: (memberIds: string[]) => string;
};

/** Everyone who can be in an entry: the members, and "Not sure who". */
export function useFronters(): Fronters {
  const { t } = useTranslation();
  const { byId } = useMembers();
  const name = t('front.notSure.name');
  const notSure: ListedMember = {
    id: NOT_SURE_ID,
    name,
    label: name,
    color: PALETTE.slate,
    pronouns: null,
    photoUri: null,
    emoji: null,
    archived: false,
    favorite: false,
    isCustomFront: true,
  };
  const find: Fronters['find'] = (id) => (id === NOT_SURE_ID ? notSure : byId.get(id));
  return {
    notSure,
    find,
    namesOf: (memberIds) => memberIds.flatMap((id) => find(id)?.label ?? []).join(', '),
  };
}
