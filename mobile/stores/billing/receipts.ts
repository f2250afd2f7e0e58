import type { Receipt } from '@detention/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { postReceipt } from '@/api/billing';
import { isFinalRefusal, isUnexpected, type Refusal } from '@/api/errors';
import type { Foundation } from '../account/foundation';

export const UNREPORTED_KEY = 'unreportedReceipts';

/** Gets every purchase to the server, however long that takes. */
export interface Receipts {
  store: StoreApi<{ unreported: Receipt[] }>;
  /** Stores a new purchase's receipt, then reports it. Rejects only if the server refuses it for good. */
  keep(receipt: Receipt): Promise<void>;
  /** Reports receipts that the store still holds. Gives the first refusal, and rejects when they should be retried. */
  report(receipts: Receipt[]): Promise<Refusal | null>;
  /** Reports the store's purchases again, now or once there is signal, in case the server missed a renewal. */
  recheck(): Promise<void>;
}

export function createReceipts({ device, client, settings, sync, signal, onClose }: Foundation): Receipts {
  const store: Receipts['store'] = createStore(() => ({ unreported: [] as Receipt[] }));
  const unreported = (): Receipt[] => store.getState().unreported;
  // Counted, so that one wanted while another is under way is not taken as done.
  const rechecks = { wanted: 0, done: 0 };
  const wantsRecheck = (): boolean => rechecks.done < rechecks.wanted;
  // One report at a time, so that an older answer never lands on a newer one.
  const reporting = new Mutex();
  const loaded = reporting.runExclusive(() =>
    settings
      .get<Receipt[]>(UNREPORTED_KEY)
      .then((saved) => store.setState({ unreported: saved ?? [] }), device.reportError),
  );

  function saveUnreported(receipts: Receipt[]): Promise<void> {
    store.setState({ unreported: receipts });
    return settings.set(UNREPORTED_KEY, receipts.length > 0 ? receipts : null);
  }

  async function send(receipts: Receipt[]): Promise<Refusal | null> {
    let refusal: Refusal | null = null;
    for (const receipt of receipts) {
      try {
        await sync.acceptUser(await postReceipt(client, receipt));
      } catch (error) {
        if (!isFinalRefusal(error)) throw error;
        refusal ??= error;
      }
      if (unreported().includes(receipt)) await saveUnreported(unreported().filter((each) => each !== receipt));
    }
    return refusal;
  }

  function leaveForLater(error: unknown): null {
    if (isUnexpected(error, signal)) device.reportError(error);
    return null;
  }

  const catchUp = (): Promise<unknown> =>
    reporting
      .runExclusive(async () => {
        await send(unreported());
        const { wanted } = rechecks;
        // A store that can't be reached is no fault of ours, and is asked again after the next sync.
        const held = wantsRecheck() && (await device.billing.entitlement().catch(() => null));
        if (!held) return;
        await send(held);
        rechecks.done = wanted;
      })
      .catch(leaveForLater);

  // Each sync round ends with a change to this store, which lends its backoff and its triggers.
  onClose(
    sync.store.subscribe(({ reachable }) => {
      if (reachable && (wantsRecheck() || unreported().length > 0)) void catchUp();
    }),
  );

  return {
    store,
    async keep(receipt) {
      await loaded;
      await saveUnreported([...unreported(), receipt]).catch(device.reportError);
      const refusal = await reporting.runExclusive(() => send([receipt])).catch(leaveForLater);
      if (refusal) throw refusal;
    },
    report: (receipts) => reporting.runExclusive(() => send([...unreported(), ...receipts])),
    async recheck() {
      rechecks.wanted += 1;
      await catchUp();
    },
  };
}
