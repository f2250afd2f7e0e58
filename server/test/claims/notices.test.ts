import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@detention/core';
import { describe, expect, it } from 'vitest';
import { backgroundJobs } from '../../src/background';
import { mails } from '../../src/db/tables/mail';
import { pdfPages, smtpError } from '../mail/inbox';
import { okBody, uploadFile } from '../support';
import { day, DAY_0, daysOf, openOffice } from './office';

const office = openOffice();
const anotherWorker = () => backgroundJobs(office.server.context);
const refuseWith = (code: number, text: string) => {
  office.inbox.hooks.onRecipient = () => Promise.reject(smtpError(code, text));
};
const accept = () => void (office.inbox.hooks.onRecipient = () => undefined);

describe('follow-up notices', () => {
  it('go on days 0, 3, 7 and 14 and never after, in one thread, with the invoice as it was sent', async () => {
    const { driver, stopId, send, editStop, mail, claim } = await office.aCase();
    const photo = okBody(await uploadFile(driver, { stopId }));
    okBody(await send());
    await office.runOn(0);
    expect(await claim()).toMatchObject({ noticesSent: 1, nextNoticeAt: toInstant(day(3)), undelivered: false });
    await editStop({ rateConNo: 'RC-9' });
    okBody(await driver.delete(`/attachments/${photo.id}`));
    for (let days = 0.5; days <= 30; days += 0.5) await office.runOn(days);

    expect(daysOf(mail())).toEqual([0, 3, 7, 14]);
    expect(await claim()).toMatchObject({ noticesSent: 4, nextNoticeAt: null, status: 'open' });
    const [first, ...later] = mail();
    expect(later.map(({ subject }) => subject)).toEqual(
      ['Second', 'Third', 'Fourth'].map((name) => `Re: [${name} Notice] ${first.subject}`),
    );
    expect(later.map(({ inReplyTo }) => inReplyTo)).toEqual(
      mail()
        .slice(0, 3)
        .map(({ messageId }) => messageId),
    );
    expect(later[2].references[0]).toBe(first.messageId);
    expect(later[2].text).toContain('This is our last notice.');
    for (const { attachments } of later) expect(attachments[0].checksum).toBe(first.attachments[0].checksum);
    const pages = await pdfPages(first.attachments[0].content);
    expect(pages).toEqual([expect.stringContaining('Total due $225.00'), expect.stringContaining('BOL photo')]);
  });

  it.each([{ status: 'paid', paidCents: 22_500 }, { status: 'denied' }])(
    'end once $status, though one is due',
    async (change) => {
      const { mark, mail } = await office.aSentCase();
      await office.runOn(3);
      office.server.clock.set(day(8));
      expect(okBody(await mark(change))).toMatchObject({ ...change, noticesSent: 2, nextNoticeAt: null });
      for (const days of [8, 14, 30]) await office.runOn(days);
      expect(daysOf(mail())).toEqual([0, 3]);
    },
  );

  it('end once paid, though one is awaiting a retry', async () => {
    const { mark, mail } = await office.aSentCase();
    refuseWith(451, 'Try later');
    await office.runOn(3);
    okBody(await mark({ status: 'paid', paidCents: 22_500 }));
    accept();
    await office.runOn(4);
    expect(daysOf(mail())).toEqual([0]);
    expect(await office.server.db.$count(mails)).toBe(0);
  });

  it('are checked again after the invoice is made', async () => {
    const { send, mark, mail } = await office.aCase();
    okBody(await send());
    const { storage } = office.server.context;
    const { put } = storage;
    storage.put = (...file) => mark({ status: 'denied' }).then(() => put(...file));
    await office.runOn(0).finally(() => (storage.put = put));
    expect(mail()).toEqual([]);
  });

  it('count a notice that was already leaving when the claim closed, and send it only once after an undo', async () => {
    const { mark, mail, claim } = await office.aSentCase();
    office.inbox.hooks.onMessage = () => mark({ status: 'denied' }).then(() => mark({ status: 'open' }));
    await office.runOn(3);
    await office.runOn(4);
    expect(daysOf(mail())).toEqual([0, 3]);
    expect(await claim()).toMatchObject({ noticesSent: 2, nextNoticeAt: toInstant(day(7)) });
  });

  it('go on when a mistaken close is undone', async () => {
    const { mark, mail } = await office.aSentCase();
    okBody(await mark({ status: 'denied' }));
    await office.runOn(5);
    expect(okBody(await mark({ status: 'open' }))).toMatchObject({ closedAt: null, nextNoticeAt: toInstant(day(5)) });
    for (const days of [5, 6, 7]) await office.runOn(days);
    expect(daysOf(mail())).toEqual([0, 5, 7]);
  });

  it('come 48 hours apart after 20 days of downtime', async () => {
    const { mail } = await office.aSentCase();
    for (let days = 20; days <= 30; days += 0.5) await office.runOn(days);
    expect(daysOf(mail())).toEqual([0, 20, 22, 24]);
  });

  it('pause when Pro ends, and resume 48 hours apart', async () => {
    const { driver, mail } = await office.aSentCase();
    await office.server.grantPro(driver, day(2));
    for (const days of [3, 7, 14]) await office.runOn(days);
    expect(daysOf(mail())).toEqual([0]);
    await office.server.grantPro(driver);
    for (let days = 15; days <= 21; days++) await office.runOn(days);
    expect(daysOf(mail())).toEqual([0, 15, 17, 19]);
  });

  it('restart with a corrected invoice', async () => {
    const { send, editStop, mail, claim } = await office.aSentCase();
    await editStop({ rateCents: 10_000 });
    office.server.clock.set(day(2));
    okBody(await send({ corrected: true, amountCents: 30_000 }));
    for (const days of [2, 3, 4, 5]) await office.runOn(days);
    okBody(await send({ corrected: true, amountCents: 30_000 }));
    await office.runOn(6);

    expect(daysOf(mail())).toEqual([0, 2, 5]);
    const [page] = await pdfPages(mail()[2].attachments[0].content);
    expect(page).toMatch(/Replaces the invoice of Jan 5, 2027.*Total due \$300\.00/);
    expect(await claim()).toMatchObject({ amountCents: 30_000, noticesSent: 2, billedAt: toInstant(DAY_0) });
  });

  it('leave nothing waiting once the stop or the account is deleted', async () => {
    const [closed, open] = [await office.aSentCase(), await office.aSentCase()];
    expect((await closed.driver.delete(`/stops/${closed.stopId}`)).body.code).toBe('claim_open');
    okBody(await closed.mark({ status: 'paid', paidCents: 20_000 }));
    okBody(await closed.driver.delete(`/stops/${closed.stopId}`));
    okBody(await open.driver.delete('/me'));

    expect(await office.server.db.$count(mails)).toBe(0);
    expect(await closed.claim()).toMatchObject({ amountCents: 22_500, paidCents: 20_000, loadNo: '48213' });
    expect((await closed.mark({ status: 'open' })).body.code).toBe('stop_deleted');
  });
});

describe('a mail server that refuses', () => {
  it('is tried again after a temporary error, and the days count from when notice 1 left', async () => {
    const { send, claim } = await office.aCase();
    refuseWith(451, 'Try later');
    okBody(await send());
    await office.runOn(0);
    expect(await claim()).toMatchObject({ delivery: 'queued', noticesSent: 0, sentAt: null });
    accept();
    await office.runOn(1);
    expect(await claim()).toMatchObject({ delivery: 'sent', nextNoticeAt: toInstant(day(4)) });
  });

  it('is given up on after a day of temporary errors', async () => {
    const { send, claim } = await office.aCase();
    refuseWith(451, 'Try later');
    okBody(await send());
    for (let hours = 0; hours < 30; hours++) await office.runOn((hours * HOUR_MS) / DAY_MS + hours / 1_000);
    expect(await claim()).toMatchObject({ delivery: 'failed', failure: expect.stringContaining('for a day') });
  });

  it.each([0, 3])('shows a permanent error of day %i on the claim, and takes a corrected address', async (days) => {
    const { send, claim, to } = days === 0 ? await office.aCase() : await office.aSentCase();
    refuseWith(550, 'No such user');
    okBody(await send());
    await office.runOn(days);
    const failure = 'The mail server refused it: 550 No such user';
    expect(await claim()).toMatchObject({ delivery: 'failed', failure, nextNoticeAt: null });

    accept();
    okBody(await send({ to: `New-${to} ` }));
    await office.runOn(days);
    expect(office.inbox.mailTo(`new-${to}`)).toHaveLength(1);
    expect(await claim()).toMatchObject({ delivery: 'sent', failure: null, noticesSent: days === 0 ? 1 : 2 });
  });
});

describe('one email', () => {
  it.each([undefined, 7])('goes out when a send is replayed (version %s)', async (version) => {
    const { send, mark, editStop, mail } = await office.aCase();
    const replay = () => send({ version, amountCents: 22_500 });
    (await Promise.all([replay(), replay(), replay()])).forEach(okBody);
    await office.runOn(0);
    await editStop({ rateCents: 100 });
    okBody(await replay());
    okBody(await mark({ status: 'denied' }));
    expect(okBody(await replay()).status).toBe('denied');
    await office.runOn(1);
    expect(mail()).toHaveLength(1);
  });

  it('goes out when two workers run', async () => {
    const cases = await Promise.all(Array.from({ length: 10 }, () => office.aCase()));
    for (const { send } of cases) okBody(await send());
    const rival = anotherWorker();
    await Promise.all([office.server.runJobs(), rival.runOnce()]);
    await rival.stop();
    expect(cases.map(({ mail }) => mail().length)).toEqual(cases.map(() => 1));
  });

  it('is repeated with the same Message-ID when its worker dies after SMTP took it, and counts once', async () => {
    const { send, mail, claim } = await office.aCase();
    okBody(await send());
    const doomed = anotherWorker();
    let acknowledge = () => {};
    const taken = new Promise<void>((resolve) => {
      office.inbox.hooks.onMessage = () => new Promise<void>((done) => ((acknowledge = done), resolve()));
    });
    const stuck = doomed.runOnce();
    await taken;
    office.inbox.hooks.onMessage = () => undefined;
    await office.server.runJobs();
    expect(mail()).toHaveLength(1);

    office.server.clock.advance(5 * MINUTE_MS);
    await office.server.runJobs();
    acknowledge();
    await stuck.finally(doomed.stop);
    expect(mail().map(({ messageId }) => messageId)).toEqual([mail()[0].messageId, mail()[0].messageId]);
    expect((await claim()).noticesSent).toBe(1);
  });
});

it("recovers the schedule when the server's clock jumps a year and back", async () => {
  const { driver, mail, claim } = await office.aSentCase();
  await office.server.grantPro(driver, day(1_000));
  await office.runOn(365);
  await office.runOn(1);
  expect(await claim()).toMatchObject({ noticesSent: 2, nextNoticeAt: toInstant(day(7)) });
  for (const days of [6, 7, 14]) await office.runOn(days);
  expect(daysOf(mail())).toEqual([0, 365, 7, 14]);
});
