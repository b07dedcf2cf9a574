import type { ReactElement } from 'react';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/navigation/tab-bar';
import { Coverable } from '@/components/ui/overlays/coverable';
import { useScreenActive } from '@/hooks/use-screen-active';
import type { TabRoutes } from '@/types/navigation';

import { HistoryScreen } from './history-screen';
import { HomeScreen } from './home-screen';
import { MembersScreen } from './members-screen';
import { MoreScreen } from './more-screen';
import { TogetherScreen } from './together-screen';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabsNavigator(): ReactElement {
  return (
    <Coverable covered={!useScreenActive()}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Members" getComponent={() => MembersScreen} />
        <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
        <Tabs.Screen name="Together" getComponent={() => TogetherScreen} />
        <Tabs.Screen name="More" getComponent={() => MoreScreen} />
      </Tabs.Navigator>
    </Coverable>
  );
}
