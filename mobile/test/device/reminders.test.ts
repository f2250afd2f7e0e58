import { chicago, JOLIET } from '@detention/core/testing';
import { tapNotification, waitUntil } from './support/fake-notifications';
import { tickingTimers } from './support/fake-timers';
import { reactNative, startProcess } from './support/process';
import { phone, switchOn } from './support/phone';
import { launchApp } from './support/running-app';

const waiting = () =>
  [...phone.scheduled].sort((a, b) => +a.trigger!.date! - +b.trigger!.date!).map(({ content }) => content.title);
const showing = () => phone.presented.map(({ content }) => content.title);

async function arrivedAtEight(user = {}) {
  const app = await launchApp(user);
  const stopId = await app.planStop();
  expect(await app.alerts.turnOn('reminders')).toBeNull();
  await app.settle();
  waitUntil(chicago('08:00'));
  await app.tap(stopId, 'arrived');
  return { app, stopId };
}

describe.each(['ios', 'android'] as const)('reminders on %s', (system) => {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(chicago('07:00')) });
    switchOn(system);
    phone.position = JOLIET;
  });
  afterEach(() => jest.clearAllTimers());

  it('see a driver through a day with the app closed', async () => {
    await arrivedAtEight();
    startProcess();
    waitUntil(chicago('13:00'));
    expect(phone.seen).toEqual([
      'Appointment at 8:00 AM CST',
      'Time for your 8:00 AM CST appointment',
      'Free time ends at 10:00 AM CST',
      'Free time ended at 10:00 AM CST',
      '$75.00 owed so far',
      '$150.00 owed so far',
      '$225.00 owed so far',
    ]);
    waitUntil(chicago('20:00'));
    expect(phone.seen).toContain('Still on site?');
  });

  it('lead from the warning to Advance notice', async () => {
    const { app, stopId } = await arrivedAtEight();
    waitUntil(chicago('09:30'));
    tapNotification('Free time ends at 10:00 AM CST');
    await app.settle();
    expect(app.alerts.store.getState().target).toEqual({ screen: 'AdvanceNotice', stopId });
  });

  it('follow an edit, and take back what it made untrue', async () => {
    const { app, stopId } = await arrivedAtEight();
    waitUntil(chicago('11:05'));
    await app.planning.update(stopId, { freeMin: 240, rateCents: 5000 });
    await app.settle();
    expect(showing()).toEqual([]);
    expect(tickingTimers()[0].words[1]).toContain('Free until 12:00 PM CST, then $50.00 / h.');
    expect(waiting().slice(0, 3)).toEqual([
      'Free time ends at 12:00 PM CST',
      'Free time ended at 12:00 PM CST',
      '$50.00 owed so far',
    ]);
  });

  type Arrived = Awaited<ReturnType<typeof arrivedAtEight>>;
  it.each([
    ['Departed', ({ app, stopId }: Arrived) => app.tap(stopId, 'dockIn', 'completed', 'departed')],
    ['undoing Arrived', ({ app }: Arrived) => app.stamping.undo()],
    ['cancelling', ({ app, stopId }: Arrived) => app.planning.setCancelled(stopId, true)],
    ['deleting', ({ app, stopId }: Arrived) => app.planning.remove(stopId)],
    ['signing out', ({ app }: Arrived) => app.session.signOut()],
  ])('end with %s', async (_name, end) => {
    const arrived = await arrivedAtEight();
    expect(waiting()).not.toEqual([]);
    await end(arrived);
    await arrived.app.settle();
    expect([waiting(), showing().filter((title) => !/appointment/i.test(title))]).toEqual([[], []]);
  });

  it('leave only the open-stop reminder when switched off or locked, and come back with Pro', async () => {
    const { app } = await arrivedAtEight();
    const becomes = async (fields: object) => {
      await app.sync.acceptUser({ ...app.profile.store.getState().user, ...fields });
      await app.settle();
    };
    await becomes({ firstInvoiceSentAt: chicago('08:00') });
    expect([waiting(), showing()]).toEqual([['Still on site?'], []]);
    await becomes({ plan: 'pro', proExpiresAt: chicago('10:30') });
    expect(waiting()).toEqual([
      'Free time ends at 10:00 AM CST',
      'Free time ended at 10:00 AM CST',
      'Reminders will stop at 10:30 AM CST',
      'Still on site?',
    ]);
    await app.alerts.turnOff('reminders');
    await app.settle();
    expect(waiting()).toEqual(['Still on site?']);
  });

  it('keep the soonest when there are more than an iPhone holds', async () => {
    const { app } = await arrivedAtEight();
    for (let day = 10; day < 22; day++) await app.planStop({ appointmentAt: chicago('08:00', `2027-01-${day}`) });
    expect(waiting().filter((title) => !title.startsWith('On site'))).toHaveLength(60);
    expect(waiting()[0]).toBe('Free time ends at 10:00 AM CST');
  });

  it('leave the phone alone when a change does not touch them', async () => {
    const { app, stopId } = await arrivedAtEight();
    const before = [...phone.scheduled];
    phone.presented = [];
    await app.tap(stopId, 'dockIn');
    expect(phone.scheduled.filter((request) => !before.includes(request))).toEqual([]);
    expect(showing()).toEqual([]);
  });

  it('let an alarm that runs late still fire', async () => {
    const { app } = await arrivedAtEight();
    jest.setSystemTime(Date.parse(chicago('10:20')));
    await app.comeToFront();
    expect(waiting()).toContain('Free time ended at 10:00 AM CST');
  });

  it('show while the app is open, the on-site one without a sound', async () => {
    startProcess();
    const handle = (identifier: string) =>
      phone.process.notificationHandler!.handleNotification({ request: { identifier } });
    expect(await handle('freeTimeOver:1')).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
    expect(await handle('onSite:1')).toMatchObject({ shouldShowList: true, shouldPlaySound: false });
  });

  it('link to the exact-alarm setting on Android alone', async () => {
    const { sendIntent } = reactNative.Linking;
    sendIntent.mockClear();
    await startProcess().permissions.openExactAlarmSettings?.();
    expect(sendIntent.mock.calls).toEqual(system === 'ios' ? [] : [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']]);
  });
});
