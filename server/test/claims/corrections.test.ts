import { randomUUID } from 'node:crypto';
import { aBroker, aDetail, chicago } from '@detention/core/testing';
import { describe, expect, it } from 'vitest';
import { smtpError } from '../mail/inbox';
import { okBody } from '../support';
import { day, daysOf, firstPage, openOffice } from './office';

const office = openOffice();

describe('a change to what is printed', () => {
  it.each([
    ['Remit-to', ({ driver }) => driver.put('/me', { remitTo: 'New Factor\nPO Box 9' }), 'New Factor'],
    ['the company', ({ driver }) => driver.put('/me', { company: 'Renamed Hauling' }), 'Renamed Hauling'],
    [
      "the broker's name",
      ({ driver, detail }) => driver.post('/brokers', { ...detail.broker, name: 'Fixed Freight' }),
      'Fixed Freight',
    ],
    [
      "the dock's address",
      ({ driver, detail }) => driver.post('/facilities', { ...detail.facility, address: '7 Right Rd' }),
      '7 Right Rd',
    ],
    [
      'the truck number',
      ({ driver, detail }) => driver.post('/stops', { ...detail.stop, truckNo: 'T-4410' }),
      'T-4410',
    ],
  ])('takes a corrected invoice, and leaves the first as it was sent: %s', async (_, edit, printed) => {
    const sent = await office.aSentCase();
    okBody(await sent.send({ corrected: true }));
    okBody(await edit(sent));
    for (const replay of [1, 2]) {
      okBody(await sent.send({ corrected: true }));
      await office.runOn(replay);
    }
    const pages = await Promise.all(sent.mail().map(firstPage));
    expect(pages.map((page) => page.includes(printed))).toEqual([false, true]);
    const [{ serial }] = (await sent.claim()).invoices;
    const { bytes } = await sent.driver.get(`/claims/${sent.id}/invoice.pdf?serial=${serial}`);
    expect(bytes.equals(sent.mail()[0].attachments[0].content)).toBe(true);
  });

  it('is not made by a field that is not printed', async () => {
    const { driver, detail, send, mail } = await office.aSentCase();
    okBody(await driver.put('/me', { defaultRateCents: 100 }));
    okBody(await driver.post('/brokers', { ...detail.broker, noticeEmail: 'dispatch@broker.example' }));
    okBody(await send({ corrected: true }));
    await office.runOn(1);
    expect(mail()).toHaveLength(1);
  });

  it.each([
    ['a corrected address to pay to', { address: '21 Depot St' }, [0]],
    ['a corrected address beside a Remit-to', { address: '21 Depot St', remitTo: 'A Factor' }, [0, 3]],
    ['a first address', {}, [0, 3]],
  ])('holds the notices only if a check would go astray: %s', async (_, profile, days) => {
    const { driver, send, mail } = await office.aCase();
    okBody(await driver.put('/me', profile));
    okBody(await send());
    await office.runOn(0);
    okBody(await driver.put('/me', { address: '12 Depot St' }));
    await office.runOn(3);
    expect(daysOf(mail())).toEqual(days);
  });

  it('holds the notices while the payee is out of date, and lets them go when it is put back', async () => {
    const { driver, mail } = await office.aSentCase();
    okBody(await driver.put('/me', { remitTo: 'New Factor' }));
    await office.runOn(4);
    okBody(await driver.put('/me', { remitTo: null }));
    await office.runOn(5);
    expect(daysOf(mail())).toEqual([0, 5]);
  });
});

describe('a stop that is no longer billable', () => {
  it('holds the notices, and a withdrawal tells the broker once, though the stop is deleted next', async () => {
    const { driver, detail, stopId, mark, mail, claim } = await office.aSentCase({
      detail: aDetail({ arrived: '08:00', departed: '10:30' }),
    });
    okBody(await driver.post('/stamps', { ...detail.stamps[1], at: chicago('09:50') }));
    for (const days of [3, 7, 14]) await office.runOn(days);
    expect(mail().map(({ subject }) => subject)).toEqual([expect.stringContaining('$37.50')]);

    for (let count = 0; count < 2; count++) okBody(await mark({ status: 'withdrawn' }));
    okBody(await driver.delete(`/stops/${stopId}`));
    await office.runOn(15);
    okBody(await mark({ status: 'withdrawn' }));
    await office.runOn(30);
    expect(
      mail()
        .slice(1)
        .map(({ text }) => text),
    ).toEqual([expect.stringMatching(/^We withdraw .* load 48213[^$]*$/)]);
    expect(await claim()).toMatchObject({ status: 'withdrawn', billedAt: null, nextNoticeAt: null });
  });

  it('takes a withdrawn claim out of the scores', async () => {
    const { driver, detail, mark } = await office.aSentCase();
    const claimsSent = async () =>
      okBody(await driver.get(`/scores?targetType=facility&targetId=${detail.facility!.id}`)).scores[0].claimsSent;
    const before = await claimsSent();
    okBody(await mark({ status: 'withdrawn' }));
    expect(await claimsSent()).toBe(before - 1);
  });

  it('reopens quietly before the withdrawal has left, and after that only by a new invoice', async () => {
    const { send, mark, mail } = await office.aSentCase();
    okBody(await mark({ status: 'withdrawn' }));
    okBody(await mark({ status: 'open' }));
    await office.runOn(3);
    okBody(await mark({ status: 'withdrawn' }));
    await office.runOn(4);
    expect(await mark({ status: 'open' })).toMatchObject({ status: 409, body: { code: 'claim_withdrawn' } });
    okBody(await send({ corrected: true, status: 'open' }));
    await office.runOn(5);
    expect(mail().map(({ subject }) => subject!.slice(0, 9))).toEqual([
      'Detention',
      'Re: [Seco',
      'Withdrawn',
      'Detention',
    ]);
    expect(mail()[2].inReplyTo).toBe(mail()[1].messageId);
    expect(mail().map(({ text }) => text!.includes('this one stands'))).toEqual([false, false, false, true]);
  });

  it('takes back an invoice that was already leaving when it was withdrawn', async () => {
    const { send, mark, mail } = await office.aCase();
    okBody(await send());
    office.inbox.hooks.onMessage = () => (
      (office.inbox.hooks.onMessage = () => undefined),
      mark({ status: 'withdrawn' })
    );
    for (const days of [0, 1]) await office.runOn(days);
    expect(mail().map(({ subject }) => subject!.slice(0, 9))).toEqual(['Detention', 'Withdrawn']);
  });
});

it.each([false, true])('corrects a denied claim with one mail (reopened first: %s)', async (reopens) => {
  const { send, mark, editStop, mail, claim } = await office.aSentCase();
  okBody(await mark({ status: 'denied' }));
  await editStop({ rateCents: 5_000 });
  await office.runOn(9);
  if (reopens) okBody(await mark({ status: 'open' }));
  await office.runOn(9);
  okBody(await send({ corrected: true }));
  await office.runOn(10);
  expect(
    mail()
      .slice(1)
      .map(({ subject }) => subject),
  ).toEqual([expect.stringMatching(/^Updated.*\$150\.00$/)]);
  expect(await claim()).toMatchObject({ status: 'open', noticesSent: 1 });
});

describe('"Replaces"', () => {
  it('names the latest invoice that left, after two corrections and one that never did', async () => {
    const { send, editStop, mail } = await office.aSentCase();
    for (const [days, rates] of [
      [1, [8_000]],
      [2, [8_500, 9_000]],
    ] as const) {
      office.server.clock.set(day(days));
      for (const rateCents of rates) await editStop({ rateCents }).then(() => send({ corrected: true }));
      await office.runOn(days);
    }
    expect(mail().map(({ text }) => text!.match(/replaces our invoice of (Jan \d)/)?.[1])).toEqual([
      undefined,
      'Jan 5',
      'Jan 6',
    ]);
    expect(await firstPage(mail()[2])).toContain('Replaces the invoice of Jan 6');
  });

  it('says nothing to another broker, and the first can be told that theirs is withdrawn', async () => {
    const { driver, send, editStop, mail } = await office.aSentCase();
    const other = okBody(
      await driver.post('/brokers', aBroker({ name: 'Other Freight', email: `${randomUUID()}@other.example` })),
    );
    await editStop({ brokerId: other.id });
    await office.runOn(3);
    okBody(await send({ to: other.email, corrected: true, withdrawEarlier: true }));
    for (const days of [3, 6]) await office.runOn(days);
    const theirs = office.inbox.mailTo(other.email);
    expect(daysOf(theirs)).toEqual([3, 6]);
    expect([theirs[0].subject, theirs[0].text, await firstPage(theirs[0])].join()).not.toMatch(/replaces|updated/i);
    expect(mail().map(({ subject }) => subject!.slice(0, 9))).toEqual(['Detention', 'Withdrawn']);
  });

  /** Billed to a second broker, while the first one's mail server puts its withdrawal off. */
  async function aMovedCase() {
    const moved = await office.aSentCase();
    const other = okBody(
      await moved.driver.post('/brokers', aBroker({ name: 'Other Freight', email: `${randomUUID()}@other.example` })),
    );
    office.inbox.hooks.onRecipient = (address) => {
      if (address === moved.to) throw smtpError(451, 'Try later');
    };
    await moved.editStop({ brokerId: other.id });
    okBody(await moved.send({ to: other.email, corrected: true, withdrawEarlier: true }));
    await office.runOn(0);
    office.inbox.hooks.onRecipient = () => undefined;
    return { ...moved, other };
  }
  const openings = (mails) => mails.map(({ subject }) => subject.split(' ')[0]);

  it("still tells the first broker when the second one's invoice is corrected meanwhile", async () => {
    const { send, editStop, mail, other } = await aMovedCase();
    await editStop({ brokerId: other.id, rateCents: 10_000 });
    okBody(await send({ to: other.email, corrected: true }));
    await office.runOn(1);
    expect(openings(mail())).toEqual(['Detention', 'Withdrawn:']);
  });

  it('sends no withdrawal after the invoice that has gone back to the first broker', async () => {
    const { detail, send, editStop, mail } = await aMovedCase();
    await editStop({ brokerId: detail.stop.brokerId });
    okBody(await send({ corrected: true }));
    for (const days of [0, 1]) await office.runOn(days);
    expect(openings(mail())).toEqual(['Detention', 'Updated']);
  });

  it("says nothing to a leased-on driver's carrier, and the broker can be told not to pay", async () => {
    const { driver, to, send, mark, mail } = await office.aSentCase();
    okBody(await driver.put('/me', { leasedOn: true }));
    okBody(await send({ to: `carrier-${to}`, corrected: true, withdrawEarlier: true }));
    await office.runOn(1);
    okBody(await mark({ status: 'withdrawn' }));
    await office.runOn(2);
    const subjects = (mails) => mails.map(({ subject }) => subject.split(' DP-')[0]);
    expect(subjects(mail())).toEqual(['Detention invoice', 'Withdrawn: detention invoice']);
    expect(subjects(office.inbox.mailTo(`carrier-${to}`))).toEqual(['Detention record', 'Withdrawn: detention record']);
  });

  it('says for whom it holds when only some recipients had the earlier invoice', async () => {
    const { to, send, editStop, mail } = await office.aSentCase();
    await editStop({ rateCents: 8_000 });
    okBody(await send({ to: [to, `new-${to}`], corrected: true }));
    await office.runOn(1);
    expect(mail()[1].text).toContain(`For ${to}, it replaces our invoice of Jan 5, 2027.`);
    expect(await firstPage(mail()[1])).not.toContain('Replaces');
  });
});

it("keeps a deleted stop's totals in its claim, and none of its stamps", async () => {
  const { driver, detail, stopId, mark, claim } = await office.aSentCase();
  const stampId = detail.stamps[0].id;
  const paid = okBody(await mark({ status: 'paid', paidCents: 15_025 }));
  expect(JSON.stringify(paid)).toContain(stampId);
  const { cursor } = okBody(await driver.get('/sync?since=0'));
  okBody(await driver.delete(`/stops/${stopId}`));
  expect(JSON.stringify(await claim())).not.toContain(stampId);
  expect(okBody(await driver.get(`/sync?since=${cursor}`)).records.claim).toEqual([
    { ...paid, invoices: [{ ...paid.invoices[0], source: null }] },
  ]);
});
