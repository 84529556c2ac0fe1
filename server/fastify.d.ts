import 'fastify';

declare module 'fastify' {
  /** Set by `requireSession`, so only on routes that need a sign-in. */
  interface FastifyRequest {
    accountId: string;
    sessionId: string;
  }
}
