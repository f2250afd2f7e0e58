import type { Context } from '../context';
import type { App } from '../http/types';

export function registerClaimRoutes(app: App, context: Context): void {}
