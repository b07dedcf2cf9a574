import type { ReactElement } from 'react';

import { MemberAvatar } from '@/components/members/member-avatar';
import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { useLayout } from '@/hooks/use-layout';
import { useMemberNames } from '@/hooks/use-member-names';
import { useMembers } from '@/hooks/use-members';

type Props = { memberId: string | null; detail: string };

/** Who wrote something, with a smaller line under their name. */
export function Byline({ memberId, detail }: Props): ReactElement {
  const { nameOf } = useMemberNames();
  const { isCramped } = useLayout();
  const member = useMembers().byId.get(memberId ?? '');
  return (
    <Stack row>
      {!isCramped && <MemberAvatar member={member} size={36} />}
      <Stack grow gap="none">
        <AppText variant="strong">{nameOf(memberId)}</AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </Stack>
    </Stack>
  );
}
