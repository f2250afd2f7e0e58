import { aLocation, fakeLocation } from './support/fake-location';
import { startProcess } from './support/process';
import { FAR_AWAY, phone, switchOn } from './support/phone';

const gps = fakeLocation.getCurrentPositionAsync;
const none = (locationIssue: string) => ({ lat: null, lng: null, accuracyM: null, locationIssue });

async function locate() {
  let fix: unknown = 'still waiting';
  void startProcess()
    .locate()
    .then((found) => (fix = found));
  await jest.advanceTimersByTimeAsync(15_000);
  return fix;
}

describe.each(['ios', 'android'] as const)('locating on %s', (system) => {
  beforeEach(() => {
    jest.useFakeTimers();
    switchOn(system);
    gps.mockReset().mockImplementation(async () => aLocation());
  });

  it('asks for permission once, and for a precise fix with no dialog', async () => {
    await locate();
    expect(await locate()).toEqual({ ...FAR_AWAY, accuracyM: 8, locationIssue: null });
    expect(phone.prompts).toEqual(['foreground']);
    expect(gps).toHaveBeenCalledWith({ accuracy: 4, mayShowUserSettingsDialog: false });
  });

  it('tells a refusal from location being off', async () => {
    phone.refuses = ['foreground'];
    expect(await locate()).toEqual(none('denied'));
    phone.isLocationOn = false;
    expect(await locate()).toEqual(none('off'));
  });

  it('gives up after 15 seconds on a call that hangs', async () => {
    gps.mockReturnValue(new Promise(() => undefined));
    expect(await locate()).toEqual(none('slow'));
  });

  it('tries again after a rejection, and stops trying at the limit', async () => {
    gps.mockRejectedValueOnce(new Error('Cannot obtain current location'));
    expect(await locate()).toMatchObject(FAR_AWAY);
    gps.mockRejectedValue(new Error('Cannot obtain current location'));
    expect(await locate()).toEqual(none('slow'));
    await jest.advanceTimersByTimeAsync(1_000);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('drops a fix that comes after the phone slept through the limit', async () => {
    gps.mockImplementation(async () => {
      jest.setSystemTime(Date.now() + 1_200_000);
      return aLocation();
    });
    expect(await locate()).toEqual(none('slow'));
  });

  it.each([
    [50_000, { ...FAR_AWAY, accuracyM: 8, locationIssue: null }],
    [61_000, none('slow')],
  ])('with the permission prompt answered after %i ms, gives %j', async (delayMs, fix) => {
    const request = fakeLocation.requestForegroundPermissionsAsync;
    const slowly = jest.spyOn(fakeLocation, 'requestForegroundPermissionsAsync').mockImplementation(() => {
      jest.setSystemTime(Date.now() + delayMs);
      return request();
    });
    const found = await locate();
    slowly.mockRestore();
    expect(found).toEqual(fix);
  });

  it('never uses a cached fix', async () => {
    const cached = aLocation({ timestamp: Date.now() - 600_000, coords: { latitude: 1, longitude: 1, accuracy: 5 } });
    gps.mockResolvedValueOnce(cached);
    expect(await locate()).toMatchObject(FAR_AWAY);
    gps.mockResolvedValue(cached);
    expect(await locate()).toEqual(none('stale'));
  });

  it('takes a live fix on a phone whose clock is fast', async () => {
    gps.mockImplementation(async () => aLocation({ timestamp: Date.now() - 600_000 }));
    expect(await locate()).toMatchObject({ ...FAR_AWAY, locationIssue: null });
  });

  it('keeps the position, and says so, when it is approximate or mocked', async () => {
    gps.mockResolvedValueOnce(aLocation({ coords: { latitude: 1, longitude: 1, accuracy: 3_000 } }));
    expect(await locate()).toMatchObject({ accuracyM: 3_000, locationIssue: 'approximate' });
    phone.isPrecise = false;
    expect(await locate()).toMatchObject({ ...FAR_AWAY, locationIssue: 'approximate' });
    gps.mockResolvedValueOnce(aLocation({ mocked: true }));
    expect(await locate()).toMatchObject({ ...FAR_AWAY, locationIssue: 'mocked' });
  });
});
