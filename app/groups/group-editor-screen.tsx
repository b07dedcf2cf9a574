import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupForm } from '@/components/groups/group-form';
import { WithRecord } from '@/components/together/with-record';
import { getGroup } from '@/services/members/group.service';
import type { ScreenProps } from '@/types/navigation';

export function GroupEditorScreen({ route }: ScreenProps<'GroupEditor'>): ReactElement {
  const { t } = useTranslation();
  const { groupId, parentId } = route.params ?? {};
  if (!groupId) return <GroupForm group={null} parentId={parentId} />;
  return (
    <WithRecord title={t('groups.edit')} load={getGroup} id={groupId}>
      {(group) => <GroupForm group={group} />}
    </WithRecord>
  );
}
