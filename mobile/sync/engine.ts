import { createStore, type StoreApi } from 'zustand/vanilla';
import { isUnexpected } from '@/api/errors';
import type { Device } from '@/device/ports';
import type { Outbox } from './outbox';
import { createPuller, type Puller, type PullOptions } from './pull';
import { pushLane, type Pusher } from './push';
import { repeatWithBackoff } from './rounds';
import { nextToSend, type Lane } from './send-order';

const RESTORED_KEY = 'restored';

export interface SyncState {
  /** Whether the last round reached the server; null before the first. */
  reachable: boolean | null;
  /** True until this phone has been given the whole account once. */
  restoring: boolean;
}

export interface SyncEngine extends Pick<Puller, 'acceptUser'> {
  store: StoreApi<SyncState>;
  /** Sends what is ready and pulls what is new. Never rejects: see `store` and the outbox for how it went. */
  syncNow(): Promise<void>;
}

interface EngineOptions extends PullOptions, Pick<Pusher, 'onAnswer'> {
  device: Device;
  outbox: Outbox;
}

export async function startSyncEngine(options: EngineOptions): Promise<SyncEngine> {
  const { device, settings, outbox, client, signal, onAnswer } = options;
  const restoring = !(await settings.get(RESTORED_KEY));
  const store = createStore<SyncState>(() => ({ reachable: null, restoring }));
  const pusher: Pusher = { client, outbox, files: device.files, onAnswer };
  const { pull, acceptUser } = createPuller(options, device.clock);
  const isReady = (lane: Lane): boolean => nextToSend(outbox.store.getState().entries, lane, new Set()) !== undefined;

  function reportUnexpected(error: unknown): void {
    if (isUnexpected(error, signal)) device.reportError(error);
  }

  // Pushes and pulls take turns, so that an older page can never land on top of a newer answer.
  const records = repeatWithBackoff(async () => {
    try {
      do await pushLane(pusher, 'records');
      while (await pull(() => isReady('records')));
      if (store.getState().restoring && !signal.aborted) await settings.set(RESTORED_KEY, true);
      store.setState({ reachable: true, restoring: false });
    } catch (error) {
      reportUnexpected(error);
      store.setState({ reachable: false });
    }
  }, signal);
  const uploads = repeatWithBackoff(() => pushLane(pusher, 'uploads').catch(reportUnexpected), signal);

  const syncNow = async (): Promise<void> => void (await Promise.all([records.run(), uploads.run()]));
  const stopListening = [
    device.onConnection(syncNow),
    device.onForeground(syncNow),
    outbox.store.subscribe(() => {
      if (isReady('records')) void records.run();
      if (isReady('uploads')) void uploads.run();
    }),
  ];
  signal.addEventListener('abort', () => stopListening.forEach((stop) => stop()));

  return { store, syncNow, acceptUser };
}
