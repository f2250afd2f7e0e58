import { PROFILE_FIELDS, type AccountFate, type User } from '@detention/core';
import { getFate } from '@/api/auth';
import type { Client } from '@/api/client';
import type { Device } from '@/device/ports';
import {
  accountsOnPhone,
  countStops,
  filesOf,
  hasUnprovenWork,
  isOnlyAccount,
  moveAccountCopy,
  overwriteFreedPages,
  removeAccountCopy,
} from '@/sync/account-copy';
import { confirmedUser } from '@/sync/confirmed';
import type { Database } from '@/sync/database';
import { insertEntries, readEntries } from '@/sync/outbox-rows';
import { PROGRESS_KEY, type Progress } from '@/sync/progress';
import { createSettings, THIS_PHONE, writeSetting } from '@/sync/settings';
import { UNREPORTED_KEY } from '../billing/receipts';
import { profileWrite, withUnsent } from './profile';

const SIGNED_OUT_KEY = 'signedOutByDriver';
const SERVED_KEY = 'stillOnServer';
const OVERWRITE_KEY = 'mustOverwrite';

/** What this phone holds of an account that has the signed-in one's email, and that the server no longer knows. */
export interface KeptWork {
  owner: string;
  stopCount: number;
}

/** The accounts that are on this phone but not signed in. Each stays until the server proves that it may go. */
export interface KeptCopies {
  markSignedOut(owner: string, isSignedOut: boolean): Promise<void>;
  /** Each copy that may be erased, with the server's word on it. A copy that it can't be asked about stays. */
  erasable(signedInId: string | null): Promise<{ owner: string; fate: AccountFate }[]>;
  /** Leaves no byte of it in the database's files, the app's folder or its cache. */
  erase(owner: string): Promise<void>;
  /** Finishes an erasure that a full disk or the end of the process cut short. */
  overwriteIfDue(): Promise<void>;
  /** At sign-in. An earlier account with this email may have taken another address, and then keeps its work. */
  askAboutEarlier(user: Pick<User, 'id' | 'email'>): Promise<void>;
  workFor(userId: string): Promise<KeptWork | null>;
  /** Neither account may be open. */
  giveTo(userId: string, work: KeptWork): Promise<void>;
}

export function createKeptCopies(device: Device, database: Database, client: Client): KeptCopies {
  const phoneSettings = createSettings(database, THIS_PHONE);

  async function fateOf(owner: string): Promise<AccountFate | null> {
    const progress = await createSettings(database, owner).get<Progress>(PROGRESS_KEY);
    return getFate(client, owner, progress?.mark).catch(() => null);
  }

  const othersThan = async (id: string | null): Promise<string[]> =>
    (await accountsOnPhone(database)).filter((owner) => owner !== id);
  const emailOf = async (owner: string): Promise<string | undefined> => (await confirmedUser(database, owner))?.email;

  async function fateIfErasable(owner: string): Promise<AccountFate | null> {
    const settings = createSettings(database, owner);
    const fate = await fateOf(owner);
    if (fate === 'deleted') return fate;
    if (!(await settings.get(SIGNED_OUT_KEY)) || (await settings.get(UNREPORTED_KEY))) return null;
    return fate === 'stored' && !(await hasUnprovenWork(database, owner)) ? fate : null;
  }

  async function overwriteIfDue(): Promise<void> {
    if (!(await phoneSettings.get(OVERWRITE_KEY))) return;
    await device.files.clearCache();
    await database.exclusively(overwriteFreedPages);
    await phoneSettings.set(OVERWRITE_KEY, null);
  }

  return {
    overwriteIfDue,
    markSignedOut: (owner, isSignedOut) => createSettings(database, owner).set(SIGNED_OUT_KEY, isSignedOut || null),
    async erasable(signedInId) {
      const owners = await othersThan(signedInId);
      const fates = await Promise.all(owners.map(fateIfErasable));
      return owners.flatMap((owner, index) => (fates[index] ? { owner, fate: fates[index] } : []));
    },
    async erase(owner) {
      // Files first: only the rows say which they are.
      if (await isOnlyAccount(database, owner)) await device.files.removeAll();
      else await Promise.all((await filesOf(database, owner)).map((file) => device.files.remove(file)));
      await database.transaction(async (sql) => {
        await removeAccountCopy(sql, owner);
        await writeSetting(sql, THIS_PHONE, OVERWRITE_KEY, true);
      });
      // It needs room on the disk, and stays due if there is none.
      await overwriteIfDue().catch(device.reportError);
    },
    async askAboutEarlier(user) {
      for (const owner of await othersThan(user.id)) {
        const fate = (await emailOf(owner)) === user.email && (await fateOf(owner));
        if (fate) await createSettings(database, owner).set(SERVED_KEY, fate === 'stored' || null);
      }
    },
    async workFor(userId) {
      for (const owner of await othersThan(userId)) {
        if ((await emailOf(owner)) !== (await emailOf(userId))) continue;
        if (await createSettings(database, owner).get(SERVED_KEY)) continue;
        return { owner, stopCount: await countStops(database, owner) };
      }
      return null;
    },
    giveTo: (userId, { owner }) =>
      database.transaction(async (sql) => {
        const [old, user] = [await confirmedUser(sql, owner), await confirmedUser(sql, userId)];
        if (!old || !user) return;
        const kept = withUnsent(old, await readEntries(sql, owner));
        const shown = withUnsent(user, await readEntries(sql, userId));
        // What the driver has already set in the new account stands.
        const fields = PROFILE_FIELDS.filter((field) => !(field in shown.versions));
        const profile = profileWrite(
          shown,
          Object.fromEntries(fields.map((field) => [field, kept[field]])),
          device.clock(),
        );
        await writeSetting(sql, owner, SIGNED_OUT_KEY, null);
        await moveAccountCopy(sql, owner, userId);
        await insertEntries(sql, userId, [profile], () => undefined);
      }),
  };
}
