import { userSchema } from '@detention/core';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { AppState } from 'react-native';
import { LogStopScreen } from '@/components/LogStop/LogStopScreen';
import { ICON_FONT } from '@/components/ui/Icon';
import { device } from '@/device';
import { openSession, type SessionStore } from '@/stores/account/session';
import { FONT_FILES } from '@/styles/typography';
import { inSteps } from './in-steps';
import { MainStack } from './stacks';
import { Tabs } from './Tabs';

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

/** Every start runs this code, and to name it is to load it. The longest comes late, once SQLite's thread is under way. */
const NEEDED = [
  () => QueryClient,
  () => NavigationContainer,
  () => MainStack,
  () => Tabs,
  () => userSchema,
  () => LogStopScreen,
];

// SQLite's thread and the fonts get going before the first render, which asks again and shows any failure.
if (AppState.currentState === 'active') Promise.all([start(), inSteps(NEEDED)]).catch(() => undefined);
