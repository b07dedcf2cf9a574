import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/ui/layout/section-title';
import { Sideways } from '@/components/ui/layout/sideways';
import { Stack } from '@/components/ui/layout/stack';
import type { ListedMember } from '@/services/members/member-list.service';

import { MemberTile } from './member-tile';
import { shortenNames } from './short-names';

export function RecentRow({ members }: { members: ListedMember[] }): ReactElement {
  const { t } = useTranslation();
  const shortNames = shortenNames(members);
  return (
    <Stack gap="sm">
      <SectionTitle title={t('front.recent')} />
      <Sideways>
        {members.map((member, index) => (
          <MemberTile
            key={member.id}
            member={member}
            shape="recent"
            shortName={shortNames[index]}
          />
        ))}
      </Sideways>
    </Stack>
  );
}
