import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SystemRow } from '@/components/members/system-row';
import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { Screen } from '@/components/ui/screens/screen';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen eyebrow={t('common.appName')} title={t('navigation.more')}>
      <Section>
        <SystemRow />
      </Section>
      <Section title={t('navigation.forHardMoments')}>
        <Row
          icon="shield-checkmark-outline"
          label={t('crisis.safetyPlan')}
          onPress={() => navigate('SafetyPlan')}
        />
        <Row
          icon="leaf-outline"
          label={t('crisis.grounding')}
          onPress={() => navigate('Grounding')}
        />
      </Section>
      <Section title={t('navigation.thisApp')}>
        <Row
          icon="notifications-outline"
          label={t('reminders.title')}
          onPress={() => navigate('Reminders')}
        />
        <Row
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigate('Settings')}
        />
        <Row
          icon="information-circle-outline"
          label={t('settings.about.title')}
          onPress={() => navigate('About')}
        />
      </Section>
    </Screen>
  );
}
