import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon } from '@/components/ui/display/icon';
import { CONTENT_WIDTH, RADIUS, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { TabRoutes } from '@/types/navigation';

const TABS = {
  Home: { label: 'navigation.home', icon: 'home' },
  Members: { label: 'navigation.members', icon: 'people' },
  History: { label: 'navigation.history', icon: 'time' },
  Together: { label: 'navigation.together', icon: 'chatbubbles' },
  More: { label: 'navigation.more', icon: 'grid' },
} as const;

/** Its height never changes, so the crisis button above it never moves. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, borderWidth } = useTheme();
  const { isCramped } = useLayout();
  const bar = {
    height: TAB_BAR_HEIGHT + insets.bottom,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: borderWidth,
  };

  return (
    <View style={bar}>
      <View role="tablist" aria-label={t('navigation.sections')} style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { label, icon } = TABS[name as keyof TabRoutes];
          const selected = index === state.index;
          return (
            <Touchable
              key={key}
              role="tab"
              label={t(label)}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                // Android gives a view that is first drawn on selection only the changed styles.
                collapsable={false}
                style={[styles.pill, selected && { backgroundColor: colors.inset }]}
              >
                <Icon
                  name={selected ? icon : `${icon}-outline`}
                  size={isCramped ? 28 : 22}
                  tone={selected ? 'accent' : 'muted'}
                />
              </View>
              {!isCramped && (
                <AppText
                  variant={selected ? 'label' : 'caption'}
                  size={11}
                  maxScale={1.1}
                  tone={selected ? 'accent' : 'muted'}
                  numberOfLines={1}
                >
                  {t(label)}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: { width: 54, paddingVertical: 4, borderRadius: RADIUS.pill, alignItems: 'center' },
});
