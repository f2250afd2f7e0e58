import { standingStamps } from '@detention/core';
import { chicago } from '@detention/core/testing';
import { EMPTY_SERVER, okBody } from '@detention/server/testing';
import { describe, expect, test } from 'vitest';
import { byId, serverCopy } from './support/server-copy';
import { addPhoto, collectMail, openDepot } from './support/two-phones';

const { server, setUp, goOffline, goOnline } = await openDepot();
const TO = 'ap@broker.example';
const plan = (phone, loadNo) => phone.account.planning.plan({ loadNo });
const loads = (stops) => stops.map(({ loadNo }) => loadNo).sort();

describe('a server that was restored from a backup', () => {
  test('is given back the stop, stamps, photo, edits and profile that it lost, and takes the next tap', async () => {
    const { driver, a, stopId: oldId } = await setUp();
    const backup = await server.backUp();
    const stopId = await plan(a, 'NEW');
    await a.stamp(stopId, 'arrived');
    await addPhoto(a, stopId);
    await a.account.corrections.setTime(oldId, 'departed', chicago('13:30'));
    await a.account.profile.save({ company: 'Renamed Hauling' });
    await a.sync();
    await server.restore(backup);

    await a.stamp(stopId, 'dockIn');
    await a.sync();
    await a.sync();
    const held = await serverCopy(driver);
    expect([a.unsent, loads(held.stop), held.stamp.length]).toEqual([[], ['48213', 'NEW'], 6]);
    expect(standingStamps(held.stamp.filter((stamp) => stamp.stopId === oldId)).departed).toMatchObject({
      at: chicago('13:30'),
      originalAt: chicago('13:00'),
    });
    expect((await server.request('GET', `/proof/${held.attachment[0].linkToken}`)).status).toBe(200);
    expect(okBody(await driver.get('/me')).company).toBe('Renamed Hauling');
  });

  test.each([
    { way: 'later', edits: { departed: '13:40', completed: '13:30', dockIn: '13:20' } },
    { way: 'earlier', edits: { dockIn: '08:10', completed: '08:20', departed: '08:30' } },
  ])('takes back edits that moved stamps $way, past where the next one was', async ({ edits }) => {
    const { driver, a, stopId } = await setUp();
    const backup = await server.backUp();
    for (const [kind, time] of Object.entries(edits)) await a.account.corrections.setTime(stopId, kind, chicago(time));
    await a.sync();
    await server.restore(backup);
    await a.sync();
    const held = standingStamps((await serverCopy(driver)).stamp);
    expect([a.unsent, Object.keys(edits).map((kind) => held[kind].at)]).toEqual([
      [],
      Object.values(edits).map((time) => chicago(time)),
    ]);
  });

  test("is noticed after a second phone's writes have counted past the first one's cursor", async () => {
    const { driver, a, b } = await setUp();
    const backup = await server.backUp();
    await plan(a, 'A');
    await a.sync();
    await server.restore(backup);
    for (const loadNo of ['B1', 'B2', 'B3']) await plan(b, loadNo);
    for (const phone of [b, a, a, b]) await phone.sync();
    for (const stops of [
      await a.account.records.list('stop'),
      await b.account.records.list('stop'),
      (await serverCopy(driver)).stop,
    ]) {
      expect(loads(stops)).toEqual(['48213', 'A', 'B1', 'B2', 'B3']);
    }
  });

  test('is noticed when it lost only a write that was answered and never pulled', async () => {
    const { driver, a, stopId } = await setUp({});
    const backup = await server.backUp();
    server.setFaults(({ path }) => path === '/sync' && { drop: 'before' });
    await a.stamp(stopId, 'arrived');
    await a.sync();
    expect(a.unsent).toEqual([]);
    await server.restore(backup);
    goOnline();
    await a.sync();
    await a.sync();
    expect((await serverCopy(driver)).stamp).toMatchObject([{ kind: 'arrived' }]);
  });

  test('again, while stamps from the first time still wait, gets their stop first', async () => {
    const { driver, a } = await setUp();
    const backup = await server.backUp();
    await a.stamp(await plan(a, 'NEW'), 'arrived');
    await a.sync();
    server.setFaults(({ path }) => path === '/stamps' && { refuse: 500 });
    for (const time of [1, 2]) {
      await server.restore(backup);
      await a.sync();
      expect(
        a.unsent.map(({ type }) => type),
        `restore ${time}`,
      ).toEqual(['stamp']);
    }
    goOnline();
    await a.sync();
    expect([a.unsent, (await serverCopy(driver)).stamp.length]).toEqual([[], 5]);
  });

  test('gets back a stop that the other phone deleted, if this one has stamped it since', async () => {
    const { driver, a, b } = await setUp();
    const backup = await server.backUp();
    const stopId = await plan(a, 'NEW');
    for (const phone of [a, b]) await phone.sync();
    await b.account.planning.remove(stopId);
    await b.sync();
    await a.stamp(stopId, 'arrived');
    await a.sync();
    expect(a.unsent).toMatchObject([{ failure: { code: 'deleted' } }]);
    await server.restore(backup);
    for (const phone of [a, b, b, a]) await phone.sync();
    const held = await serverCopy(driver);
    expect([a.unsent, b.unsent, loads(held.stop), held.stamp.length]).toEqual([[], [], ['48213', 'NEW'], 5]);
  });

  test('takes a stamp that it had refused for a deletion which no pull ever brought', async () => {
    const { driver, a, stopId } = await setUp({});
    const backup = await server.backUp();
    server.setFaults(({ path }) => path === '/sync' && { drop: 'before' });
    await driver.delete(`/stops/${stopId}`);
    await a.stamp(stopId, 'arrived');
    await a.sync();
    expect(a.unsent).toMatchObject([{ failure: { code: 'deleted' } }]);
    await server.restore(backup);
    goOnline();
    await a.sync();
    await a.sync();
    expect([a.unsent, (await serverCopy(driver)).stamp]).toMatchObject([[], [{ kind: 'arrived' }]]);
  });

  test('is told again of a deletion', async () => {
    const { driver, a, stopId } = await setUp();
    const backup = await server.backUp();
    await a.account.planning.remove(stopId);
    await a.sync();
    await server.restore(backup);
    await a.sync();
    await a.sync();
    expect([(await serverCopy(driver)).stop, await a.account.records.list('stop')]).toEqual([[], []]);
  });

  test('gets back a claim, its payment and the advance notice, and mails none of them again', async () => {
    const { driver, a, stopId } = await setUp();
    await server.grantPro(driver);
    await a.sync();
    const backup = await server.backUp();
    await a.account.claims.sendAdvanceNotice(stopId, TO);
    const claimId = await a.account.claims.send(stopId, TO);
    await a.sync();
    expect(await collectMail(server)).toEqual([TO, TO]);
    await a.account.claims.change(claimId, { status: 'paid', paidCents: 20_000 });
    await a.sync();
    await server.restore(backup);
    await a.sync();
    await a.sync();
    expect(await serverCopy(driver)).toMatchObject({
      claim: [{ status: 'paid', amountCents: 22_500, paidCents: 20_000, billedAt: chicago('14:00') }],
      advanceNotice: [{ status: 'sent' }],
    });
    expect([a.unsent, await collectMail(server)]).toEqual([[], []]);
  });

  test('is not sent an invoice again whose answer was lost, until the driver says so', async () => {
    const { driver, a, stopId } = await setUp();
    await server.grantPro(driver);
    await a.sync();
    const backup = await server.backUp();
    let isCut = false;
    server.setFaults(({ method }) => (isCut ? { drop: 'before' } : (isCut = method === 'PUT') && { drop: 'after' }));
    await a.account.claims.send(stopId, TO);
    await a.sync();
    expect(await collectMail(server)).toEqual([TO]);
    await server.restore(backup);
    await a.restart();
    goOnline();
    await a.sync();
    expect(a.unsent).toMatchObject([{ type: 'claim', failure: { code: 'may_have_left' } }]);
    expect(await collectMail(server)).toEqual([]);
    await a.account.unsent.retry(() => true);
    await a.sync();
    expect(await collectMail(server)).toEqual([TO]);
  });

  test('leaves a phone without the file waiting for the one that has it', async () => {
    const { a, b, stopId } = await setUp();
    const backup = await server.backUp();
    await addPhoto(a, stopId);
    for (const phone of [a, b]) await phone.sync();
    goOffline(a);
    await server.restore(backup);
    await b.sync();
    expect(b.unsent).toMatchObject([{ failure: { code: 'file_missing' } }]);
    goOnline();
    for (const phone of [a, a, b]) await phone.sync();
    expect([b.unsent, (await b.detail(stopId)).attachments]).toMatchObject([[], [{ uploaded: true }]]);
  });

  test('does not cost the only copy at a sign-out before the phone has noticed', async () => {
    const { driver, a } = await setUp();
    const backup = await server.backUp();
    await plan(a, 'NEW');
    await a.sync();
    await server.restore(backup);
    await a.session.signOut();
    await a.session.signIn(driver);
    await a.sync();
    await a.sync();
    expect(loads((await serverCopy(driver)).stop)).toEqual(['48213', 'NEW']);
  });

  test('lets a phone keep lost stamps of a stop that the other then deleted as empty', async () => {
    const { driver, a, b, stopId } = await setUp({});
    const backup = await server.backUp();
    goOffline(a);
    await b.stamp(stopId, 'arrived');
    await b.sync();
    goOffline(b);
    await server.restore(backup);
    await a.account.planning.remove(stopId);
    await a.sync();
    goOnline();
    await b.sync();
    expect(b.unsent).toMatchObject([{ type: 'stamp', failure: { code: 'deleted' } }]);
    await b.account.unsent.keepAsNewStop(stopId);
    await b.sync();
    expect((await serverCopy(driver)).stamp).toMatchObject([{ at: chicago('14:00') }]);
  });
});

test('an emptied server signs the phone out with its work kept, and a new sign-up is offered that work', async () => {
  const { driver, a, b, stopId } = await setUp({ arrived: '08:00' });
  await a.account.profile.save({ name: 'Test Driver' });
  await addPhoto(a, stopId);
  await a.sync();
  goOffline();
  await a.stamp(stopId, 'dockIn');
  await addPhoto(a, stopId);
  const before = await a.detail(stopId);
  b.kill();
  await server.restore(EMPTY_SERVER);
  goOnline();
  await a.account.sync.syncNow();
  await expect.poll(() => a.session.store.getState()).toMatchObject({ account: null, ending: 'ended' });
  await a.restart();

  await a.session.signIn(await server.signUp());
  expect(a.session.store.getState().keptWork).toBeNull();
  await a.session.signOut();

  const again = await server.signUp(driver.email);
  await a.session.signIn(again);
  expect(a.session.store.getState().keptWork).toMatchObject({ stopCount: 1 });
  await a.session.uploadKeptWork();
  await a.sync();
  await a.sync();
  const held = await serverCopy(again);
  expect([a.unsent, held.attachment.length, a.session.store.getState().keptWork]).toEqual([[], 2, null]);
  expect(byId(held.stamp)).toEqual(byId(before.stamps));
  expect(okBody(await again.get('/me')).name).toBe('Test Driver');
});

test('the work of an account that the server still has is not offered to a new one with its old email', async () => {
  const { driver, a, stopId } = await setUp({ arrived: '08:00' });
  goOffline();
  await a.stamp(stopId, 'dockIn');
  await a.session.signOut();
  goOnline();
  const moved = { email: `moved.${driver.email}`, password: driver.password };
  okBody(await driver.put('/me/email', moved));
  await a.session.signIn(await server.signUp(driver.email));
  expect(a.session.store.getState().keptWork).toBeNull();
  await a.restart();
  expect(a.session.store.getState().keptWork).toBeNull();

  await a.session.signOut();
  await a.session.signIn(moved);
  await a.sync();
  expect((await serverCopy(driver)).stamp).toHaveLength(2);
});
