import './native-modules';
import { newProcess, phone } from './phone';

/** All of React Native that the adapters use. The real one is too slow to load at every restart. */
export const reactNative = {
  Platform: {
    Version: 34,
    get OS() {
      return phone.system;
    },
  },
  Linking: { openSettings: jest.fn(), sendIntent: jest.fn() },
  AppState: {
    get currentState() {
      return phone.appState;
    },
    addEventListener(_event: string, listener: (state: string) => void) {
      const { foregroundListeners } = phone.process;
      foregroundListeners.add(listener);
      return { remove: () => foregroundListeners.delete(listener) };
    },
  },
};

// Expo loads its fetch on first use, and needs the real React Native for that.
void globalThis.fetch;
jest.doMock('react-native', () => reactNative);

// Metro picks a file's Android twin, and Jest resolves for iOS alone.
for (const path of ['@/device/alerts/timer', '@/device/alerts/late-start', '@/device/documents/save-as']) {
  jest.doMock(path, () => jest.requireActual(phone.system === 'android' ? `${path}.android` : path));
}

/** Starts the app's code anew, as its entry file does. Whatever ran before is dead, with no chance to tidy up. */
export function startProcess() {
  jest.resetModules();
  phone.process = newProcess();
  jest.requireActual('@/device/alerts/background');
  return jest.requireActual<typeof import('@/device')>('@/device').device;
}
