import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/ui/overlay-host';
import { useTheme } from '@/hooks/use-theme';
import type { StackRoutes } from '@/types/navigation';

import type { FirstMove } from './first-launch/first-launch';
import { AboutScreen } from './settings/about-screen';
import { BackupsScreen } from './settings/backups-screen';
import { DeleteAllScreen } from './settings/delete-all-screen';
import { SettingsScreen } from './settings/settings-screen';
import { TabsNavigator } from './tabs/tabs-navigator';

const Routes = createNativeStackNavigator<StackRoutes>();
// A browser tab's title, which its history keeps, says nothing about what is open.
const FIXED_TITLE = { enabled: false };

/** There is no linking: no address leads into the app, so none leads past the lock. */
export function Navigator({ firstMove }: { firstMove: FirstMove }): ReactElement {
  const { isDark } = useTheme();
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={FIXED_TITLE}
      initialState={firstMove ? { index: 1, routes: [{ name: 'Tabs' }, firstMove] } : undefined}
    >
      <OverlayHost>
        <Routes.Navigator screenOptions={{ headerShown: false }}>
          <Routes.Screen name="Tabs" component={TabsNavigator} />

          <Routes.Screen name="Settings" component={SettingsScreen} />
          <Routes.Screen name="About" component={AboutScreen} />

          <Routes.Screen name="Backups" component={BackupsScreen} />
          <Routes.Screen name="DeleteAll" component={DeleteAllScreen} />
        </Routes.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
