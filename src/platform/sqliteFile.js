import { openDatabaseAsync } from 'expo-sqlite';

export const FILE_NAME = 'blog-editor.db';

/** A page this large holds several posts, so the first pull and a search take fewer reads and writes. */
export async function openSqliteFile() {
  const handle = await openDatabaseAsync(FILE_NAME);
  await handle.execAsync('PRAGMA page_size = 32768');
  return handle;
}
