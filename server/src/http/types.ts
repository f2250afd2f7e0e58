import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { UserRow } from '../account/tables';

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route needs an access token unless it sets this. */
    public?: boolean;
  }
  interface FastifyRequest {
    /** The signed-in account as the request began. Absent on public routes. */
    user: UserRow;
  }
}
