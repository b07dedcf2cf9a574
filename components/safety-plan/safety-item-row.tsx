import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon } from '@/components/ui/display/icon';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { SafetyItem } from '@/types/safety-plan';

type Props = {
  item: SafetyItem;
  onEdit: () => void;
  /** Given while the section is being put in order: the row then has arrows instead. */
  onMove?: (step: -1 | 1) => void;
};

export function SafetyItemRow({ item: { text, phone }, onEdit, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const words = (
    <Stack grow gap="none">
      <AppText>{text}</AppText>
      {phone ? (
        <AppText variant="caption" tone="muted">
          {phone}
        </AppText>
      ) : null}
    </Stack>
  );

  if (!onMove) {
    const label = t('safetyPlan.editItem', { text: [text, phone].filter(Boolean).join(', ') });
    return (
      <Touchable label={label} onPress={onEdit} style={styles.row}>
        {words}
        {!isCramped && <Icon name="create-outline" size={18} tone="muted" />}
      </Touchable>
    );
  }
  // At either end the arrow stays on, since a screen reader loses its place on one that goes off.
  return (
    <View style={[styles.row, styles.moving]}>
      {words}
      <IconButton
        variant="plain"
        icon="arrow-up"
        label={t('safetyPlan.moveUp', { text })}
        onPress={() => onMove(-1)}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        label={t('safetyPlan.moveDown', { text })}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  moving: { paddingVertical: 0, gap: 0 },
});
