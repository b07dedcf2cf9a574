import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupTree } from '@/components/groups/group-tree';
import { IconButton } from '@/components/ui/controls/icon-button';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import type { ScreenProps } from '@/types/navigation';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation();
  const create = (): void => navigation.navigate('GroupEditor');
  return (
    <ScreenFrame
      title={t('groups.title')}
      actions={<IconButton icon="add" label={t('groups.new')} onPress={create} />}
    >
      <GroupTree onCreate={create} />
    </ScreenFrame>
  );
}
