import type { Credentials, PasswordReset, Session } from '@detention/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import * as auth from '@/api/auth';
import { createPublicClient } from '@/api/client';
import { deleteAccount } from '@/api/me';
import type { Device } from '@/device/ports';
import { storeSignedIn } from '@/sync/account-copy';
import { openDatabase } from '@/sync/database';
import { RESTORED_KEY } from '@/sync/engine';
import { createSettings, THIS_PHONE, writeSetting } from '@/sync/settings';
import { openAccount, type Account } from './account';
import { waitForOpenStops } from './first-page';
import { createKeptCopies, type KeptWork } from './kept-copies';
import { requireStrongPassword } from './password-strength';
import { openPhoneIdentity } from './this-phone';

const USER_KEY = 'signedInUser';

type Ending = 'ended' | 'deleted';

export interface SessionState {
  account: Account | null;
  /** Why the last session is over, unless the driver signed out. */
  ending: Ending | null;
  /** The address of a session that the server ended, so that a driver at a dock types only the password. */
  endedEmail?: string;
  keptWork: KeptWork | null;
}

export interface SessionStore {
  device: Device;
  store: StoreApi<SessionState>;
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  resetPassword(reset: PasswordReset): Promise<void>;
  /** Makes `keptWork` the signed-in account's, and uploads it. */
  uploadKeptWork(): Promise<void>;
  /** The phone's copy goes once the server has shown that it holds all of it. Until then it waits for a sign-in. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Stops all work without signing out, as the end of the process would. */
  close(): void;
}

/** Opens the last account from the phone alone: no network and no keychain is needed to get to Log Stop. */
export async function openSession(device: Device): Promise<SessionStore> {
  const database = await openDatabase(await device.openDatabase());
  const settings = createSettings(database, THIS_PHONE);
  const client = createPublicClient(device.serverUrl);
  const [identity, lastUserId] = await Promise.all([
    openPhoneIdentity(device, database),
    settings.get<string>(USER_KEY),
  ]);
  const copies = createKeptCopies(device, database, client);
  const store = createStore<SessionState>(() => ({ account: null, ending: null, keptWork: null }));
  /** Entering, leaving and erasing take turns. */
  const turns = new Mutex();
  let lifetime = new AbortController();

  async function open(userId: string, beforeShowing?: (account: Account) => Promise<void>): Promise<void> {
    lifetime = new AbortController();
    const { signal } = lifetime;
    const onSessionEnded = (ending: Ending): void => void leave(userId, ending).catch(device.reportError);
    const [account, keptWork] = await Promise.all([
      openAccount({ device, database, userId, deviceId: identity.id(), signal, onSessionEnded }),
      copies.workFor(userId),
    ]);
    await beforeShowing?.(account);
    if (!signal.aborted) store.setState({ account, ending: null, keptWork });
  }

  const enter = ({ user, accessToken, refreshToken }: Session, { isNew = false } = {}): Promise<void> =>
    turns.runExclusive(async () => {
      await identity.check();
      await copies.askAboutEarlier(user);
      await device.vault.write({ userId: user.id, accessToken, refreshToken });
      await copies.markSignedOut(user.id, false);
      await database.transaction(async (sql) => {
        await storeSignedIn(sql, user);
        await writeSetting(sql, THIS_PHONE, USER_KEY, user.id);
        // A new account has nothing to restore, even if the signal goes before its first pull.
        if (isNew) await writeSetting(sql, user.id, RESTORED_KEY, true);
      });
      await open(user.id, waitForOpenStops);
    });

  /** Only a deletion erases at once. A server that has lost the session may have lost the work too. */
  const leave = (userId: string, ending: Ending | null): Promise<void> => {
    lifetime.abort();
    return turns.runExclusive(async () => {
      await store.getState().account?.sync.stopped();
      await settings.set(USER_KEY, null);
      await (ending === 'deleted' ? copies.erase(userId) : copies.markSignedOut(userId, ending === null));
      await Promise.all([device.vault.clear(), device.files.clearCache()]).catch(device.reportError);
      const email = store.getState().account?.profile.store.getState().user.email;
      store.setState({ account: null, ending, endedEmail: ending === 'ended' ? email : undefined, keptWork: null });
    });
  };

  async function eraseWhatMayGo(): Promise<void> {
    await turns.runExclusive(copies.overwriteIfDue);
    for (const { owner, fate } of await copies.erasable(await settings.get<string>(USER_KEY))) {
      await turns.runExclusive(async () => {
        if ((await settings.get<string>(USER_KEY)) === owner) return;
        await copies.erase(owner);
        store.setState(({ account, keptWork }) => ({
          ...(!account && fate === 'deleted' && { ending: 'deleted', endedEmail: undefined }),
          keptWork: keptWork?.owner === owner ? null : keptWork,
        }));
      });
    }
  }

  if (lastUserId) await turns.runExclusive(() => open(lastUserId));
  const tidyUp = (): Promise<void> => eraseWhatMayGo().catch(device.reportError);
  const stopListening = [device.onConnection(tidyUp), device.onForeground(tidyUp)];
  void tidyUp();

  return {
    device,
    store,
    async signUp(credentials) {
      await requireStrongPassword(credentials);
      await enter(await auth.signUp(client, credentials), { isNew: true });
    },
    signIn: async (credentials) => enter(await auth.logIn(client, credentials)),
    requestResetCode: (email) => auth.requestResetCode(client, email),
    async resetPassword(reset) {
      await requireStrongPassword(reset);
      await enter(await auth.resetPassword(client, reset));
    },
    uploadKeptWork: () =>
      turns.runExclusive(async () => {
        const { account, keptWork } = store.getState();
        if (!account || !keptWork) return;
        lifetime.abort();
        await account.sync.stopped();
        await copies.giveTo(account.userId, keptWork).finally(() => open(account.userId));
      }),
    async signOut() {
      const tokens = await device.vault.read().catch(() => null);
      const { account } = store.getState();
      if (account) await leave(account.userId, null);
      // With no signal the token is simply never used again.
      if (tokens) auth.logOut(client, tokens.refreshToken).catch(() => undefined);
      await tidyUp();
    },
    async deleteAccount() {
      const { account } = store.getState();
      if (!account) return;
      await deleteAccount(account.client).catch(async (error: unknown) => {
        // The answer may have been lost on its way back.
        if ((await auth.getFate(client, account.userId).catch(() => null)) !== 'deleted') throw error;
      });
      await leave(account.userId, 'deleted');
    },
    close() {
      lifetime.abort();
      stopListening.forEach((stop) => stop());
    },
  };
}
