import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@detention/core';
import { okBody, startTestServer } from '@detention/server/testing';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { storePurchases } from '../../src/db/tables/billing';
import { newRsaKeys, startGoogle } from './support/google-stand-in';
import { NEVER_BOUGHT, START, day, freeSince, planOf, proUntil, refusal } from './support/plans';

const [RENEWED, REVOKED] = [2, 12];
let google, server, driver, token;

const report = (who = driver, purchaseToken = token) =>
  who.post('/billing/receipts', { store: 'google', purchaseToken });
const change = (notificationType = RENEWED, purchaseToken = token) => ({
  subscriptionNotification: { notificationType, purchaseToken },
});
const push = async (notification = change(), bearer = google.pushToken()) =>
  server.request('POST', '/billing/google/notifications', google.pushBody(notification), {
    authorization: `Bearer ${await bearer}`,
  });

beforeAll(async () => {
  google = await startGoogle(() => server.clock.now());
  server = await startTestServer({ preload: false, settings: { ...google.env, LOG_LEVEL: 'silent' } });
});
afterAll(() => Promise.all([server.close(), google.close()]));
beforeEach(async () => {
  server.clock.set(START);
  Object.assign(google.faults, { read: null, acknowledge: null, token: null });
  await server.db.delete(storePurchases);
  driver = await server.signUp();
  token = randomUUID();
  google.set(token, 'ACTIVE', day(30), { accountId: driver.id });
});

describe('a Google Play receipt', () => {
  test('gives Pro and is acknowledged', async () => {
    expect(okBody(await report())).toMatchObject({
      plan: 'pro',
      proExpiresAt: '2027-01-31T12:00:00.000Z',
      subscription: { store: 'google', plan: 'monthly', status: 'active', isTest: false },
    });
    expect(google.isAcknowledged(token)).toBe(true);
  });

  test('counts a free trial as Pro, and flags a test purchase', async () => {
    google.set(token, 'ACTIVE', day(7), { testPurchase: {}, item: { offerPhase: { freeTrial: {} } } });
    expect((await report()).body).toMatchObject({ plan: 'pro', subscription: { status: 'trial', isTest: true } });
  });

  test('that Google does not know, or for another product, is refused', async () => {
    expect(refusal(await report(driver, 'made/up?token'))).toEqual([400, 'invalid_receipt']);
    google.set(token, 'ACTIVE', day(30), { item: { productId: 'other' } });
    expect(refusal(await report())).toEqual([400, 'invalid_receipt']);
    expect([await planOf(driver), google.isAcknowledged(token)]).toEqual([NEVER_BOUGHT, false]);
  });

  test('that awaits payment gives nothing and is not acknowledged until it is paid', async () => {
    google.set(token, 'PENDING', null);
    await report();
    expect([await planOf(driver), google.isAcknowledged(token)]).toEqual([freeSince(null, 'pending'), false]);
    google.set(token, 'ACTIVE', day(30));
    await push();
    expect([await planOf(driver), google.isAcknowledged(token)]).toEqual([proUntil(30), true]);
  });

  test('belongs to one account until that account is deleted', async () => {
    const other = await server.signUp();
    expect(refusal(await report(other))).toEqual([409, 'purchase_taken']);
    okBody(await driver.delete('/me'));
    okBody(await push());
    expect(JSON.stringify(await server.db.select().from(storePurchases))).not.toContain(driver.id);
    expect((await report(other)).body.plan).toBe('pro');
  });
});

describe('a Google Play notification', () => {
  test.each([
    ['ACTIVE', proUntil(60)],
    ['CANCELED', proUntil(60, 'cancelled')],
    ['IN_GRACE_PERIOD', proUntil(60, 'grace')],
    ['ON_HOLD', freeSince(null, 'hold')],
    ['PAUSED', freeSince(null, 'paused')],
    ['EXPIRED', freeSince(null, 'expired')],
    ['PENDING_PURCHASE_CANCELED', freeSince(null, 'expired')],
    ['NOT_YET_INVENTED', freeSince(null, 'expired')],
  ])('takes the state %s from Google, whatever its own type says', async (state, expected) => {
    await report();
    google.set(token, state, day(60));
    okBody(await push());
    expect(await planOf(driver)).toEqual(expected);
  });

  test('reaches the account named in the purchase even if the app never reports it', async () => {
    okBody(await push());
    expect([await planOf(driver), google.isAcknowledged(token)]).toEqual([proUntil(30), true]);
  });

  test('of a purchase that no account has is not acknowledged until one reports it', async () => {
    google.set((token = randomUUID()), 'ACTIVE', day(30));
    okBody(await push());
    expect(google.isAcknowledged(token)).toBe(false);
    await report();
    expect([await planOf(driver), google.isAcknowledged(token)]).toEqual([proUntil(30), true]);
  });

  test('of revocation ends Pro', async () => {
    await report();
    google.set(token, 'EXPIRED', day(0));
    await push(change(REVOKED));
    await report();
    expect(await planOf(driver)).toEqual(freeSince(null, 'refunded'));
  });

  test('of a refund ends Pro for that order only', async () => {
    const refund = { voidedPurchaseNotification: { purchaseToken: token, orderId: 'GPA.1', productType: 1 } };
    await push(refund);
    await report();
    expect(await planOf(driver)).toEqual(freeSince(null, 'refunded'));
    google.set(token, 'ACTIVE', day(60), { item: { latestSuccessfulOrderId: 'GPA.1..0' } });
    await push(refund);
    expect(await planOf(driver)).toEqual(proUntil(60));
  });

  test('of a plan change retires the old token once the new one is paid', async () => {
    google.set(token, 'ACTIVE', day(365), { item: { productId: 'pro_yearly' } });
    await report();
    const next = randomUUID();
    google.set(next, 'PENDING', null, { linkedPurchaseToken: token });
    await push(change(RENEWED, next));
    expect(await planOf(driver)).toEqual(proUntil(365));
    google.set(next, 'ACTIVE', day(30));
    await push(change(RENEWED, next));
    await report();
    expect(await planOf(driver)).toEqual(proUntil(30));
  });

  test('of a plan change that comes first stops the old token giving Pro to a second account', async () => {
    const [old, other] = [randomUUID(), await server.signUp()];
    google.set(old, 'ACTIVE', day(30));
    google.set(token, 'ACTIVE', day(365), { linkedPurchaseToken: old });
    await push();
    await report(other, old);
    expect([await planOf(driver), await planOf(other)]).toEqual([proUntil(365), NEVER_BOUGHT]);
  });

  test('of a new sign-up made in the Play Store finds the account of the expired one', async () => {
    const outOfAppPurchaseContext = { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: driver.id } };
    google.set((token = randomUUID()), 'ACTIVE', day(30), { outOfAppPurchaseContext });
    await push();
    expect(await planOf(driver)).toEqual(proUntil(30));
  });

  test('is not undone by a slow answer to an earlier question', async () => {
    google.faults.afterRead = async () => {
      google.set(token, 'ON_HOLD', day(0));
      await push();
    };
    await report();
    expect(await planOf(driver)).toEqual(freeSince(null, 'hold'));
  });

  test('is refused unless Pub/Sub signed it for us', async () => {
    const bearers = [
      '',
      google.pushToken({}, newRsaKeys().privateKey),
      google.pushToken({ iss: 'https://example.com' }),
      google.pushToken({ aud: 'https://example.com' }),
      google.pushToken({ email: 'other@example.iam.gserviceaccount.com' }),
      google.pushToken({ email_verified: false }),
      google.pushToken({ exp: START / 1000 - 1 }),
      google.pushToken({ exp: undefined }),
    ];
    for (const bearer of bearers) expect((await push(change(), bearer)).status).toBe(401);
    expect(await planOf(driver)).toEqual(NEVER_BOUGHT);
  });

  test('that is a test, or about another app or an unknown token, is acknowledged and changes nothing', async () => {
    okBody(await push({ testNotification: { version: '1.0' } }));
    okBody(await push({ ...change(), packageName: 'com.example.other' }));
    okBody(await push(change(RENEWED, 'unknown')));
    expect(await planOf(driver)).toEqual(NEVER_BOUGHT);
  });
});

describe('when Google fails', () => {
  test.each([500, 429, 403, 401])('with %i, nothing is taken away and both callers are told to retry', async (code) => {
    await report();
    google.faults.read = code;
    expect([refusal(await report()), refusal(await push())]).toEqual(Array(2).fill([503, 'store_unreachable']));
    expect(await planOf(driver)).toEqual(proUntil(30));
  });

  test('to honour an access token, a new one is fetched, and its refusal is not blamed on the receipt', async () => {
    await report();
    google.accessTokens.clear();
    google.faults.token = 400;
    expect([(await report()).status, (await report()).status]).toEqual([503, 503]);
    google.faults.token = null;
    expect((await report()).status).toBe(200);
  });

  test('to take the acknowledgement, the driver has Pro and it is retried until it does', async () => {
    google.faults.acknowledge = 503;
    expect((await report()).body.plan).toBe('pro');
    server.clock.advance(5 * MINUTE_MS);
    await server.runJobs();
    expect(google.isAcknowledged(token)).toBe(false);
    google.faults.acknowledge = null;
    server.clock.advance(5 * MINUTE_MS);
    await server.runJobs();
    expect(google.isAcknowledged(token)).toBe(true);
  });

  test('to notify us of a renewal, the server asks by itself when the period ends', async () => {
    google.set(token, 'ACTIVE', day(30), { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });
    await report();
    google.set(token, 'ACTIVE', day(60));
    server.clock.set(day(29));
    await server.runJobs();
    expect(await planOf(driver)).toEqual(proUntil(30));
    server.clock.set(day(30));
    await server.runJobs();
    expect(await planOf(driver)).toEqual(proUntil(60));
  });
});
