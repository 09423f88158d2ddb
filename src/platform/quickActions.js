import * as QuickActions from 'expo-quick-actions';
import { Platform, Settings } from 'react-native';

import { LINKS } from '../constants/links';

const ACTIONS = [
  { id: 'newPost', title: 'New post', iosIcon: 'compose' },
  { id: 'newNote', title: 'New note', iosIcon: 'symbol:note.text' },
  { id: 'search', title: 'Search', iosIcon: 'search' },
];

// At a cold start iOS delivers the action before any JavaScript listens; plugins/withLaunchQuickAction.js notes it here.
const NOTED_ACTION = 'launchQuickAction';

let isLaunchActionTaken = false;

function takeNotedAction() {
  if (Platform.OS !== 'ios') return null;
  const id = Settings.get(NOTED_ACTION);
  Settings.set({ [NOTED_ACTION]: '' });
  return id;
}

const linkOf = (actionId) => (ACTIONS.some(({ id }) => id === actionId) ? LINKS[actionId] : null);

export const offerQuickActions = () =>
  QuickActions.setItems(
    ACTIONS.map(({ id, title, iosIcon }) => ({ id, title, icon: Platform.select({ ios: iosIcon }) })),
  );

/** The link of the quick action that started the app, once. */
export function takeLaunchLink() {
  if (isLaunchActionTaken) return null;
  isLaunchActionTaken = true;
  return linkOf(takeNotedAction() || QuickActions.initial?.id);
}

export function watchQuickActions(openLink) {
  const subscription = QuickActions.addListener(({ id }) => {
    takeNotedAction();
    if (linkOf(id)) openLink(linkOf(id));
  });
  return () => subscription.remove();
}
