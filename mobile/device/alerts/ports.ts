type Unsubscribe = () => void;

/** A notification that is waiting for its time. */
export interface Pending {
  id: string;
  title: string;
  body: string;
  atMs: number;
}

/** On-device notifications. What a tap opens follows from the id. */
export interface Notifier {
  /** Replaces whatever has this id. A time that is not in the future is shown at once. */
  schedule(id: string, at: Date, title: string, body: string): Promise<void>;
  /** Takes it back, whether it is still waiting or already showing. */
  cancel(id: string): Promise<void>;
  /** Readies this phone to show notifications. No push service is involved. */
  registerDevice(): Promise<void>;
  pending(): Promise<Pending[]>;
  /** The ids of those that were delivered and that the driver has not cleared. */
  showing(): Promise<string[]>;
  /** Reports each tap once, including the one that launched the app. */
  onTap(listener: (id: string) => void): Unsubscribe;
}

/** The circle around one stop's pin, with what the prompts need while the app is closed. */
export interface WatchedZone {
  stopId: string;
  facilityName: string;
  lat: number;
  lng: number;
  hasArrived: boolean;
  /** When the driver's plan stops covering auto-detect, or null if it has no end. */
  untilMs: number | null;
}

/** Watches one zone and prompts on a crossing. It has no way to write a stamp. */
export interface Geofence {
  watch(zone: WatchedZone): Promise<void>;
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
