import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { TextSheet } from '@/components/together/text-sheet';
import { Button } from '@/components/ui/controls/button';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon, type IconName } from '@/components/ui/display/icon';
import { IconTile } from '@/components/ui/display/icon-tile';
import { Card } from '@/components/ui/layout/card';
import { Divider } from '@/components/ui/layout/divider';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useOpenOverlay } from '@/hooks/use-overlay';
import {
  addSafetyItem,
  deleteSafetyItem,
  editSafetyItem,
  type SafetyItem,
} from '@/services/care/safety-plan.service';
import { run } from '@/store/run-service';
import type { SafetySectionKey } from '@/types/safety-plan';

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
