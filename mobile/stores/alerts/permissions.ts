import type { GatedFeature } from '@detention/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionKind, Permissions, PermissionState } from '@/device/alerts/ports';

/** The two switches in Profile. */
export type Toggle = 'autoDetect' | 'reminders';

export const TOGGLE_FEATURES = { autoDetect: 'autoDetect', reminders: 'dockReminders' } as const satisfies Record<
  Toggle,
  GatedFeature
>;

/** In the order of asking. */
const NEEDS: Record<Toggle, readonly PermissionKind[]> = {
  reminders: ['notifications'],
  autoDetect: ['notifications', 'location', 'backgroundLocation'],
};

/** Empty until the phone has answered. */
export type Grants = Partial<Record<PermissionKind, PermissionState>>;

/** What stands in a toggle's way. */
export type Obstacle = PermissionKind | 'preciseLocation';

export function obstacleTo(toggle: Toggle, grants: Grants): Obstacle | null {
  const kind = NEEDS[toggle].find((needed) => grants[needed] !== 'granted');
  return kind && grants[kind] === 'approximate' ? 'preciseLocation' : (kind ?? null);
}

export interface AlertPermissions {
  store: StoreApi<Grants>;
  /** The driver can change any of them in Settings at any time. */
  refresh(): Promise<Grants>;
  /** Stops at the first refusal. `explainAlways` comes before the always-on request, and may decline it. */
  ask(toggle: Toggle, explainAlways?: () => Promise<boolean>): Promise<Obstacle | null>;
}

export function createAlertPermissions(permissions: Permissions): AlertPermissions {
  const store = createStore<Grants>(() => ({}));

  async function refresh(): Promise<Grants> {
    const grants: Grants = Object.fromEntries(
      await Promise.all(NEEDS.autoDetect.map(async (kind) => [kind, await permissions.check(kind)])),
    );
    store.setState((known) => replaceEqualDeep(known, grants), true);
    return grants;
  }

  return {
    store,
    refresh,
    async ask(toggle, explainAlways = async () => true) {
      for (const kind of NEEDS[toggle]) {
        if ((await permissions.check(kind)) === 'granted') continue;
        if (kind === 'backgroundLocation' && !(await explainAlways())) break;
        if ((await permissions.request(kind)) !== 'granted') break;
      }
      return obstacleTo(toggle, await refresh());
    },
  };
}
