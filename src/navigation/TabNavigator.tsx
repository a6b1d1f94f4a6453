import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FavouritesScreen } from '../features/favourites/screens/FavouritesScreen';
import { LiveScreen } from '../features/live/screens/LiveScreen';
import { PracticeScreen } from '../features/practice/screens/PracticeScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import type { TabParamList } from '../routes/types';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <TabBar
      activeTab={state.routes[state.index]?.name}
      onSelect={name => navigation.navigate(name)}
    />
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
