import { useTranslation } from 'react-i18next';

import { useMembers } from '@/hooks/use-members';

/** "3 members". Custom fronts can be in a group, but don't count. */
export function useGroupSize(): (memberIds: string[]) => string {
  const { t } = useTranslation();
  const { byId } = useMembers();
  return (memberIds) =>
    t('members.count', { count: memberIds.filter((id) => !byId.get(id)?.isCustomFront).length });
}
