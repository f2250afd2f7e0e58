import { randomUUID } from 'node:crypto';
import { MINUTE_MS, toInstant } from '@detention/core';
import { aBroker } from '@detention/core/testing';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { backgroundJobs } from '../../src/background';
import { claims } from '../../src/db/tables/claims';
import { pdfPages, smtpError } from '../mail/inbox';
import { okBody } from '../support';
import { day, daysOf, openOffice } from './office';

const office = openOffice();
const refuse = (wrong: string) => {
  office.inbox.hooks.onRecipient = (address) => address === wrong && Promise.reject(smtpError(550, 'No such user'));
};
const reachedOf = async (id: string) =>
  (await office.server.db.select().from(claims).where(eq(claims.id, id)))[0].reached;

describe('an invoice', () => {
  it('goes to a pasted list, with a copy for the driver, and its notices only to those who got it', async () => {
    const { driver, id, to, send, mail, claim } = await office.aCase();
    refuse(`typo-${to}`);
    okBody(await send({ to: `Pat Lee <${to}>; mailto:second-${to},\u200Btypo-${to}` }));
    for (const days of [0, 3]) await office.runOn(days);
    expect(mail().map(({ recipients }) => recipients)).toEqual([
      [to, `second-${to}`],
      [to, `second-${to}`],
    ]);
    expect(office.inbox.mailTo(driver.email).filter(({ attachments }) => attachments.length > 0)).toHaveLength(1);
    expect((await claim()).mails.map(({ refused }) => refused.map(({ address }) => address))).toEqual([
      [`typo-${to}`],
      [],
    ]);
    expect(await reachedOf(id)).toEqual([to, `second-${to}`]);
  });

  it('that is resent to a refused address leaves the first send and its notices standing', async () => {
    const { to, send, mail, claim } = await office.aSentCase();
    refuse(`typo-${to}`);
    okBody(await send({ to: `typo-${to}`, corrected: true }));
    await office.runOn(1);
    expect(await claim()).toMatchObject({ to, delivery: 'sent', noticesSent: 1, nextNoticeAt: toInstant(day(3)) });
    okBody(await send());
    await office.runOn(3);
    expect(daysOf(mail())).toEqual([0, 3]);
  });

  it('that was only filed gets no Second Notice once there is a mail account, and goes again as notice 1', async () => {
    const { id, to, send, mail, claim } = await office.aCase();
    const { context } = office.server;
    const filing = backgroundJobs({ ...context, config: { ...context.config, SMTP_URL: undefined } });
    onTestFinished(filing.stop);
    okBody(await send());
    await filing.runOnce();
    await office.runOn(3);
    expect([mail(), await reachedOf(id)]).toEqual([[], []]);
    expect(await claim()).toMatchObject({ delivery: 'failed', failure: expect.stringContaining('never reached') });

    okBody(await send());
    await office.runOn(4);
    expect(mail().map(({ subject }) => subject)).toEqual([expect.stringMatching(/^Detention invoice/)]);
    expect(await claim()).toMatchObject({ undelivered: false, noticesSent: 1, nextNoticeAt: toInstant(day(7)) });
    expect(await reachedOf(id)).toEqual([to]);
  });
});

it("keeps a list in a broker's email as its contacts", async () => {
  const driver = await office.server.signUp();
  const broker = {
    ...aBroker(),
    email: 'Pat <ap@broker.example>; b@broker.example',
    noticeEmail: 'mailto:c@broker.example',
  };
  expect(okBody(await driver.post('/brokers', broker))).toMatchObject({
    email: 'ap@broker.example',
    moreEmails: 'b@broker.example',
    noticeEmail: 'c@broker.example',
  });
});

it('prints the advance notice that went to the right address, at the time that it first did', async () => {
  const { driver, stopId, to } = await office.aCase();
  for (const address of [`typo-${to}`, `${to}; second-${to}`, to]) {
    okBody(await driver.post('/advance-notices', { id: randomUUID(), stopId, to: address }));
    await office.server.runJobs();
    office.server.clock.advance(5 * MINUTE_MS);
  }
  expect(office.inbox.mailTo(`second-${to}`)).toHaveLength(1);
  const [page] = await pdfPages((await driver.get(`/stops/${stopId}/invoice.pdf`)).bytes);
  expect(page.replace(/- /g, '-')).toContain(`2:05 PM CST to ${to}.`);
});

it("keeps one broker's advance notices off another's invoice, and mails none that was still waiting", async () => {
  const { driver, stopId, to, editStop, mail, sync } = await office.aCase();
  okBody(await driver.post('/advance-notices', { id: randomUUID(), stopId, to }));
  await office.server.runJobs();
  okBody(await driver.post('/advance-notices', { id: randomUUID(), stopId, to }));
  await editStop({ brokerId: okBody(await driver.post('/brokers', aBroker({ name: 'Other Freight' }))).id });
  await office.server.runJobs();

  expect(mail()).toHaveLength(1);
  expect((await sync()).records.advanceNotice.map(({ failure }) => failure)).toEqual(
    expect.arrayContaining([null, 'The stop got another broker before this left.']),
  );
  const [page] = await pdfPages((await driver.get(`/stops/${stopId}/invoice.pdf`)).bytes);
  expect(page).toContain('Other Freight');
  expect(page).not.toContain('Advance notice');
});
