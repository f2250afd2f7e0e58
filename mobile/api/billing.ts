import {
  billingStoresSchema,
  userSchema,
  type BillingStores,
  type LocalBillingEvent,
  type Receipt,
  type User,
} from '@detention/core';
import type { Client } from './client';

export function getBillingStores(client: Client): Promise<BillingStores> {
  return client({ url: '/billing/stores' }, billingStoresSchema);
}

export function getUser(client: Client): Promise<User> {
  return client({ url: '/me' }, userSchema);
}

export function postReceipt(client: Client, receipt: Receipt): Promise<User> {
  return client({ method: 'POST', url: '/billing/receipts', data: receipt }, userSchema);
}

export function postTestEvent(client: Client, event: LocalBillingEvent): Promise<User> {
  return client({ method: 'POST', url: '/billing/local/events', data: { event } }, userSchema);
}
