import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextSheet } from '@/components/together/text-sheet';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Stack } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { run } from '@/hooks/run-service';
import { useLayout } from '@/hooks/use-layout';
import { useOpenOverlay } from '@/hooks/use-overlay';
import {
  addSafetyItem,
  deleteSafetyItem,
  editSafetyItem,
  type SafetyItem,
} from '@/services/safety-plan.service';
import type { SafetySectionKey } from '@/types/model';

const ICONS: Record<SafetySectionKey, IconName> = {
  warningSigns: 'partly-sunny-outline',
  copingSteps: 'footsteps-outline',
  peopleAndPlaces: 'people-outline',
  reasons: 'heart-outline',
  safeEnvironment: 'home-outline',
};

type Props = { section: SafetySectionKey; items: string[] };

export function SafetySection({ section, items }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { isCramped } = useLayout();
  const title = t(`safetyPlan.${section}.title`);
  const prompt = t(`safetyPlan.${section}.prompt`);

  const add = (): void =>
    open(
      <TextSheet
        multiline
        title={title}
        label={prompt}
        draftKey={`safety-plan:${section}`}
        save={(text) => run(addSafetyItem, section, text)}
      />,
    );
  const edit = (item: SafetyItem): void =>
    open(
      <TextSheet
        multiline
        title={title}
        label={prompt}
        // By its text, since its place changes when an item above it is deleted.
        draftKey={`safety-plan:${section}:${item.text}`}
        stored={item.text}
        save={(text) => run(editSafetyItem, item, text)}
        deletion={{
          label: t('common.delete'),
          title: t('safetyPlan.deleteTitle'),
          remove: () => run(deleteSafetyItem, item),
        }}
      />,
    );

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
          {items.map((text, index) => (
            <View key={index}>
              {index > 0 && <Divider />}
              <Touchable
                label={t('safetyPlan.editItem', { text })}
                onPress={() => edit({ section, index, text })}
                style={styles.item}
              >
                <AppText>{text}</AppText>
                {!isCramped && <Icon name="create-outline" size={18} tone="muted" />}
              </Touchable>
            </View>
          ))}
        </View>
      )}
      <Stack row>
        <Button
          small
          variant="secondary"
          icon="add"
          label={t('common.add')}
          spokenLabel={t('safetyPlan.addTo', { section: title })}
          onPress={add}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
});
