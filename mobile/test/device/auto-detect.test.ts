import { aFacility, chicago, JOLIET } from '@detention/core/testing';
import { driveTo, reportFence } from './support/fake-location';
import { tapNotification, waitUntil } from './support/fake-notifications';
import { startProcess } from './support/process';
import { FAR_AWAY, phone, switchOn } from './support/phone';
import { launchApp } from './support/running-app';

const showing = () => phone.presented.map(({ content }) => content.title);

async function watchingAStop(user = {}) {
  const app = await launchApp(user);
  const stopId = await app.planStop();
  expect(await app.alerts.turnOn('autoDetect')).toBeNull();
  await app.settle();
  return { app, stopId };
}

describe.each(['ios', 'android'] as const)('auto-detect on %s', (system) => {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(chicago('07:00')) });
    switchOn(system);
  });
  afterEach(() => jest.clearAllTimers());

  it('acceptance check 6: entering the zone prompts "Log Arrived?" and writes no stamp', async () => {
    const { app, stopId } = await watchingAStop();
    expect(phone.prompts).toEqual(['notifications', 'foreground', 'background']);
    expect(phone.fence?.region).toMatchObject({ latitude: JOLIET.lat, longitude: JOLIET.lng, radius: 213 });
    expect(phone.seen).toEqual([]);

    await driveTo(JOLIET);
    await app.comeToFront();
    expect(phone.seen).toEqual(['Log Arrived?']);
    tapNotification('Log Arrived?');
    await app.settle();
    expect(app.alerts.store.getState().target).toEqual({ screen: 'LogStop', stopId });
    expect((await app.records.details([stopId]))[0].stamps).toEqual([]);
  });

  it('acceptance check 10: with always-on location denied the toggle stays off, and the cause is named', async () => {
    phone.refuses = ['background'];
    const app = await launchApp({});
    await app.planStop();
    expect(await app.alerts.turnOn('autoDetect')).toBe('backgroundLocation');
    await app.settle();
    expect(app.profile.store.getState().user.autoDetect).toBe(false);
    expect(phone.fence).toBeNull();
  });

  it('asks for nothing more after a refusal, or when the driver declines the explanation', async () => {
    const app = await launchApp({});
    expect(await app.alerts.turnOn('autoDetect', async () => false)).toBe('backgroundLocation');
    expect(phone.prompts).toEqual(['notifications', 'foreground']);
    phone.grants.notifications = 'denied';
    expect(await app.alerts.turnOn('autoDetect')).toBe('notifications');
    expect(phone.prompts).toHaveLength(2);
  });

  it('does not take an approximate location for enough', async () => {
    phone.isPrecise = false;
    expect(await (await launchApp({})).alerts.turnOn('autoDetect')).toBe('preciseLocation');
  });

  it('does not prompt a driver who is already inside when the zone is set', async () => {
    phone.position = JOLIET;
    const { app } = await watchingAStop();
    await app.comeToFront();
    await launchApp();
    expect(phone.seen).toEqual([]);
  });

  it('prompts "Log Departed?" once on leaving after Arrived, and takes back each answered prompt', async () => {
    const { app, stopId } = await watchingAStop();
    await driveTo(JOLIET);
    await app.tap(stopId, 'arrived');
    expect(showing()).toEqual([]);
    await driveTo(FAR_AWAY);
    await app.comeToFront();
    expect(showing()).toEqual(['Log Departed?']);
    await app.tap(stopId, 'dockIn', 'completed', 'departed');
    expect([phone.seen, showing(), phone.fence]).toEqual([['Log Arrived?', 'Log Departed?'], [], null]);
  });

  it('does not prompt Departed for a truck that only drove past', async () => {
    await watchingAStop();
    await driveTo(JOLIET);
    await driveTo(FAR_AWAY);
    expect([phone.seen, showing()]).toEqual([['Log Arrived?'], []]);
  });

  it('prompts with no screen running, and the tap opens that stop once from a cold start', async () => {
    const { stopId } = await watchingAStop();
    startProcess();
    reportFence();
    await driveTo(JOLIET);
    const response = tapNotification('Log Arrived?');

    const app = await launchApp();
    expect(app.alerts.store.getState().target).toEqual({ screen: 'LogStop', stopId });
    app.alerts.clearTarget();
    phone.process.tapListeners.forEach((listener) => listener(response));
    await app.settle();
    expect(app.alerts.store.getState().target).toBeNull();
    expect((await launchApp()).alerts.store.getState().target).toBeNull();
    expect(phone.seen).toEqual(['Log Arrived?']);
  });

  describe('gives the time of a crossing', () => {
    const prompt = () => phone.presented.at(-1)!.content.body;

    it('that it saw happen', async () => {
      await watchingAStop();
      waitUntil(chicago('07:52'));
      await driveTo(JOLIET);
      expect(prompt()).toContain('at 7:52 AM CST');
    });

    it('that started the app, only on Android', async () => {
      await watchingAStop();
      waitUntil(chicago('07:52'));
      phone.appState = 'background';
      startProcess();
      await driveTo(JOLIET);
      expect(prompt().includes('7:52')).toBe(system === 'android');
    });

    it.each([
      ['the app is opened', () => launchApp()],
      ['the zone is set again', (app: { comeToFront(): Promise<void> }) => app.comeToFront()],
      [
        'the phone is switched on',
        async () => {
          Object.assign(phone, { bootedMs: Date.now(), appState: 'background' });
          startProcess();
          reportFence();
          await Promise.all(phone.work);
        },
      ],
    ])('never when it is first heard of as %s', async (_name, wake) => {
      const { app } = await watchingAStop();
      phone.position = JOLIET;
      waitUntil(chicago('09:40'));
      await wake(app);
      expect(prompt()).toBe(
        'You reached Joliet Cold Storage while the phone was not watching. Log Arrived, and check its time.',
      );
    });
  });

  it("leaves no byte of the dock in the zone's own file after a sign-out", async () => {
    const { app } = await watchingAStop();
    const hasDock = () => Buffer.from(phone.databases.get('ExpoSQLiteStorage')!.export()).includes('Joliet Cold');
    expect(hasDock()).toBe(true);
    await app.session.signOut();
    await app.settle();
    expect([hasDock(), phone.fence]).toEqual([false, null]);
  });

  it('moves its one zone to the current stop', async () => {
    const { app } = await watchingAStop();
    await app.planStop({ appointmentAt: chicago('07:30') }, aFacility(FAR_AWAY));
    expect(phone.fence?.region.latitude).toBe(FAR_AWAY.lat);
    await driveTo(JOLIET);
    expect(phone.seen).toEqual([]);
  });

  it('sets the zone again on return, since the phone drops it without a word while location is off', async () => {
    phone.isLocationOn = false;
    const { app } = await watchingAStop();
    phone.isLocationOn = true;
    await app.comeToFront();
    await driveTo(JOLIET);
    expect(phone.seen).toEqual(['Log Arrived?']);
  });

  it('notices a withdrawn permission, and resumes when it is given back', async () => {
    const { app } = await watchingAStop();
    phone.grants.background = 'denied';
    await app.comeToFront();
    expect([app.alerts.permissions.store.getState().backgroundLocation, phone.fence]).toEqual(['denied', null]);
    phone.grants.background = 'granted';
    await app.comeToFront();
    expect(phone.fence).not.toBeNull();
  });

  it('is locked once the first invoice is sent, before any permission is asked for', async () => {
    const app = await launchApp({ firstInvoiceSentAt: chicago('06:00') });
    expect([await app.alerts.turnOn('autoDetect'), phone.prompts]).toEqual(['locked', []]);
  });

  it('falls silent when Pro ends while the app is closed', async () => {
    await watchingAStop({ firstInvoiceSentAt: chicago('06:00'), plan: 'pro', proExpiresAt: chicago('07:30') });
    startProcess();
    waitUntil(chicago('07:31'));
    await driveTo(JOLIET);
    expect(phone.seen).toEqual([]);
  });
});
