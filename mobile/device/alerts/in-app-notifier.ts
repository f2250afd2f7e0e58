import { SECOND_MS, withArrival, type Alert, type Clock } from '@detention/core';
import type { Notifier } from './ports';

/** Keeps notifications for the app to draw. They last as long as the page. */
export function createInAppNotifier(clock: Clock): Required<Notifier> {
  const waiting = new Map<string, Alert>();
  const listeners = new Set<(alerts: Alert[]) => void>();
  let shown: Alert[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setShown(alerts: Alert[]): void {
    shown = alerts;
    for (const listener of listeners) listener(shown);
  }

  // Looks at the clock each second, because one long timer runs late after the computer has slept.
  function deliverDue(): void {
    const due = [...waiting.values()].filter(({ atMs }) => atMs <= clock()).sort((a, b) => a.atMs - b.atMs);
    for (const alert of due) {
      waiting.delete(alert.id);
      setShown(withArrival(shown, alert));
    }
    clearTimeout(timer);
    if (waiting.size > 0) timer = setTimeout(deliverDue, SECOND_MS);
  }

  return {
    async schedule(id, at, title, body) {
      waiting.set(id, { id, atMs: at.getTime(), title, body });
      deliverDue();
    },
    async cancel(id) {
      waiting.delete(id);
      if (shown.some((alert) => alert.id === id)) setShown(shown.filter((alert) => alert.id !== id));
    },
    // The strip makes the on-site alert tick by itself.
    showTimer: async () => null,
    registerDevice: async () => undefined,
    pending: async () => [...waiting.values()],
    showing: async () => shown.map(({ id }) => id),
    // The app draws them, so it gets their taps itself.
    onTap: () => () => undefined,
    onInApp(listener) {
      listeners.add(listener);
      listener(shown);
      return () => listeners.delete(listener);
    },
  };
}
