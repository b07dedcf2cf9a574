import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetySection } from '@/components/safety-plan/safety-section';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Loaded } from '@/components/ui/screens/loaded';
import { Screen } from '@/components/ui/screens/screen';
import { useData } from '@/hooks/use-data';
import { getSafetySections } from '@/services/care/safety-plan.service';

/** The crisis screen also shows this, outside navigation, so it uses none. */
export function SafetyPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useData(getSafetySections);
  return (
    <Screen title={t('crisis.safetyPlan')}>
      <AppText tone="muted">{t('safetyPlan.intro')}</AppText>
      <Loaded query={query}>
        {(sections) =>
          sections.map(({ key, items }) => <SafetySection key={key} section={key} items={items} />)
        }
      </Loaded>
      <Notice message={t('safetyPlan.emergency')} />
    </Screen>
  );
}
