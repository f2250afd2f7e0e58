import type { Context } from '../context';
import type { App } from '../http/types';

export function registerInvoiceRoutes(app: App, context: Context): void {}
