import { openSqliteFile } from './sqliteFile';

export default async function openSqlite() {
  const handle = await openSqliteFile();
  // The log's limit is counted in pages; this keeps it to the usual 4 MB.
  await handle.execAsync('PRAGMA journal_mode = WAL; PRAGMA wal_autocheckpoint = 128');
  return handle;
}
