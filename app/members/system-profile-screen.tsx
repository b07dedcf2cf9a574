import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/markdown';
import { ProfileCard } from '@/components/members/profile-card';
import { systemFace } from '@/components/members/system-row';
import { IconButton } from '@/components/ui/controls/icon-button';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Card } from '@/components/ui/layout/card';
import { Loaded } from '@/components/ui/screens/loaded';
import { Screen } from '@/components/ui/screens/screen';
import { useData } from '@/hooks/use-data';
import { getSystemProfile } from '@/services/members/system-profile.service';
import type { ScreenProps } from '@/types/navigation';

export function SystemProfileScreen({ navigation }: ScreenProps<'SystemProfile'>): ReactElement {
  const { t } = useTranslation();
  const query = useData(getSystemProfile);
  const isEmpty = !Object.values(query.data ?? {}).some(Boolean);
  const edit = {
    label: t('systemProfile.edit'),
    onPress: () => navigation.navigate('SystemEditor'),
  };
  return (
    <Screen
      title={t('systemProfile.title')}
      actions={!isEmpty && <IconButton icon="create-outline" {...edit} />}
    >
      <Loaded query={query}>
        {(profile) =>
          isEmpty ? (
            <EmptyState icon="people-outline" message={t('systemProfile.empty')} action={edit} />
          ) : (
            <>
              <ProfileCard face={systemFace(profile)} />
              {profile.description ? (
                <Card>
                  <Markdown unfolded text={profile.description} />
                </Card>
              ) : null}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
