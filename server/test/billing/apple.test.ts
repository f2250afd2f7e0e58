import { randomUUID } from 'node:crypto';
import { okBody } from '@detention/server/testing';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { storePurchases } from '../../src/db/tables/billing';
import { startAppleServer } from './support/apple-server';
import { createAppleSigner } from './support/apple-signer';
import { NEVER_BOUGHT, START, day, freeSince, planOf, proUntil, refusal } from './support/plans';

let apple, server, driver, first, second;

function periods(appAccountToken) {
  const id = randomUUID();
  const shared = { originalTransactionId: id, appAccountToken };
  return [
    { ...shared, transactionId: id, purchaseDate: day(0), expiresDate: day(30) },
    { ...shared, transactionId: `${id}-2`, purchaseDate: day(30), expiresDate: day(60) },
  ];
}

const report = async (who, fields, signer = apple) =>
  who.post('/billing/receipts', { store: 'apple', signedTransaction: await signer.transaction(fields) });
const deliver = async (signedPayload) =>
  server.request('POST', '/billing/apple/notifications', { signedPayload: await signedPayload });

async function notify(dayCount, type, fields, renewal?) {
  server.clock.set(day(dayCount));
  okBody(await deliver(apple.notification(type, day(dayCount), fields, renewal)));
}

beforeAll(async () => ({ apple, server } = await startAppleServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(START);
  driver = await server.signUp();
  [first, second] = periods(driver.id);
});

describe('an App Store receipt', () => {
  test('gives Pro until it expires, which takes no job', async () => {
    expect(okBody(await report(driver, first))).toMatchObject({
      plan: 'pro',
      proExpiresAt: '2027-01-31T12:00:00.000Z',
      subscription: { store: 'apple', plan: 'monthly', status: 'active', isTest: false },
    });
    server.clock.set(day(30) - 1);
    expect((await planOf(driver)).plan).toBe('pro');
    server.clock.set(day(30));
    expect((await planOf(driver)).plan).toBe('free');
  });

  test('counts a free trial as Pro, and flags a sandbox purchase', async () => {
    const { body } = await report(driver, { ...first, offerDiscountType: 'FREE_TRIAL', environment: 'Sandbox' });
    expect(body).toMatchObject({ plan: 'pro', subscription: { status: 'trial', isTest: true } });
  });

  test.each([
    ['of another app', { bundleId: 'com.example.other' }, 'other_app'],
    ['for another product', { productId: 'constructor' }, 'other_product'],
    ['that never expires', { expiresDate: undefined }, 'other_product'],
    ['from Xcode', { environment: 'Xcode' }, 'invalid_receipt'],
  ])('%s is refused', async (_name, fields, code) => {
    expect(refusal(await report(driver, { ...first, ...fields }))).toEqual([400, code]);
    expect(await planOf(driver)).toEqual(NEVER_BOUGHT);
  });

  test('that Apple did not sign is refused', async () => {
    expect(refusal(await report(driver, first, await createAppleSigner()))).toEqual([400, 'invalid_receipt']);
    const garbage = await driver.post('/billing/receipts', { store: 'apple', signedTransaction: 'a.b.c' });
    expect(refusal(garbage)).toEqual([400, 'invalid_receipt']);
  });
});

describe('an App Store notification', () => {
  beforeEach(async () => void okBody(await report(driver, first)));

  test('of renewal or extension takes the new expiry', async () => {
    await notify(30, 'DID_RENEW', second);
    expect(await planOf(driver)).toEqual(proUntil(60));
    await notify(40, 'RENEWAL_EXTENDED', { ...second, expiresDate: day(67) });
    expect(await planOf(driver)).toEqual(proUntil(67));
  });

  test('of cancellation keeps Pro to the end, and a later sign-up renews again', async () => {
    await notify(10, 'DID_CHANGE_RENEWAL_STATUS', first, { autoRenewStatus: 0 });
    expect(await planOf(driver)).toEqual(proUntil(30, 'cancelled'));
    await notify(30, 'EXPIRED', first, { autoRenewStatus: 0 });
    expect(await planOf(driver)).toEqual(freeSince(30, 'expired'));
    await report(driver, { ...second, purchaseDate: day(40), expiresDate: day(70) });
    expect(await planOf(driver)).toEqual(proUntil(70));
  });

  test('of a failed renewal keeps Pro only through the grace period', async () => {
    const failing = { isInBillingRetryPeriod: true, gracePeriodExpiresDate: day(46) };
    await notify(30, 'DID_FAIL_TO_RENEW', first, failing);
    await report(driver, { ...first, signedDate: day(31) });
    expect(await planOf(driver)).toEqual(proUntil(46, 'grace'));
    await notify(46, 'GRACE_PERIOD_EXPIRED', first, failing);
    expect(await planOf(driver)).toEqual(freeSince(30, 'hold'));
  });

  test('of a failed renewal with no grace ends Pro, until the payment goes through', async () => {
    await notify(30, 'DID_FAIL_TO_RENEW', first, { isInBillingRetryPeriod: true });
    expect(await planOf(driver)).toEqual(freeSince(30, 'hold'));
    await report(driver, second);
    expect(await planOf(driver)).toEqual(proUntil(60));
  });

  test('of a plan change applies an upgrade now and a downgrade at renewal', async () => {
    const yearly = { ...second, productId: 'pro_yearly', purchaseDate: day(10), expiresDate: day(375) };
    await notify(10, 'DID_CHANGE_RENEWAL_PREF', yearly);
    await notify(20, 'DID_CHANGE_RENEWAL_PREF', yearly, { autoRenewProductId: 'pro_monthly' });
    expect((await driver.get('/me')).body.subscription.plan).toBe('yearly');
    expect(await planOf(driver)).toEqual(proUntil(375));

    await notify(21, 'REFUND', { ...yearly, revocationDate: day(21) });
    expect(await planOf(driver)).toEqual(freeSince(null, 'refunded'));
  });

  test.each(['REFUND', 'REVOKE'])('%s ends Pro, and the old receipt does not bring it back', async (type) => {
    await notify(5, type, { ...first, revocationDate: day(5) });
    await report(driver, first);
    expect(await planOf(driver)).toEqual(freeSince(null, 'refunded'));
    await notify(6, 'REFUND_REVERSED', first);
    expect(await planOf(driver)).toEqual(proUntil(30));
  });

  test('that refunds another period leaves the running one alone', async () => {
    await notify(29.5, 'REFUND', { ...second, revocationDate: day(29.5) }, { autoRenewStatus: 0 });
    expect(await planOf(driver)).toEqual(proUntil(30, 'cancelled'));
    await notify(31, 'REFUND_REVERSED', second);
    await notify(35, 'REFUND', { ...first, revocationDate: day(35) });
    expect(await planOf(driver)).toEqual(proUntil(60));
  });

  test.each(['TEST', 'PRICE_INCREASE', 'CONSUMPTION_REQUEST', 'REFUND_DECLINED', 'NOT_YET_INVENTED'])(
    '%s is acknowledged and changes nothing',
    async (type) => {
      await notify(1, type, second);
      expect(await planOf(driver)).toEqual(proUntil(30));
    },
  );

  test('that is forged in any part, or is for another app, is refused', async () => {
    const forger = await createAppleSigner();
    const renewed = (renewal, data?) => apple.notification('DID_RENEW', day(30), second, renewal, data);
    const answers = await Promise.all(
      [
        forger.notification('DID_RENEW', day(30), second),
        renewed({}, { signedTransactionInfo: await forger.transaction(second) }),
        renewed({}, { signedRenewalInfo: await forger.sign({ signedDate: day(30) }) }),
        renewed({ originalTransactionId: 'another' }),
        renewed({}, { environment: 'Sandbox' }),
        renewed({}, { bundleId: 'com.example.other' }),
        renewed({}, { appAppleId: 1 }),
      ].map(deliver),
    );
    expect(answers.map(({ body }) => body.code)).toEqual([
      ...Array(5).fill('invalid_receipt'),
      'other_app',
      'other_app',
    ]);
    expect(await planOf(driver)).toEqual(proUntil(30));
  });
});

describe('an App Store purchase', () => {
  test('reaches the account named in it even if the app never reports it', async () => {
    await notify(0, 'SUBSCRIBED', { ...first, appAccountToken: driver.id.toUpperCase() });
    expect(await planOf(driver)).toEqual(proUntil(30));
  });

  test('that names no account keeps earlier notifications for the first account to report it', async () => {
    [first, second] = periods(undefined);
    await notify(30, 'DID_RENEW', second);
    await report(driver, first);
    expect(await planOf(driver)).toEqual(proUntil(60));
  });

  test('belongs to one account, also when two report it at once', async () => {
    const other = await server.signUp();
    expect(refusal(await report(other, first))).toEqual([409, 'purchase_taken']);
    expect(await planOf(other)).toEqual(NEVER_BOUGHT);

    const [unnamed] = periods(undefined);
    const answers = await Promise.all([report(driver, unnamed), report(other, unnamed)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('moves to the account that pays for it next, and an old receipt does not move it back', async () => {
    const other = await server.signUp();
    await report(driver, first);
    server.clock.set(day(30));
    okBody(await report(other, { ...second, appAccountToken: other.id }));
    expect(refusal(await report(driver, first))).toEqual([409, 'purchase_taken']);
    expect([await planOf(driver), await planOf(other)]).toEqual([NEVER_BOUGHT, proUntil(60)]);
  });

  test('can be restored once its account is deleted, unless refunded, and keeps no trace of that account', async () => {
    const [refunded] = periods(driver.id);
    await report(driver, first);
    await notify(1, 'REFUND', { ...refunded, revocationDate: day(1) });
    okBody(await driver.delete('/me'));
    await notify(30, 'DID_RENEW', second);
    expect(JSON.stringify(await server.db.select().from(storePurchases))).not.toContain(driver.id);

    server.clock.set(day(2));
    const reborn = await server.signUp();
    await report(reborn, refunded);
    expect(await planOf(reborn)).toEqual(freeSince(null, 'refunded'));
    await report(reborn, first);
    expect(await planOf(reborn)).toEqual(proUntil(60));
  });

  test('ends the same whatever the order and repetition of its receipts and notifications', async () => {
    const grace = { isInBillingRetryPeriod: true, gracePeriodExpiresDate: day(46) };
    const history = [
      [([a]) => apple.notification('SUBSCRIBED', day(0), a), freeSince(30, 'active')],
      [([a]) => apple.notification('DID_FAIL_TO_RENEW', day(30), a, grace), proUntil(46, 'grace')],
      [([, b]) => apple.notification('DID_RENEW', day(33), b), proUntil(60)],
      [
        ([, b]) => apple.notification('DID_CHANGE_RENEWAL_STATUS', day(35), b, { autoRenewStatus: 0 }),
        proUntil(60, 'cancelled'),
      ],
      [
        ([, b]) => apple.notification('REFUND', day(36), { ...b, revocationDate: day(36) }),
        freeSince(null, 'refunded'),
      ],
    ];
    const deliveries = fc.integer({ min: 1, max: history.length }).chain((count) => {
      const steps = [...history.keys()].slice(0, count).flatMap((step) => [step, step]);
      return fc.shuffledSubarray([...steps, 'receipt'], { minLength: steps.length + 1 });
    });
    server.clock.set(day(40));
    await fc.assert(
      fc.asyncProperty(deliveries, fc.boolean(), async (steps, atOnce) => {
        const buyer = await server.signUp();
        const bought = periods(buyer.id);
        const play = (step) => (step === 'receipt' ? report(buyer, bought[0]) : deliver(history[step][0](bought)));
        if (atOnce) (await Promise.all(steps.map(play))).forEach(okBody);
        else for (const step of steps) okBody(await play(step));
        expect(await planOf(buyer)).toEqual(history[Math.max(...steps.filter(Number.isInteger))][1]);
      }),
      { numRuns: 15 },
    );
  });
});
