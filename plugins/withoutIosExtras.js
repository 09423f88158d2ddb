const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const APP_GROUPS = 'com.apple.security.application-groups';

// Takes back what libraries declare for every app: expo-task-manager's "fetch" background mode (uploads use
// "processing" alone), expo-widgets' Live Activities, and the second mention of the one App Group.
module.exports = (config) => {
  const tidied = withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
  return withEntitlementsPlist(tidied, (mod) => {
    mod.modResults[APP_GROUPS] = [...new Set(mod.modResults[APP_GROUPS])];
    return mod;
  });
};
