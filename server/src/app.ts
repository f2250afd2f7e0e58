import { registerDeletionPage } from './account/deletion-page';
import { registerAccountRoutes } from './account/routes';
import { registerSignInRoutes } from './account/sign-in-routes';
import { registerProofRoutes } from './attachments/proof';
import { registerAttachmentRoutes } from './attachments/routes';
import { requireSignIn } from './auth/authenticate';
import { registerPasswordResetRoutes } from './auth/password-reset';
import { registerAuthRoutes } from './auth/routes';
import { loadAuthSecret } from './auth/secret';
import { createTokens, type Tokens } from './auth/tokens';
import { registerBillingRoutes } from './billing/routes';
import { registerClaimRoutes } from './claims/routes';
import type { Context } from './context';
import { registerDirectoryRoutes } from './directory/routes';
import { createHttpApp } from './http/create';
import { registerHealthRoutes } from './http/health';
import type { App } from './http/types';
import { registerWebApp } from './http/web-app';
import { registerInvoiceRoutes } from './invoices/routes';
import { registerLegalRoutes } from './legal/routes';
import { registerRecordRoutes } from './records/routes';
import { registerScoreRoutes } from './scores/routes';
import { registerSyncRoutes } from './sync/routes';

/** Each area gets a scope of its own, so that its parsers and hooks reach no other. */
const AREAS: ((app: App, context: Context, tokens: Tokens) => void | Promise<void>)[] = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerPasswordResetRoutes,
  registerAccountRoutes,
  registerSignInRoutes,
  registerDeletionPage,
  registerRecordRoutes,
  registerAttachmentRoutes,
  registerProofRoutes,
  registerSyncRoutes,
  registerClaimRoutes,
  registerInvoiceRoutes,
  registerBillingRoutes,
  registerLegalRoutes,
  registerDirectoryRoutes,
  registerScoreRoutes,
  registerWebApp,
];

export async function buildApp(context: Context): Promise<App> {
  const app = await createHttpApp(context);
  const tokens = createTokens(await loadAuthSecret(context.config), context.clock);
  requireSignIn(app, context, tokens);
  for (const registerArea of AREAS) void app.register(async (scope: App) => registerArea(scope, context, tokens));
  return app;
}
