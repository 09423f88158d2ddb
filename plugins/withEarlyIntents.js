const { withMainActivity } = require('expo/config-plugins');

const OVERRIDES = `  private var hasResumed = false

  override fun onResume() {
    super.onResume()
    hasResumed = true
  }

  override fun onNewIntent(intent: android.content.Intent) {
    if (!hasResumed) {
      setIntent(intent)
      if (intent.type != null) expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
      expo.modules.quickactions.QuickActionsSingleton.launchAction =
        expo.modules.quickactions.ExpoQuickActionsModule.convertShortcutIntent(intent)
    }
    super.onNewIntent(intent)
  }

`;

// When Android has ended the app but kept it in Recents, a share, quick action or widget tap arrives as a new intent
// before JavaScript listens, and is dropped. It is put where each library looks for the intent that started the app.
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(OVERRIDES)) {
      mod.modResults.contents = contents.replace(/class MainActivity\b.*\{\n/, (opening) => opening + OVERRIDES);
    }
    return mod;
  });
