import { randomUUID } from 'node:crypto';
import { okBody, startTestServer } from '@detention/server/testing';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { readConfig } from '../../src/settings/config';
import { startAppleServer } from './support/apple-server';
import { NEVER_BOUGHT, START, day, freeSince, planOf, proUntil, refusal } from './support/plans';

const MONTHLY = { store: 'local', plan: 'monthly' };

describe('a test purchase', () => {
  let apple, server, driver;
  const play = (event) => driver.post('/billing/local/events', { event });

  beforeAll(async () => ({ apple, server } = await startAppleServer()));
  afterAll(() => server.close());
  beforeEach(async () => {
    server.clock.set(START);
    driver = await server.signUp();
  });

  test('gives Pro for its plan’s period, and says that it is a test', async () => {
    const { subscription } = okBody(await driver.post('/billing/receipts', MONTHLY));
    expect(subscription).toMatchObject({ store: 'local', plan: 'monthly', isTest: true });
    expect(await planOf(driver)).toEqual(proUntil(30));
    await driver.post('/billing/receipts', { store: 'local', plan: 'yearly' });
    expect(await planOf(driver)).toEqual(proUntil(365));
  });

  test.each([
    ['cancel', proUntil(30, 'cancelled')],
    ['grace', proUntil(8, 'grace')],
    ['expire', freeSince(null, 'expired')],
    ['refund', freeSince(null, 'refunded')],
  ])('plays out %s, which reporting it again does not undo', async (event, expected) => {
    const receipt = { ...MONTHLY, purchaseId: randomUUID() };
    await driver.post('/billing/receipts', receipt);
    server.clock.set(day(1));
    okBody(await play(event));
    okBody(await driver.post('/billing/receipts', receipt));
    expect(await planOf(driver)).toEqual(expected);
  });

  test('that has ended takes no more events', async () => {
    expect(refusal(await play('grace'))).toEqual([409, 'no_test_purchase']);
    await driver.post('/billing/receipts', MONTHLY);
    await play('refund');
    expect(refusal(await play('cancel'))).toEqual([409, 'no_test_purchase']);
  });

  test('takes nothing from a real subscription when it ends', async () => {
    const paid = { originalTransactionId: '1', purchaseDate: day(0), expiresDate: day(20) };
    await driver.post('/billing/receipts', { store: 'apple', signedTransaction: await apple.transaction(paid) });
    await driver.post('/billing/receipts', MONTHLY);
    await play('refund');
    expect(await planOf(driver)).toEqual(proUntil(20));
  });

  test('needs an account, and the plan cannot be set through the profile', async () => {
    expect((await server.request('POST', '/billing/receipts', MONTHLY)).status).toBe(401);
    await driver.put('/me', { plan: 'pro', proExpiresAt: '2099-01-01T00:00:00Z' });
    expect(await planOf(driver)).toEqual(NEVER_BOUGHT);
  });
});

describe('who may make a test purchase', () => {
  const CALLERS = {
    direct: {},
    'direct over IPv6': { remoteAddress: '::1' },
    'direct on a dual-stack socket': { remoteAddress: '::ffff:127.0.0.1' },
    remote: { remoteAddress: '192.0.2.7' },
    'remote, claiming loopback': { remoteAddress: '192.0.2.7', headers: { 'x-forwarded-for': '127.0.0.1' } },
    ...Object.fromEntries(
      ['forwarded', 'x-forwarded-for', 'x-forwarded-host', 'x-real-ip', 'cf-connecting-ip', 'via'].map((name) => [
        name,
        { headers: { [name]: '127.0.0.1' } },
      ]),
    ),
  };

  test.each([
    [undefined, []],
    ['loopback', ['direct', 'direct over IPv6', 'direct on a dual-stack socket']],
    ['1', Object.keys(CALLERS)],
  ])('with LOCAL_BILLING=%s', async (setting, allowed) => {
    const server = await startTestServer({ preload: false, settings: { LOCAL_BILLING: setting } });
    try {
      for (const [name, caller] of Object.entries(CALLERS)) {
        const driver = await server.signUp();
        const headers = { ...caller.headers, authorization: `Bearer ${driver.session.accessToken}` };
        const call = (method, url, payload?) => server.app.inject({ ...caller, headers, method, url, payload });
        const outcome = {
          stores: (await call('GET', '/billing/stores')).json().stores,
          receipt: (await call('POST', '/billing/receipts', MONTHLY)).statusCode,
          event: (await call('POST', '/billing/local/events', { event: 'cancel' })).statusCode,
          plan: (await planOf(driver)).plan,
        };
        expect(outcome, name).toEqual(
          allowed.includes(name)
            ? { stores: ['local'], receipt: 200, event: 200, plan: 'pro' }
            : { stores: [], receipt: 403, event: 403, plan: 'free' },
        );
      }
    } finally {
      await server.close();
    }
  });
});

describe('billing settings', () => {
  test('accept no store by default', () => {
    expect(readConfig({}).billing).toEqual({ local: 'nobody', apple: null, google: null });
  });

  test('take nobody for local at an HTTPS address', () => {
    const buyers = (LOCAL_BILLING, PUBLIC_URL) => readConfig({ LOCAL_BILLING, PUBLIC_URL }).billing.local;
    expect(buyers('loopback', 'https://pay.example.com')).toBe('nobody');
    expect(buyers('loopback', 'http://localhost:8080')).toBe('loopback');
    expect(buyers('1', 'https://pay.example.com')).toBe('anyone');
  });

  test.each([
    [{ LOCAL_BILLING: 'yes' }, 'LOCAL_BILLING: Must be 1, loopback or 0.'],
    [{ APPLE_BUNDLE_ID: 'com.example.app' }, 'APPLE_APP_ID: Must be set together with APPLE_BUNDLE_ID.'],
    [{ GOOGLE_PACKAGE_NAME: 'com.example.app' }, 'GOOGLE_PUSH_EMAIL: Must be set together with GOOGLE_PACKAGE_NAME.'],
    [{ GOOGLE_SERVICE_ACCOUNT_FILE: 'missing.json' }, 'GOOGLE_SERVICE_ACCOUNT_FILE: Must be the path of'],
  ])('name what is wrong with %o', (environment, message) => {
    expect(() => readConfig(environment)).toThrow(message);
  });
});
