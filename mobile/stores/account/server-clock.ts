import { advanceTrustedTime, heardFromServer, MINUTE_MS, SECOND_MS, type TrustedTime } from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/ports';
import type { Settings } from '@/sync/settings';

const KEY = 'trustedTime';
const TICK_MS = 15 * SECOND_MS;
const CHECKPOINT_MS = 30 * MINUTE_MS;
/** The server's time comes in whole seconds, and a little late. */
const JITTER_MS = 5 * SECOND_MS;

/** The time by which Pro ends: the server's, so that turning the phone's clock back gains nothing. */
export interface ServerClock {
  /** Changes at each contact with the server, on return to the app, and every few seconds. */
  store: StoreApi<TrustedTime>;
  now(): number;
  hear(serverMs: number): void;
  /** Puts the present on disk, for a moment that a clock turned back must never undo, such as a start. */
  save(): void;
}

/** While both clocks run on together, a start works out the present from the saved time, and no write is needed. */
function isOutdated(saved: TrustedTime, time: TrustedTime): boolean {
  const workedOutMs = advanceTrustedTime(saved, time.phoneMs).trustedMs;
  return (
    Math.abs(workedOutMs - time.trustedMs) > JITTER_MS ||
    Math.abs(time.phoneMs - saved.phoneMs) >= CHECKPOINT_MS ||
    (saved.offsetMs === null) !== (time.offsetMs === null)
  );
}

export async function openServerClock(device: Device, settings: Settings, signal: AbortSignal): Promise<ServerClock> {
  let saved = (await settings.get<TrustedTime>(KEY)) ?? heardFromServer(device.clock(), device.clock());
  let time = advanceTrustedTime(saved, device.clock());
  const store = createStore(() => time);

  function now(): number {
    time = advanceTrustedTime(time, device.clock());
    return time.trustedMs;
  }

  function save(): void {
    now();
    saved = time;
    if (!signal.aborted) settings.set(KEY, saved).catch(device.reportError);
  }

  function publish(): void {
    now();
    if (isOutdated(saved, time)) save();
    store.setState(time);
  }

  const timer = setInterval(publish, TICK_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
  signal.addEventListener('abort', device.onForeground(publish));

  return {
    store,
    now,
    save,
    hear(serverMs) {
      time = heardFromServer(serverMs, device.clock());
      publish();
    },
  };
}
