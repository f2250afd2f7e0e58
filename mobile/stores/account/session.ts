import { weakPasswordProblem, type Credentials, type PasswordReset, type Session } from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import * as auth from '@/api/auth';
import { createPublicClient } from '@/api/client';
import { Refusal } from '@/api/errors';
import { deleteAccount } from '@/api/me';
import type { Device } from '@/device/ports';
import { hasUnsentWork, removeAccountCopy, storeConfirmed } from '@/sync/confirmed';
import { openDatabase } from '@/sync/database';
import { createSettings, THIS_PHONE, writeSetting } from '@/sync/settings';
import { openAccount, type Account } from './account';

const USER_KEY = 'signedInUser';
const DEVICE_KEY = 'deviceId';

export interface SessionState {
  account: Account | null;
  /** True when the server ended the last session, rather than the driver. */
  wasEnded: boolean;
}

export interface SessionStore {
  device: Device;
  store: StoreApi<SessionState>;
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  resetPassword(reset: PasswordReset): Promise<void>;
  /** Unsent work stays on the phone for the account's next sign-in. Without any, the phone's copy goes. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Stops all work without signing out, as the end of the process would. */
  close(): void;
}

async function requireStrongPassword({ email, password }: Credentials): Promise<void> {
  const { default: zxcvbn } = await import('zxcvbn');
  const problem = weakPasswordProblem(password, email, zxcvbn);
  if (problem) throw new Refusal(problem);
}

/** Opens the last account from the phone alone: no network and no keychain is needed to get to Log Stop. */
export async function openSession(device: Device): Promise<SessionStore> {
  const database = await openDatabase(await device.openDatabase());
  const settings = createSettings(database, THIS_PHONE);
  const client = createPublicClient(device.serverUrl);
  const store = createStore<SessionState>(() => ({ account: null, wasEnded: false }));
  let lifetime = new AbortController();
  /** Other requests hear that the account is gone before the deletion's own answer does. */
  let isDeleting = false;

  let knownDeviceId = await settings.get<string>(DEVICE_KEY);
  if (!knownDeviceId) {
    // The iOS keychain outlives an uninstall.
    await device.vault.clear().catch(device.reportError);
    knownDeviceId = device.newId();
    await settings.set(DEVICE_KEY, knownDeviceId);
  }
  const deviceId = knownDeviceId;

  async function open(userId: string): Promise<void> {
    lifetime = new AbortController();
    const { signal } = lifetime;
    const onSessionEnded = (reason: 'ended' | 'deleted'): void => {
      if (!isDeleting) leave(userId, reason).catch(device.reportError);
    };
    const account = await openAccount({ device, database, userId, deviceId, signal, onSessionEnded });
    if (!signal.aborted) store.setState({ account, wasEnded: false });
  }

  async function enter({ user, accessToken, refreshToken }: Session): Promise<void> {
    await device.vault.write({ userId: user.id, accessToken, refreshToken });
    await database.transaction(async (sql) => {
      await storeConfirmed(sql, user.id, [{ type: 'user', record: user }]);
      await writeSetting(sql, THIS_PHONE, USER_KEY, user.id);
    });
    await open(user.id);
  }

  async function leave(userId: string, reason: 'signedOut' | 'ended' | 'deleted'): Promise<void> {
    lifetime.abort();
    const files = await database.transaction(async (sql) => {
      await writeSetting(sql, THIS_PHONE, USER_KEY, null);
      // A session also ends when the server is restored from a backup, and this may then be the only copy.
      const staysHere = reason === 'ended' || (reason === 'signedOut' && (await hasUnsentWork(sql, userId)));
      return staysHere ? [] : removeAccountCopy(sql, userId);
    });
    await Promise.all([device.vault.clear(), ...files.map((file) => device.files.remove(file))]).catch(
      device.reportError,
    );
    store.setState({ account: null, wasEnded: reason === 'ended' });
  }

  const userId = await settings.get<string>(USER_KEY);
  if (userId) await open(userId);

  return {
    device,
    store,
    async signUp(credentials) {
      await requireStrongPassword(credentials);
      await enter(await auth.signUp(client, credentials));
    },
    signIn: async (credentials) => enter(await auth.logIn(client, credentials)),
    requestResetCode: (email) => auth.requestResetCode(client, email),
    async resetPassword(reset) {
      await requireStrongPassword(reset);
      await enter(await auth.resetPassword(client, reset));
    },
    async signOut() {
      const tokens = await device.vault.read().catch(() => null);
      const { account } = store.getState();
      if (account) await leave(account.userId, 'signedOut');
      // With no signal the token is simply never used again.
      if (tokens) auth.logOut(client, tokens.refreshToken).catch(() => undefined);
    },
    async deleteAccount() {
      const { account } = store.getState();
      if (!account) return;
      isDeleting = true;
      await deleteAccount(account.client).finally(() => (isDeleting = false));
      await leave(account.userId, 'deleted');
    },
    close: () => lifetime.abort(),
  };
}
