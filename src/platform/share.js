import { File } from 'expo-file-system';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { AppState, Linking, Platform } from 'react-native';

import { SCHEME } from '../constants/links';

/** The link with which the iOS share extension opens the app. It is not a route. */
export const isShareLink = (url) => Boolean(url?.includes('://dataUrl='));

// Android's file paths need a storage permission that the app does not ask for; its content addresses do not.
const withReadablePaths = (value) =>
  value?.files ? { ...value, files: value.files.map((file) => ({ ...file, path: file?.contentUri })) } : value;

function shareOf(value) {
  // The library's own `webUrl` is a guess that cuts addresses short, so the text is read whole by content/sharedText.js.
  const { text, meta, files } = parseShareIntent(withReadablePaths(value), {});
  return {
    text,
    title: meta?.title,
    files: (files ?? []).map(({ path, fileName, mimeType }) => ({ uri: path, name: fileName, mime: mimeType })),
  };
}

// The iOS extension copies each photo, location and all, into the app group's folder, which nothing else ever empties.
function removeExtensionCopies(files) {
  for (const { uri } of files.filter((file) => file.uri.includes('/Shared/AppGroup/'))) {
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  }
}

/**
 * Calls `store(share)` for each share from another app, at a cold or a warm start. Gives a function that stops.
 * The library's hook is not used: it forgets a share when the app leaves the foreground, stored or not.
 */
export function watchShares(store) {
  async function keep(share) {
    if (!(await store(share))) return;
    ShareIntentModule.clearShareIntent(getShareExtensionKey({ scheme: SCHEME }));
    if (Platform.OS === 'ios') removeExtensionCopies(share.files ?? []);
  }
  const keepUnreadable = () => keep({});
  async function fetchShare(url) {
    try {
      await ShareIntentModule.getShareIntent(url);
    } catch {
      // Android throws when the other app will not describe its file, and would again at every return to this one.
      await keepUnreadable();
    }
  }
  const onLink = (url) => isShareLink(url) && fetchShare(url);
  const subscriptions = [
    ShareIntentModule.addListener('onChange', ({ value }) => keep(shareOf(value))),
    ShareIntentModule.addListener('onError', keepUnreadable),
  ];
  if (Platform.OS === 'ios') {
    subscriptions.push(Linking.addEventListener('url', ({ url }) => onLink(url)));
    Linking.getInitialURL().then(onLink);
  } else {
    subscriptions.push(AppState.addEventListener('change', (state) => state === 'active' && fetchShare('')));
    fetchShare('');
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
