import { HOUR_MS, MINUTE_MS } from '@detention/core';
import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { refuseOldApps } from './app-version';
import { answerFailure, NO_SUCH_ROUTE } from './error-handler';
import { addRateLimits, addSafeHeaders } from './guards';
import { describeApi } from './openapi';
import type { App } from './types';
import { boundUnreadAnswers } from './unread-answers';

const MAX_JSON_BYTES = 64 * 1024;

/** Fastify with all that every route shares, and no route of the product yet. */
export async function createHttpApp(context: Context): Promise<App> {
  const app: App = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.config.TRUST_PROXY,
    bodyLimit: MAX_JSON_BYTES,
    // A request is cut when it stands still. One that moves has time for 10 MB at 12 kbit/s.
    connectionTimeout: 3 * MINUTE_MS,
    requestTimeout: 2 * HOUR_MS,
    // A request that arrives on an open connection during shutdown is served, and the connection then closed.
    return503OnClosing: false,
    frameworkErrors: answerFailure,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler((_request, reply) => reply.code(404).header('cache-control', 'no-store').send(NO_SUCH_ROUTE));
  allowEmptyJson(app);
  logRequests(app);

  addSafeHeaders(app, context);
  refuseOldApps(app, context);
  await addRateLimits(app, context);
  boundUnreadAnswers(app);
  await app.register(compress, {
    globalDecompression: false,
    // Brotli would save 2% of the app's script, and hold 12 MB for each of its readers.
    encodings: ['gzip'],
    customTypes: /^text\/|json/,
  });
  await describeApi(app);
  return app;
}

/** Many clients name JSON on every call, also on a DELETE with no body. */
function allowEmptyJson(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : void parseJson(request, text, done),
  );
}

/** Logs the route's pattern and not the address, which can hold a proof link's token or a search. */
function logRequests(app: App): void {
  app.addHook('onResponse', ({ log, method, routeOptions, caller }, { statusCode, elapsedTime }, done) => {
    const line = {
      method,
      route: routeOptions.url,
      status: statusCode,
      ms: Math.round(elapsedTime),
      userId: caller?.userId,
    };
    log[routeOptions.config.quiet ? 'debug' : 'info'](line, 'request');
    done();
  });
}

/** For routes whose answers are built field by field from the models, and are too busy to check again. */
export function skipAnswerChecks(app: App): void {
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
}
