/** @import { Db } from '../db/tables.js' */
import { requestSchema } from '../../src/utils/sync/protocol.js';
import { pull, wasTold } from './pull.js';
import { push } from './push.js';

// Room for the longest note that the app keeps.
const BODY_LIMIT_BYTES = 8 * 1024 * 1024;

/** @type {import('fastify-type-provider-zod').FastifyPluginAsyncZod<{db: Db, now: () => number}>} */
export const syncRoutes = async (app, { db, now }) => {
  app.post(
    '/sync',
    { bodyLimit: BODY_LIMIT_BYTES, schema: { body: requestSchema } },
    async (request) => {
      const { accountId } = request;
      const { reader, seen, cursor, records } = request.body;
      const told = await wasTold(db, accountId, reader);
      // The device has been told of revisions that this server does not remember telling.
      if (Math.max(seen, cursor) > told) return { isRewound: true };
      const { results, written } = await push(db, accountId, records, now());
      return { results, ...(await pull(db, { accountId, reader, told, cursor, written }, now())) };
    },
  );
};
