const { withMainActivity } = require('expo/config-plugins');

const GUARD = `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
`;

// Reopened from Recents, Android hands an app its first intent again, which would repeat a share or a quick action.
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(GUARD)) {
      mod.modResults.contents = contents.replace(/override fun onCreate\(.*\{\n/, (opening) => opening + GUARD);
    }
    return mod;
  });
