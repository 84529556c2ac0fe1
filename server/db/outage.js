const NETWORK = /^E(CONN(REFUSED|RESET)|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH|NOENT)$/;
const SQLITE = /^SQLITE_(BUSY|FULL|IOERR|READONLY|CANTOPEN)/;
// Its classes for a lost or refused connection, a deadlock, a lack of resources and a shutdown.
const POSTGRES = /^(08|40|53|55|57)...$/;
// pg gives these no code.
const PG_MESSAGES = /^(Connection terminated|timeout exceeded|Query read timeout)|not queryable$/;

/** Whether the database is away, busy or full, so that the same request may work later. @param {any} error */
export const isOutage = (error) =>
  [NETWORK, SQLITE, POSTGRES].some((codes) => codes.test(error?.code)) ||
  PG_MESSAGES.test(error?.message);
