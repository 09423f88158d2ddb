import { Linking } from 'react-native';

import { takeLaunchLink, watchQuickActions } from './quickActions';
import { isShareLink } from './share';

// Everything that opens the app at a screen, as links, in the form that React Navigation takes.
export default {
  getInitialURL: async () => takeLaunchLink() ?? Linking.getInitialURL(),
  filter: (url) => !isShareLink(url),
  subscribe(openLink) {
    const links = Linking.addEventListener('url', ({ url }) => openLink(url));
    const stopWatchingActions = watchQuickActions(openLink);
    return () => {
      links.remove();
      stopWatchingActions();
    };
  },
};
