import type { Foundation } from './foundation';

export type BillingStore = object;

export function createBillingStore(_foundation: Foundation): BillingStore {
  return {};
}
