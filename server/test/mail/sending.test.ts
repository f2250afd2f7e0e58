import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@detention/core';
import { aDetail } from '@detention/core/testing';
import { createTransport } from 'nodemailer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { backgroundJobs } from '../../src/background';
import { mails } from '../../src/db/tables/mail';
import { createDispatcher, LANES } from '../../src/mail/lanes';
import { openPost } from '../../src/mail/post';
import { needsTls, smtpOptions } from '../../src/mail/smtp';
import { openOffice } from '../claims/office';
import { okBody, saveStop, type TestDriver } from '../support';
import { codeIn, smtpError } from './inbox';

const office = openOffice();
const anAddress = () => `${randomUUID()}@broker.example`;

const notify = async (driver: TestDriver, stopId: string, to: string) =>
  okBody(await driver.post('/advance-notices', { id: randomUUID(), stopId, to }));

async function noticesOf(driver: TestDriver) {
  await office.server.runJobs();
  return okBody(await driver.get('/sync?since=0')).records.advanceNotice;
}

async function sendNotices(addresses: string[], email?: string) {
  const driver = await office.server.signUp(email);
  const { stop } = await saveStop(driver);
  for (const to of addresses) await notify(driver, stop.id, to);
  return { driver, notices: await noticesOf(driver) };
}

it("keeps a driver's links out of the subject and the sender's name", async () => {
  const { driver, stopId, to, mail } = await office.aCase({
    detail: aDetail(undefined, { loadNo: 'https://bank.example/pay' }),
  });
  okBody(await driver.put('/me', { company: 'Billing www.bank.example' }));
  await notify(driver, stopId, to);
  await office.server.runJobs();
  expect([mail()[0].subject, mail()[0].from?.text, mail()[0].replyTo?.value[0].name].join()).not.toContain('bank');
});

describe('limits', () => {
  it('outlive the account, under any spelling of its address, for a day', async () => {
    const { driver } = await sendNotices(Array.from({ length: 10 }, anAddress), 'remade@gmail.com');
    okBody(await driver.delete('/me'));
    const to = anAddress();
    const { notices } = await sendNotices([to], 're.made+2@gmail.com');
    expect(notices).toMatchObject([{ status: 'failed', failure: expect.stringContaining('10 advance notices') }]);
    expect(office.inbox.mailTo(to)).toEqual([]);
    office.server.clock.advance(DAY_MS);
    expect((await sendNotices([to], 'remade@gmail.com')).notices).toMatchObject([{ status: 'sent' }]);
  });

  it('forget what was counted while the clock ran a year ahead', async () => {
    const nowMs = office.server.clock.now();
    office.server.clock.advance(365 * DAY_MS);
    const { driver, notices } = await sendNotices(Array.from({ length: 10 }, anAddress));
    const askForCode = async () =>
      (await office.server.request('POST', '/auth/forgot', { email: driver.email })).status;
    for (let ask = 0; ask < 5; ask++) await askForCode();
    office.server.clock.set(nowMs);
    const to = anAddress();
    await notify(driver, notices[0].stopId, to);
    await office.server.runJobs();
    expect([office.inbox.mailTo(to).length, await askForCode()]).toEqual([1, 204]);
  });

  it('count one recipient across accounts', async () => {
    const to = anAddress();
    for (let account = 0; account < 3; account++) {
      await sendNotices(Array.from({ length: 10 }, (_, tag) => to.replace('@', `+${tag}@`)));
    }
    const { notices } = await sendNotices([to]);
    expect(notices).toMatchObject([{ status: 'failed', failure: expect.stringContaining(`${to} has had 30`) }]);
  });
});

describe("the operator's mistakes", () => {
  it.each([
    ['onSender', 530, '5.7.0 Authentication required'],
    ['onSender', 550, 'Sender not verified'],
    ['onRecipient', 530, '5.7.0 Must issue a STARTTLS command first'],
    ['onRecipient', 554, '5.7.1 Relay access denied'],
  ] as const)('are retried: %s %i %s', async (hook, code, text) => {
    office.inbox.hooks[hook] = () => Promise.reject(smtpError(code, text));
    const { driver, notices } = await sendNotices([anAddress()]);
    office.inbox.hooks[hook] = () => undefined;
    expect(notices).toMatchObject([{ status: 'queued' }]);
    office.server.clock.advance(MINUTE_MS);
    expect(await noticesOf(driver)).toMatchObject([{ status: 'sent' }]);
  });

  it('leave no replaced or expired code to be mailed once they are mended', async () => {
    const [asksTwice, waitsLong] = [await office.server.signUp(), await office.server.signUp()];
    await office.server.runJobs();
    office.inbox.hooks.onSender = () => Promise.reject(smtpError(530, '5.7.0 Authentication required'));
    for (const { email } of [waitsLong, asksTwice, asksTwice]) {
      await office.server.request('POST', '/auth/forgot', { email });
      await office.server.runJobs();
      office.server.clock.advance(12 * MINUTE_MS);
    }
    office.inbox.hooks.onSender = () => undefined;
    await office.server.runJobs();
    const resets = ({ email }: TestDriver) =>
      office.inbox.mailTo(email).filter(({ subject }) => subject?.includes('Reset'));
    expect([resets(waitsLong).length, resets(asksTwice).length]).toEqual([0, 1]);
    const reset = { email: asksTwice.email, code: codeIn(resets(asksTwice)), password: 'copper violin tundra biscuit' };
    expect((await office.server.request('POST', '/auth/reset', reset)).status).toBe(200);
  });

  it('never send a password in clear to another host', async () => {
    const urls = ['smtp://u:p@mail.example', 'smtp://mail.example', 'smtp://u:p@localhost', 'smtp://u:p@[::1]:25'];
    expect(urls.map((url) => needsTls(new URL(url)))).toEqual([true, false, false, false]);
    // The options for another host, turned on the test's own server, which offers no TLS.
    const options = smtpOptions('smtp://user:secret@mail.example?ignoreTLS=true&requireTLS=false');
    const transport = createTransport({
      ...options,
      url: options.url.replace('mail.example', new URL(office.inbox.url).host),
    });
    onTestFinished(() => transport.close());
    await expect(transport.verify()).rejects.toMatchObject({ code: 'ETLS' });
  });
});

describe('several recipients', () => {
  async function sendRefusing(refused: string[], to: string[], copyTo: string) {
    office.inbox.hooks.onRecipient = (address) =>
      refused.includes(address) && Promise.reject(smtpError(550, 'No such user'));
    const post = openPost(office.server.context);
    onTestFinished(post.close);
    const mail = { id: randomUUID(), token: randomUUID() } as typeof mails.$inferSelect;
    return post.send(mail, { to, copyTo, subject: 'Invoice', text: 'Attached' });
  }

  it('get one message, the refused are named, and the copy carries no token', async () => {
    const [good, bad, driver] = [anAddress(), anAddress(), anAddress()];
    expect(await sendRefusing([bad], [good, bad], driver)).toEqual({
      undelivered: false,
      refused: [{ address: bad, reason: expect.stringContaining('No such user') }],
    });
    const hasToken = (address: string) =>
      office.inbox.mailTo(address).map(({ headers }) => headers.has('x-detention-pay-mail'));
    expect([hasToken(good), hasToken(driver)]).toEqual([[true], [false]]);
  });

  it('fail the mail, with no copy, when all refuse', async () => {
    const [to, driver] = [[anAddress(), anAddress()], anAddress()];
    expect(await sendRefusing(to, to, driver)).toEqual({ failure: expect.stringContaining('No such user') });
    expect(office.inbox.mailTo(driver)).toEqual([]);
  });
});

describe('lanes', () => {
  it('take codes, then advance notices, then invoices', async () => {
    const { driver, stopId, to, send } = await office.aCase();
    for (const queue of [
      send,
      () => notify(driver, stopId, to),
      () => office.server.request('POST', '/auth/forgot', { email: driver.email }),
    ]) {
      await queue();
      office.server.clock.advance(1_000);
    }
    const [dispatch, kinds] = [createDispatcher(office.server.context), [] as string[]];
    while (await dispatch(LANES.at(-1)!, async ({ topic }) => void kinds.push(topic.kind)));
    expect(kinds).toEqual(['plain', 'advanceNotice', 'claimNotice']);
  });

  it("let slow recipients hold back nobody else's notice or code", async () => {
    const [slow, other] = [await office.aCase(), await office.aCase()];
    for (let count = 0; count < LANES.length; count++)
      await notify(slow.driver, slow.stopId, anAddress().replace('@', '@slow.'));
    let answer = () => {};
    const answered = new Promise<void>((resolve) => (answer = resolve));
    const stalled: string[] = [];
    office.inbox.hooks.onRecipient = (address) => address.includes('@slow.') && stalled.push(address) && answered;
    const jobs = backgroundJobs(office.server.context);
    jobs.start();
    onTestFinished(async () => {
      answer();
      await jobs.stop();
      office.server.context.jobAlarms.removeAllListeners();
    });
    await expect.poll(() => stalled.length, { timeout: 20_000 }).toBe(1);

    await office.server.request('POST', '/auth/forgot', { email: other.driver.email });
    await notify(other.driver, other.stopId, other.to);
    const arrived = () => [
      other.mail().length,
      office.inbox.mailTo(other.driver.email).some(({ subject }) => subject?.includes('Reset')),
    ];
    await expect.poll(arrived, { timeout: 20_000 }).toEqual([1, true]);
    expect(stalled).toHaveLength(1);
  });
});
