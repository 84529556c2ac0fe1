/** @import { SyncRequest } from './protocol.js' */
import { responseSchema } from './protocol.js';
import { ServerError } from './serverError.js';

/**
 * @typedef {Pick<import('../db/journal.js').Journal, 'prepareSync' | 'applySync'>} SyncedJournal
 * @typedef {(request: SyncRequest) => Promise<unknown>} Send
 */

/**
 * Sends a page and takes one in. A kill or a failure at any point only means doing it again.
 * @param {SyncedJournal} journal
 * @param {Send} send
 */
export async function syncOnce(journal, send) {
  const request = await journal.prepareSync();
  if (!request) throw new ServerError('signedOut', 'This journal has no account.');
  const { data: response } = responseSchema.safeParse(await send(request));
  if (!response || ('results' in response && response.results.length !== request.records.length))
    throw new ServerError('busy', 'The server’s answer could not be understood.');
  return journal.applySync(request, response);
}
