import { SITE_SETUP } from '../commands/manage/siteSetup';
import useSiteList from './useSiteList';

/** `{ canMail, canSell }` as last heard from the site, or undefined. A null `accountId` asks nothing. */
export default function useSiteSetup(accountId) {
  return useSiteList(SITE_SETUP, { accountId }).items[0];
}
