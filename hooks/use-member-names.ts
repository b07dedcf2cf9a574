import { useTranslation } from 'react-i18next';

import { compareText } from '@/utils/text';

import { useMembers } from './use-members';

type MemberNames = {
  /** Also for writing whose author was deleted or never named. */
  nameOf: (memberId: string | null) => string;
  namesOf: (memberIds: string[]) => string;
};

export function useMemberNames(): MemberNames {
  const { t } = useTranslation();
  const { data, byId } = useMembers();
  const nameOf: MemberNames['nameOf'] = (memberId) => {
    if (memberId && !data) return '';
    return byId.get(memberId ?? '')?.label ?? t('members.nobody');
  };
  return { nameOf, namesOf: (memberIds) => memberIds.map(nameOf).sort(compareText).join(', ') };
}
