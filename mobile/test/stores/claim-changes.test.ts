import { randomUUID } from 'node:crypto';
import { claimHold, isClaimOutdated, offeredRecipients, toInstant } from '@detention/core';
import { aDetail } from '@detention/core/testing';
import { okBody, saveStop } from '@detention/server/testing';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { amountsIn, day, DAY_0, openOffice } from '../../../server/test/claims/office';
import { smtpError } from '../../../server/test/mail/inbox';
import { startPhone, type Phone } from './support/phone';

const office = openOffice();
const loseSignal = () => office.server.setFaults(() => ({ drop: 'before' }));
const aPayment = (cents: number) => ({ id: randomUUID(), cents, receivedAt: toInstant(DAY_0) });
beforeEach(() => office.server.setFaults(null));

async function aDriver() {
  const account = await office.aCase();
  const phones: Phone[] = [];
  async function newPhone() {
    const phone = await startPhone(office.server, account.driver);
    onTestFinished(phone.kill);
    await phone.sync();
    phones.push(phone);
    return phone;
  }
  const phone = await newPhone();
  /** Everything reaches the server, the mail leaves, and the phones hear of it. */
  async function settle() {
    office.server.setFaults(null);
    for (const each of phones) await each.sync();
    await office.server.runJobs();
    for (const each of phones) await each.sync();
    return (await phone.detail(account.stopId)).claim;
  }
  const view = async () => [await phone.detail(account.stopId), phone.account.profile.store.getState().user] as const;
  return { ...account, phone, newPhone, settle, view, claims: phone.account.claims, planning: phone.account.planning };
}

describe('an invoice that is queued with no signal', () => {
  it('is replaced by its correction, and a payment queued in between stays', async () => {
    const { stopId, to, phone, claims, planning, settle, mail } = await aDriver();
    loseSignal();
    const id = await claims.send(stopId, to);
    await claims.change(id, { payment: aPayment(1_000) });
    await planning.update(stopId, { rateCents: 10_000 });
    await claims.send(stopId, to);
    expect(await settle()).toMatchObject({ amountCents: 30_000, paidCents: 1_000, noticesSent: 1 });
    expect([mail().map(amountsIn), phone.unsent]).toEqual([[['$290.00']], []]);
    expect(mail()[0].text).not.toContain('replaces');
  });

  it('does not leave ahead of an edit that makes it untrue', async () => {
    const { stopId, to, phone, claims, planning, settle, mail, sync } = await aDriver();
    loseSignal();
    await claims.send(stopId, to);
    await planning.update(stopId, { rateCents: 10_000 });
    await settle();
    expect([mail(), (await sync()).records.stop[0].rateCents]).toEqual([[], 10_000]);
    expect(phone.unsent).toMatchObject([{ failure: { code: 'amount_changed' } }]);
  });

  it('never names a payee that was changed while it waited', async () => {
    const { stopId, to, phone, claims, settle, mail, view } = await aDriver();
    await phone.account.profile.save({ remitTo: 'First Factor' });
    await settle();
    loseSignal();
    await claims.send(stopId, to);
    await phone.account.profile.save({ remitTo: 'Second Factor' });
    await settle();
    expect(mail().map(({ text }) => text!.match(/\w+ Factor/g))).toEqual([['Second Factor']]);
    expect(isClaimOutdated(...(await view()))).toBe(false);
  });

  it.each([
    [{ status: 'paid', payment: aPayment(22_500) }, 22_500],
    [{ status: 'denied' }, null],
    [{ status: 'withdrawn' }, null],
  ] as const)('is cancelled by a close: %o', async (change, paidCents) => {
    const { stopId, to, phone, claims, settle, mail } = await aDriver();
    loseSignal();
    await claims.change(await claims.send(stopId, to), change);
    expect(await settle()).toMatchObject({ status: change.status, paidCents, noticesSent: 0 });
    expect([mail(), phone.unsent]).toEqual([[], []]);
  });
});

it('counts the payments of two phones once each, though an answer is lost', async () => {
  const { stopId, to, claims, newPhone, settle } = await aDriver();
  const id = await claims.send(stopId, to);
  const other = await newPhone();
  await settle();
  loseSignal();
  await other.account.claims.change(id, { payment: aPayment(10_000) });
  office.server.clock.advance(1_000);
  await claims.change(id, { payment: aPayment(12_500), status: 'paid' });
  office.server.setFaults(({ method }) => (method === 'PUT' ? { drop: 'after' } : {}));
  await other.sync();
  expect(await settle()).toMatchObject({ status: 'paid', paidCents: 22_500 });
  expect(await other.account.claims.list.totals()).toEqual({ waitingCents: 0, paidThisYearCents: 22_500 });
});

it("tells the driver of a change, and offers the broker's new address after a refusal", async () => {
  const { detail, stopId, claims, planning, settle, view, to } = await aDriver();
  office.inbox.hooks.onRecipient = (address) => address !== to && Promise.reject(smtpError(550, 'No such user'));
  await claims.send(stopId, detail.broker!.email);
  expect(await settle()).toMatchObject({ delivery: 'failed' });
  await planning.saveBroker({ email: to }, (await view())[0].broker);
  expect(offeredRecipients(...(await view()))).toBe(to);
  await claims.send(stopId, to);
  await settle();
  expect(isClaimOutdated(...(await view()))).toBe(false);
  await expect(claims.send(stopId, to)).rejects.toThrow('already gone there');
  await planning.update(stopId, { freeMin: 600 });
  expect(claimHold(...(await view()))).toBe('amount');
});

it('leaves no claim after "I sent it myself" is undone, on either phone', async () => {
  const { stopId, claims, newPhone, settle } = await aDriver();
  const other = await newPhone();
  const id = await claims.markSelfSent(stopId);
  await settle();
  await claims.change(id, { selfSentAt: null });
  expect([await settle(), (await other.detail(stopId)).claim]).toEqual([null, null]);
  expect((await other.account.reports.readLedger()).claims).toEqual([]);
  await other.account.toInvoice.settled();
  expect(other.account.toInvoice.store.getState()).toMatchObject([{ amountCents: 22_500 }]);
  await other.account.claims.markSelfSent(stopId);
  expect(await settle()).toMatchObject({ status: 'open', selfSent: true });
});

it('sends a correction though the other phone approved the claim while it waited', async () => {
  const { stopId, to, claims, planning, newPhone, settle, mail } = await aDriver();
  const id = await claims.send(stopId, to);
  const other = await newPhone();
  await settle();
  loseSignal();
  await planning.update(stopId, { rateCents: 10_000 });
  await claims.send(stopId, to);
  office.server.clock.advance(60_000);
  await other.account.claims.change(id, { payBy: toInstant(day(30)) });
  office.server.setFaults(null);
  await other.sync();
  expect(await settle()).toMatchObject({ amountCents: 30_000 });
  expect(mail().map(amountsIn)).toEqual([['$225.00'], ['$300.00']]);
});

describe('of two phones, one with no signal', () => {
  const APPROVAL = { payBy: toInstant(day(30)) };

  it.each([
    [{ status: 'denied' }, APPROVAL],
    [{ status: 'paid', paidCents: 22_500 }, APPROVAL],
    [APPROVAL, { selfSentAt: toInstant(DAY_0 - 60_000) }],
  ])('its %o counts beside the later %o of the other', async (early, late) => {
    const { stopId, claims, newPhone, settle } = await aDriver();
    const id = await claims.markSelfSent(stopId);
    const other = await newPhone();
    await settle();
    loseSignal();
    await claims.change(id, early);
    office.server.clock.advance(60_000);
    await other.account.claims.change(id, late);
    office.server.setFaults(null);
    await other.sync();
    expect(await settle()).toMatchObject({ ...early, ...APPROVAL });
  });

  it("its approval does not hold the notices of the other's later invoice for more", async () => {
    const { stopId, to, claims, newPhone, settle } = await aDriver();
    const id = await claims.send(stopId, to);
    const other = await newPhone();
    await settle();
    loseSignal();
    await claims.change(id, APPROVAL);
    office.server.clock.advance(60_000);
    await other.account.planning.update(stopId, { rateCents: 10_000 });
    await other.account.claims.send(stopId, to);
    office.server.setFaults(null);
    await other.sync();
    expect(await settle()).toMatchObject({ amountCents: 30_000, payBy: null });
  });

  it('both undo the same "I sent it myself", and the one before it stands', async () => {
    const { stopId, claims, planning, newPhone, settle } = await aDriver();
    const id = await claims.markSelfSent(stopId);
    await planning.update(stopId, { rateCents: 10_000 });
    await claims.markSelfSent(stopId);
    const other = await newPhone();
    await settle();
    loseSignal();
    await claims.change(id, { selfSentAt: null });
    office.server.clock.advance(60_000);
    await other.account.claims.change(id, { selfSentAt: null });
    expect(await settle()).toMatchObject({ status: 'open', amountCents: 22_500 });
  });
});

it('mails one advance notice for a double tap, and another a little later', async () => {
  const { stopId, to, claims, settle, mail } = await aDriver();
  await Promise.all([claims.sendAdvanceNotice(stopId, to), claims.sendAdvanceNotice(stopId, to)]);
  await settle();
  await claims.sendAdvanceNotice(stopId, to);
  await settle();
  expect(mail()).toHaveLength(1);
  office.server.clock.advance(120_000);
  await claims.sendAdvanceNotice(stopId, to);
  await settle();
  expect(mail()).toHaveLength(2);
});

it('finds claims by status and by words, a page at a time', async () => {
  const { driver, claims, settle } = await aDriver();
  for (const loadNo of ['A-1001', 'A-1002', 'B-2002']) {
    const { stop } = await saveStop(driver, aDetail(undefined, { loadNo }));
    okBody(
      await driver.put(`/claims/${stop.id}`, { stopId: stop.id, to: 'a@b.example', selfSentAt: toInstant(DAY_0) }),
    );
    if (loadNo === 'B-2002') okBody(await driver.put(`/claims/${stop.id}`, { status: 'denied' }));
    office.server.clock.advance(1_000);
  }
  await settle();
  const loads = (page) => page.map(({ claim }) => claim.loadNo);
  const filter = { status: null, query: 'joliet 002' };
  const first = await claims.list.page(filter, 1);
  expect([loads(first), loads(await claims.list.page(filter, 5, first[0]))]).toEqual([['B-2002'], ['A-1002']]);
  expect(loads(await claims.list.page({ status: 'open', query: 'a-100' }, 5))).toEqual(['A-1002', 'A-1001']);
  expect((await claims.list.totals()).waitingCents).toBe(45_000);
});

it('keeps its totals and its search in step with each change', async () => {
  const { driver, stopId, to, claims, settle } = await aDriver();
  const seen = async () => [
    Object.values(await claims.list.totals()),
    (await claims.list.page({ status: 'open', query: '' }, 5)).map(({ claim }) => claim.id),
  ];
  expect(await seen()).toEqual([[0, 0], []]);

  const [{ stop }, id] = [await saveStop(driver), randomUUID()];
  okBody(await driver.put(`/claims/${id}`, { stopId: stop.id, to, selfSentAt: toInstant(DAY_0) }));
  office.server.clock.advance(1_000);
  await claims.markSelfSent(stopId);
  await settle();
  expect(await seen()).toEqual([
    [45_000, 0],
    [stopId, id],
  ]);
  await claims.change(stopId, { payment: aPayment(1_000) });
  expect(await seen()).toEqual([
    [44_000, 1_000],
    [stopId, id],
  ]);
  await claims.change(id, { selfSentAt: null });
  expect(await seen()).toEqual([[21_500, 1_000], [stopId]]);
});

it('gives a restored server back its invoices, mails and payments, and mails nothing again', async () => {
  const { stopId, to, claims, planning, newPhone, settle, mail, view, sync } = await aDriver();
  const other = await newPhone();
  const id = await claims.send(stopId, to);
  await settle();
  const backup = await office.server.backUp();
  await claims.change(id, { payment: aPayment(1_000) });
  await planning.update(stopId, { rateCents: 10_000 });
  await claims.send(stopId, to);
  await settle();
  await other.account.claims.change(id, { payment: aPayment(2_000) });
  await other.sync();

  await office.server.restore(backup);
  await settle();
  office.server.clock.set(day(20));
  const claim = await settle();
  expect(claim).toMatchObject({ amountCents: 30_000, paidCents: 3_000, restored: true, nextNoticeAt: null });
  expect((await sync()).records.claim).toEqual([claim]);
  expect(claim!.invoices.map(({ serial }) => claims.invoices.asSent(claim!, serial)?.invoice.amountCents)).toEqual([
    22_500, 30_000,
  ]);
  expect([mail().length, isClaimOutdated(...(await view()))]).toEqual([2, false]);
});

it("gives a restored server none of a deleted stop's stamps back with its claim", async () => {
  const { stopId, detail, to, claims, planning, settle, sync, phone } = await aDriver();
  const backup = await office.server.backUp();
  const id = await claims.send(stopId, to);
  await settle();
  await claims.change(id, { payment: aPayment(22_500), status: 'paid' });
  await settle();

  await office.server.restore(backup);
  await planning.remove(stopId);
  for (let round = 0; round < 3; round++) await phone.sync();
  const { records } = await sync();
  expect([records.stop, records.claim]).toMatchObject([[], [{ paidCents: 22_500 }]]);
  expect(JSON.stringify(records)).not.toContain(detail.stamps[0].id);
});
