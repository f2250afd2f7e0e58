import { setMaxListeners } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Credentials, StampKind } from '@detention/core';
import type { TestServer } from '@detention/server/testing';
import type { Device } from '@/device/ports';
import { openSession } from '@/stores/account/session';
import { createFakeDevice, createHardware, type Hardware } from './fake-device';

// Each request under way listens to the session's signal, beside the stores.
setMaxListeners(30);

/** The app's real stores, outbox and SQL on a fake phone, signed in to the test server. */
export async function startPhone(server: TestServer, { email, password }: Credentials, parts: Partial<Device> = {}) {
  const phone = await launchOn(createHardware(server.url, server.clock.now), parts);
  await phone.session.signIn({ email, password });
  return phone;
}

/** Starts the app on whatever the hardware already holds. */
export async function launchOn(hardware: Hardware, parts: Partial<Device> = {}) {
  async function launch() {
    let isAlive = true;
    const { promise: killed, resolve } = withResolvers();
    const session = await openSession({ ...createFakeDevice(hardware, () => isAlive), ...parts });
    const kill = () => {
      isAlive = false;
      session.close();
      resolve();
    };
    return { session, kill, killed, isAlive: () => isAlive };
  }

  let run = await launch();

  const phone = {
    hardware,
    get session() {
      return run.session;
    },
    get account() {
      return run.session.store.getState().account!;
    },
    get unsent() {
      return phone.account.outbox.store.getState().entries;
    },
    /** Resolves when this run of the app is killed. Whatever it was awaiting never does. */
    get killed() {
      return run.killed;
    },
    isAlive: () => run.isAlive(),
    kill: () => run.kill(),
    async restart() {
      run.kill();
      run = await launch();
    },
    detail: async (stopId: string) => (await phone.account.records.details([stopId]))[0]!,
    /** Ends the app's waits of up to this length, and lets it react. */
    async pass(upToMs = Infinity) {
      await nextTurn();
      for (const { ms, end } of hardware.waits.splice(0)) {
        if (ms <= upToMs) end();
        else hardware.waits.push({ ms, end });
      }
      await nextTurn();
    },
    /** A tap, with its fix and undo window over. */
    async stamp(stopId: string, kind: StampKind) {
      const stamp = await phone.account.stamping.tap(stopId, kind);
      await phone.pass();
      return stamp!;
    },
    /** Two passes, since an upload can free a send that was waiting for it. */
    async sync() {
      await phone.account?.sync.syncNow();
      await phone.account?.sync.syncNow();
    },
  };
  return phone;
}

function withResolvers() {
  let resolve!: () => void;
  const promise = new Promise<void>((done) => (resolve = done));
  return { promise, resolve };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
