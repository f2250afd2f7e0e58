import type { Context } from '../context';
import type { App } from '../http/types';

export function registerLegalRoutes(app: App, context: Context): void {}
