/** @param {import('../db/tables.js').Db} _db @param {number} _time */
export async function dropExpiredWords(_db, _time) {}
