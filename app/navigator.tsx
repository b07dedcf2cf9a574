import type { ComponentType, ReactElement } from 'react';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayHost } from '@/components/ui/overlays/overlay-host';
import { useTheme } from '@/hooks/use-theme';
import type { ScreensOf, StackRoutes } from '@/types/navigation';

import type { FirstMove } from './first-launch/first-launch';
import { OpenedFileWatcher } from './import/opened-file-watcher';
import { CARE_SCREENS } from './routes/care';
import { HISTORY_SCREENS } from './routes/history';
import { MEMBERS_SCREENS } from './routes/members';
import { SETTINGS_SCREENS } from './routes/settings';
import { TOGETHER_SCREENS } from './routes/together';
import { TRANSFER_SCREENS } from './routes/transfer';
import { STACK_OPTIONS } from './stack-options';
import { TabsNavigator } from './tabs/tabs-navigator';

const Routes = createNativeStackNavigator<StackRoutes>();
const SCREENS = {
  ...HISTORY_SCREENS,
  ...MEMBERS_SCREENS,
  ...TOGETHER_SCREENS,
  ...CARE_SCREENS,
  ...SETTINGS_SCREENS,
  ...TRANSFER_SCREENS,
} satisfies ScreensOf<Omit<StackRoutes, 'Tabs'>>;
// Each topic's list has checked its screens against their routes.
const SCREEN_LIST = Object.entries(SCREENS) as [keyof StackRoutes, () => ComponentType][];
// A browser tab's title, which its history keeps, says nothing about what is open.
const FIXED_TITLE = { enabled: false };

/** No address leads to a screen, and a file from "Open with" waits unread until Porch is unlocked. */
export function Navigator({ firstMove }: { firstMove: FirstMove }): ReactElement {
  const { isDark } = useTheme();
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={FIXED_TITLE}
      initialState={firstMove ? { index: 1, routes: [{ name: 'Tabs' }, firstMove] } : undefined}
    >
      <OverlayHost>
        <Routes.Navigator screenOptions={STACK_OPTIONS}>
          <Routes.Screen name="Tabs" component={TabsNavigator} />
          {SCREEN_LIST.map(([name, getScreen]) => (
            <Routes.Screen key={name} name={name} getComponent={getScreen} />
          ))}
        </Routes.Navigator>
        <OpenedFileWatcher />
      </OverlayHost>
    </NavigationContainer>
  );
}
