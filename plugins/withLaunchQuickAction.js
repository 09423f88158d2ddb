const { withAppDelegate } = require('expo/config-plugins');
const insertAfter = require('./insertAfter');

const OVERRIDE = `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    UserDefaults.standard.set(shortcutItem.type, forKey: "launchQuickAction")
    super.application(application, performActionFor: shortcutItem, completionHandler: completionHandler)
  }

`;

// With scenes, the action that launches the app arrives before JavaScript listens, and expo-quick-actions drops it.
// It is noted for src/platform/quickActions.js to pick up.
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertAfter(
      mod.modResults.contents,
      /class AppDelegate: ExpoAppDelegate.*\{\n/,
      OVERRIDE,
    );
    return mod;
  });
