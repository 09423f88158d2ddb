import * as QuickActions from 'expo-quick-actions';
import { Platform, Settings } from 'react-native';

import { LINKS } from '../constants/links';

// An action's id is its link. On Android, plugins/withAndroidIntents.js opens it as one, and nothing here hears of it.
const ACTIONS = [
  { id: LINKS.newPost, title: 'New post', iosIcon: 'compose' },
  { id: LINKS.newNote, title: 'New note', iosIcon: 'symbol:note.text' },
  { id: LINKS.search, title: 'Search', iosIcon: 'search' },
];

// At a cold start iOS delivers the action before any JavaScript listens; plugins/withLaunchQuickAction.js notes it here.
const NOTED_ACTION = 'launchQuickAction';

export const offerQuickActions = () =>
  QuickActions.setItems(
    ACTIONS.map(({ id, title, iosIcon }) => ({ id, title, icon: Platform.select({ ios: iosIcon }) })),
  );

/** The link of the quick action that started the app on iOS, once. */
export function takeLaunchLink() {
  if (Platform.OS !== 'ios') return null;
  const link = Settings.get(NOTED_ACTION);
  Settings.set({ [NOTED_ACTION]: '' });
  return link || null;
}

export function watchQuickActions(openLink) {
  const subscription = QuickActions.addListener(({ id }) => {
    takeLaunchLink();
    openLink(id);
  });
  return () => subscription.remove();
}
