import {
  currentStopId,
  inWorkingOrder,
  isActive,
  isChoiceInForce,
  stopState,
  type StopChoice,
  type StopDetail,
} from '@detention/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refusal } from '@/api/errors';
import type { Workspace } from '../account/workspace';
import { touchedIds } from './touched';

const CHOSEN_KEY = 'stopChoice';

/** Holds the stops in hand, never the history, so that nothing here slows as the history grows. */
export interface StopsState {
  /** The planned and open stops and those that a screen is showing. Null for one that does not exist. */
  details: Record<string, StopDetail | null>;
  /** The planned and open stops, in working order. */
  activeIds: string[];
  /** The stop on Log Stop. */
  currentId: string | null;
}

export interface StopsStore {
  store: StoreApi<StopsState>;
  /** Keeps a stop in `details` until the returned function is called. */
  watch(stopId: string): () => void;
  /** Puts a planned or open stop on Log Stop. */
  choose(stopId: string): void;
  /** Applies the time that has passed, in which a planned stop may have been missed. */
  reorder(): void;
  /** Resolves once the stops in hand have caught up with the records. */
  settled(): Promise<void>;
  /** Runs one action at a time on the stop as it then stands, so that a check and its write can't be parted. */
  act<Result>(stopId: string, action: (detail: StopDetail) => Promise<Result>): Promise<Result>;
}

export async function openStops(workspace: Workspace): Promise<StopsStore> {
  const { device, records, settings } = workspace;
  const store = createStore<StopsState>(() => ({ details: {}, activeIds: [], currentId: null }));
  const watched: string[] = [];
  const loading = new Mutex();
  const acting = new Mutex();
  let choice = await settings.get<StopChoice>(CHOSEN_KEY);

  function keepChoice(next: StopChoice | null): void {
    choice = next;
    settings.set(CHOSEN_KEY, next).catch(device.reportError);
  }

  function show(details: StopsState['details']): void {
    const nowMs = device.clock();
    const active = inWorkingOrder(
      Object.values(details).filter((each) => each !== null),
      nowMs,
    );
    // Dropped for good, so that reopening its stop does not bring it back.
    if (choice && !isChoiceInForce(choice, active, nowMs)) keepChoice(null);
    const activeIds = active.map(({ stop }) => stop.id);
    const currentId = currentStopId(active, choice, nowMs);
    store.setState((state) => replaceEqualDeep(state, { details, activeIds, currentId }), true);
  }

  async function read(ids: string[]): Promise<StopsState['details']> {
    const found = await records.details(ids);
    return Object.fromEntries([...ids.map((id) => [id, null]), ...found.map((each) => [each.stop.id, each])]);
  }

  const reload = (families?: string[]): Promise<void> =>
    loading.runExclusive(async () => {
      const { details } = store.getState();
      const touched = touchedIds(families, Object.values(details));
      if (!touched) return show(await read([...(await records.activeStopIds()), ...watched]));
      const inHand = Object.entries({ ...details, ...(await read(touched)) }).filter(
        ([id, detail]) => watched.includes(id) || (detail && isActive(stopState(detail.stop, detail.stamps))),
      );
      show(Object.fromEntries(inHand));
    });

  await reload();
  workspace.onRecordsChange(reload);
  const reorder = (): void => show(store.getState().details);
  workspace.onClose(device.onForeground(reorder));

  return {
    store,
    reorder,
    settled: () => loading.waitForUnlock(),
    watch(stopId) {
      watched.push(stopId);
      if (!(stopId in store.getState().details) || loading.isLocked()) reload([stopId]).catch(device.reportError);
      return () => void watched.splice(watched.indexOf(stopId), 1);
    },
    choose(stopId) {
      if (store.getState().currentId === stopId) return;
      keepChoice({ stopId, atMs: device.clock() });
      reorder();
    },
    act: (stopId, action) =>
      acting.runExclusive(async () => {
        const detail = store.getState().details[stopId] ?? (await records.details([stopId]))[0];
        if (!detail) throw new Refusal({ code: 'deleted', message: 'This stop has been deleted.' });
        return action(detail);
      }),
  };
}
