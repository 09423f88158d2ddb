import { UserError } from '../../utils/errors';
import accounts from './v1/accounts';
import demo from './v1/demo';
import manage from './v1/manage';
import posts from './v1/posts';
import shares from './v1/shares';
import social from './v1/social';
import timeline from './v1/timeline';

// Migration N is entry N - 1. A released entry is never edited: add another.
const MIGRATIONS = [[accounts, posts, timeline, manage, social, shares, demo].join('\n')];

export async function migrate(handle, migrations = MIGRATIONS) {
  await handle.execAsync('PRAGMA foreign_keys = ON');
  const { user_version: current } = await handle.getFirstAsync('PRAGMA user_version', []);
  if (current > migrations.length) {
    throw new UserError('Your posts were saved by a newer version of this app. Update the app to open them.');
  }
  for (let version = current + 1; version <= migrations.length; version += 1) {
    try {
      await handle.execAsync(`BEGIN; ${migrations[version - 1]} PRAGMA user_version = ${version}; COMMIT;`);
    } catch (error) {
      await handle.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }
}
