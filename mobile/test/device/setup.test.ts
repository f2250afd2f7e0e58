import { linkTokenSchema } from '@detention/core';
import { natives } from './support/native-modules';
import { startProcess } from './support/process';
import { phone, switchOn } from './support/phone';

const TOKENS = { userId: 'driver', accessToken: 'access', refreshToken: 'refresh' };
const mockRecordError = jest.fn();
const mockLoadFirebase = jest.fn(() => ({ getCrashlytics: () => 'crashlytics', recordError: mockRecordError }));
jest.mock('@react-native-firebase/crashlytics', () => mockLoadFirebase());

beforeEach(() => {
  switchOn('ios');
  natives['expo-constants'].expoConfig = {};
  delete process.env.EXPO_PUBLIC_API_URL;
});
afterEach(() => jest.restoreAllMocks());

it('reads the tokens on a locked iPhone', async () => {
  const { vault } = startProcess();
  await vault.write(TOKENS);
  phone.isLocked = true;
  expect(await vault.read()).toEqual(TOKENS);
  await vault.clear();
  expect(await vault.read()).toBeNull();
});

it('has SQLite flush every commit', async () => {
  const connection = await startProcess().openDatabase();
  expect(await connection.all('PRAGMA synchronous', [])).toEqual([{ synchronous: 2 }]);
});

it('makes link tokens that the server takes', () => {
  const { newLinkToken } = startProcess();
  expect(linkTokenSchema.parse(newLinkToken())).not.toBe(newLinkToken());
});

describe('the server address', () => {
  it('is the setting, and is what netinfo probes', () => {
    process.env.EXPO_PUBLIC_API_URL = ' https://pay.example.com/ ';
    expect(startProcess().serverUrl).toBe('https://pay.example.com');
    expect(natives['@react-native-community/netinfo'].configure).toHaveBeenLastCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://pay.example.com/ping' }),
    );
  });

  it("is Metro's computer in development", () => {
    natives['expo-constants'].expoConfig = { hostUri: 'laptop.example:8081' };
    expect(startProcess().serverUrl).toBe('http://laptop.example:8080');
  });

  it('has no default in a release', () => {
    jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', false);
    expect(startProcess).toThrow('Set EXPO_PUBLIC_API_URL');
  });
});

it('loads Crashlytics only in a build that has it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  startProcess().reportError('without');
  expect(mockLoadFirebase).not.toHaveBeenCalled();

  natives['expo-constants'].expoConfig = { extra: { features: { crashlytics: true } } };
  startProcess().reportError('with');
  expect(mockRecordError.mock.calls).toEqual([['crashlytics', new Error('with')]]);
});
