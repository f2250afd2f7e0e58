import { toInstant } from '@detention/core';
import { expect, it } from 'vitest';
import { okBody } from '../support';
import { day, DAY_0, daysOf, openOffice } from './office';

/* The calls that release 0.1 documented, with the answers that it gave. */

const office = openOffice();

it('sends once, checks the amount, and corrects only a stop that has changed', async () => {
  const { to, send, editStop, mail, claim } = await office.aCase();
  expect(await send({ amountCents: 100 })).toMatchObject({ status: 409, body: { code: 'amount_changed' } });
  for (const fields of [{ amountCents: 22_500 }, {}, { corrected: true }]) okBody(await send(fields));
  await office.runOn(0);
  await editStop({ rateCents: 10_000 });
  okBody(await send());
  await office.runOn(1);
  okBody(await send({ corrected: true }));
  await office.runOn(1);
  expect(daysOf(mail())).toEqual([0, 1]);
  expect(await claim()).toMatchObject({
    ...{ to, amountCents: 30_000, billableMin: 180, status: 'open', paidCents: null, closedAt: null },
    ...{ sentAt: toInstant(day(1)), billedAt: toInstant(DAY_0), noticesSent: 1, nextNoticeAt: toInstant(day(4)) },
    history: [
      { notice: 1, to, sentAt: toInstant(DAY_0), amountCents: 22_500 },
      { notice: 1, to, sentAt: toInstant(day(1)), amountCents: 30_000 },
    ],
  });
});

it('closes, mends a close and reopens, each as often as it is repeated', async () => {
  const { mark } = await office.aSentCase();
  office.server.clock.set(day(2));
  const [yesterday, today] = [toInstant(day(1)), toInstant(day(2))];
  const paid = (paidCents: number, closedAt: string) => ({ status: 'paid', paidCents, closedAt });
  for (const [change, answer] of [
    [{ status: 'paid', paidCents: 20_000 }, paid(20_000, today)],
    [paid(2_000, yesterday), paid(2_000, yesterday)],
    [{ status: 'paid', paidCents: 22_500 }, paid(22_500, yesterday)],
    [{ status: 'open' }, { status: 'open', paidCents: null, closedAt: null, nextNoticeAt: toInstant(day(3)) }],
    [{ status: 'paid', paidCents: 22_500 }, paid(22_500, today)],
    [{ status: 'denied' }, { status: 'denied', paidCents: null, closedAt: today, nextNoticeAt: null }],
  ]) {
    for (let count = 0; count < 2; count++) expect(okBody(await mark(change))).toMatchObject(answer);
  }
  expect(await mark({ status: 'paid' })).toMatchObject({ status: 400, body: { field: 'paidCents' } });
});

it('records "I sent it myself", and keeps a late write from undoing a newer one', async () => {
  const { send, mark, mail } = await office.aCase({ pro: false });
  const selfSentAt = toInstant(DAY_0);
  expect(okBody(await send({ selfSentAt, version: 1 }))).toMatchObject({ selfSent: true, sentAt: selfSentAt });
  okBody(await mark({ status: 'denied', version: 3 }));
  expect(okBody(await mark({ status: 'paid', paidCents: 100, version: 2 }))).toMatchObject({
    status: 'denied',
    paidCents: null,
  });
  await office.runOn(14);
  expect(mail()).toEqual([]);
});
