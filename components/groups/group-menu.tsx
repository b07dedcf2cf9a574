import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MergeSheet } from '@/components/members/merge-sheet';
import { useConfirmDelete } from '@/components/together/use-confirm-delete';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Row } from '@/components/ui/controls/row';
import { MenuSheet } from '@/components/ui/overlays/menu-sheet';
import { useData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { mergeGroups } from '@/services/members/group-merge.service';
import { deleteGroup, listGroups } from '@/services/members/group.service';
import { attempt, run } from '@/store/run-service';
import type { ScreenProps } from '@/types/navigation';
import { pathLabel, type PlacedGroup } from '@/utils/group-tree';

import { GroupMark } from './group-mark';
import { GroupPicker } from './group-picker';
import { useGroupSize } from './use-group-size';

function MergeSide({ groupId }: { groupId: string }): ReactElement | null {
  const sizeOf = useGroupSize();
  const group = useData(listGroups).data?.find(({ id }) => id === groupId);
  if (!group) return null;
  return (
    <Row
      label={pathLabel(group.path)}
      detail={sizeOf(group.memberIds)}
      leading={<GroupMark group={group} />}
    />
  );
}

export function GroupMenu({ group }: { group: PlacedGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Group'>['navigation']>();
  const open = useOpenOverlay();
  const confirmDelete = useConfirmDelete();

  const askToMerge = (otherId: string): void =>
    open(
      <MergeSheet
        title={t('groups.merge.title')}
        message={t('groups.merge.message')}
        fromId={group.id}
        intoId={otherId}
        row={(id) => <MergeSide groupId={id} />}
        merge={(fromId, intoId) => attempt(mergeGroups, [[fromId, intoId]])}
        onMerged={(groupId) => navigation.setParams({ groupId })}
      />,
    );
  const pickOther = (): void =>
    open(
      <GroupPicker
        title={t('groups.merge.pick')}
        include={({ id }) => id !== group.id}
        onPick={(id) => id && askToMerge(id)}
      />,
    );
  const askToDelete = (): Promise<void> =>
    confirmDelete({
      title: t('groups.deleteTitle'),
      message: t('groups.deleteMessage'),
      remove: () => run(deleteGroup, group.id),
      onDeleted: navigation.goBack,
    });

  const menu = (
    <MenuSheet
      title={group.name}
      items={[
        { icon: 'git-merge-outline', label: t('groups.merge.action'), onPress: pickOther },
        { icon: 'trash-outline', label: t('groups.delete'), danger: true, onPress: askToDelete },
      ]}
    />
  );
  return (
    <IconButton icon="ellipsis-horizontal" label={t('members.menu')} onPress={() => open(menu)} />
  );
}
