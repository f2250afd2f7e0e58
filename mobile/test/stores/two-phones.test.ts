import { MINUTE_MS, stopState } from '@detention/core';
import { okBody } from '@detention/server/testing';
import { describe, expect, test } from 'vitest';
import { serverCopy } from './support/server-copy';
import { addPhoto, collectMail, openDepot } from './support/two-phones';

const { server, setUp, goOffline, goOnline } = await openDepot();
const stateOn = async (phone, stopId) => {
  const { stop, stamps } = await phone.detail(stopId);
  return stopState(stop, stamps);
};

describe('a deletion', () => {
  test.each([
    ['stamps and a photo', async (b, stopId) => (await b.stamp(stopId, 'arrived'), addPhoto(b, stopId))],
    ['a photo', addPhoto],
    ['an edit', (b, stopId) => b.account.planning.update(stopId, { loadNo: 'B' })],
  ])('does not cover %s that its phone had not seen, and the driver is told', async (_, work) => {
    const { driver, a, b, stopId } = await setUp({});
    goOffline(a);
    await a.account.planning.remove(stopId);
    await work(b, stopId);
    await b.sync();
    const before = await serverCopy(driver);
    goOnline();
    await a.sync();
    expect(await serverCopy(driver)).toEqual(before);
    expect([a.unsent, await a.detail(stopId)]).toEqual([[], await b.detail(stopId)]);
    expect(a.account.keptStops.getState()).toEqual({ stopId, reason: expect.stringContaining('Another phone') });

    await a.account.planning.remove(stopId);
    await a.sync();
    expect((await serverCopy(driver)).stop).toEqual([]);
  });

  test('covers a photo that its own phone had removed with no signal', async () => {
    const { driver, a, stopId } = await setUp();
    await addPhoto(a, stopId);
    await a.sync();
    goOffline();
    await a.account.attachments.remove((await a.detail(stopId)).attachments[0]);
    await a.account.planning.remove(stopId);
    goOnline();
    await a.sync();
    expect((await serverCopy(driver)).stop).toEqual([]);
  });

  test('leaves an unsent claim to reach the server first', async () => {
    const { driver, a, stopId } = await setUp();
    goOffline();
    const claimId = await a.account.claims.markSelfSent(stopId);
    await a.account.claims.change(claimId, { status: 'paid', paidCents: 22_500 });
    await a.account.planning.remove(stopId);
    goOnline();
    await a.sync();
    expect(await serverCopy(driver)).toMatchObject({ stop: [], claim: [{ status: 'paid', paidCents: 22_500 }] });
  });

  test("is sent again after a Wi-Fi portal's empty 200", async () => {
    const { driver, a, stopId } = await setUp();
    server.setFaults(() => ({ portal: true }));
    await a.account.planning.remove(stopId);
    await a.sync();
    expect(a.unsent).toMatchObject([{ removes: true, failure: null }]);
    goOnline();
    await a.sync();
    expect((await serverCopy(driver)).stop).toEqual([]);
  });
});

test.each(['before', 'after'])('a cancellation that arrives %s an unseen stamp does not cover it', async (order) => {
  const { driver, a, b, stopId } = await setUp({});
  goOffline();
  await a.account.planning.setCancelled(stopId, true);
  await b.stamp(stopId, 'arrived');
  const [first, second] = order === 'before' ? [a, b] : [b, a];
  goOffline(second);
  await first.sync();
  goOnline();
  for (const phone of [second, first]) await phone.sync();
  expect([await stateOn(a, stopId), await stateOn(b, stopId)]).toEqual(['arrived', 'arrived']);

  await a.account.planning.setCancelled(stopId, true);
  await a.sync();
  expect((await serverCopy(driver)).stop).toMatchObject([{ state: 'cancelled' }]);
});

describe('"Keep the stop"', () => {
  test('is not offered when only a rating was removed', async () => {
    const { a, b, stopId } = await setUp();
    await a.account.scores.rate(stopId, 'broker', { stars: 4 });
    for (const phone of [a, b]) await phone.sync();
    goOffline(b);
    await b.account.scores.rate(stopId, 'broker', { stars: 1 });
    await a.account.scores.removeRating((await a.detail(stopId)).ratings[0]);
    await a.sync();
    goOnline();
    await b.sync();
    expect(b.unsent).toMatchObject([{ type: 'rating', failure: { code: 'deleted' } }]);
    expect(await b.account.unsent.filesLostWith(stopId)).toBeNull();
    await expect(b.account.unsent.keepAsNewStop(stopId)).rejects.toThrow('not been deleted');
  });

  test('keeps the photos on this phone, and names those that it cannot', async () => {
    const { driver, a, b, stopId } = await setUp({ arrived: '08:00' });
    await addPhoto(a, stopId);
    await addPhoto(b, stopId);
    for (const phone of [b, a, b]) await phone.sync();
    const [theirs] = a.hardware.files.keys();
    goOffline(b);
    await b.stamp(stopId, 'dockIn');
    await a.account.planning.remove(stopId);
    await a.sync();
    goOnline();
    await b.sync();
    expect(await b.account.unsent.filesLostWith(stopId)).toMatchObject([{ id: theirs }]);
    await b.account.unsent.keepAsNewStop(stopId);
    await b.sync();
    const { stop, stamp, attachment } = await serverCopy(driver);
    expect([stop.length, stamp.length, attachment.length]).toEqual([1, 2, 1]);
  });

  async function keepAfter(a, b, stopId, offlineWork) {
    await a.sync();
    await collectMail(server);
    for (const phone of [a, b]) await phone.sync();
    goOffline(b);
    await offlineWork();
    await a.account.planning.remove(stopId);
    await a.sync();
    goOnline();
    await b.sync();
    await b.account.unsent.keepAsNewStop(stopId);
    await b.sync();
    expect([b.unsent, await collectMail(server)]).toEqual([[], []]);
  }

  test('keeps the advance notice, and an unsent claim with its payment, and mails nothing', async () => {
    const { driver, a, b, detail, stopId } = await setUp();
    await a.account.claims.sendAdvanceNotice(stopId, detail.broker.email);
    await keepAfter(a, b, stopId, async () => {
      await b.account.claims.change(await b.account.claims.markSelfSent(stopId), { status: 'paid', paidCents: 20_000 });
    });
    const { stop, claim, advanceNotice } = await serverCopy(driver);
    expect(claim).toMatchObject([{ stopId: stop[0].id, status: 'paid', paidCents: 20_000 }]);
    expect(advanceNotice).toMatchObject([{ stopId: stop[0].id, status: 'sent' }]);
  });

  test('does not ask for an invoice again when the claim outlived the stop', async () => {
    const { driver, a, b, stopId } = await setUp();
    await a.account.claims.change(await a.account.claims.markSelfSent(stopId), { status: 'denied' });
    await keepAfter(a, b, stopId, () => addPhoto(b, stopId));
    expect(await serverCopy(driver)).toMatchObject({ stop: [{ notBilling: true }], claim: [{ stopId }] });
  });
});

describe('a refusal', () => {
  test('of reminders for want of Pro holds back no other field of the profile', async () => {
    const { driver, a, stopId } = await setUp();
    goOffline();
    await a.account.claims.markSelfSent(stopId);
    await a.account.profile.save({ reminders: true });
    await a.account.profile.save({ replyEmail: 'new@example.com' });
    // The profile and the claim travel apart, and here the claim gets there first.
    goOffline(a);
    okBody(await driver.put(`/claims/${stopId}`, a.unsent[0].request));
    goOnline();
    await a.sync();
    server.clock.advance(MINUTE_MS);
    await a.account.profile.save({ company: 'Later Hauling' });
    await a.sync();
    expect(okBody(await driver.get('/me'))).toMatchObject({
      reminders: false,
      replyEmail: 'new@example.com',
      company: 'Later Hauling',
    });
    expect(a.unsent).toMatchObject([{ failure: { code: 'pro_required', field: 'reminders' } }]);

    const answer = await driver.put('/me', { autoDetect: true, name: 'Saved Anyway' });
    expect([answer.status, answer.body.field, okBody(await driver.get('/me')).name]).toEqual([
      402,
      'autoDetect',
      'Saved Anyway',
    ]);
  });

  test('of a stop is mended by an edit, which keeps its place and waits for a broker added since', async () => {
    const { driver, a } = await setUp({});
    server.setFaults(({ path }) => path === '/stops' && { refuse: 400 });
    const { stopId } = await a.account.stamping.arriveNow();
    await a.pass();
    await a.sync();
    goOffline();
    const brokerId = await a.account.planning.saveBroker({ name: 'New Freight', email: 'ap@new.example' });
    await a.account.planning.update(stopId, { brokerId });
    await a.restart();
    expect(a.unsent.map(({ type }) => type)).toEqual(['stop', 'stamp', 'broker']);
    goOnline();
    await a.sync();
    const { stop, stamp } = await serverCopy(driver);
    expect([a.unsent, stamp.length, stop.find(({ id }) => id === stopId).brokerId]).toEqual([[], 1, brokerId]);
  });
});

test.each([
  ['/me', (a) => a.account.profile.save({ company: 'New Hauling' })],
  ['/brokers', (a, { broker }) => a.account.planning.saveBroker({ name: 'New Name' }, broker)],
  ['/facilities', (a, { facility }) => a.account.directory.save({ address: '2 New Rd' }, facility)],
  [
    '/pins',
    (a, { facility, stop }) =>
      a.account.outbox.add([
        {
          type: 'pin',
          record: { id: crypto.randomUUID(), facilityId: facility.id, lat: 41.5, lng: -88, setAt: stop.createdAt },
        },
      ]),
  ],
])('mail waits for an earlier write to %s, which it prints', async (stuckPath, edit) => {
  const { a, detail, stopId } = await setUp();
  await collectMail(server);
  server.setFaults(({ path }) => path === stuckPath && { refuse: 503 });
  await edit(a, await a.detail(stopId));
  await a.account.claims.sendAdvanceNotice(stopId, detail.broker.email);
  await a.sync();
  expect(await collectMail(server)).toEqual([]);
  goOnline();
  await a.sync();
  expect(await collectMail(server)).toEqual([detail.broker.email]);
});
