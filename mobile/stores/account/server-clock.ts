import { advanceTrustedTime, heardFromServer, SECOND_MS, type TrustedTime } from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/ports';
import type { Settings } from '@/sync/settings';

const KEY = 'trustedTime';
const TICK_MS = 15 * SECOND_MS;

/** The time by which Pro ends: the server's, so that turning the phone's clock back gains nothing. */
export interface ServerClock {
  /** Changes at each contact with the server, on return to the app, and every few seconds. */
  store: StoreApi<TrustedTime>;
  now(): number;
  hear(serverMs: number): void;
}

export async function openServerClock(device: Device, settings: Settings, signal: AbortSignal): Promise<ServerClock> {
  const saved = (await settings.get<TrustedTime>(KEY)) ?? heardFromServer(device.clock(), device.clock());
  let time = saved;
  const store = createStore(() => time);

  function now(): number {
    time = advanceTrustedTime(time, device.clock());
    return time.trustedMs;
  }

  function publish(): void {
    now();
    store.setState(time);
    if (!signal.aborted) settings.set(KEY, time).catch(device.reportError);
  }

  publish();
  const timer = setInterval(publish, TICK_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
  signal.addEventListener('abort', device.onForeground(publish));

  return {
    store,
    now,
    hear(serverMs) {
      time = heardFromServer(serverMs, device.clock());
      publish();
    },
  };
}
