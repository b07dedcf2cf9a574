import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupMembers } from '@/components/groups/group-members';
import { GroupOverview } from '@/components/groups/group-overview';
import { useConfirmDelete } from '@/components/together/use-confirm-delete';
import { WithRecord } from '@/components/together/with-record';
import { IconButton } from '@/components/ui/controls/icon-button';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { deleteGroup, getGroup } from '@/services/members/group.service';
import { run } from '@/store/run-service';
import type { ScreenProps } from '@/types/navigation';
import { pathLabel } from '@/utils/group-tree';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>): ReactElement {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const { groupId } = route.params;
  const askToDelete = (): Promise<void> =>
    confirmDelete({
      title: t('groups.deleteTitle'),
      message: t('groups.deleteMessage'),
      remove: () => run(deleteGroup, groupId),
      onDeleted: navigation.goBack,
    });

  return (
    <WithRecord title={t('groups.one')} load={getGroup} id={groupId}>
      {(group) => (
        <ScreenFrame
          eyebrow={pathLabel(group.path.slice(0, -1)) || t('groups.one')}
          title={group.name}
          actions={
            <>
              <IconButton
                icon="create-outline"
                label={t('groups.edit')}
                onPress={() => navigation.navigate('GroupEditor', { groupId })}
              />
              <IconButton icon="trash-outline" label={t('groups.delete')} onPress={askToDelete} />
            </>
          }
        >
          <GroupMembers group={group} header={<GroupOverview group={group} />} />
        </ScreenFrame>
      )}
    </WithRecord>
  );
}
