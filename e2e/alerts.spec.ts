import { aDetail, aFacility, chicago, JOLIET } from '@detention/core/testing';
import { okBody, saveStop, type TestDriver } from '@detention/server/testing';
import { expect, test, type App } from './support';

const ON_THE_ROAD = { lat: JOLIET.lat + 0.1, lng: JOLIET.lng };

const toggle = (app: App, name: string) => app.page.getByRole('switch', { name });
const notification = (app: App) => app.testId('notification');
const stampsOf = async (driver: TestDriver) => okBody(await driver.get('/sync?since=0')).records.stamp;

const scrollTo = (app: App, name: string) =>
  app.button(name).evaluate((button) => button.scrollIntoView({ block: 'center' }));

async function openProfile(app: App) {
  await app.tap('Profile');
  await toggle(app, 'Dock reminders').scrollIntoViewIfNeeded();
}

/** Waits for the page to have taken in the position, which it keeps for the next crossing. */
async function driveTo(app: App, side: 'inside' | 'outside') {
  await app.moveTo(side === 'inside' ? JOLIET : ON_THE_ROAD);
  await app.page.waitForFunction((seen) => localStorage.getItem('zone-watch')?.includes(seen), side);
}

test('acceptance check 6: entering the zone prompts "Log Arrived?" and writes no stamp', async ({ app, driver }) => {
  await saveStop(driver, aDetail({}));
  await app.moveTo(ON_THE_ROAD);
  await app.signIn(driver);
  await openProfile(app);
  await toggle(app, 'Auto-detect arrival').click();
  await expect(toggle(app, 'Auto-detect arrival')).toBeChecked();
  await driveTo(app, 'outside');
  await expect(notification(app)).toBeHidden();
  await app.shot('alerts-on');

  await app.setTime('07:52');
  await driveTo(app, 'inside');
  await expect(notification(app)).toContainText('You reached Joliet Cold Storage at 7:52 AM CST');
  await app.shot('alerts-prompt');
  await app.tap(/^Log Arrived\?/);
  await expect(app.button('Arrived')).toBeEnabled();
  expect(await stampsOf(driver)).toEqual([]);

  await app.stamp('Arrived', '07:53');
  await expect(app.button(/^Arrived .*0 ft from the pin/)).toBeVisible();
  await driveTo(app, 'outside');
  await expect(notification(app)).toContainText('Log Departed?');
});

test('acceptance check 10: with location denied, auto-detect stays off and says why', async ({ app, driver }) => {
  await app.page.context().clearPermissions();
  await app.signIn(driver);
  await openProfile(app);
  await toggle(app, 'Auto-detect arrival').click();
  await app.sees('Auto-detect needs location');
  await app.sees("can't tell when you reach the dock");
  await app.shot('alerts-denied');
  await app.tap('OK');
  await expect(toggle(app, 'Auto-detect arrival')).not.toBeChecked();
  expect(okBody(await driver.get('/me')).autoDetect).toBe(false);
});

test('auto-detect says when it has no pin to watch, or has lost its permission', async ({ app, driver }) => {
  okBody(await driver.put('/me', { autoDetect: true }));
  const facility = aFacility({ lat: null, lng: null });
  await saveStop(driver, { ...aDetail({}, { facilityId: facility.id }), facility });
  await app.signIn(driver);
  await app.sees("Auto-detect can't watch this stop");

  await app.page.context().clearPermissions();
  await app.page.reload();
  await scrollTo(app, 'Fix: Auto-detect is paused');
  await app.shot('alerts-paused');
  await app.tap('Fix: Auto-detect is paused');
  await app.tap('Turn it off');
  await expect.poll(async () => okBody(await driver.get('/me')).autoDetect).toBe(false);
});

test('reminders follow a stop from its appointment to the hourly total', async ({ app, driver }) => {
  await saveStop(driver, aDetail({}));
  await app.signIn(driver);
  await scrollTo(app, 'Turn on');
  await app.shot('alerts-offer');
  await app.tap('Turn on');
  await expect.poll(async () => okBody(await driver.get('/me')).reminders).toBe(true);

  await app.setTime('07:30');
  await expect(notification(app)).toContainText('Appointment at 8:00 AM CST');
  await app.setTime('07:45');
  await app.tap('Arrived');
  await expect(notification(app)).toContainText('On site since 7:45 AM CST');
  await app.setTime('07:47');
  await expect(notification(app)).toContainText('0:02:0');
  await app.shot('alerts-on-site');

  await app.setTime('09:30');
  await app.tap(/^Free time ends at 10:00 AM CST/);
  await expect(app.page).toHaveURL(/notice/);
  await app.setTime('10:00');
  await expect(notification(app)).toContainText('Free time ended at 10:00 AM CST');
  await app.setTime('12:00');
  await app.tap(/^\$150\.00 owed so far/);
  await expect(app.testId('Owed so far')).toHaveText('$150.00');
  await expect(notification(app)).toBeHidden();
});

test('after the trial Log Stop says so, the toggles give way to the Paywall, and only the open-stop reminder comes', async ({
  app,
  driver,
}) => {
  okBody(await driver.put('/me', { reminders: true }));
  const invoiced = aDetail({ arrived: '01:00', departed: '06:00' }, { appointmentAt: null });
  await saveStop(driver, invoiced);
  const sent = { stopId: invoiced.stop.id, to: 'ap@broker.example', selfSentAt: chicago('06:30') };
  okBody(await driver.put(`/claims/${crypto.randomUUID()}`, sent));
  await saveStop(driver, aDetail({ arrived: '07:00' }));
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await app.signIn(driver);
  await expect(app.text('Reminders stopped')).toBeInViewport({ ratio: 1 });
  await app.shot('alerts-stopped');
  await app.tap('Got it');
  await expect(app.button('Got it')).toBeHidden();
  await app.tap('Profile');
  await app.button(/Dock reminders/).scrollIntoViewIfNeeded();
  await expect(app.page.getByRole('switch')).toHaveCount(0);
  await expect(notification(app)).toBeHidden();

  await app.setTime('19:00');
  await expect(notification(app)).toContainText('Still on site?');
  await app.shot('alerts-locked');
  await app.tap('Dismiss notification');
  await app.tap(/Auto-detect arrival/);
  await app.tap(/^Subscribe/);
  await expect(toggle(app, 'Auto-detect arrival')).toBeChecked();
  await expect(toggle(app, 'Dock reminders')).toBeChecked();
});
