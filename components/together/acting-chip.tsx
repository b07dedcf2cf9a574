import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { type MemberChoices, MemberPicker } from '@/components/members/member-picker';
import { Chip } from '@/components/ui/controls/chip';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';

type Props = MemberChoices & {
  /** "Posting as", before the name. */
  label: string;
  /** Where there is no room for the label. Screen readers still get it. */
  nameOnly?: boolean;
  memberId: string | null;
  onChange: (memberId: string | null) => void;
};

/** Shows who is posting, reading or voting, and lets that be someone else. */
export function ActingChip({
  label,
  nameOnly,
  memberId,
  onChange,
  ...choices
}: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const member = useMembers().byId.get(memberId ?? '');
  const value = member?.label ?? choices.noneLabel ?? t('members.choose');
  const inFull = t('common.labelAndValue', { label, value });
  return (
    <Chip
      label={nameOnly ? value : inFull}
      spokenLabel={inFull}
      leading={<MemberAvatar member={member} size={24} />}
      trailingIcon="chevron-down"
      onPress={() =>
        open(<MemberPicker {...choices} title={label} value={memberId} onPick={onChange} />)
      }
    />
  );
}
