import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { PALETTE } from '@/constants/palette';
import { useData } from '@/hooks/use-data';
import { getSystemProfile } from '@/services/members/system-profile.service';
import type { SystemProfile } from '@/types/model';

import { type Face, MemberAvatar } from './member-avatar';

export function systemFace({ name, photoUri }: Pick<SystemProfile, 'name' | 'photoUri'>): Face {
  return { name: name?.trim() ?? '', photoUri, color: PALETTE.violet };
}

/** The way to the system's own profile. */
export function SystemRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const profile = useData(getSystemProfile).data;
  return (
    <Row
      label={profile?.name ?? t('systemProfile.title')}
      detail={t(profile?.name ? 'systemProfile.title' : 'systemProfile.detail')}
      leading={<MemberAvatar member={profile && systemFace(profile)} size={44} />}
      onPress={() => navigate('SystemProfile')}
    />
  );
}
