const { withInfoPlist } = require('expo/config-plugins');

// expo-task-manager declares iOS's "fetch" background mode for every app. Uploads use "processing" alone.
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });
