import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileActions } from '@/components/members/profile-actions';
import { ProfileBadges } from '@/components/members/profile-badges';
import { ProfileCard } from '@/components/members/profile-card';
import { ProfileDetails } from '@/components/members/profile-details';
import { ProfileLinks } from '@/components/members/profile-links';
import { ProfileMenu } from '@/components/members/profile-menu';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Notice } from '@/components/ui/display/notice';
import { Loaded } from '@/components/ui/screens/loaded';
import { Screen } from '@/components/ui/screens/screen';
import { useData } from '@/hooks/use-data';
import { getMemberProfile } from '@/services/members/member.service';
import type { ScreenProps } from '@/types/navigation';
import { NOT_SURE_ID, shownName } from '@/utils/not-sure';

export function MemberProfileScreen({
  route,
  navigation,
}: ScreenProps<'MemberProfile'>): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const profile = useData(getMemberProfile, memberId);
  const isEditable = memberId !== NOT_SURE_ID;
  return (
    <Screen
      title={t('members.profile')}
      actions={
        profile.data &&
        isEditable && (
          <>
            <IconButton
              icon="create-outline"
              label={t('members.editProfile')}
              onPress={() => navigation.navigate('MemberEditor', { memberId })}
            />
            <ProfileMenu member={profile.data} />
          </>
        )
      }
    >
      <Loaded query={profile}>
        {(member) =>
          member ? (
            <>
              <ProfileCard
                face={{ ...member, name: shownName(member.id, member.name) }}
                subtitle={[member.photoUri && member.emoji, member.pronouns]
                  .filter(Boolean)
                  .join(' ')}
              >
                {isEditable && <ProfileActions member={member} />}
                <ProfileBadges member={member} />
              </ProfileCard>
              <ProfileDetails member={member} />
              <ProfileLinks member={member} />
            </>
          ) : (
            <Notice message={t('common.errors.notFound')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
