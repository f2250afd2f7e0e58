import { createInAppNotifier } from './in-app-notifier';
import type { Notifier } from './ports';

export const notifier: Notifier = createInAppNotifier(() => Date.now());
