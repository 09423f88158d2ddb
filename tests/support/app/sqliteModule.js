import Database from 'better-sqlite3';

// The native half of expo-sqlite, on real SQLite. The library's own JavaScript runs above it.
// Databases live in memory, by path, and outlast a close as a file would.

export const databases = new Map();

// better-sqlite3's errors belong to whichever test file loaded it first, and in any other are not an Error.
function attempt(work) {
  try {
    return work();
  } catch (error) {
    throw Object.assign(new Error(error.message), { code: 'ERR_INTERNAL_SQLITE_ERROR' });
  }
}

class NativeDatabase {
  constructor(path) {
    if (path === ':memory:' || !databases.has(path)) {
      const created = new Database(':memory:');
      // better-sqlite3 turns these on; a phone's SQLite does not.
      created.pragma('foreign_keys = OFF');
      databases.set(path, created);
    }
    this.connection = databases.get(path);
  }

  async initAsync() {}

  async closeAsync() {
    this.connection = null;
  }

  async isInTransactionAsync() {
    return this.connection.inTransaction;
  }

  async execAsync(source) {
    attempt(() => this.connection.exec(source));
  }

  async prepareAsync(statement, source) {
    statement.prepared = attempt(() => this.connection.prepare(source));
  }
}

// better-sqlite3 binds every number as a float, and wants names without their $, : or @.
const bindable = (value) => (Number.isSafeInteger(value) ? BigInt(value) : value);

function bindings(values, positional) {
  if (positional) return Object.values(values).map(bindable);
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name.slice(1), bindable(value)]));
}

class NativeStatement {
  rows = [];

  async runAsync({ connection }, primitives, blobs, positional) {
    const values = bindings({ ...primitives, ...blobs }, positional);
    if (this.prepared.reader) this.rows = attempt(() => this.prepared.raw().all(values));
    else attempt(() => this.prepared.run(values));
    const counts = connection.prepare('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId').get();
    return { ...counts, firstRowValues: this.rows.shift() ?? [] };
  }

  async stepAsync() {
    return this.rows.shift() ?? null;
  }

  async getAllAsync() {
    return this.rows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map((column) => column.name) : [];
  }

  async resetAsync() {
    this.rows = [];
  }

  async finalizeAsync() {
    this.prepared = null;
  }
}

export const sqliteModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/documents/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
  deleteDatabaseAsync: async (path) => void databases.delete(path),
};
