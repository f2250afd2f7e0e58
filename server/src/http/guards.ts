import { MINUTE_MS } from '@detention/core';
import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import helmet from 'helmet';
import type { Context } from '../context';
import { tooManyRequests } from './errors';
import type { App } from './types';

/** The browser app runs SQLite as wasm in a worker, shows picked photos from blobs, and frames the invoice. */
export function addSafeHeaders(app: App, context: Context): void {
  const ownContent = ["'self'", 'blob:', 'data:'];
  // The same server can be opened as 127.0.0.1 while its proof links say localhost.
  const proofOrigin = context.config.PUBLIC_URL ? new URL(context.config.PUBLIC_URL).origin : 'http://localhost:*';
  // Fastify's plugin for helmet would work these out again for every request.
  const setHeaders = helmet({
    strictTransportSecurity: proofOrigin.startsWith('https:') && { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ownContent,
        imgSrc: [...ownContent, proofOrigin],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}

/** The account where there is one, because a mobile carrier puts many drivers behind one address. */
export const clientKey = (request: FastifyRequest): string =>
  request.routeOptions.config.public ? request.ip : request.caller.userId;

export async function addRateLimits(app: App, { config }: Context): Promise<void> {
  await app.register(rateLimit, {
    max: config.ACCOUNT_RATE_LIMIT,
    timeWindow: MINUTE_MS,
    keyGenerator: clientKey,
    errorResponseBuilder: () => tooManyRequests('Too many requests. Try again in a minute.'),
  });
}

/** The route options of a public call that hashes a password or sends mail. */
export function costlyPublicRoute({ config }: Context): { public: true; rateLimit: { max: number } } {
  return { public: true, rateLimit: { max: config.AUTH_RATE_LIMIT } };
}
