import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { MessagesScreen } from '@features/dm';
import { TeamUpScreen } from '@features/matchmaking';
import { QuestsScreen } from '@features/quest';
import { HomeScreen } from '@features/server';
import { ProfileScreen } from '@features/user';
import type { TabRoutes } from '@shared/navigation/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Messages" component={MessagesScreen} />
      <Tabs.Screen name="TeamUp" component={TeamUpScreen} />
      <Tabs.Screen name="Quests" component={QuestsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
