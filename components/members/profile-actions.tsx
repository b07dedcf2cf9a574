import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import {
  countFrontEntries,
  deleteMember,
  mergeMembers,
} from '@/services/members/member-removal.service';
import { setArchived } from '@/services/members/member.service';
import { run } from '@/store/run-service';
import type { Member } from '@/types/model';

import { MemberPicker } from './member-picker';

export function ProfileActions({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenOverlay();
  const { choose, confirm } = useDialog();
  const { byId } = useMembers();
  const [isBusy, setIsBusy] = useState(false);
  const name = byId.get(member.id)?.label ?? member.name;

  async function leaveAfter(removal: Promise<{ ok: boolean }>): Promise<void> {
    setIsBusy(true);
    const { ok } = await removal;
    setIsBusy(false);
    if (ok && navigation.isFocused()) navigation.goBack();
  }

  async function mergeInto(intoId: string | null): Promise<void> {
    const into = byId.get(intoId ?? '');
    if (!into) return;
    const names = { from: name, into: into.label };
    const question = {
      title: t('members.merge.title', names),
      message: t('members.merge.message', names),
    };
    if (await confirm({ ...question, confirmLabel: t('members.merge.confirm') })) {
      await leaveAfter(run(mergeMembers, member.id, into.id));
    }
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
    if (answer === 'archive') await run(setArchived, member.id, true);
    if (answer === 'delete') await leaveAfter(run(deleteMember, member.id));
  }

  return (
    <Section>
      <Row
        icon="archive-outline"
        label={t(member.archived ? 'members.archive.restore' : 'members.archive.action')}
        detail={member.archived ? null : t('members.archive.detail')}
        disabled={isBusy}
        onPress={() => run(setArchived, member.id, !member.archived)}
      />
      <Row
        icon="git-merge-outline"
        label={t('members.merge.action')}
        detail={t('members.merge.detail')}
        disabled={isBusy}
        onPress={() =>
          open(
            <MemberPicker
              title={t('members.merge.pick')}
              include={({ id }) => id !== member.id}
              onPick={mergeInto}
            />,
          )
        }
      />
      <Row
        danger
        icon="trash-outline"
        label={t('members.delete.action')}
        disabled={isBusy}
        onPress={askToDelete}
      />
    </Section>
  );
}
