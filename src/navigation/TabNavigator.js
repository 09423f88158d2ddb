import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import useAccount from '../hooks/useAccount';
import TimelineScreen from '../screens/timeline/TimelineScreen';
import screenLayout from './screenLayout';
import TabBar from './TabBar';
import useSpareEditor from './useSpareEditor';

const Tab = createBottomTabNavigator();

const tabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  const { isStaff } = useAccount();
  useSpareEditor();
  return (
    <Tab.Navigator tabBar={tabBar} screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Stats" getComponent={() => require('../screens/stats/StatsScreen').default} />
      {isStaff && <Tab.Screen name="Social" getComponent={() => require('../screens/social/SocialScreen').default} />}
      <Tab.Screen name="Manage" getComponent={() => require('../screens/manage/ManageScreen').default} />
      <Tab.Screen name="Settings" getComponent={() => require('../screens/settings/SettingsScreen').default} />
    </Tab.Navigator>
  );
}
