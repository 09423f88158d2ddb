import Database from 'better-sqlite3';

// better-sqlite3 binds every number as a float, where a phone binds whole numbers as integers.
const bindable = (params) => params.map((value) => (Number.isSafeInteger(value) ? BigInt(value) : value));

// Its errors belong to whichever test file loaded it first, and in any other are not an Error.
const call = (work) => async (sql, params) => {
  try {
    return work(sql, params);
  } catch (error) {
    throw new Error(error.message);
  }
};

/** The part of expo-sqlite's API that src/db uses, over real SQLite. Pass `connection` again to "relaunch". */
export function sqliteHandle(connection = new Database(':memory:')) {
  const statements = new Map();
  const prepared = (sql) => statements.get(sql) ?? statements.set(sql, connection.prepare(sql)).get(sql);
  return {
    connection,
    execAsync: call((sql) => void connection.exec(sql)),
    runAsync: call((sql, params) => prepared(sql).run(bindable(params))),
    getAllAsync: call((sql, params) => prepared(sql).all(bindable(params))),
    getFirstAsync: call((sql, params) => prepared(sql).get(bindable(params)) ?? null),
  };
}
