import { randomUUID } from 'node:crypto';
import { dateClaims, taxReport, toInstant, type Claim } from '@detention/core';
import { chicago } from '@detention/core/testing';
import { describe, expect, it } from 'vitest';
import { smtpError } from '../mail/inbox';
import { okBody } from '../support';
import { amountsIn, day, DAY_0, daysOf, openOffice } from './office';

const office = openOffice();
const aPayment = (cents: number, receivedAt = toInstant(DAY_0)) => ({ id: randomUUID(), cents, receivedAt });
const totalOf = (claim: Claim, year: number) => taxReport(dateClaims([claim], 'America/Chicago'), year).total;

describe('a part payment', () => {
  it('leaves the claim open, counts once, and notices ask for the rest until it is paid', async () => {
    const { mark, mail } = await office.aSentCase();
    const payment = aPayment(15_025);
    okBody(await mark({ payment }));
    expect(okBody(await mark({ payment }))).toMatchObject({ status: 'open', paidCents: 15_025 });
    await office.runOn(3);
    expect(amountsIn(mail()[1])).toEqual(['$74.75']);
    expect(okBody(await mark({ payment: aPayment(7_475) }))).toMatchObject({ paidCents: 22_500, nextNoticeAt: null });
    await office.runOn(14);
    expect(mail()).toHaveLength(2);
  });

  it('that closed the claim outlives a reopening, and a later total adds only the rest', async () => {
    const { mark, mail } = await office.aSentCase();
    okBody(await mark({ status: 'paid', paidCents: 15_025 }));
    expect(okBody(await mark({ status: 'open' })).paidCents).toBe(15_025);
    await office.runOn(3);
    expect(amountsIn(mail()[1])).toEqual(['$74.75']);
    expect(okBody(await mark({ status: 'paid', paidCents: 22_500 })).payments).toMatchObject([
      { cents: 15_025, receivedAt: toInstant(DAY_0) },
      { cents: 7_475, receivedAt: toInstant(day(3)) },
    ]);
  });

  it('outlives a second reopening, after the rest was paid', async () => {
    const { send, mark } = await office.aCase();
    okBody(await send({ selfSentAt: toInstant(DAY_0) }));
    okBody(await mark({ status: 'paid', paidCents: 15_025 }));
    okBody(await mark({ status: 'paid', payment: aPayment(7_475) }));
    expect(okBody(await mark({ status: 'open' })).paidCents).toBe(22_500);
  });

  it('is mended or removed by its id, and neither a late write nor a lower total undoes that', async () => {
    const { mark } = await office.aSentCase();
    const [payment, doomed] = [aPayment(1_000), aPayment(500)];
    okBody(await mark({ payment: { ...payment, cents: 10_000 }, version: 2 }));
    okBody(await mark({ payment, version: 1 }));
    for (const change of [{ payment: doomed }, { removePayment: doomed.id }, { payment: doomed }])
      okBody(await mark(change));
    expect(await mark({ status: 'paid', paidCents: 5_000 })).toMatchObject({
      status: 409,
      body: { code: 'payments_exceed' },
    });
    expect(okBody(await mark({ status: 'paid' }))).toMatchObject({ status: 'paid', paidCents: 10_000 });
  });

  it('counts on its own date', async () => {
    const { mark } = await office.aSentCase();
    office.server.clock.set(chicago('12:00', '2028-02-10'));
    okBody(await mark({ payment: aPayment(9_999, chicago('23:00', '2027-12-31')) }));
    const claim = okBody(await mark({ payment: aPayment(12_501, chicago('12:00', '2028-02-09')), status: 'paid' }));
    expect([2027, 2028].map((year) => totalOf(claim, year).paidCents)).toEqual([9_999, 12_501]);
  });
});

it.each([
  [422, 'closedAt', { status: 'paid', paidCents: 2_250_000, closedAt: toInstant(day(-365)) }],
  [422, 'receivedAt', { payment: aPayment(2_250_000, toInstant(day(-365))) }],
  [422, 'receivedAt', { payment: aPayment(100, toInstant(day(30))) }],
  [422, 'payBy', { payBy: toInstant(day(800)) }],
  [400, 'payment.cents', { payment: aPayment(150.25) }],
  [400, 'payment.receivedAt', { payment: { id: 'a', cents: 1 } }],
  [400, 'status', {}],
])('answers %i and names %s', async (status, field, change) => {
  const { send, mark, claim } = await office.aCase();
  okBody(await send());
  expect(await mark(change)).toMatchObject({ status, body: { field } });
  expect(await claim()).toMatchObject({ status: 'open', paidCents: null });
});

it('counts a claim as billed once it is paid, though its mail was refused', async () => {
  const { send, mark, claim } = await office.aCase();
  office.inbox.hooks.onRecipient = () => Promise.reject(smtpError(550, 'No such user'));
  okBody(await send());
  await office.runOn(0);
  expect(totalOf(await claim(), 2027).billedCents).toBe(0);
  const paid = okBody(await mark({ status: 'paid', paidCents: 22_500 }));
  expect(totalOf(paid, 2027)).toMatchObject({ billedCents: 22_500, paidCents: 22_500 });
});

describe('an approval', () => {
  it('holds the notices until its date', async () => {
    const { mark, mail } = await office.aSentCase();
    expect(okBody(await mark({ payBy: toInstant(day(30)) })).nextNoticeAt).toBe(toInstant(day(30)));
    for (const days of [3, 7, 14, 29, 30]) await office.runOn(days);
    expect(daysOf(mail())).toEqual([0, 30]);
  });

  it('can be taken back', async () => {
    const { mark, mail } = await office.aSentCase();
    okBody(await mark({ payBy: toInstant(day(30)) }));
    okBody(await mark({ payBy: null }));
    await office.runOn(3);
    expect(daysOf(mail())).toEqual([0, 3]);
  });
});
