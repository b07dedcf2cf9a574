import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import type { IconName } from '@/components/ui/display/icon';
import { IconTile } from '@/components/ui/display/icon-tile';
import { Card } from '@/components/ui/layout/card';
import { Divider } from '@/components/ui/layout/divider';
import { Stack } from '@/components/ui/layout/stack';
import { useLayout } from '@/hooks/use-layout';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { moveSafetyItem } from '@/services/care/safety-plan.service';
import { announce } from '@/services/device/screen-reader';
import { run } from '@/store/run-service';
import type { SafetyItem, SafetySectionKey } from '@/types/safety-plan';

import { SafetyItemRow } from './safety-item-row';
import { SafetyItemSheet } from './safety-item-sheet';

const ICONS: Record<SafetySectionKey, IconName> = {
  warningSigns: 'partly-sunny-outline',
  copingSteps: 'footsteps-outline',
  peopleAndPlaces: 'people-outline',
  reasons: 'heart-outline',
  safeEnvironment: 'home-outline',
};

type Props = { section: SafetySectionKey; items: SafetyItem[] };

export function SafetySection({ section, items }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { isCramped } = useLayout();
  const title = t(`safetyPlan.${section}.title`);
  const prompt = t(`safetyPlan.${section}.prompt`);
  const [wantsOrder, setWantsOrder] = useState(false);
  const isOrdering = wantsOrder && items.length > 1;
  const orderLabel = t(isOrdering ? 'common.done' : 'safetyPlan.reorder');

  async function move(item: SafetyItem, step: -1 | 1): Promise<void> {
    const count = items.length;
    const place = Math.min(count, Math.max(1, items.indexOf(item) + 1 + step));
    const { ok } = await run(moveSafetyItem, section, item, step);
    if (ok) announce(t('safetyPlan.place', { place, total: count }));
  }

  return (
    <Card>
      <Stack row>
        {!isCramped && <IconTile name={ICONS[section]} />}
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
      </Stack>
      {items.length === 0 && <AppText tone="muted">{prompt}</AppText>}
      {items.length > 0 && (
        <View>
          {items.map((item, index) => (
            <View key={`${item.text}\n${item.phone}`}>
              {index > 0 && <Divider />}
              <SafetyItemRow
                item={item}
                onEdit={() => open(<SafetyItemSheet section={section} item={item} />)}
                onMove={isOrdering ? (step) => move(item, step) : undefined}
              />
            </View>
          ))}
        </View>
      )}
      <Stack wrap gap="sm">
        <Button
          small
          variant="secondary"
          icon="add"
          label={t('common.add')}
          spokenLabel={t('safetyPlan.addTo', { section: title })}
          onPress={() => open(<SafetyItemSheet section={section} />)}
        />
        {items.length > 1 && (
          <Button
            small
            variant="quiet"
            icon={isOrdering ? 'checkmark' : 'swap-vertical'}
            label={orderLabel}
            spokenLabel={t('common.labelAndValue', { label: orderLabel, value: title })}
            onPress={() => setWantsOrder(!isOrdering)}
          />
        )}
      </Stack>
    </Card>
  );
}
