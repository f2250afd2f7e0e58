import '../device/support/native-modules';
import 'react-native-gesture-handler/jestSetup';
import { alertId } from '@detention/core';
import { aDetail, aUser, chicago } from '@detention/core/testing';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { RootNavigator } from '@/app/RootNavigator';
import { DialogHost } from '@/components/ui/Dialog';
import { device } from '@/device';
import { SessionContext } from '@/stores/hooks';
import { openSession, type SessionStore } from '@/stores/account/session';
import { storeConfirmed } from '@/sync/confirmed';
import { openDatabase } from '@/sync/database';
import { phone, switchOn } from '../device/support/phone';

const mockUser = aUser({ reminders: false });
jest.mock('@/api/auth', () => ({ logIn: async () => ({ user: mockUser, accessToken: 'a', refreshToken: 'r' }) }));
jest.mock('@/sync/rounds', () => ({ repeatWithBackoff: () => ({ run: async () => undefined }) }));
jest.mock('@/device/views', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const PATIENT = { timeout: 20_000 };
const press = async (role: string, name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }, PATIENT));

let session: SessionStore;

/** The app's own screens on the native adapters, signed in with one stop on site. */
async function openApp(beforeLaunch = (_stopId: string) => {}, detail = aDetail({ arrived: '08:00' })) {
  const { stop, facility, broker, stamps } = detail;
  const database = await openDatabase(await device.openDatabase());
  await database.transaction((sql) =>
    storeConfirmed(sql, mockUser.id, [
      { type: 'facility', record: facility! },
      { type: 'broker', record: broker! },
      { type: 'stop', record: stop },
      ...stamps.map((record) => ({ type: 'stamp' as const, record })),
    ]),
  );
  beforeLaunch(stop.id);
  session = await openSession(device);
  await session.signIn({ email: mockUser.email, password: 'not checked here' });
  render(
    <SessionContext value={session}>
      <RootNavigator followsLink />
      <DialogHost />
    </SessionContext>,
  );
}

beforeEach(() => switchOn('ios'));
afterEach(() => session.close());

it('acceptance check 10: denying always-on location leaves the toggle off, and explains with a way to Settings', async () => {
  phone.refuses = ['background'];
  await openApp();
  await press('button', 'Profile');
  await press('switch', /Auto-detect arrival/);
  await screen.findByText(/even when the app is closed/, {}, PATIENT);
  expect(phone.prompts).toEqual(['notifications', 'foreground']);
  expect(screen.queryByRole('button', { name: /Not now|Cancel/ })).toBeNull();
  await press('button', 'Continue');

  await screen.findByText('Auto-detect needs always-on location', {}, PATIENT);
  await press('button', 'Open Settings');
  await screen.findByRole('switch', { name: /Auto-detect arrival/, checked: false, disabled: false }, PATIENT);
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('opens Advance notice when a tap on the warning starts the app', async () => {
  await openApp((stopId) => {
    phone.lastResponse = { notification: { request: { identifier: alertId('noticeDue', stopId) } } };
  });
  expect(await screen.findByRole('heading', { name: 'Advance notice' }, PATIENT)).toBeOnTheScreen();
});

it.each([
  ['departed', /Your pay is the same either way/],
  ['completed', /the clock runs until Departed/],
] as const)('says what skipping Completed does to the pay when the clock ends at %s', async (clockEndsAt, words) => {
  await openApp(undefined, aDetail({ arrived: '08:00', dockIn: '09:00' }, { clockEndsAt }));
  await press('button', /Forgot to tap/);
  expect(await screen.findByText(words, {}, PATIENT)).toBeOnTheScreen();
  await press('button', 'Cancel');
});

it('warns of a clock that ran backwards until the driver has mended that stamp', async () => {
  const detail = aDetail({ arrived: '08:00', dockIn: '08:00' });
  detail.stamps[1].backwardsClockAt = chicago('07:00');
  await openApp(undefined, detail);
  await screen.findByText(/clock ran backwards/, {}, PATIENT);
  await act(() => session.store.getState().account!.corrections.remove(detail.stop.id, 'dockIn'));
  expect(screen.queryByText(/clock ran backwards/)).toBeNull();
});
