import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Notice } from '@/components/ui/display/notice';
import { useData } from '@/hooks/use-data';
import { useFormat } from '@/hooks/use-format';
import {
  countFrontEntries,
  countOverlapsBetween,
  mergeMembers,
} from '@/services/members/member-removal.service';
import { getMemberProfile } from '@/services/members/member.service';
import { attempt } from '@/store/run-service';

import { MemberAvatar } from './member-avatar';
import { type MergePair, MergeSheet } from './merge-sheet';

function Side({ memberId }: { memberId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const member = useData(getMemberProfile, memberId).data;
  const count = useData(countFrontEntries, memberId).data ?? 0;
  if (!member) return null;
  const details = [
    member.pronouns,
    member.archived && t('members.archived'),
    member.isCustomFront && t('members.customFront'),
    t('members.merge.entries', { count }),
    t('members.added', { date: format.date(member.createdAt) }),
  ];
  return (
    <Row
      label={member.name}
      detail={details.filter(Boolean).join(' · ')}
      leading={<MemberAvatar member={member} size={44} />}
    />
  );
}

export function MemberMergeSheet(pair: MergePair): ReactElement {
  const { t } = useTranslation();
  const count = useData(countOverlapsBetween, [pair.fromId, pair.intoId]).data;
  return (
    <MergeSheet
      {...pair}
      title={t('members.merge.title')}
      message={t('members.merge.message')}
      row={(id) => <Side memberId={id} />}
      merge={(fromId, intoId) => attempt(mergeMembers, fromId, intoId)}
    >
      {count ? (
        <Notice icon="time-outline" message={t('members.merge.overlaps', { count })} />
      ) : null}
    </MergeSheet>
  );
}
