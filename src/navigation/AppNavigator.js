import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { Platform } from 'react-native';

import useAccount from '../hooks/useAccount';
import screenLayout from './screenLayout';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

// Loaded when first shown, so that launch pays only for the timeline.
const SCREENS = {
  Editor: () => require('../screens/editor/EditorScreen').default,
  Outbox: () => require('../screens/sync/OutboxScreen').default,
  Conflict: () => require('../screens/sync/ConflictScreen').default,
  History: () => require('../screens/history/HistoryScreen').default,
  Comments: () => require('../screens/comments/CommentsScreen').default,
  SocialThread: () => require('../screens/social/SocialThreadScreen').default,
  SocialPeople: () => require('../screens/social/SocialPeopleScreen').default,
  ResourceList: () => require('../screens/manage/ResourceListScreen').default,
  ResourceForm: () => require('../screens/manage/ResourceFormScreen').default,
  Connect: () => require('../screens/setup/SetupScreen').default,
  Upgrade: () => require('../screens/upgrade/UpgradeScreen').default,
};

// The stack takes the spare editor for a screen that is sliding in, and after a rotation would push the top one aside.
const withoutPushing = (props) =>
  TransitionPresets.DefaultTransition.cardStyleInterpolator({ ...props, next: undefined });

const SCREEN_OPTIONS = {
  headerShown: false,
  // A list under a detached screen loses its size on the web, and then mounts every row.
  detachPreviousScreen: false,
  cardStyle: { flex: 1 },
  cardStyleInterpolator: Platform.OS === 'web' ? undefined : withoutPushing,
};

export default function AppNavigator() {
  const { account } = useAccount();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={screenLayout}>
      {account ? (
        // A new key drops every screen of the account before, so that nothing of it can show under another.
        <Stack.Group navigationKey={account.id}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(SCREENS).map(([name, load]) => (
            <Stack.Screen key={name} name={name} getComponent={load} />
          ))}
        </Stack.Group>
      ) : (
        <Stack.Screen name="Setup" getComponent={SCREENS.Connect} />
      )}
    </Stack.Navigator>
  );
}
