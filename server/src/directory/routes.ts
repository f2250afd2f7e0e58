import type { Context } from '../context';
import type { App } from '../http/types';

export function registerDirectoryRoutes(app: App, context: Context): void {}
