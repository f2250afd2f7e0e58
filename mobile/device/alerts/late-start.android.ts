import { MINUTE_MS } from '@detention/core';
import { getUptimeAsync } from 'expo-device';
import { AppState } from 'react-native';

const FIRST_FIX_MS = 2 * MINUTE_MS;
const BOOTING_MS = 10 * MINUTE_MS;
const startedMs = Date.now();

/**
 * Android starts the app for a crossing, with no screen. It also sets the zone again by itself after a reboot,
 * and when the driver opens an app that was force-stopped, and then reports a crossing that nothing watched.
 */
export async function mayHoldOldReports(): Promise<boolean> {
  const wasJustOpened = AppState.currentState === 'active' && Date.now() - startedMs < FIRST_FIX_MS;
  return wasJustOpened || (await getUptimeAsync()) < BOOTING_MS;
}
