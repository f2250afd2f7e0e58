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

export async function openProfile(workspace: Workspace): Promise<ProfileStore> {
  const { device, records, outbox, serverClock } = workspace;

  /** Unsent changes cover the profile's own fields only: the plan is always the server's. */
  async function readUser(): Promise<User> {
    const unsent = recordsOfType(outbox.store.getState().entries, 'user');
    const confirmed = await records.confirmedUser();
    if (!confirmed) throw new Error('This account is not on this phone.');
    return unsent.reduce((user, write) => mergeWrite(user, write, PROFILE_FIELDS), confirmed);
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
  workspace.onRecordsChange(async () => show(await readUser()));
  workspace.onClose(serverClock.store.subscribe(() => show(store.getState().user)));

  return {
    store,
    canUse(feature) {
      show(store.getState().user);
      return store.getState().access.can[feature];
    },
    save(changes) {
      const user = revise(store.getState().user, changes, device.clock());
      return outbox.add([{ type: 'user', record: { ...user, versions: { ...FIRST_VERSIONS, ...user.versions } } }]);
    },
  };
}
