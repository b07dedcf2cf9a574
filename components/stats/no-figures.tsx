import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/display/empty-state';
import type { StatsFilter } from '@/types/stats';

type Props = { filter: StatsFilter; onChange: (changes: Partial<StatsFilter>) => void };

/** Offers to look wider, one step at a time, and at the widest to start tracking. */
export function NoFigures({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  let message = t('stats.empty.range');
  let action = { label: t('stats.empty.showAll'), onPress: () => onChange({ range: 'all' }) };
  if (filter.range === 'all' && (filter.groupId || filter.withoutCustomFronts)) {
    const onPress = (): void => onChange({ groupId: null, withoutCustomFronts: false });
    action = { label: t('stats.empty.showEveryone'), onPress };
  } else if (filter.range === 'all') {
    message = t('stats.empty.ever');
    action = {
      label: t('stats.empty.goHome'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
    };
  }
  return <EmptyState icon="pie-chart-outline" message={message} action={action} />;
}
