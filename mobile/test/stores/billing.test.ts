import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@detention/core';
import { aPhoto, okBody, saveStop } from '@detention/server/testing';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { startAppleServer } from '../../../server/test/billing/support/apple-server';
import { START, day } from '../../../server/test/billing/support/plans';
import { startPhone } from './support/phone';

let apple, server, driver, phone;

const eventually = (read) => expect.poll(read, { timeout: 30_000 });
const isPro = () => phone.account.profile.canUse('sendInvoice');
const failReceipts = (fault) => server.setFaults(({ path }) => path === '/billing/receipts' && fault);
const goOffline = () => server.setFaults(() => ({ drop: 'before' }));

/** An App Store account on the phone, which sells one month at a time. */
function createAppStore() {
  const originalTransactionId = randomUUID();
  const store = {
    store: 'apple',
    held: [],
    async charge(appAccountToken) {
      const purchaseDate = server.clock.now();
      const period = { transactionId: randomUUID(), purchaseDate, expiresDate: purchaseDate + 30 * DAY_MS };
      const signedTransaction = await apple.transaction({ originalTransactionId, appAccountToken, ...period });
      store.held = [{ store: 'apple', signedTransaction }];
      return store.held[0];
    },
    getPlans: async () => [{ plan: 'monthly', price: '$9.99', priceCents: 999, trialDays: null }],
    purchase: vi.fn(async (_plan, accountId) => ({ kind: 'purchased', receipt: await store.charge(accountId) })),
    restore: async () => store.held,
    entitlement: async () => store.held,
  };
  return store;
}

beforeAll(async () => ({ apple, server } = await startAppleServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.setFaults(null);
  server.clock.set(START);
  driver = await server.signUp();
});
afterEach(() => {
  phone.kill();
  expect(phone.hardware.reportedErrors).toEqual([]);
});

describe('with a store', () => {
  let appStore, onForeground;

  beforeEach(async () => {
    appStore = createAppStore();
    onForeground = new Set();
    phone = await startPhone(server, driver, {
      billing: appStore,
      onForeground: (listener) => (onForeground.add(listener), () => onForeground.delete(listener)),
    });
    await phone.sync();
  });

  test('a purchase carries the account id, gives Pro, and is not sold twice', async () => {
    expect(await phone.account.billing.purchase('monthly')).toEqual({ kind: 'pro' });
    expect(await phone.account.billing.purchase('yearly')).toEqual({ kind: 'pro' });
    expect(appStore.purchase.mock.calls).toEqual([['monthly', driver.id]]);
  });

  test.each([{ kind: 'cancelled' }, { kind: 'failed', message: 'Card declined.' }])(
    'a $kind purchase says so and gives nothing',
    async (outcome) => {
      appStore.purchase.mockResolvedValue(outcome);
      expect([await phone.account.billing.purchase('monthly'), isPro()]).toEqual([outcome, false]);
    },
  );

  test('a pending purchase gives Pro when the driver comes back after its approval', async () => {
    appStore.purchase.mockResolvedValue({ kind: 'pending', receipt: null });
    expect([await phone.account.billing.purchase('monthly'), isPro()]).toEqual([{ kind: 'pending' }, false]);
    await appStore.charge(driver.id);
    onForeground.forEach((listener) => listener());
    await eventually(isPro).toBe(true);
  });

  test('a purchase that is approved while the store is being asked is asked for again', async () => {
    const { billing } = phone.account;
    await billing.recheck();
    let again;
    appStore.entitlement = vi.fn(appStore.entitlement).mockImplementationOnce(async () => {
      await appStore.charge(driver.id);
      again = billing.recheck();
      return [];
    });
    await billing.recheck();
    await again;
    expect(isPro()).toBe(true);
  });

  test('no money is taken offline, or by a store that the server does not accept', async () => {
    const { billing } = phone.account;
    goOffline();
    await expect(billing.loadOffer()).rejects.toThrow("Can't reach the server");
    for (const ask of [billing.purchase, billing.restore]) {
      expect(await ask('monthly')).toEqual({ kind: 'offline' });
    }
    server.setFaults(null);
    appStore.store = 'google';
    for (const ask of [billing.loadOffer, billing.purchase])
      expect(await ask('monthly')).toEqual({ kind: 'unavailable' });
    expect(appStore.purchase).not.toHaveBeenCalled();
  });

  test.each([{ drop: 'before' }, { refuse: 503 }])(
    'a receipt that meets %o survives a restart and is retried, with no second charge',
    async (fault) => {
      failReceipts(fault);
      expect(await phone.account.billing.purchase('monthly')).toEqual({ kind: 'unreported' });
      appStore.held = [];
      await phone.restart();
      expect(await phone.account.billing.purchase('monthly')).toEqual({ kind: 'unreported' });
      server.setFaults(null);
      await phone.sync();
      await eventually(isPro).toBe(true);
      await eventually(() => phone.account.billing.store.getState().unreported).toEqual([]);
      expect(appStore.purchase).toHaveBeenCalledOnce();
    },
  );

  test('restore finds nothing, a purchase of this account, or one of another', async () => {
    expect(await phone.account.billing.restore()).toEqual({ kind: 'nothingToRestore' });
    const other = await server.signUp();
    await appStore.charge(other.id);
    expect(await phone.account.billing.restore()).toEqual({
      kind: 'failed',
      message: expect.stringContaining('belongs to another'),
    });
    okBody(await other.delete('/me'));
    expect(await phone.account.billing.restore()).toEqual({ kind: 'pro' });
  });

  test('a renewal that the server missed is reported at launch', async () => {
    await phone.account.billing.purchase('monthly');
    phone.kill();
    server.clock.set(day(31));
    await appStore.charge(driver.id);
    await phone.restart();
    await eventually(isPro).toBe(true);
  });

  async function attachEldLog() {
    const { stop } = await saveStop(driver);
    await phone.sync();
    phone.hardware.picks.push(new Blob([await aPhoto()], { type: 'image/jpeg' }));
    await phone.account.attachments.add(stop.id, 'eld', 'gallery');
    return async () => (await phone.detail(stop.id)).attachments[0].uploaded;
  }

  test('a 402 makes the app report its receipt and send the write again', async () => {
    await phone.account.billing.recheck();
    await appStore.charge(driver.id);
    await eventually(await attachEldLog()).toBe(true);
  });

  test('a write that was refused for lack of Pro waits, and goes after a purchase', async () => {
    const isUploaded = await attachEldLog();
    await eventually(() => phone.unsent[0].failure?.code).toBe('pro_required');
    await phone.account.billing.purchase('monthly');
    await eventually(isUploaded).toBe(true);
  });

  test('a store that is down takes nothing away', async () => {
    await phone.account.billing.purchase('monthly');
    appStore.entitlement = appStore.restore = () => Promise.reject(new Error('The App Store is not answering.'));
    await phone.restart();
    await phone.account.billing.recheck();
    expect(await phone.account.billing.restore()).toEqual({
      kind: 'failed',
      message: 'The App Store is not answering.',
    });
    expect(isPro()).toBe(true);
  });
});

describe('with test purchases', () => {
  beforeEach(async () => void (phone = await startPhone(server, driver)));

  test('a receipt whose answer was lost does not revive its refunded purchase', async () => {
    failReceipts({ drop: 'after' });
    await phone.account.billing.purchase('monthly');
    okBody(await driver.post('/billing/local/events', { event: 'refund' }));
    server.setFaults(null);
    await phone.restart();
    expect(await phone.account.billing.restore()).toEqual({ kind: 'nothingToRestore' });
    expect(phone.account.profile.store.getState().user.subscription.status).toBe('refunded');
  });

  test('the next account on the phone gets neither a purchase nor an unreported receipt', async () => {
    failReceipts({ drop: 'before' });
    await phone.account.billing.purchase('monthly');
    await phone.session.signOut();
    server.setFaults(null);
    const { email, password } = await server.signUp();
    await phone.session.signIn({ email, password });
    expect(await phone.account.billing.restore()).toEqual({ kind: 'nothingToRestore' });
  });

  test('offline, Pro holds until it expires, and turning the clock back does not stretch it', async () => {
    await phone.account.billing.purchase('monthly');
    await phone.sync();
    goOffline();
    async function isProAt(phoneMs) {
      phone.hardware.clock = () => phoneMs;
      await phone.restart();
      return isPro();
    }
    expect(await isProAt(day(29))).toBe(true);
    expect(await isProAt(day(1))).toBe(true);
    expect(await isProAt(day(2) - 1)).toBe(true);
    expect(await isProAt(day(2))).toBe(false);
    expect(await isProAt(day(0))).toBe(false);
  });

  test('a clock that ran ahead by mistake loses nothing once the server is heard', async () => {
    await phone.account.billing.purchase('monthly');
    await phone.sync();
    phone.hardware.clock = () => day(400);
    expect(isPro()).toBe(false);
    await phone.sync();
    expect(isPro()).toBe(true);
  });
});
