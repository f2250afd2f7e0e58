import { receiptSchema, type BillingPlan } from '@detention/core';
import { okBody, type TestDriver, type TestServer } from '@detention/server/testing';
import { beforeEach, describe, expect, test } from 'vitest';
import type { Billing } from '@/device/billing/port';

const PLANS: BillingPlan[] = ['monthly', 'yearly'];

/** What a test can do to the store behind an implementation, through a fake of its native module. */
export interface StoreControls {
  /** How the next purchase sheet ends. Otherwise the driver pays. */
  answerSheet(answer: 'close' | 'defer' | 'decline'): void;
  /** A deferred purchase is approved while the app is not looking. */
  approve(): Promise<void>;
  goOffline(): void;
  /** How many times the store has shown a sheet or a sign-in. */
  timesShown(): number;
  /** The implementation on a second phone that is signed in to the same store account. */
  onAnotherPhone(): Billing;
}

export interface BillingUnderTest {
  billing: Billing;
  /** Set up to accept this store's receipts. */
  server: TestServer;
  controls?: StoreControls;
}

/**
 * What the app counts on from any `Billing`. The real server judges each receipt.
 * `open` gives a store account that has bought nothing. Every store but the local one needs `controls`.
 */
export function describeBillingContract(store: Billing['store'], open: () => BillingUnderTest): void {
  let billing: Billing, server: TestServer, controls: StoreControls, driver: TestDriver;

  const report = (receipt: unknown, by = driver) => by.post('/billing/receipts', receiptSchema.parse(receipt));
  async function buy(plan: BillingPlan = 'monthly') {
    const outcome = await billing.purchase(plan, driver.id);
    if (outcome.kind !== 'purchased') throw new Error(`The purchase ended as ${outcome.kind}.`);
    // A receipt waits on disk until there is signal.
    return JSON.parse(JSON.stringify(outcome.receipt));
  }
  async function planAfter(receipts: unknown[]) {
    for (const receipt of receipts) okBody(await report(receipt));
    return okBody(await driver.get('/me')).plan;
  }

  describe(`the ${store} Billing`, () => {
    beforeEach(async () => {
      ({ billing, server, controls } = open() as Required<BillingUnderTest>);
      driver = await server.signUp();
    });

    test('names a store that the server accepts', async () => {
      expect(billing.store).toBe(store);
      expect(okBody(await driver.get('/billing/stores')).stores).toContain(store);
    });

    test('offers each plan once, at a price whose words and number agree', async () => {
      const offers = await billing.getPlans();
      expect(offers.map(({ plan }) => plan).sort()).toEqual(PLANS);
      for (const { price, priceCents, trialDays } of offers) {
        expect(Number(price.replace(/\D/g, ''))).toBe(priceCents);
        expect(priceCents).toBeGreaterThan(0);
        expect(trialDays ?? 1).toBeGreaterThanOrEqual(1);
      }
    });

    test('holds nothing before a purchase', async () => {
      expect([await billing.entitlement(), await billing.restore()]).toEqual([[], []]);
    });

    test.each(PLANS)('sells the %s plan, for a receipt that gives Pro', async (plan) => {
      expect(okBody(await report(await buy(plan)))).toMatchObject({ plan: 'pro', subscription: { store, plan } });
    });

    test('gives a receipt that adds no time when it is reported again', async () => {
      const receipt = await buy();
      const { proExpiresAt } = okBody(await report(receipt));
      server.clock.set(server.clock.now() + 60_000);
      for (const again of [receipt, ...(await billing.entitlement()), ...(await billing.restore())]) {
        expect(okBody(await report(again)).proExpiresAt).toBe(proExpiresAt);
      }
    });

    if (store === 'local') return;

    test('ties a purchase to the account that made it, even if another reports it first', async () => {
      const receipt = await buy();
      expect((await report(receipt, await server.signUp())).status).toBe(409);
      expect(await planAfter([receipt])).toBe('pro');
    });

    test('still holds a purchase whose receipt was lost, and shows nothing to say so', async () => {
      await buy();
      const shown = controls.timesShown();
      expect(await planAfter(await billing.entitlement())).toBe('pro');
      expect(controls.timesShown()).toBe(shown);
    });

    test('restores a purchase on another phone', async () => {
      await buy();
      expect(await planAfter(await controls.onAnotherPhone().restore())).toBe('pro');
    });

    test('takes a closed sheet as cancelled, not as an error', async () => {
      controls.answerSheet('close');
      expect(await billing.purchase('monthly', driver.id)).toEqual({ kind: 'cancelled' });
      expect(await billing.entitlement()).toEqual([]);
    });

    test('words a declined payment for the driver', async () => {
      controls.answerSheet('decline');
      const outcome = await billing.purchase('monthly', driver.id);
      expect(outcome).toEqual({ kind: 'failed', message: expect.stringMatching(/^[A-Z].* .*\.$/) });
    });

    test('gives Pro for a deferred purchase only once it is approved', async () => {
      controls.answerSheet('defer');
      expect(await billing.purchase('monthly', driver.id)).toMatchObject({ kind: 'pending' });
      expect(await planAfter(await billing.entitlement())).toBe('free');
      await controls.approve();
      expect(await planAfter(await billing.entitlement())).toBe('pro');
    });

    test('rejects when the store is out of reach, instead of answering that it has nothing', async () => {
      controls.goOffline();
      await expect(billing.getPlans()).rejects.toThrow();
      await expect(billing.restore()).rejects.toThrow();
    });
  });
}
