import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AskScreen } from '~/ask';
import { BriefsScreen } from '~/briefs';
import type { TabParamList } from '~/navigation';
import { useBriefNotifications } from '~/notifications';
import { HomeScreen } from '~/portfolio';
import { useProfileSync } from '~/profile';
import { useServices } from '~/services';
import { useOnSessionEnd } from '~/session';
import { SettingsScreen } from '~/settings';

import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

/** Stays mounted for the whole session, so it also runs the session's background hooks. */
export function TabNavigator() {
  const { files } = useServices();
  useProfileSync();
  useBriefNotifications();
  useOnSessionEnd(() => files.deleteCopies());

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Briefs" component={BriefsScreen} />
      <Tab.Screen name="Ask" component={AskScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
