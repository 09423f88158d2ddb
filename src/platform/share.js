import { File, Paths } from 'expo-file-system';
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

// The library copies each photo, location and all, and never deletes it: into the app group's folder on iOS, and on
// Android into the cache. There `filePath` may also be the other app's own file.
function libraryCopies(value, { files }) {
  if (Platform.OS === 'ios')
    return files.filter(({ uri }) => uri.includes('/Shared/AppGroup/')).map(({ uri }) => new File(uri));
  const cached = (value.files ?? []).filter((file) => `file://${file?.filePath}`.startsWith(Paths.cache.uri));
  return cached.map(({ filePath }) => new File(Paths.cache, filePath.split('/').at(-1)));
}

// Android reports that it could not make such a copy, and then delivers the share.
const isAboutCopy = (problem) => /absoluteFilePath/.test(problem);

/**
 * Calls `store(share)` for each share from another app, at a cold or a warm start. Gives a function that stops.
 * The library's hook is not used: it forgets a share when the app leaves the foreground, stored or not.
 */
export function watchShares(store) {
  async function keep(share, copies = []) {
    if (!(await store(share))) return;
    ShareIntentModule.clearShareIntent(getShareExtensionKey({ scheme: SCHEME }));
    for (const copy of copies) if (copy.exists) copy.delete();
  }
  function keepDelivered({ value }) {
    const share = shareOf(value);
    return keep(share, libraryCopies(value, share));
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
    ShareIntentModule.addListener('onChange', keepDelivered),
    ShareIntentModule.addListener('onError', ({ value }) => isAboutCopy(value) || keepUnreadable()),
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
