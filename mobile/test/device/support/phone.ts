import { JOLIET } from '@detention/core/testing';
import type { Database } from 'sql.js';

export type System = 'ios' | 'android';
export type Grant = 'unasked' | 'granted' | 'denied';
export type Permission = 'notifications' | 'foreground' | 'background' | 'camera';

export const FAR_AWAY = { lat: JOLIET.lat + 0.1, lng: JOLIET.lng };

export interface Request {
  identifier: string;
  content: { title: string; body: string; data: object; sticky?: boolean };
  trigger: { date?: Date; channelId?: string } | null;
}

export interface Activity {
  layout: string;
  props: object;
  url: string;
  staleDate: Date;
  startedMs: number;
}

/** What lives as long as the app's process does. */
export const newProcess = () => ({
  tasks: new Map<string, (body: object) => Promise<void>>(),
  foregroundListeners: new Set<(state: string) => void>(),
  tapListeners: new Set<(response: object) => void>(),
  timerHandler: null as null | ((event: object) => void),
  notificationHandler: null as null | { handleNotification(notification: object): Promise<Record<string, boolean>> },
});

const newPhone = (system: System) => ({
  system,
  process: newProcess(),
  grants: { notifications: 'unasked', foreground: 'unasked', background: 'unasked', camera: 'unasked' } as Record<
    Permission,
    Grant
  >,
  /** The prompts that the driver answers with no. */
  refuses: [] as Permission[],
  prompts: [] as Permission[],
  isPrecise: true,
  isLocationOn: true,
  position: FAR_AWAY,
  fence: null as null | { task: string; region: { latitude: number; longitude: number; radius: number } },
  /** Background work that the phone has started and not yet finished. */
  work: [] as Promise<unknown>[],
  channels: new Set<string>(),
  scheduled: [] as Request[],
  presented: [] as Request[],
  /** The title of everything that ever appeared. */
  seen: [] as string[],
  lastResponse: null as object | null,
  allowsActivities: true,
  activities: [] as Activity[],
  chronometer: null as null | { notification: any; goneMs: number },
  timerLaunch: null as object | null,
  appState: 'active',
  bootedMs: 0,
  isLocked: false,
  keychain: new Map<string, { value: string; accessible: string }>(),
  databases: new Map<string, Database>(),
});

/** One phone's operating system, which outlives the app's process. */
export const phone = newPhone('ios');

export function switchOn(system: System) {
  Object.assign(phone, newPhone(system));
}

export function answerFor(permission: Permission) {
  const grant = phone.grants[permission];
  return { granted: grant === 'granted', canAskAgain: grant !== 'denied' };
}

/** The system asks only once. */
export function prompt(permission: Permission) {
  if (phone.grants[permission] !== 'unasked') return;
  phone.prompts.push(permission);
  phone.grants[permission] = phone.refuses.includes(permission) ? 'denied' : 'granted';
}
