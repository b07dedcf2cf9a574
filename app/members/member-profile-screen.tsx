import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileActions } from '@/components/members/profile-actions';
import { ProfileCard } from '@/components/members/profile-card';
import { ProfileDetails } from '@/components/members/profile-details';
import { MemberFrontSummary } from '@/components/stats/member-front-summary';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Row } from '@/components/ui/controls/row';
import { Notice } from '@/components/ui/display/notice';
import { Loaded } from '@/components/ui/screens/loaded';
import { Screen } from '@/components/ui/screens/screen';
import { useData } from '@/hooks/use-data';
import { getMemberProfile } from '@/services/members/member.service';
import type { ScreenProps } from '@/types/navigation';

export function MemberProfileScreen({
  route,
  navigation,
}: ScreenProps<'MemberProfile'>): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const profile = useData(getMemberProfile, memberId);
  return (
    <Screen
      title={t('members.profile')}
      actions={
        profile.data && (
          <IconButton
            icon="create-outline"
            label={t('members.editProfile')}
            onPress={() => navigation.navigate('MemberEditor', { memberId })}
          />
        )
      }
    >
      <Loaded query={profile}>
        {(member) =>
          member ? (
            <>
              <ProfileCard member={member} />
              <ProfileDetails member={member} />
              <MemberFrontSummary memberId={memberId}>
                <Row
                  icon="time-outline"
                  label={t('members.history')}
                  onPress={() => navigation.navigate('MemberHistory', { memberId })}
                />
              </MemberFrontSummary>
              <ProfileActions member={member} />
            </>
          ) : (
            <Notice message={t('common.errors.notFound')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
