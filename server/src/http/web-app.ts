import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Context } from '../context';
import type { App } from './types';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The app's own pages are `/` and everything under `/app`, so that none collides with the API. */
export async function registerWebApp(app: App, { config }: Context): Promise<void> {
  if (!existsSync(join(config.WEB_DIR, 'index.html'))) return;
  await app.register(fastifyStatic, { root: config.WEB_DIR, serve: false, cacheControl: false });
  const options = { config: { public: true, quiet: true }, schema: { hide: true } };

  for (const path of ['/', '/app', '/app/*']) {
    app.get(path, options, (_request, reply) => reply.header('cache-control', 'no-cache').sendFile('index.html'));
  }
  app.get<{ Params: { '*': string } }>('/*', options, ({ params: { '*': path } }, reply) =>
    reply
      .header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(path),
  );
}
