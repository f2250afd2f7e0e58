import {
  billingStoreSchema,
  billingStoresSchema,
  localBillingEventSchema,
  receiptSchema,
  userSchema,
  type BillingStore,
  type Receipt,
  type User,
} from '@detention/core';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import type { StorePurchase } from '../db/tables/billing';
import { users } from '../db/tables/users';
import { signedOut } from '../http/errors';
import type { App } from '../http/types';
import { toUser } from '../rows/user';
import { readAppleReceipt } from './apple/messages';
import { createGooglePurchases } from './google/purchases';
import { recordEvent } from './ledger';
import { allowsTestPurchases, makeTestPurchase, playTestEvent } from './local';
import { registerNotificationRoutes } from './notification-routes';
import { invalidReceipt, purchaseTaken, purchasesUnavailable } from './refusals';

export function registerBillingRoutes(app: App, context: Context): void {
  const { billing } = context.config;
  const play = billing.google && createGooglePurchases(context, billing.google);
  registerNotificationRoutes(app, context, play);

  function accepts(store: BillingStore, request: FastifyRequest): boolean {
    return store === 'local' ? allowsTestPurchases(billing, request.raw) : billing[store] !== null;
  }

  async function recordStoreReceipt(receipt: Receipt, userId: string): Promise<StorePurchase | null> {
    if (receipt.store === 'apple' && billing.apple) {
      return recordEvent(context, await readAppleReceipt(receipt.signedTransaction, billing.apple), userId);
    }
    if (receipt.store === 'google' && play) return play.refresh({ purchaseToken: receipt.purchaseToken }, userId);
    throw purchasesUnavailable();
  }

  async function currentUser(userId: string): Promise<User> {
    const [row] = await context.db.select().from(users).where(eq(users.id, userId));
    if (!row) throw signedOut();
    return toUser(row, context.clock());
  }

  app.get(
    '/billing/stores',
    { schema: { summary: 'The stores whose receipts this caller may report', response: { 200: billingStoresSchema } } },
    (request) => ({ stores: billingStoreSchema.options.filter((store) => accepts(store, request)) }),
  );

  app.post(
    '/billing/receipts',
    { schema: { summary: 'Report a purchase', body: receiptSchema, response: { 200: userSchema } } },
    async (request) => {
      const { body: receipt, user } = request;
      if (receipt.store === 'local' && accepts('local', request)) {
        await makeTestPurchase(context, user.id, receipt);
      } else {
        const purchase = await recordStoreReceipt(receipt, user.id);
        if (!purchase) throw invalidReceipt();
        if (purchase.ownerId !== user.id) throw purchaseTaken();
      }
      return currentUser(user.id);
    },
  );

  app.post(
    '/billing/local/events',
    {
      schema: {
        summary: 'Play out a store event on a test purchase',
        body: z.object({ event: localBillingEventSchema }),
        response: { 200: userSchema },
      },
    },
    async (request) => {
      if (!accepts('local', request)) throw purchasesUnavailable();
      await playTestEvent(context, request.user.id, request.body.event);
      return currentUser(request.user.id);
    },
  );
}
