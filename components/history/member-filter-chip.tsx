import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/members/member-picker';
import { Chip } from '@/components/ui/controls/chip';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { ListedMember } from '@/services/members/member-list.service';

type Props = { member: ListedMember | undefined; onChange: (memberId: string | null) => void };

export function MemberFilterChip({ member, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const [label, everyone] = [t('history.show'), t('history.everyone')];
  const value = member?.label ?? everyone;
  return (
    <Chip
      label={value}
      spokenLabel={t('common.labelAndValue', { label, value })}
      selected={member !== undefined}
      trailingIcon="chevron-down"
      onPress={() =>
        open(
          <MemberPicker
            title={label}
            noneLabel={everyone}
            value={member?.id ?? null}
            onPick={onChange}
          />,
        )
      }
    />
  );
}
