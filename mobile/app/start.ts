import { loadAsync } from 'expo-font';
import { AppState } from 'react-native';
import { ICON_FONT } from '@/components/ui/Icon';
import { device } from '@/device';
import { openSession, type SessionStore } from '@/stores/account/session';
import { FONT_FILES } from '@/styles/typography';
import { loadFirstScreen } from './load-ahead';

let starting: Promise<SessionStore> | null = null;

/** The session outlives a crashed screen. Only a start that failed is tried again. */
export function start(): Promise<SessionStore> {
  starting ??= openSession(device).catch((error: unknown) => {
    starting = null;
    throw error;
  });
  const fonts = loadAsync({ ...FONT_FILES, ...ICON_FONT }).catch(device.reportError);
  return Promise.all([starting, fonts]).then(([session]) => session);
}

// SQLite's thread and the fonts get going before the first render, which asks again and shows any failure.
if (AppState.currentState === 'active') Promise.all([start(), loadFirstScreen()]).catch(() => undefined);
