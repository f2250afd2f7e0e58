import type { Crossing } from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Foundation } from '../account/foundation';

export interface CrossingsState {
  /** The last crossing that auto-detect prompted for and knows the time of. */
  crossing: Crossing | null;
  /** The stop whose next button is Departed, whatever was missed before it. */
  leavingId: string | null;
}

export interface Crossings {
  store: StoreApi<CrossingsState>;
  /** Null goes back to the stamps in order. */
  leadToDeparted(stopId: string | null): void;
}

export function createCrossings({ device, onClose }: Foundation): Crossings {
  const store = createStore<CrossingsState>(() => ({ crossing: null, leavingId: null }));
  onClose(device.geofence.onCrossing((crossing) => store.setState({ crossing })));
  return { store, leadToDeparted: (leavingId) => store.setState({ leavingId }) };
}
