import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { UserRow } from '../db/tables/users';

export interface Caller {
  userId: string;
  sessionId: string;
}

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route needs an access token unless it sets this. */
    public?: boolean;
    /** The route looks the session up in its own first query, to save a round trip, and gets no `user`. */
    checksSessionItself?: boolean;
    /** Logged at debug level only. */
    quiet?: boolean;
    /** Describes, for OpenAPI, a form that the route reads by itself. */
    formSchema?: z.ZodType;
  }
  interface FastifyRequest {
    /** Whom the access token names. Absent on public routes. */
    caller: Caller;
    /** The signed-in account as the request began. Absent on public routes. */
    user: UserRow;
    /** On record routes, the fields that the client really sent, before the schema filled in defaults. */
    sentFields: string[];
  }
}
