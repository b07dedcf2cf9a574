import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/ui/section-title';
import { Sideways } from '@/components/ui/sideways';
import { Stack } from '@/components/ui/stack';
import type { ListedMember } from '@/services/member-list.service';

import { MemberTile } from './member-tile';

export function RecentRow({ members }: { members: ListedMember[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <SectionTitle title={t('front.recent')} />
      <Sideways>
        {members.map((member) => (
          <MemberTile key={member.id} member={member} isRecent />
        ))}
      </Sideways>
    </Stack>
  );
}
