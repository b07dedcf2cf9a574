import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type PickerOption,
  PickerSheet,
  type Picking,
} from '@/components/ui/overlays/picker-sheet';
import { useMembers } from '@/hooks/use-members';
import type { ListedMember } from '@/services/members/member-list.service';

import { MemberAvatar } from './member-avatar';

export type MemberChoices = {
  /** Adds a first row that picks null, such as "Everyone". */
  noneLabel?: string;
  /** Who is offered; by default everyone, with the archived last. */
  include?: (member: ListedMember) => boolean;
};

type Props = MemberChoices & { title: string } & Picking<string | null>;

/** A sheet that picks members by id. */
export function MemberPicker({ noneLabel, include, ...picker }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: members } = useMembers();
  if (!members) return null;

  const offered = include ? members.filter(include) : members;
  const options: PickerOption<string | null>[] = [
    ...offered.filter((member) => !member.archived),
    ...offered.filter((member) => member.archived),
  ].map((member) => ({
    value: member.id,
    label: member.name,
    detail: [member.pronouns, member.archived && t('members.archived')].filter(Boolean).join(' · '),
    leading: <MemberAvatar member={member} size={36} />,
  }));
  const none = noneLabel ? [{ value: null, label: noneLabel }] : [];
  return (
    <PickerSheet
      {...picker}
      options={[...none, ...options]}
      emptyMessage={t('members.nobodyToChoose')}
    />
  );
}
