/** @import { Driver } from '../database.js' */
import memoize from 'lodash/memoize.js';

/**
 * For tests and benchmarks.
 * @param {import('better-sqlite3').Database} sqlite
 * @returns {Driver}
 */
export function betterSqliteDriver(sqlite) {
  const cached = memoize((/** @type {string} */ sql) => sqlite.prepare(sql));
  return {
    run: async (statements) =>
      statements.map(([sql, params = []]) => {
        // Some pragmas take effect when they are prepared.
        const statement = sql.startsWith('PRAGMA') ? sqlite.prepare(sql) : cached(sql);
        // better-sqlite3 would bind every number as REAL.
        const values = params.map((value) =>
          Number.isInteger(value) ? BigInt(Number(value)) : value,
        );
        if (statement.reader) return statement.all(values);
        statement.run(values);
        return [];
      }),
  };
}
