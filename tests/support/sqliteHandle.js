import Database from 'better-sqlite3';

// better-sqlite3 binds every number as a float, where a phone binds whole numbers as integers.
const bindable = (params) => params.map((value) => (Number.isSafeInteger(value) ? BigInt(value) : value));

/** The part of expo-sqlite's API that src/db uses, over real SQLite. Pass `connection` again to "relaunch". */
export function sqliteHandle(connection = new Database(':memory:')) {
  const statements = new Map();
  const prepared = (sql) => statements.get(sql) ?? statements.set(sql, connection.prepare(sql)).get(sql);
  return {
    connection,
    execAsync: async (sql) => void connection.exec(sql),
    runAsync: async (sql, params) => prepared(sql).run(bindable(params)),
    getAllAsync: async (sql, params) => prepared(sql).all(bindable(params)),
    getFirstAsync: async (sql, params) => prepared(sql).get(bindable(params)) ?? null,
  };
}
