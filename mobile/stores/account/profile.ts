import {
  canUse,
  FEATURE_TIERS,
  FIRST_VERSIONS,
  hasPro,
  mergeWrite,
  PROFILE_FIELDS,
  revise,
  type Feature,
  type Profile,
  type User,
} from '@detention/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OutboxEntry, Write } from '@/sync/outbox';
import { recordsOfType } from '@/sync/rows';
import type { Workspace } from './workspace';

export interface Access {
  isPro: boolean;
  can: Record<Feature, boolean>;
}

export interface ProfileStore {
  store: StoreApi<{ user: User; access: Access }>;
  /** Asks the clock afresh, for the moment of a tap. */
  canUse(feature: Feature): boolean;
  save(changes: Partial<Profile>): Promise<void>;
}

/** Carries versions for the changed fields alone, so that a refusal of one holds back no other. */
export function profileWrite(user: User, changes: Partial<Profile>, nowMs: number): Write {
  const revised = revise(user, changes, nowMs);
  const changed = Object.entries(revised.versions).filter(([field, version]) => version !== user.versions[field]);
  return { type: 'user', record: { ...revised, versions: { ...FIRST_VERSIONS, ...Object.fromEntries(changed) } } };
}

/** Unsent changes cover the profile's own fields only: the plan is always the server's. */
export function withUnsent(confirmed: User, entries: readonly OutboxEntry[]): User {
  return recordsOfType(entries, 'user').reduce((user, write) => mergeWrite(user, write, PROFILE_FIELDS), confirmed);
}

export async function openProfile(workspace: Workspace): Promise<ProfileStore> {
  const { device, records, outbox, serverClock } = workspace;

  async function readUser(): Promise<User> {
    const { entries } = outbox.store.getState();
    const confirmed = await records.confirmedUser();
    if (!confirmed) throw new Error('This account is not on this phone.');
    return withUnsent(confirmed, entries);
  }

  function stateOf(user: User): { user: User; access: Access } {
    const nowMs = serverClock.now();
    const features = Object.keys(FEATURE_TIERS) as Feature[];
    const can = Object.fromEntries(features.map((feature) => [feature, canUse(feature, user, nowMs)]));
    return { user, access: { isPro: hasPro(user, nowMs), can: can as Access['can'] } };
  }

  const first = stateOf(await readUser());
  const store = createStore(() => first);
  const show = (user: User): void => store.setState((state) => replaceEqualDeep(state, stateOf(user)), true);
  workspace.onRecordsChange(async (families) => {
    if (families?.includes(workspace.userId) ?? true) show(await readUser());
  });
  workspace.onClose(serverClock.store.subscribe(() => show(store.getState().user)));

  return {
    store,
    canUse(feature) {
      show(store.getState().user);
      return store.getState().access.can[feature];
    },
    save: (changes) => outbox.add([profileWrite(store.getState().user, changes, device.clock())]),
  };
}
