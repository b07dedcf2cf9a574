import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupPicker } from '@/components/groups/group-picker';
import { Button } from '@/components/ui/controls/button';
import { MenuSheet } from '@/components/ui/overlays/menu-sheet';
import { useData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { BulkAction } from '@/services/members/bulk-change.service';
import { listGroups } from '@/services/members/group.service';
import { changeWithUndo } from '@/store/member-actions';
import type { MemberSummary } from '@/types/model';
import type { PlacedGroup } from '@/utils/group-tree';

type Props = { selected: MemberSummary[]; onDone: () => void };

/** Offers whatever would change at least one of the selected. */
export function BulkButton({ selected, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const tree = useData(listGroups).data ?? [];
  const ids = new Set(selected.map(({ id }) => id));
  const holdsAny = ({ memberIds }: PlacedGroup): boolean => memberIds.some((id) => ids.has(id));

  async function change(action: BulkAction): Promise<void> {
    if (await changeWithUndo([...ids], action)) onDone();
  }

  function pickGroup(to: boolean): void {
    open(
      <GroupPicker
        title={t(to ? 'memberList.action.addToGroup' : 'memberList.action.removeFromGroup')}
        include={to ? undefined : holdsAny}
        onPick={(groupId) => groupId && change({ set: 'group', groupId, to })}
      />,
    );
  }

  function openMenu(): void {
    open(
      <MenuSheet
        title={t('memberList.select.count', { count: ids.size })}
        items={[
          {
            icon: 'folder-outline',
            label: t('memberList.action.addToGroup'),
            onPress: () => pickGroup(true),
          },
          tree.some(holdsAny) && {
            icon: 'remove-circle-outline',
            label: t('memberList.action.removeFromGroup'),
            onPress: () => pickGroup(false),
          },
          selected.some(({ favorite }) => !favorite) && {
            icon: 'star',
            label: t('memberList.action.favorite'),
            onPress: () => change({ set: 'favorite', to: true }),
          },
          selected.some(({ favorite }) => favorite) && {
            icon: 'star-outline',
            label: t('memberList.action.unfavorite'),
            onPress: () => change({ set: 'favorite', to: false }),
          },
          selected.some(({ archived }) => !archived) && {
            icon: 'archive-outline',
            label: t('members.archive.action'),
            onPress: () => change({ set: 'archived', to: true }),
          },
          selected.some(({ archived }) => archived) && {
            icon: 'arrow-undo-outline',
            label: t('members.archive.restore'),
            onPress: () => change({ set: 'archived', to: false }),
          },
        ]}
      />,
    );
  }

  return (
    <Button
      small
      label={t('memberList.select.change')}
      disabled={ids.size === 0}
      onPress={openMenu}
    />
  );
}
