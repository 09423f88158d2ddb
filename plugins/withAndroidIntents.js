const { withMainActivity } = require('expo/config-plugins');
const insertAfter = require('./insertAfter');

const IMPORTS = `import android.content.Intent
import android.net.Uri
import expo.modules.quickactions.ExpoQuickActionsModule
import expo.modules.shareintent.ExpoShareIntentSingleton
`;

const MEMBERS = `  private var hasResumed = false

  private fun readable(received: Intent): Intent {
    // expo-quick-actions reports one launch per process, which can outlive its task. An action's id is its link.
    val quickAction = ExpoQuickActionsModule.convertShortcutIntent(received)
    if (quickAction != null) return Intent(received).setAction(Intent.ACTION_VIEW).setData(Uri.parse(quickAction.id))

    if (received.action != Intent.ACTION_SEND || received.type?.startsWith("text/") != true) return received
    // expo-share-intent reads only unstyled text/plain, and many apps give a page's title as the subject.
    val text: String? = received.getCharSequenceExtra(Intent.EXTRA_TEXT)?.toString()
    val title: String? =
      (received.getCharSequenceExtra(Intent.EXTRA_TITLE) ?: received.getCharSequenceExtra(Intent.EXTRA_SUBJECT))?.toString()
    return Intent(received).setType("text/plain").putExtra(Intent.EXTRA_TEXT, text).putExtra(Intent.EXTRA_TITLE, title)
  }

  override fun onResume() {
    super.onResume()
    hasResumed = true
  }

  override fun onNewIntent(intent: Intent) {
    val next = readable(intent)
    // An app that Android ended but kept in Recents gets this before JavaScript listens, so it becomes the first intent.
    if (!hasResumed) {
      setIntent(next)
      if (next.type != null) ExpoShareIntentSingleton.intent = next
    }
    super.onNewIntent(next)
  }

`;

const ON_CREATE = `    // Reopened from Recents, an app is handed its first intent again, which would repeat a share or a quick action.
    val isReplayed = savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    intent = if (isReplayed) Intent(Intent.ACTION_MAIN) else readable(intent)
`;

// Makes each share, quick action and widget tap reach JavaScript once, in whatever state it finds the app.
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    let source = insertAfter(mod.modResults.contents, /^import android\.os\.Bundle\n/m, IMPORTS);
    source = insertAfter(source, /class MainActivity\b.*\{\n/, MEMBERS);
    mod.modResults.contents = insertAfter(source, /override fun onCreate\(.*\{\n/, ON_CREATE);
    return mod;
  });
