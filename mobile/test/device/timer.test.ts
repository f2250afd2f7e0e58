import { HOUR_MS } from '@detention/core';
import { aFacility, chicago, JOLIET } from '@detention/core/testing';
import { waitUntil } from './support/fake-notifications';
import { tapChronometer, tickingTimers } from './support/fake-timers';
import { phone, switchOn, type System } from './support/phone';
import { startProcess } from './support/process';
import { launchApp } from './support/running-app';

const ON_SITE = 'On site since 8:00 AM CST';
const hasFixedNotification = () => phone.presented.some(({ content }) => content.title === ON_SITE);

async function arrivedAtEight(user = {}, facility = aFacility()) {
  const app = await launchApp(user);
  const stopId = await app.planStop({}, facility);
  await app.alerts.turnOn('reminders');
  waitUntil(chicago('08:00'));
  await app.tap(stopId, 'arrived');
  return { app, stopId };
}
type Arrived = Awaited<ReturnType<typeof arrivedAtEight>>;

function use(system: System) {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(chicago('07:00')) });
    switchOn(system);
    phone.position = JOLIET;
  });
  afterEach(() => jest.clearAllTimers());
}

describe.each(['ios', 'android'] as const)('the running timer on %s', (system) => {
  use(system);

  it('counts from Arrived with the app closed, in place of the fixed notification', async () => {
    await arrivedAtEight({}, aFacility({ name: 'A&P <Cold> Storage' }));
    startProcess();
    waitUntil(chicago('11:00'));
    const words = [ON_SITE, 'A&P <Cold> Storage. Free until 10:00 AM CST, then $75.00 / h.'];
    expect(tickingTimers()).toEqual([{ words, elapsedMs: 3 * HOUR_MS }]);
    expect(hasFixedNotification()).toBe(false);
  });

  it('stays one timer through a restart, and follows an edit', async () => {
    const { stopId } = await arrivedAtEight();
    waitUntil(chicago('09:00'));
    const app = await launchApp();
    await app.planning.update(stopId, { freeMin: 240 });
    await app.settle();
    await app.comeToFront();
    expect(tickingTimers()).toEqual([
      { words: [ON_SITE, expect.stringContaining('Free until 12:00 PM CST')], elapsedMs: HOUR_MS },
    ]);
  });

  it.each([
    ['Departed', ({ app, stopId }: Arrived) => app.tap(stopId, 'dockIn', 'completed', 'departed')],
    ['Undo', ({ app }: Arrived) => app.stamping.undo()],
    ['the toggle', ({ app }: Arrived) => app.alerts.turnOff('reminders')],
    ['signing out', ({ app }: Arrived) => app.session.signOut()],
    [
      'the end of the trial',
      ({ app }: Arrived) =>
        app.sync.acceptUser({ ...app.profile.store.getState().user, firstInvoiceSentAt: chicago('08:00') }),
    ],
  ])('goes with %s', async (_name, end) => {
    const arrived = await arrivedAtEight();
    expect(tickingTimers()).toHaveLength(1);
    await end(arrived);
    await arrived.app.settle();
    expect([phone.activities, phone.chronometer]).toEqual([[], null]);
  });

  it('stops when Pro ends with the app closed, after a warning', async () => {
    await arrivedAtEight({ firstInvoiceSentAt: chicago('06:00'), plan: 'pro', proExpiresAt: chicago('11:15') });
    startProcess();
    waitUntil(chicago('10:45'));
    expect(phone.seen.at(-1)).toBe('Reminders will stop at 11:15 AM CST');
    expect(tickingTimers()).toHaveLength(1);
    waitUntil(chicago('11:15'));
    expect([tickingTimers(), hasFixedNotification()]).toEqual([[], false]);
  });
});

describe('a Live Activity', () => {
  use('ios');

  it('leaves the fixed notification where it is not allowed, until it is', async () => {
    phone.allowsActivities = false;
    const { app } = await arrivedAtEight();
    expect([tickingTimers(), hasFixedNotification()]).toEqual([[], true]);
    phone.allowsActivities = true;
    await app.comeToFront();
    expect([tickingTimers().length, hasFixedNotification()]).toEqual([1, false]);
  });

  it('hands over to the fixed notification after eight hours, and starts again with the app', async () => {
    await arrivedAtEight();
    startProcess();
    waitUntil(chicago('16:01'));
    expect([tickingTimers(), hasFixedNotification()]).toEqual([[], true]);
    waitUntil(chicago('17:00'));
    await launchApp();
    expect([tickingTimers()[0].elapsedMs, hasFixedNotification()]).toEqual([9 * HOUR_MS, false]);
  });

  it('stays away once the driver has swiped it away', async () => {
    const { app } = await arrivedAtEight();
    phone.activities = [];
    await app.comeToFront();
    expect([tickingTimers(), hasFixedNotification()]).toEqual([[], true]);
  });
});

describe('the chronometer', () => {
  use('android');

  it.each([false, true])('opens its stop, when the tap starts the app: %s', async (launches) => {
    const arrived = await arrivedAtEight();
    tapChronometer({ launches });
    const app = launches ? await launchApp() : arrived.app;
    await app.settle();
    expect(app.alerts.store.getState().target).toEqual({ screen: 'LogStop', stopId: arrived.stopId });
  });
});
