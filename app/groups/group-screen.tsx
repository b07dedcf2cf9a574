import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupMembers } from '@/components/groups/group-members';
import { GroupMenu } from '@/components/groups/group-menu';
import { GroupOverview } from '@/components/groups/group-overview';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Notice } from '@/components/ui/display/notice';
import { Loaded } from '@/components/ui/screens/loaded';
import { Screen } from '@/components/ui/screens/screen';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useData } from '@/hooks/use-data';
import { listGroups } from '@/services/members/group.service';
import type { ScreenProps } from '@/types/navigation';
import { pathLabel } from '@/utils/group-tree';
import { withEmoji } from '@/utils/text';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const query = useData(listGroups);
  const group = query.data?.find(({ id }) => id === groupId);

  // Going back can lead to a group that was merged away from one of its subgroups' screens.
  if (!group) {
    return (
      <Screen title={t('groups.one')}>
        <Loaded query={query}>{() => <Notice message={t('common.errors.notFound')} />}</Loaded>
      </Screen>
    );
  }
  return (
    <ScreenFrame
      eyebrow={pathLabel(group.path.slice(0, -1)) || t('groups.one')}
      title={withEmoji(group)}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('groups.edit')}
            onPress={() => navigation.navigate('GroupEditor', { groupId })}
          />
          <GroupMenu group={group} />
        </>
      }
    >
      <GroupMembers group={group} header={<GroupOverview group={group} />} />
    </ScreenFrame>
  );
}
