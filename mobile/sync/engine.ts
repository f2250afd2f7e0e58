import { createStore, type StoreApi } from 'zustand/vanilla';
import { isUnexpected, Refusal } from '@/api/errors';
import { createUpload } from '@/api/uploads';
import type { Device } from '@/device/ports';
import { sweepFiles } from './file-sweep';
import { PROGRESS_KEY, type Progress } from './progress';
import { createPuller, type Puller, type PullOptions } from './pull';
import { push, type Pusher, type Uploading } from './push';
import { repeatWithBackoff, type Rounds } from './rounds';
import { nextToSend, type Lane } from './send-order';

export const RESTORED_KEY = 'restored';

export interface SyncState {
  /** Whether the last round reached the server; null before the first. */
  reachable: boolean | null;
  /** True until this phone has been given the whole account once. */
  restoring: boolean;
  /** The server has lost work, and the phone is finding out which. */
  rechecking: boolean;
  /** The server no longer serves this version of the app. */
  needsUpdate: boolean;
}

export interface SyncEngine extends Pick<Puller, 'acceptUser'>, Pick<Pusher, 'uploading'> {
  store: StoreApi<SyncState>;
  /** Sends what is ready and pulls what is new. Never rejects: see `store` and the outbox for how it went. */
  syncNow(): Promise<void>;
  /** After sign-out, resolves once the last round has written what it had in hand. */
  stopped(): Promise<void>;
}

interface EngineOptions extends PullOptions, Pick<Pusher, 'onAnswer' | 'onStopKept'> {
  device: Device;
}

export async function startSyncEngine(options: EngineOptions): Promise<SyncEngine> {
  const { device, settings, outbox, signal } = options;
  const [isRestored, progress] = await Promise.all([settings.get(RESTORED_KEY), settings.get<Progress>(PROGRESS_KEY)]);
  const store = createStore<SyncState>(() => ({
    reachable: null,
    restoring: !isRestored,
    rechecking: !!isRestored && !!progress?.isRechecking && progress.cursor > 0,
    needsUpdate: false,
  }));
  const uploading = createStore<Uploading>(() => null);
  const upload = createUpload(options.client, device.clock);
  const pusher: Pusher = { ...options, files: device.files, upload, uploading };
  const { pull, acceptUser } = createPuller(options, progress, device.clock, () =>
    store.setState({ rechecking: true }),
  );
  const isReady = (...lanes: Lane[]): boolean => nextToSend(outbox.store.getState().entries, lanes) !== undefined;
  const givesWay = (): boolean => isReady('records');

  /** A round that the server has put off is left out until the time that it named. */
  function politely(round: () => Promise<void>, onFault?: (error: unknown) => void): Rounds {
    let notBeforeMs = -Infinity;
    let askedAtMs = -Infinity;
    return repeatWithBackoff(async () => {
      if (device.clock() >= askedAtMs && device.clock() < notBeforeMs) return;
      await round().catch((error: unknown) => {
        if (isUnexpected(error, signal)) device.reportError(error);
        askedAtMs = device.clock();
        notBeforeMs = askedAtMs + ((error instanceof Refusal && error.retryAfterMs) || 0);
        onFault?.(error);
      });
    }, signal);
  }

  // Pushes and pulls take turns, so that an older page can never land on top of a newer answer.
  async function exchange(): Promise<void> {
    for (let more = true; more && !signal.aborted;) {
      await push(pusher, ['records']);
      const hasClaims = isReady('claims');
      more = await pull({ givesWay, renews: hasClaims });
      if (more || !hasClaims) continue;
      await push(pusher, ['records', 'claims']);
      more = await pull({ givesWay });
    }
    if (store.getState().restoring && !signal.aborted) await settings.set(RESTORED_KEY, true);
    store.setState({ reachable: true, restoring: false, rechecking: false, needsUpdate: false });
    if (!signal.aborted) await sweepFiles(options).catch(device.reportError);
  }

  const records = politely(exchange, (error) =>
    store.setState({ reachable: false, needsUpdate: error instanceof Refusal && error.needsUpdate }),
  );
  const uploads = politely(async () => {
    if (!isReady('uploads')) return;
    const before = outbox.store.getState().entries;
    await push(pusher, ['uploads']);
    // Only a pull proves that the server has kept them.
    if (outbox.store.getState().entries.length < before.length) void records.run();
  });

  const syncNow = async (): Promise<void> => void (await Promise.all([records.run(), uploads.run()]));
  const stopListening = [
    device.onConnection(syncNow),
    device.onForeground(syncNow),
    outbox.store.subscribe(() => {
      if (isReady('records', 'claims')) void records.run();
      if (isReady('uploads')) void uploads.run();
    }),
  ];
  signal.addEventListener('abort', () => stopListening.forEach((stop) => stop()));

  return { store, syncNow, stopped: syncNow, acceptUser, uploading };
}
