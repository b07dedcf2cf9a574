import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon } from '@/components/ui/display/icon';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';

type Props = { isOpen: boolean; isEmpty: boolean; onToggle: () => void };

export function CustomFrontsHeading({ isOpen, isEmpty, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('members.filter.customFronts');
  return (
    <Stack gap="none">
      <Stack row gap="xs">
        <Touchable label={title} aria-expanded={isOpen} onPress={onToggle} style={styles.toggle}>
          <AppText variant="eyebrow" tone="muted">
            {title}
          </AppText>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
        </Touchable>
        {isOpen && (
          <IconButton
            variant="plain"
            icon="add-circle-outline"
            label={t('members.addCustomFront')}
            onPress={() => navigation.navigate('MemberEditor', { isCustomFront: true })}
          />
        )}
        <Stack grow />
      </Stack>
      {isOpen && isEmpty && (
        <AppText variant="caption" tone="muted" style={styles.about}>
          {t('members.empty.customFronts')}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexShrink: 1,
    paddingHorizontal: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  about: { paddingHorizontal: SPACE.xs },
});
