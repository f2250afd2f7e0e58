import { alertSubject, allowedUntilMs, endingWarning, MINUTE_MS, planReminders, zoneOf } from '@detention/core';
import { Mutex } from 'async-mutex';
import type { Foundation } from '../account/foundation';
import { obstacleTo, TOGGLE_FEATURES, type AlertPermissions, type Grants, type Toggle } from './permissions';
import { createReconciler, NOTHING, type Wanted } from './reconciler';

function wantedNow({ device, profile, stops, toInvoice, serverClock }: Foundation, grants: Grants): Wanted {
  if (grants.notifications !== 'granted') return NOTHING;
  const nowMs = device.clock();
  const { user } = profile.store.getState();
  const { details, activeIds, currentId } = stops.store.getState();
  // The plan ends by the server's clock and alarms go by the phone's. Whole minutes keep the result steady.
  const phoneAheadMs = Math.round((nowMs - serverClock.now()) / MINUTE_MS) * MINUTE_MS;

  function onUntilMs(toggle: Toggle): number {
    const feature = TOGGLE_FEATURES[toggle];
    const isOn = user[toggle] && !obstacleTo(toggle, grants) && profile.canUse(feature);
    return isOn ? allowedUntilMs(feature, user) + phoneAheadMs : -Infinity;
  }

  const active = activeIds.flatMap((id) => details[id] ?? []);
  const current = active.find(({ stop }) => stop.id === currentId);
  const zoneUntilMs = onUntilMs('autoDetect');
  const remindersUntilMs = onUntilMs('reminders');
  const unbilled = toInvoice.store.getState().map(({ detail }) => detail);
  const { upcoming, due } = planReminders([...active, ...unbilled], { nowMs, dockRemindersUntilMs: remindersUntilMs });
  const latestArrival = due.filter(({ id }) => alertSubject(id)?.kind === 'onSite').at(-1);
  const toggles = { reminders: remindersUntilMs > nowMs, autoDetect: zoneUntilMs > nowMs };
  const warning = endingWarning(active, toggles, Math.max(zoneUntilMs, remindersUntilMs));
  if (warning) (warning.atMs > nowMs ? upcoming : due).push(warning);
  return {
    upcoming,
    due,
    zone: current && toggles.autoDetect ? zoneOf(current, zoneUntilMs) : null,
    timer: latestArrival ? { ...latestArrival, untilMs: remindersUntilMs } : null,
  };
}

/** Keeps the phone in step with the stops, the profile and the permissions. The result waits until it is. */
export function startAlertSchedule(foundation: Foundation, permissions: AlertPermissions): () => Promise<void> {
  const { device, profile, stops, toInvoice, signal, onClose } = foundation;
  const reconcile = createReconciler(device);
  const mutex = new Mutex();
  let isQueued = false;
  let mustRenew = true;

  async function runOnce(): Promise<void> {
    isQueued = false;
    const renew = mustRenew;
    mustRenew = false;
    if (signal.aborted) return reconcile(NOTHING, false);
    if (renew) await device.notifier.registerDevice();
    // Or a start would take down the reminders to invoice before it has read their stops.
    await toInvoice.settled();
    await reconcile(wantedNow(foundation, await permissions.refresh()), renew);
  }

  /** A burst of changes makes one run, and nothing waits for it. */
  function update(): void {
    if (isQueued) return;
    isQueued = true;
    mutex.runExclusive(runOnce).catch(device.reportError);
  }

  const stopListening = [
    ...[stops.store, toInvoice.store, profile.store, permissions.store].map((store) => store.subscribe(update)),
    device.onForeground(() => {
      mustRenew = true;
      update();
    }),
  ];
  onClose(() => {
    stopListening.forEach((stop) => stop());
    update();
  });
  update();
  return () => mutex.waitForUnlock();
}
