import { setTimeout as sleep } from 'node:timers/promises';
import { floorTo, MINUTE_MS, nextTapKind, standingStamps, toInstant, type Stamp } from '@detention/core';
import { aPhoto, type Fault, type TestServer } from '@detention/server/testing';
import fc from 'fast-check';
import { expect } from 'vitest';
import { Refusal } from '@/stores/errors';
import { DOUBLE_TAP_MS } from '@/stores/stamps/stamping';
import { GOOD_FIX, type Hardware } from './fake-device';
import { startPhone, type Phone } from './phone';
import { byId, serverCopy } from './server-copy';

const weighted = <Value>(weights: [Value, number][]) =>
  fc.oneof(...weights.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

const ACTIONS = {
  tap: 12,
  arriveNow: 1,
  checkIn: 1,
  undo: 1,
  edit: 3,
  choose: 2,
  editStop: 2,
  photo: 1,
  endWaits: 8,
  sync: 6,
  toggleSignal: 2,
  expireTokens: 1,
  restart: 2,
};

export const schedules = fc.noBias(
  fc.record({
    steps: fc.array(
      fc.record({
        phone: fc.constantFrom(0, 1),
        action: weighted(Object.entries(ACTIONS) as [keyof typeof ACTIONS, number][]),
        pick: fc.nat(1000),
        /** Kills the app just before this many more SQL statements have run. */
        diesAfter: fc.oneof({ arbitrary: fc.constant(null), weight: 7 }, { arbitrary: fc.nat(12), weight: 1 }),
      }),
      { minLength: 25, maxLength: 45, size: 'max' },
    ),
    faults: fc.array(
      weighted<Fault | null>([
        [null, 12],
        [{ delay: 8 }, 2],
        [{ drop: 'before' }, 2],
        [{ drop: 'after' }, 3],
        [{ refuse: 503 }, 1],
        [{ refuse: 429 }, 1],
      ]),
      { minLength: 50, maxLength: 50 },
    ),
  }),
);

type Schedule = typeof schedules extends fc.Arbitrary<infer Value> ? Value : never;

const PHOTO = new Blob([await aPhoto()], { type: 'image/jpeg' });

/**
 * Plays one schedule on two phones of a new account, heals the network, and checks the outcome.
 * `sabotage` damages a phone's outbox at each restart, to show that the checks can fail.
 */
export async function simulate(
  server: TestServer,
  { steps, faults }: Schedule,
  sabotage?: (hardware: Hardware) => void,
) {
  const driver = await server.signUp();
  const phones = [await startPhone(server, driver), await startPhone(server, driver)];
  const withoutSignal = new Set<Phone>();
  /** Taps that the driver saw land. Every tap has a second of its own, so `at` names it. */
  const shown = new Map<string, Stamp>();
  const undone = new Set<string>();
  const tappedTimes = new Set<string>();

  async function restart(phone: Phone) {
    phone.kill();
    phone.hardware.beforeSql = () => undefined;
    sabotage?.(phone.hardware);
    await phone.restart();
  }

  async function act(phone: Phone, action: keyof typeof ACTIONS, pick: number) {
    const { stamping, corrections, planning, attachments, stops, sync } = phone.account;
    const { details, activeIds } = stops.store.getState();
    const detail = details[activeIds[pick % activeIds.length]];
    const stamp = detail?.stamps[pick % detail.stamps.length];
    const tap = async (press: () => Promise<Stamp | null>) => {
      tappedTimes.add(toInstant(server.clock.now()));
      const made = await press();
      if (made) shown.set(made.id, made);
    };
    phone.hardware.locate = () => (pick % 5 === 0 ? sleep(3, GOOD_FIX) : Promise.resolve(GOOD_FIX));

    if (action === 'endWaits') return phone.pass();
    if (action === 'sync') return pick % 2 ? sync.syncNow() : void sync.syncNow();
    if (action === 'restart') return phone.kill();
    if (action === 'expireTokens') return server.clock.advance(20 * MINUTE_MS);
    if (action === 'toggleSignal') return withoutSignal.delete(phone) || withoutSignal.add(phone);
    if (action === 'undo') {
      const { undoable } = stamping.store.getState();
      if (!undoable) return;
      // Until the undo has finished, either outcome is right.
      shown.delete(undoable.id);
      await stamping.undo();
      return undone.add(undoable.id);
    }
    if (action === 'arriveNow' || !detail) return tap(stamping.arriveNow);
    const stopId = detail.stop.id;
    if (action === 'tap') return tap(() => stamping.tap(stopId, nextTapKind(detail)!));
    if (action === 'checkIn') return tap(() => stamping.tap(stopId, 'checkin'));
    if (action === 'editStop')
      return planning.update(stopId, pick % 2 ? { loadNo: `L${pick}` } : { freeMin: pick % 600 });
    if (action === 'photo') {
      phone.hardware.picks = [PHOTO];
      return attachments.add(stopId, 'bol', 'camera');
    }
    if (!stamp) return;
    if (action === 'choose') return corrections.choose(stopId, stamp.id);
    if (!standingStamps(detail.stamps)[stamp.kind]) return;
    return corrections.setTime(
      stopId,
      stamp.kind,
      toInstant(floorTo(Date.parse(stamp.at), MINUTE_MS) + ((pick % 9) - 4) * MINUTE_MS),
    );
  }

  try {
    for (const loadNo of ['1', '2']) {
      const terms = { facilityId: null, brokerId: null, appointmentAt: null, freeMin: 120, rateCents: 7500 };
      await phones[0].account.planning.plan({ ...terms, type: 'delivery', loadNo, rateConNo: '' });
    }
    for (const phone of phones) await phone.sync();

    let requests = 0;
    server.setFaults(({ headers }) => {
      const isCutOff = [...withoutSignal].some(({ hardware }) =>
        headers.authorization?.endsWith(hardware.tokens!.accessToken),
      );
      return isCutOff ? { drop: 'before' } : faults[requests++ % faults.length];
    });
    for (const { phone: index, action, pick, diesAfter } of steps) {
      const phone = phones[index];
      server.clock.advance((61 + (pick % 120)) * 1000);
      if (!phone.isAlive()) await restart(phone);
      expect(phone.account, 'signed out').not.toBeNull();
      let statementsLeft = diesAfter;
      if (statementsLeft !== null) phone.hardware.beforeSql = () => void (statementsLeft-- === 0 && phone.kill());
      const acting = act(phone, action, pick).catch((error) => expect(error).toBeInstanceOf(Refusal));
      await Promise.race([acting, phone.killed]);
      await phone.pass(DOUBLE_TAP_MS);
    }

    server.setFaults(null);
    await sleep(10);
    for (const phone of phones) await restart(phone);
    for (let round = 0; round < 2; round++) {
      for (const phone of phones) {
        await phone.sync();
        // An edit or a choice can clash with the other phone's. The driver is shown that, and here gives it up.
        for (let failed; (failed = phone.unsent.find(({ failure }) => failure)); await phone.sync()) {
          expect(failed.failure.code).toBe('stamp_order');
          await phone.account.unsent.discard(failed);
        }
      }
    }

    const held = await serverCopy(driver);
    const firstTimes = held.stamp.map(({ originalAt, at }) => originalAt ?? at);
    const stored = new Map(held.stamp.map(({ id }, index) => [id, firstTimes[index]]));
    for (const { id, at } of shown.values()) {
      expect(stored.has(id), 'a stamp was lost').toBe(true);
      expect(stored.get(id), 'a stamp was re-timed').toBe(at);
    }
    expect(
      firstTimes.filter((at) => !tappedTimes.has(at)),
      'a stamp was re-timed',
    ).toEqual([]);
    expect(new Set(firstTimes).size, 'a stamp was doubled').toBe(firstTimes.length);
    expect(
      [...undone].filter((id) => stored.has(id)),
      'an undone stamp was sent',
    ).toEqual([]);
    for (const phone of phones) {
      const stops = await phone.account.records.list('stop');
      const details = await phone.account.records.details(stops.map(({ id }) => id));
      expect(phone.unsent).toEqual([]);
      expect(phone.hardware.reportedErrors).toEqual([]);
      expect(byId(stops)).toEqual(byId(held.stop));
      expect(byId(details.flatMap(({ stamps }) => stamps))).toEqual(byId(held.stamp));
      expect(byId(details.flatMap(({ attachments }) => attachments))).toEqual(byId(held.attachment));
    }
    return { stamps: held.stamp.length, setAside: held.stamp.filter(({ setAside }) => setAside).length };
  } finally {
    server.setFaults(null);
    for (const phone of phones) {
      phone.kill();
      phone.hardware.sqlite.close();
    }
  }
}
