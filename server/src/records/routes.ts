import type { Context } from '../context';
import { skipAnswerChecks } from '../http/create';
import type { App } from '../http/types';
import { registerBrokerRoutes } from './brokers';
import { registerFacilityRoutes } from './facilities';
import { registerRatingRoutes } from './ratings';
import { registerStampRoutes } from './stamps';
import { registerStopRoutes } from './stops';

export function registerRecordRoutes(app: App, context: Context): void {
  skipAnswerChecks(app);
  app.decorateRequest('sentFields');
  registerFacilityRoutes(app, context);
  registerBrokerRoutes(app, context);
  registerStopRoutes(app, context);
  registerStampRoutes(app, context);
  registerRatingRoutes(app, context);
}
