import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { requireSignIn } from './auth/authenticate';
import { registerAuthRoutes } from './auth/routes';
import { loadAuthSecret } from './auth/secret';
import { createTokens } from './auth/tokens';
import { registerBillingRoutes } from './billing/routes';
import { registerClaimRoutes } from './claims/routes';
import type { Context } from './context';
import { registerDirectoryRoutes } from './directory/routes';
import { answerFailure } from './http/error-handler';
import type { App } from './http/types';
import { registerInvoiceRoutes } from './invoices/routes';
import { registerLegalRoutes } from './legal/routes';
import { registerScoreRoutes } from './scores/routes';

const AREAS = [
  registerClaimRoutes,
  registerInvoiceRoutes,
  registerBillingRoutes,
  registerLegalRoutes,
  registerDirectoryRoutes,
  registerScoreRoutes,
];

export async function buildApp(context: Context): Promise<App> {
  const app: App = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    trustProxy: context.config.TRUST_PROXY,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(answerFailure);
  const tokens = await createTokens(await loadAuthSecret(context.config), context.clock);
  requireSignIn(app, context, tokens);
  registerAuthRoutes(app, context, tokens);
  for (const registerRoutes of AREAS) void app.register(async (scope: App) => registerRoutes(scope, context));
  return app;
}
