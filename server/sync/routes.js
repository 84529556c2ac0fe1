/** @type {import('fastify').FastifyPluginAsync<{db: import('../db/tables.js').Db, now: () => number}>} */
export const syncRoutes = async () => {};
