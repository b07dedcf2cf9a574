import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupMembers } from '@/components/groups/group-members';
import { GroupMenu } from '@/components/groups/group-menu';
import { GroupOverview } from '@/components/groups/group-overview';
import { WithRecord } from '@/components/together/with-record';
import { IconButton } from '@/components/ui/controls/icon-button';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { getGroup } from '@/services/members/group.service';
import type { ScreenProps } from '@/types/navigation';
import { pathLabel } from '@/utils/group-tree';
import { withEmoji } from '@/utils/text';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;

  return (
    <WithRecord title={t('groups.one')} load={getGroup} id={groupId}>
      {(group) => (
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
      )}
    </WithRecord>
  );
}
