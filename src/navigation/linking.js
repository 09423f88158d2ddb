import { LINK_PREFIX } from '../constants/links';
import incomingLinks from '../platform/incomingLinks';

const linking = {
  ...incomingLinks,
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        path: '',
        screens: { Timeline: '', Stats: 'stats', Social: 'social', Manage: 'manage', Settings: 'settings' },
      },
      Editor: 'write/:localId?',
      Outbox: 'outbox',
      Conflict: 'conflict/:localId',
      History: 'history/:localId',
      Comments: 'comments',
      SocialThread: 'thread',
      SocialPeople: 'people',
      ResourceList: 'manage/:kind',
      ResourceForm: 'manage/:kind/edit',
      Connect: 'connect',
      Upgrade: 'upgrade',
      Setup: 'setup',
    },
  },
};

export default linking;
