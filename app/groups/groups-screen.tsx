import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/groups/group-row';
import { IconButton } from '@/components/ui/controls/icon-button';
import { EmptyState } from '@/components/ui/display/empty-state';
import { List } from '@/components/ui/screens/list';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useData } from '@/hooks/use-data';
import { listGroups } from '@/services/members/group.service';
import type { ScreenProps } from '@/types/navigation';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation();
  const query = useData(listGroups);
  const create = (): void => navigation.navigate('GroupEditor');
  return (
    <ScreenFrame
      title={t('groups.title')}
      actions={<IconButton icon="add" label={t('groups.new')} onPress={create} />}
    >
      <List
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <GroupRow
            group={item}
            onPress={() => navigation.navigate('Group', { groupId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="folder-open-outline"
            message={t('groups.empty')}
            action={{ label: t('groups.first'), onPress: create }}
          />
        }
      />
    </ScreenFrame>
  );
}
