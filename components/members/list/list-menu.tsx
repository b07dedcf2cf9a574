import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { MenuSheet } from '@/components/ui/overlays/menu-sheet';
import { useOpenOverlay } from '@/hooks/use-overlay';

export function ListMenu({ onSelect }: { onSelect: (() => void) | null }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const open = useOpenOverlay();
  const menu = (
    <MenuSheet
      title={t('members.menu')}
      items={[
        onSelect !== null && {
          icon: 'checkbox-outline',
          label: t('memberList.select.start'),
          detail: t('memberList.select.detail'),
          onPress: onSelect,
        },
        {
          icon: 'person-add-outline',
          label: t('memberList.several.title'),
          detail: t('memberList.several.detail'),
          onPress: () => navigate('AddSeveral'),
        },
        {
          icon: 'list-outline',
          label: t('members.field.customFields'),
          detail: t('profileFields.detail'),
          onPress: () => navigate('Fields'),
        },
        {
          icon: 'people-circle-outline',
          label: t('systemProfile.title'),
          detail: t('systemProfile.detail'),
          onPress: () => navigate('SystemProfile'),
        },
        {
          icon: 'git-merge-outline',
          label: t('overlaps.title'),
          detail: t('overlaps.detail'),
          onPress: () => navigate('Overlaps'),
        },
      ]}
    />
  );
  return (
    <IconButton icon="ellipsis-horizontal" label={t('members.menu')} onPress={() => open(menu)} />
  );
}
