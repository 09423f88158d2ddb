import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { runNode } from './project.mjs';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const ANDROID_PERMISSIONS = {
  INTERNET: 'the site',
  ACCESS_NETWORK_STATE: 'noticing that the network is back',
  RECEIVE_BOOT_COMPLETED: 'keeping the background task after a restart',
  VIBRATE: 'haptics',
};
const IOS_PERMISSIONS = ['NSPhotoLibraryUsageDescription', 'NSLocalNetworkUsageDescription'];

const nameOf = (element) => element.$['android:name'].split('.').at(-1);

function sourceOf(project, fileName) {
  const inFolder = (folder) =>
    readdirSync(path.join(project, folder), { recursive: true }).map((file) => path.join(project, folder, file));
  const found = ['android', 'ios'].flatMap(inFolder).find((file) => path.basename(file) === fileName);
  return found ? readFileSync(found, 'utf8') : '';
}

function autolinking(project, command, platform) {
  const options = { cwd: project, stdio: ['ignore', 'pipe', 'inherit'] };
  return JSON.parse(runNode('node_modules/expo/bin/autolinking', [command, '--platform', platform, '--json'], options));
}

const linksBackgroundTime = (project, platform) =>
  JSON.stringify(autolinking(project, 'resolve', platform)).includes('BackgroundTimeModule');

// Gradle merges each library's manifest into the app's, so their requests count too.
function libraryManifests(project) {
  const linked = (command) => autolinking(project, command, 'android');
  const folders = [
    ...linked('resolve').modules.flatMap((module) => module.projects.map((each) => each.sourceDir)),
    ...Object.values(linked('react-native-config').dependencies).map((each) => each.platforms.android?.sourceDir),
  ];
  return folders
    .filter(Boolean)
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file));
}

export async function checkAndroidProject(project, check) {
  const read = async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
  const app = await read(path.join(project, 'android/app/src/main/AndroidManifest.xml'));
  const libraries = await Promise.all(libraryManifests(project).map(read));

  const requests = [app, ...libraries].flatMap((manifest) => manifest['uses-permission'] ?? []);
  const blocked = requests.filter((request) => request.$['tools:node'] === 'remove').map(nameOf);
  const granted = [...new Set(requests.map(nameOf))].filter((name) => !blocked.includes(name));
  const unused = granted.filter((name) => !(name in ANDROID_PERMISSIONS));
  check(`android: no unused permission (${granted.join(', ')})`, unused.length === 0, unused.join(', '));

  const [application] = app.application;
  check('android: backup is off', application.$['android:allowBackup'] === 'false');
  check('android: plain http is refused', application.$['android:usesCleartextTraffic'] !== 'true');

  const filters = application.activity.flatMap((activity) => activity['intent-filter'] ?? []);
  const handles = (action, attribute, value) =>
    filters.some(
      (filter) =>
        filter.action?.map(nameOf).includes(action) &&
        filter.data?.some((data) => data.$[`android:${attribute}`] === value),
    );
  check('android: takes shared text and links', handles('SEND', 'mimeType', 'text/*'));
  check(
    'android: takes one shared image or several',
    ['SEND', 'SEND_MULTIPLE'].every((action) => handles(action, 'mimeType', 'image/*')),
  );
  check('android: opens blogeditor:// links', handles('VIEW', 'scheme', 'blogeditor'));
  check('android: has the widget', (application.receiver ?? []).map(nameOf).includes('BlogWidget'));
  check(
    'android: links the background task',
    libraryManifests(project).some((file) => file.includes('expo-background-task')),
  );
  check('android: links the module that finishes sending off screen', linksBackgroundTime(project, 'android'));
  check(
    'android: a share is not repeated from Recents',
    sourceOf(project, 'MainActivity.kt').includes('LAUNCHED_FROM_HISTORY'),
  );
  check(
    'android: keeps a share that arrives while the app is being restored',
    sourceOf(project, 'MainActivity.kt').includes('ExpoShareIntentSingleton.intent = next'),
  );
  check(
    'android: opens a quick action as a link, at a first start and a later one',
    sourceOf(project, 'MainActivity.kt').match(/\breadable\(intent\)/g)?.length === 2,
  );
}

export function checkIosProject(project, check) {
  const ios = path.join(project, 'ios');
  const plists = readdirSync(ios, { recursive: true })
    .filter((file) => file.endsWith('Info.plist'))
    .map((file) => plist.parse(readFileSync(path.join(ios, file), 'utf8')));
  const app = plists.find((each) => each.CFBundleURLTypes);
  const share = plists.find((each) => each.NSExtension?.NSExtensionPointIdentifier === 'com.apple.share-services');

  const asked = Object.keys(app).filter((key) => key.endsWith('UsageDescription'));
  const unused = asked.filter((key) => !IOS_PERMISSIONS.includes(key));
  check(`ios: no unused permission (${asked.join(', ')})`, unused.length === 0, unused.join(', '));
  check('ios: the Home Screen label is Blog Editor', app.CFBundleDisplayName === 'Blog Editor');
  check('ios: plain http to the internet is refused', !app.NSAppTransportSecurity?.NSAllowsArbitraryLoads);
  check(
    'ios: opens blogeditor:// links',
    app.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('blogeditor')),
  );
  check(
    'ios: the background task is declared, and is the only background mode',
    String(app.UIBackgroundModes) === 'processing' &&
      app.BGTaskSchedulerPermittedIdentifiers?.includes('com.expo.modules.backgroundtask.processing'),
    String(app.UIBackgroundModes),
  );

  check('ios: links the module that finishes sending off screen', linksBackgroundTime(project, 'apple'));

  const hasWidgetTarget = plists.some(
    (each) => each.NSExtension?.NSExtensionPointIdentifier === 'com.apple.widgetkit-extension',
  );
  check('ios: has the widget', hasWidgetTarget && sourceOf(project, 'BlogWidget.swift').includes('struct BlogWidget'));
  check(
    'ios: keeps the quick action of a cold start',
    sourceOf(project, 'AppDelegate.swift').includes('launchQuickAction'),
  );

  const extension = sourceOf(project, 'ShareViewController.swift');
  check(
    'ios: the share extension waits for each item in turn',
    extension.includes('await Task.detached') && !/^ +Task(\.detached \{| \{ @MainActor)/m.test(extension),
  );
  const groups = plist.parse(sourceOf(project, 'BlogEditor.entitlements'))['com.apple.security.application-groups'];
  check(
    'ios: the app, its widget and its share extension meet in one App Group',
    [app.AppGroupIdentifier, app.ExpoWidgetsAppGroupIdentifier].every((group) => String(groups) === group),
    String(groups),
  );
  check(
    "ios: the local network is asked for in the app's own words",
    app.NSLocalNetworkUsageDescription.startsWith('Blog Editor'),
  );

  check('ios: the bundle is built without line tables', sourceOf(project, '.xcode.env').includes('SOURCEMAP_FILE'));

  const rule = share?.NSExtension.NSExtensionAttributes.NSExtensionActivationRule ?? {};
  check(
    'ios: takes shared text, a link, or up to 10 images',
    rule.NSExtensionActivationSupportsText &&
      rule.NSExtensionActivationSupportsWebURLWithMaxCount === 1 &&
      rule.NSExtensionActivationSupportsImageWithMaxCount === 10,
  );
}
