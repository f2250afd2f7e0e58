import type { Context } from '../context';
import type { App } from '../http/types';

export function registerScoreRoutes(app: App, context: Context): void {}
