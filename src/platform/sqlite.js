import { openDatabaseAsync } from 'expo-sqlite';

export default async function openSqlite() {
  const handle = await openDatabaseAsync('blog-editor.db');
  await handle.execAsync('PRAGMA journal_mode = WAL');
  return handle;
}
