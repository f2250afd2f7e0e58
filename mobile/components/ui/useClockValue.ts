import { SECOND_MS } from '@detention/core';
import { useSyncExternalStore } from 'react';
import { useSession } from '@/stores/hooks';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  // Four looks a second keep a running timer from skipping one.
  timer ??= setInterval(() => listeners.forEach((notify) => notify()), SECOND_MS / 4);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/** Follows the clock, and renders again only when what `read` makes of the time has changed. */
export function useClockValue<Value extends string | number | boolean | null>(read: (nowMs: number) => Value): Value {
  const { device } = useSession();
  return useSyncExternalStore(subscribe, () => read(Math.floor(device.clock() / SECOND_MS) * SECOND_MS));
}
