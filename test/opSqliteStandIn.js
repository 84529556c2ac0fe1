import Sqlite from 'better-sqlite3';

// op-sqlite binds a whole number as an integer only below 2³¹.
const bound = (value) =>
  Number.isInteger(value) && Math.abs(value) < 2 ** 31 ? BigInt(value) : value;

/** op-sqlite's `DB`, as its source describes it, over real SQLite. */
export function opSqliteStandIn(path, { readOnly = false } = {}) {
  const sqlite = new Sqlite(path, { readonly: readOnly });
  sqlite.pragma('foreign_keys = OFF');
  return {
    close: () => sqlite.close(),
    async execute(sql, params = []) {
      const statement = sqlite.prepare(sql);
      if (statement.reader) return { rows: statement.all(params.map(bound)) };
      return { rows: [], rowsAffected: statement.run(params.map(bound)).changes };
    },
  };
}
