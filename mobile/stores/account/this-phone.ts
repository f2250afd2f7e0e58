import type { Problem } from '@detention/core';
import type { Device } from '@/device/ports';
import { accountsOnPhone } from '@/sync/account-copy';
import type { Database } from '@/sync/database';
import { readEntries, writeFailure } from '@/sync/outbox-rows';
import { sendsMail } from '@/sync/send-order';
import { createSettings, THIS_PHONE } from '@/sync/settings';

const DEVICE_KEY = 'deviceId';

const FROM_BACKUP: Problem = {
  code: 'may_have_left',
  message: 'This came from a backup of your phone, and may have been sent or cancelled since. Check before you retry.',
};

/** A phone's backup holds its database but not its keychain, so the id is kept in both to tell a copy by. */
export interface PhoneIdentity {
  id(): string;
  /** Call before storing a sign-in. A copy takes an id of its own, and holds the mail that came with it. */
  check(): Promise<void>;
}

export async function openPhoneIdentity(device: Device, database: Database): Promise<PhoneIdentity> {
  const { vault } = device;
  const settings = createSettings(database, THIS_PHONE);
  const saved = await settings.get<string>(DEVICE_KEY);
  let id = saved ?? device.newId();

  async function vouch(): Promise<void> {
    if (!saved || (await vault.read())) await vault.writeDeviceId(id);
  }

  if (!saved) {
    // The iOS keychain outlives an uninstall.
    await vault.clear().catch(device.reportError);
    await settings.set(DEVICE_KEY, id);
  }
  // Tokens never leave their phone either. Nothing waits for this, since a locked keychain must not hold up Log Stop.
  const vouched = vouch().catch(() => undefined);

  return {
    id: () => id,
    async check() {
      await vouched;
      if ((await vault.readDeviceId()) === id) return;
      await database.exclusively(async (sql) => {
        for (const owner of await accountsOnPhone(sql)) {
          await writeFailure(sql, (await readEntries(sql, owner)).filter(sendsMail), FROM_BACKUP);
        }
      });
      id = device.newId();
      await settings.set(DEVICE_KEY, id);
      await vault.writeDeviceId(id);
    },
  };
}
