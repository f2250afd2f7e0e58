import { alertSubject, isActive, isOnSite, stopState, type Alert } from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Foundation } from '../account/foundation';
import type { Crossings } from '../stamps/crossings';
import {
  createAlertPermissions,
  TOGGLE_FEATURES,
  type AlertPermissions,
  type Obstacle,
  type Toggle,
} from './permissions';
import { startAlertSchedule } from './schedule';

const OFFER_KEY = 'remindersOfferAnswered';
const LOCK_KEY = 'alertsLockAcknowledged';

export interface AlertTarget {
  screen: 'LogStop' | 'AdvanceNotice' | 'StopSummary';
  stopId: string;
}

export interface AlertsState {
  /** The notifications that the app draws itself, as it does in a browser. */
  inApp: Alert[];
  /** Where a tapped notification leads, until the navigator has gone there. */
  target: AlertTarget | null;
  /** True until the driver has said yes or no to reminders on this phone. */
  mayOffer: boolean;
  /** Whether the driver has been told that the plan stopped the toggles. It is told again each time. */
  knowsOfLock: boolean;
}

export interface Alerts {
  store: StoreApi<AlertsState>;
  permissions: AlertPermissions;
  /** Asks for what the toggle needs, and saves it only with all of that given. Null means that it is on. */
  turnOn(toggle: Toggle, explainAlways?: () => Promise<boolean>): Promise<Obstacle | 'locked' | null>;
  turnOff(toggle: Toggle): Promise<void>;
  endOffer(): void;
  acknowledgeLock(): void;
  open(alertId: string): void;
  dismiss(alertId: string): void;
  clearTarget(): void;
  /** Resolves once the phone holds what it should. */
  settled(): Promise<void>;
}

export function createAlerts(foundation: Foundation, crossings: Crossings): Alerts {
  const { device, profile, stops, records, settings, onClose } = foundation;
  const store = createStore<AlertsState>(() => ({ inApp: [], target: null, mayOffer: false, knowsOfLock: true }));
  const permissions = createAlertPermissions(device.permissions);

  /** The stop may have moved on since the notification was made, or be another account's. */
  async function findTarget(alertId: string): Promise<AlertTarget | null> {
    const subject = alertSubject(alertId);
    const [detail] = subject ? await records.details([subject.stopId]) : [];
    if (!subject || !detail) return null;
    const { kind, stopId } = subject;
    const state = stopState(detail.stop, detail.stamps);
    if (!isActive(state)) return { screen: 'StopSummary', stopId };
    stops.choose(stopId);
    if (kind === 'logDeparted') crossings.leadToDeparted(stopId);
    return { screen: kind === 'noticeDue' && isOnSite(state) ? 'AdvanceNotice' : 'LogStop', stopId };
  }

  function open(alertId: string): void {
    findTarget(alertId).then((target) => store.setState({ target }), device.reportError);
  }

  function endOffer(): void {
    store.setState({ mayOffer: false });
    settings.set(OFFER_KEY, true).catch(device.reportError);
  }

  function setKnowsOfLock(knowsOfLock: boolean): void {
    store.setState({ knowsOfLock });
    settings.set(LOCK_KEY, knowsOfLock || null).catch(device.reportError);
  }

  function forgetLiftedLock(): void {
    if (store.getState().knowsOfLock && profile.store.getState().access.can.dockReminders) setKnowsOfLock(false);
  }

  settings.get(LOCK_KEY).then((isAcknowledged) => {
    store.setState({ knowsOfLock: !!isAcknowledged });
    forgetLiftedLock();
  }, device.reportError);
  onClose(profile.store.subscribe(forgetLiftedLock));
  settings.get(OFFER_KEY).then((isAnswered) => store.setState({ mayOffer: !isAnswered }), device.reportError);
  onClose(device.notifier.onTap(open));
  if (device.notifier.onInApp) onClose(device.notifier.onInApp((inApp) => store.setState({ inApp })));

  return {
    store,
    permissions,
    async turnOn(toggle, explainAlways) {
      if (!profile.canUse(TOGGLE_FEATURES[toggle])) return 'locked';
      const obstacle = await permissions.ask(toggle, explainAlways);
      if (!obstacle) await profile.save({ [toggle]: true });
      return obstacle;
    },
    async turnOff(toggle) {
      if (toggle === 'reminders') endOffer();
      await profile.save({ [toggle]: false });
    },
    endOffer,
    acknowledgeLock: () => setKnowsOfLock(true),
    open,
    dismiss: (alertId) => void device.notifier.cancel(alertId).catch(device.reportError),
    clearTarget: () => store.setState({ target: null }),
    settled: startAlertSchedule(foundation, permissions),
  };
}
