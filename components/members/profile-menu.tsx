import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { MenuSheet } from '@/components/ui/overlays/menu-sheet';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { countFrontEntries, deleteMember } from '@/services/members/member-removal.service';
import { changeWithUndo } from '@/store/member-actions';
import { run } from '@/store/run-service';
import type { Member } from '@/types/model';
import type { ScreenProps } from '@/types/navigation';
import { NOT_SURE_ID } from '@/utils/not-sure';

import { MemberMergeSheet } from './member-merge-sheet';
import { MemberPicker } from './member-picker';

/** Archive, merge and delete, out of the way of an everyday tap. */
export function ProfileMenu({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'MemberProfile'>['navigation']>();
  const open = useOpenOverlay();
  const { choose } = useDialog();
  const name = useMembers().byId.get(member.id)?.label ?? member.name;
  const [isDeleting, setIsDeleting] = useState(false);

  const setArchived = (to: boolean): void =>
    void changeWithUndo([member.id], { set: 'archived', to });

  function pickOther(): void {
    const onMerged = (memberId: string): void => navigation.setParams({ memberId });
    open(
      <MemberPicker
        title={t('members.merge.pick')}
        include={({ id }) => id !== member.id && id !== NOT_SURE_ID}
        onPick={(intoId) =>
          intoId &&
          open(<MemberMergeSheet fromId={member.id} intoId={intoId} onMerged={onMerged} />)
        }
      />,
    );
  }

  async function askToDelete(): Promise<void> {
    const entries = await run(countFrontEntries, member.id);
    if (!entries.ok) return;
    const history =
      entries.value > 0
        ? t('members.delete.history', { count: entries.value })
        : t('members.delete.noHistory');
    const archiving = member.archived
      ? []
      : [{ value: 'archive', label: t('members.archive.instead') }];
    const answer = await choose({
      title: t('members.delete.title', { name }),
      message: `${history} ${t('members.delete.leftBehind')} ${t('members.delete.message')}`,
      choices: [...archiving, { value: 'delete', label: t('common.delete'), variant: 'danger' }],
    });
    if (answer === 'archive') setArchived(true);
    if (answer !== 'delete') return;
    setIsDeleting(true);
    const { ok } = await run(deleteMember, member.id);
    setIsDeleting(false);
    if (ok && navigation.isFocused()) navigation.goBack();
  }

  const menu = (
    <MenuSheet
      title={name}
      items={[
        {
          icon: 'archive-outline',
          label: t(member.archived ? 'members.archive.restore' : 'members.archive.action'),
          detail: member.archived ? null : t('members.archive.detail'),
          onPress: () => setArchived(!member.archived),
        },
        {
          icon: 'git-merge-outline',
          label: t('members.merge.action'),
          detail: t('members.merge.detail'),
          onPress: pickOther,
        },
        {
          icon: 'trash-outline',
          label: t('members.delete.action'),
          danger: true,
          onPress: askToDelete,
        },
      ]}
    />
  );
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('members.menu')}
      disabled={isDeleting}
      onPress={() => open(menu)}
    />
  );
}
