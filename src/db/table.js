import { chunksOf } from '../utils/collections';

const MOST_PARAMETERS = 30000;

/** The plain reads and writes of one table. `where` matches columns exactly; `json` and `flags` name typed columns. */
export function defineTable(name, { json = [], flags = [] } = {}) {
  function encode(column, value) {
    if (value === undefined || value === null) return null;
    if (json.includes(column)) return JSON.stringify(value);
    return flags.includes(column) ? Number(value) : value;
  }

  function decode(row) {
    if (!row) return null;
    for (const column of json) if (typeof row[column] === 'string') row[column] = JSON.parse(row[column]);
    for (const column of flags) if (column in row) row[column] = Boolean(row[column]);
    return row;
  }

  const paramsOf = (values) => Object.entries(values).map(([column, value]) => encode(column, value));
  const listOf = (values, operator, separator) =>
    Object.keys(values)
      .map((column) => `${column} ${operator} ?`)
      .join(separator);
  const matching = (where) => `WHERE ${listOf(where, 'IS', ' AND ') || '1'}`;

  return {
    decode,
    find: async (sql, where) => decode(await sql.get(`SELECT * FROM ${name} ${matching(where)}`, paramsOf(where))),
    async list(sql, where = {}, order = 'rowid') {
      return (await sql.all(`SELECT * FROM ${name} ${matching(where)} ORDER BY ${order}`, paramsOf(where))).map(decode);
    },
    /** All rows must have the same columns. `onConflict` is ABORT, IGNORE or REPLACE. */
    async insert(tx, rows, onConflict = 'ABORT') {
      if (!rows.length) return;
      const columns = Object.keys(rows[0]);
      const tuple = `(${columns.map(() => '?')})`;
      for (const chunk of chunksOf(rows, Math.floor(MOST_PARAMETERS / columns.length))) {
        await tx.run(
          `INSERT OR ${onConflict} INTO ${name} (${columns}) VALUES ${chunk.map(() => tuple)}`,
          chunk.flatMap((row) => columns.map((column) => encode(column, row[column]))),
        );
      }
    },
    update: (tx, where, values) =>
      tx.run(`UPDATE ${name} SET ${listOf(values, '=', ', ')} ${matching(where)}`, [
        ...paramsOf(values),
        ...paramsOf(where),
      ]),
    remove: (tx, where) => tx.run(`DELETE FROM ${name} ${matching(where)}`, paramsOf(where)),
  };
}
