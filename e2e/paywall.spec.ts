import { DAY_MS } from '@detention/core';
import { okBody } from '@detention/server/testing';
import { expect, test, type App } from './support';

async function openPaywall(app: App) {
  await app.tap('Profile');
  await app.tap('See Pro');
  await app.sees('Get paid with Pro');
}

test('a test purchase shows in Profile, and plays out cancel, a failed payment, expiry and refund', async ({
  app,
  driver,
}) => {
  await app.signIn(driver);
  await app.tap('Profile');
  await app.sees('free until you send your first invoice');
  await app.shot('plan-free');
  await app.tap('See Pro');
  await expect(app.page.getByRole('radio', { name: 'Yearly Save 16% $99.99 / year' })).toBeChecked();
  await app.sees('Test purchase: nothing is charged');
  await expect(app.button('Subscribe')).toBeInViewport({ ratio: 1 });
  await app.shot('paywall');
  await app.page.getByRole('radio', { name: 'Monthly $9.99 / month' }).click();
  await app.tap('Subscribe');
  await app.sees('Pro, monthly');
  await app.sees('Ends on Feb 4, 2027');

  await app.tap('Cancel Pro');
  await app.sees('Cancelled. Pro ends on Feb 4, 2027');
  await app.tap('Fail payment');
  await app.sees('Update it by Jan 12, 2027 to keep Pro.');
  await app.shot('plan-grace');
  await app.tap('Expire now');
  await app.sees('Pro ended on Jan 5, 2027');

  await app.tap('See Pro');
  await app.tap('Subscribe');
  await app.sees('Pro, yearly');
  await app.tap('Refund');
  await app.sees('Pro was refunded');
  expect((await driver.get('/me')).body.plan).toBe('free');
});

test('restore says when there is nothing, and finds a purchase made on another phone', async ({
  app,
  driver,
  server,
}) => {
  await app.signIn(driver);
  await openPaywall(app);
  await app.tap('Restore purchases');
  await app.sees('Nothing to restore');
  await app.shot('paywall-nothing');

  server.setFaults(({ path }) => path === '/sync' && { refuse: 503 });
  okBody(await driver.post('/billing/receipts', { store: 'local', plan: 'yearly' }));
  await app.tap('Restore purchases');
  await app.sees('Pro, yearly');
});

test('offline the Paywall says so, and a purchase that lost its signal finishes by itself', async ({
  app,
  driver,
  server,
}) => {
  await app.signIn(driver);
  await app.setSignal(false);
  await openPaywall(app);
  await app.sees('You need signal to subscribe or restore.');
  await expect(app.button('Subscribe')).toBeHidden();
  await app.shot('paywall-offline');

  await app.setSignal(true);
  server.setFaults(({ path }) => path === '/billing/receipts' && { drop: 'before' });
  await app.tap('Subscribe');
  await app.sees('Your purchase is saved');
  await app.shot('paywall-unreported');
  await app.page.reload();
  await app.sees('Your purchase is saved');
  server.setFaults(null);
  await app.setSignal(true);
  await app.sees('Pro is on');
  expect((await driver.get('/me')).body.plan).toBe('pro');
});

test('offline, Pro lasts until it expires, and turning the clock back does not return it', async ({
  app,
  driver,
  server,
}) => {
  okBody(await driver.post('/billing/receipts', { store: 'local', plan: 'monthly' }));
  const boughtMs = server.clock.now();
  await app.signIn(driver);
  await app.setSignal(false);
  for (const [days, words] of [
    [29, 'Pro, monthly'],
    [30, 'Pro ended on Feb 4, 2027'],
    [1, 'Pro ended on Feb 4, 2027'],
  ] as const) {
    await app.page.clock.setFixedTime(boughtMs + days * DAY_MS);
    await app.open('/app/profile');
    await app.sees(words);
  }
});

test('the Paywall opens the terms and privacy pages', async ({ app, driver }) => {
  await app.signIn(driver);
  await app.open('/app/pro?feature=constructor');
  await app.sees('Get paid with Pro');
  for (const [link, heading] of Object.entries({ Terms: 'Terms of use', Privacy: 'Privacy policy' })) {
    const [opened] = await Promise.all([app.page.context().waitForEvent('page'), app.tap(link)]);
    await expect(opened.getByRole('heading', { name: heading })).toBeVisible();
    await opened.close();
  }
});

test.describe('on a deployed server', () => {
  test.use({ settings: { LOCAL_BILLING: '' } });

  test('the Paywall says that purchases are unavailable', async ({ app, driver }) => {
    await app.signIn(driver);
    await openPaywall(app);
    await app.sees('Purchases are unavailable');
    await expect(app.button('Subscribe')).toBeHidden();
    await app.shot('paywall-unavailable');
  });
});

test('a purchase that the server has not heard of is unsent work, on Sync and at sign-out', async ({
  app,
  driver,
  server,
}) => {
  await app.signIn(driver);
  await openPaywall(app);
  server.setFaults(({ path }) => path === '/billing/receipts' && { drop: 'before' });
  await app.tap('Subscribe');
  await app.sees('Your purchase is saved');
  await app.open('/app/profile');
  await app.tap(/^Sync.*Saved on this phone/);
  await app.sees('Your purchase is saved');
  await expect(app.text('Everything is synced')).toBeHidden();
  await app.shot('sync-purchase');
  await app.tap('Back');
  await app.tap('Sign out');
  await app.sees('Pro purchase not sent yet');
  await app.shot('sign-out-purchase');
});
