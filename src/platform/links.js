import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';

import { UserError } from '../utils/errors';

/** Addresses come from sites, so only web pages are ever opened. */
export async function openWebPage(url) {
  if (!/^https?:\/\//i.test(url)) throw new UserError('That is not the address of a web page.');
  await openURL(url);
}

export const copyText = setStringAsync;

export const openSystemSettings = openSettings;
