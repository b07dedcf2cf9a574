import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/display/empty-state';

export function FirstMemberPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people-outline"
      message={t('front.welcome')}
      action={{
        label: t('members.createFirst'),
        onPress: () => navigation.navigate('MemberEditor'),
      }}
    >
      <Button
        variant="quiet"
        label={t('front.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
