import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, toInstant } from '@detention/core';
import { aDetail } from '@detention/core/testing';
import { EMPTY_SERVER, okBody, saveStop, type TestServer } from '@detention/server/testing';
import { expect } from 'vitest';
import { stopIdOf } from '@/stores/account/unsent';
import { Refusal } from '@/stores/errors';
import { DOUBLE_TAP_MS } from '@/stores/stamps/stamping';
import type { Hardware } from './fake-device';
import { startPhone, type Phone } from './phone';
import type { Schedule } from './schedules';
import { byId, serverCopy } from './server-copy';
import { createLedger, drive, tapTime } from './simulated-steps';
import { collectMail } from './two-phones';

/** The server may refuse these for what the other phone did meanwhile. The driver is shown that, and here gives it up. */
const MAY_CLASH = ['claim', 'advanceNotice'];

/**
 * Plays one schedule on two phones of a new account, heals the network, and checks the outcome.
 * `sabotage` damages a phone's outbox at each restart, to show that the checks can fail.
 */
export async function simulate(
  server: TestServer,
  { steps, faults }: Schedule,
  sabotage?: (hardware: Hardware) => void,
) {
  await server.restore(EMPTY_SERVER);
  let driver = await server.signUp();
  const credentials = { email: driver.email, password: driver.password };
  await server.grantPro(driver);
  // One stop that can be invoiced at once, and two to stamp.
  const finished = aDetail({ arrived: '08:00', departed: '13:00' }, { appointmentAt: null });
  finished.stamps.forEach((stamp, index) => (stamp.at = toInstant(server.clock.now() - (5 - 4 * index) * HOUR_MS)));
  const { facilityId, brokerId } = (await saveStop(driver, finished)).stop;
  const phones = [await startPhone(server, driver), await startPhone(server, driver)];
  const withoutSignal = new Set<Phone>();
  const ledger = createLedger();
  for (const { id, at } of finished.stamps) ledger.tapped.add(at) && ledger.shown.set(id, at);
  const mailed: string[] = [];
  let backup = { snapshot: await server.backUp(), driver };
  let restores = 0;
  let keptStops = 0;

  async function restart(phone: Phone) {
    phone.kill();
    phone.hardware.beforeSql = () => undefined;
    sabotage?.(phone.hardware);
    await phone.restart();
  }

  /** A phone that a restore has signed out signs in again, and uploads its work if the account is a new one. */
  async function getBackIn(phone: Phone) {
    if (!phone.account) {
      expect(restores, 'signed out').toBeGreaterThan(0);
      await phone.session.signIn(credentials);
    }
    while (phone.session.store.getState().keptWork) await phone.session.uploadKeptWork();
  }

  async function changeServer(action: 'backUp' | 'restore' | 'empty') {
    const snapshot = await server.backUp();
    mailed.push(...(await collectMail(server)));
    if (action === 'backUp') return void (backup = { snapshot, driver });
    restores += 1;
    await server.restore(action === 'restore' ? backup.snapshot : EMPTY_SERVER);
    driver = action === 'restore' ? backup.driver : await server.signUp(driver.email);
    await server.grantPro(driver);
  }

  /** A restore may have ended the session that the account was made with. */
  async function signedIn() {
    Object.assign(driver.session, okBody(await server.request('POST', '/auth/login', credentials)));
    return driver;
  }

  async function mend(phone: Phone) {
    // A missing file is left for the other phone to send, unless its driver had deleted it.
    const needsDriver = ({ failure, record }) =>
      failure && (failure.code !== 'file_missing' || ledger.deleted.has(record.createdAt));
    for (let failed; (failed = phone.unsent.find(needsDriver)); await phone.sync()) {
      const stopId = stopIdOf(failed);
      if (failed.failure.code === 'deleted' && (await phone.account.unsent.filesLostWith(stopId))) {
        keptStops += 1;
        await phone.account.unsent.keepAsNewStop(stopId);
        continue;
      }
      if (!MAY_CLASH.includes(failed.type)) expect(['stamp_order', 'file_missing']).toContain(failed.failure.code);
      await phone.account.unsent.discard(failed);
    }
  }

  try {
    for (const loadNo of ['1', '2'])
      await phones[0].account.planning.plan({ facilityId, brokerId, loadNo, freeMin: 0 });
    for (const phone of phones) await phone.sync();

    let requests = 0;
    server.setFaults(({ headers, path }) => {
      if (/^\/auth\/(?!refresh)/.test(path)) return null;
      const isCutOff = [...withoutSignal].some(({ hardware }) =>
        headers.authorization?.endsWith(hardware.tokens?.accessToken),
      );
      return isCutOff ? { drop: 'before' } : headers['app-version'] && faults[requests++ % faults.length];
    });
    for (const { phone: index, action, pick, diesAfter } of steps) {
      const phone = phones[index];
      server.clock.advance((61 + (pick % 120)) * 1000);
      if (action === 'expireTokens') server.clock.advance(20 * MINUTE_MS);
      else if (action === 'toggleSignal') withoutSignal.delete(phone) || withoutSignal.add(phone);
      else if (action === 'backUp' || action === 'restore' || action === 'empty') await changeServer(action);
      else {
        if (!phone.isAlive()) await restart(phone);
        await Promise.race([getBackIn(phone), phone.killed]);
        if (!phone.isAlive() || !phone.account) continue;
        let statementsLeft = diesAfter;
        if (statementsLeft !== null) phone.hardware.beforeSql = () => void (statementsLeft-- === 0 && phone.kill());
        const acting = drive(phone, action, pick, ledger).catch((error) => expect(error).toBeInstanceOf(Refusal));
        await Promise.race([acting, phone.killed]);
        await phone.pass(DOUBLE_TAP_MS);
      }
    }

    server.setFaults(null);
    await sleep(10);
    for (const phone of phones) {
      await restart(phone);
      await phone.sync();
      // The end of a session takes a few turns to write.
      await sleep(5);
      await getBackIn(phone);
    }
    let lastHeld;
    for (let round = 0, isStill = false; !isStill; round++) {
      expect(round, 'the phones never settled').toBeLessThan(8);
      for (const phone of phones) await phone.sync().then(() => mend(phone));
      mailed.push(...(await collectMail(server)));
      const held = await serverCopy(await signedIn());
      isStill = JSON.stringify(held) === JSON.stringify(lastHeld);
      lastHeld = held;
    }

    const held = lastHeld;
    const tapTimes = held.stamp.map(tapTime);
    const storedById = new Map(held.stamp.map((stamp) => [stamp.id, tapTime(stamp)]));
    for (const [id, at] of ledger.shown) {
      expect(storedById.get(id) ?? at, 'a stamp was re-timed').toBe(at);
      expect(tapTimes.includes(at) || ledger.deleted.has(at), 'a stamp was lost').toBe(true);
    }
    expect(
      tapTimes.filter((at) => !ledger.tapped.has(at)),
      'a stamp was re-timed',
    ).toEqual([]);
    // Each phone that keeps a deleted stop makes a copy of its own.
    const taps = held.stamp.map((stamp) => tapTime(stamp) + (keptStops > 0 ? stamp.stopId : ''));
    expect(new Set(taps).size, 'a stamp was doubled').toBe(taps.length);
    expect(
      [...ledger.undone].filter((id) => storedById.has(id)),
      'an undone stamp was sent',
    ).toEqual([]);
    for (const at of [...ledger.photos].filter((each) => !ledger.deleted.has(each))) {
      const photo = held.attachment.find(({ createdAt }) => createdAt === at);
      expect(photo && (await server.request('GET', `/proof/${photo.linkToken}`)).status, 'a photo was lost').toBe(200);
    }
    expect(
      mailed.filter((to, index) => mailed.indexOf(to) !== index),
      'a mail went twice',
    ).toEqual([]);
    for (const phone of phones) {
      const details = await phone.account.lists.stops(1_000);
      expect(phone.unsent).toEqual([]);
      expect(phone.hardware.reportedErrors).toEqual([]);
      expect(byId(details.map(({ stop }) => stop))).toEqual(byId(held.stop));
      expect(byId(details.flatMap(({ stamps }) => stamps))).toEqual(byId(held.stamp));
      expect(byId(details.flatMap(({ attachments }) => attachments))).toEqual(byId(held.attachment));
      expect(byId(await phone.account.records.list('claim'))).toEqual(byId(held.claim));
    }
    const setAside = held.stamp.filter((stamp) => stamp.setAside).length;
    return { stamps: held.stamp.length, setAside, photos: held.attachment.length, mails: mailed.length, restores };
  } finally {
    server.setFaults(null);
    for (const phone of phones) {
      phone.kill();
      phone.hardware.sqlite.close();
    }
  }
}
