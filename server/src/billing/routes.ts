import type { Context } from '../context';
import type { App } from '../http/types';

export function registerBillingRoutes(app: App, context: Context): void {}
