import type { Foundation } from './foundation';

export type Alerts = object;

export function createAlerts(_foundation: Foundation): Alerts {
  return {};
}
