import type { Alert, Crossing, Zone } from '@detention/core';

type Unsubscribe = () => void;

/** The on-site alert, with a clock that counts up from `atMs`. It must be gone by `untilMs`. */
export interface RunningTimer extends Alert {
  untilMs: number;
}

/** A timer that the system keeps running while the app is closed. */
export interface SystemTimer {
  /** Replaces the one timer, or with null takes it away. Gives the moment when it will stop, or null if none runs. */
  show(timer: RunningTimer | null): Promise<number | null>;
  onTap(listener: (id: string) => void): Unsubscribe;
}

/** On-device notifications. What a tap opens follows from the id. */
export interface Notifier {
  /** Replaces whatever has this id. A time that is not in the future is shown at once. */
  schedule(id: string, at: Date, title: string, body: string): Promise<void>;
  /** Takes it back, whether it is still waiting or already showing. */
  cancel(id: string): Promise<void>;
  showTimer: SystemTimer['show'];
  /** Readies this phone to show notifications. No push service is involved. */
  registerDevice(): Promise<void>;
  /** Those that are waiting for their time. */
  pending(): Promise<Alert[]>;
  /** The ids of those that were delivered and that the driver has not cleared. */
  showing(): Promise<string[]>;
  /** Reports each tap once, including the one that launched the app. */
  onTap(listener: (id: string) => void): Unsubscribe;
  /** Only where the app has to draw its notifications itself: reports those to show, oldest first. */
  onInApp?(listener: (alerts: Alert[]) => void): Unsubscribe;
}

/** Watches one zone and prompts on a crossing. It has no way to write a stamp. */
export interface Geofence {
  watch(zone: Zone): Promise<void>;
  /** Reports the crossing that a stamp could take its time from: the one on disk, and then each change. */
  onCrossing(listener: (crossing: Crossing | null) => void): Unsubscribe;
  stop(): Promise<void>;
}

/** In the order in which both platforms want them asked. */
export type PermissionKind = 'notifications' | 'location' | 'backgroundLocation';

/** `approximate` is location without its precise setting, which is too coarse for a 700 ft zone. */
export type PermissionState = 'granted' | 'denied' | 'unasked' | 'approximate';

export interface Permissions {
  check(kind: PermissionKind): Promise<PermissionState>;
  request(kind: PermissionKind): Promise<PermissionState>;
  /** Null in a browser, where a page can't open the settings. */
  openSettings: (() => Promise<void>) | null;
  /** Null except on Android 12 and later, where reminders run late without "Alarms & reminders". */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
