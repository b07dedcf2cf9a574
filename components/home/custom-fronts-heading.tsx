import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Stack } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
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
