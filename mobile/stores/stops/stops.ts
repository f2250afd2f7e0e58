import { isActive, isOnSite, standingStamps, stopState, type StopDetail } from '@detention/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refusal } from '@/api/errors';
import type { Workspace } from '../account/workspace';

const CHOSEN_KEY = 'chosenStop';

/** Holds the stops in hand, never the history, so that nothing here slows as the history grows. */
export interface StopsState {
  /** The planned and open stops and those that a screen is showing. Null for one that does not exist. */
  details: Record<string, StopDetail | null>;
  /** Open stops, latest arrival first, then planned ones, soonest first. */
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
  /** Runs one action at a time on the stop as it then stands, so that a check and its write can't be parted. */
  act<Result>(stopId: string, action: (detail: StopDetail) => Promise<Result>): Promise<Result>;
}

function inWorkingOrder(details: StopDetail[]): string[] {
  const rank = ({ stop, stamps }: StopDetail): number =>
    isOnSite(stopState(stop, stamps))
      ? -Date.parse(standingStamps(stamps).arrived?.at ?? stop.createdAt)
      : Date.parse(stop.appointmentAt ?? stop.createdAt);
  return details
    .filter(({ stop, stamps }) => isActive(stopState(stop, stamps)))
    .sort((a, b) => rank(a) - rank(b))
    .map(({ stop }) => stop.id);
}

export async function openStops(workspace: Workspace): Promise<StopsStore> {
  const { device, records, settings } = workspace;
  const store = createStore<StopsState>(() => ({ details: {}, activeIds: [], currentId: null }));
  const watched: string[] = [];
  const loading = new Mutex();
  const acting = new Mutex();
  let chosenId = await settings.get<string>(CHOSEN_KEY);

  function show({ details, activeIds }: Omit<StopsState, 'currentId'>): void {
    const currentId = activeIds.find((id) => id === chosenId) ?? activeIds[0] ?? null;
    store.setState((state) => replaceEqualDeep(state, { details, activeIds, currentId }), true);
  }

  const reload = (): Promise<void> =>
    loading.runExclusive(async () => {
      const ids = [...(await records.activeStopIds()), ...watched];
      const found = await records.details(ids);
      const details = Object.fromEntries([
        ...ids.map((id) => [id, null]),
        ...found.map((each) => [each.stop.id, each]),
      ]);
      show({ details, activeIds: inWorkingOrder(found) });
    });

  await reload();
  workspace.onRecordsChange(reload);

  return {
    store,
    watch(stopId) {
      watched.push(stopId);
      if (!(stopId in store.getState().details) || loading.isLocked()) reload().catch(device.reportError);
      return () => void watched.splice(watched.indexOf(stopId), 1);
    },
    choose(stopId) {
      if (chosenId === stopId) return;
      chosenId = stopId;
      show(store.getState());
      settings.set(CHOSEN_KEY, stopId).catch(device.reportError);
    },
    act: (stopId, action) =>
      acting.runExclusive(async () => {
        const detail = store.getState().details[stopId] ?? (await records.details([stopId]))[0];
        if (!detail) throw new Refusal({ code: 'deleted', message: 'This stop has been deleted.' });
        return action(detail);
      }),
  };
}
