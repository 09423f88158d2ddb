import { UserError } from '../utils/errors';
import { FILE_NAME, openSqliteFile } from './sqliteFile';

// Long enough for the page before a reload to let go.
const LOCK_WAIT = 3000;

/** Only one tab can have the database file open. The lock is held until the tab closes. */
const claimDatabase = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(FILE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT) }, () => new Promise(() => resolve()))
      .catch(() => reject(new UserError('The app is already open in another tab. Close that tab, then try again.')));
  });

export default async function openSqlite() {
  await claimDatabase();
  return openSqliteFile();
}
