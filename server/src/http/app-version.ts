import type { Context } from '../context';
import { ApiError } from './errors';
import type { App } from './types';

const UPDATE_REQUIRED = {
  code: 'update_required',
  message: 'This server needs a newer version of the app. Update it.',
};

/** A caller that names no version is a program that follows the API's docs, and is served. */
export function refuseOldApps(app: App, { config }: Context): void {
  const oldest = config.MIN_APP_VERSION;
  if (!oldest) return;
  const { compare } = new Intl.Collator('en', { numeric: true });
  app.addHook('onRequest', ({ headers: { 'app-version': version } }, _reply, done) =>
    done(version && compare(String(version), oldest) < 0 ? new ApiError(426, UPDATE_REQUIRED) : undefined),
  );
}
