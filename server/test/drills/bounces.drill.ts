import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@detention/core';
import { chicago } from '@detention/core/testing';
import { createTransport } from 'nodemailer';
import { expect, it, onTestFinished } from 'vitest';
import { backgroundJobs } from '../../src/background';
import { okBody, saveStop, startTestServer } from '../support';
import { canRunPostOffice, startPostOffice } from './post-office';

const [BOUNCES, DRIVER, BROKER] = ['bounces@pay.example', 'pat@driver.example', 'ap@broker.example'];
const [TYPO, SLOW] = ['pa@broker.example', 'ap@slow.example'];
const PATIENTLY = { timeout: 60_000, interval: 250 };

it.runIf(canRunPostOffice)('fails the claims that Postfix bounces into a Dovecot mailbox, and no others', async () => {
  const office = await startPostOffice(BOUNCES, [DRIVER, BROKER]);
  const server = await startTestServer({
    now: chicago('18:00'),
    preload: false,
    settings: {
      SMTP_URL: office.smtpUrl,
      IMAP_URL: office.imapUrl,
      MAIL_FROM: 'notices@pay.example',
      BOUNCE_ADDRESS: BOUNCES,
    },
  });
  onTestFinished(server.close);
  // The mailbox dates its mail by the real clock.
  server.clock.set(Math.max(server.clock.now(), Date.now()));
  const driver = await server.signUp(DRIVER);
  await server.grantPro(driver);
  const records = async () => okBody(await driver.get('/sync?since=0')).records;

  async function send(to: string) {
    const [id, { stop }] = [randomUUID(), await saveStop(driver)];
    okBody(await driver.put(`/claims/${id}`, { stopId: stop.id, to }));
    return {
      stopId: stop.id,
      claim: async () => (await records()).claim.find((claim: { id: string }) => claim.id === id),
    };
  }

  const [good, mistyped, delayed, partly] = [
    await send(BROKER),
    await send(TYPO),
    await send(SLOW),
    await send(`${BROKER}, ${TYPO}`),
  ];
  okBody(await driver.post('/advance-notices', { id: randomUUID(), stopId: good.stopId, to: 'ap@outside.example' }));
  await server.runJobs();
  await expect.poll(() => office.mailTo(BROKER), PATIENTLY).toHaveLength(2);
  const relay = createTransport(office.smtpUrl);
  for (const raw of office.mailTo(BROKER)) {
    const attachments = [{ contentType: 'message/rfc822', content: raw }];
    await relay.sendMail({ from: BROKER, to: BOUNCES, subject: 'Out of office', text: 'Action: failed', attachments });
  }
  await expect.poll(() => office.mailTo(BOUNCES), PATIENTLY).toHaveLength(6);
  const reports = office.mailTo(BOUNCES).filter((raw) => !raw.includes('Subject: Out of office'));
  expect(reports.join()).toContain('Action: delayed');
  expect(reports.join()).not.toContain('application/pdf');
  await server.runJobs();

  const failed = { delivery: 'failed', failure: expect.stringContaining('unknown user'), nextNoticeAt: null };
  expect(await mistyped.claim()).toMatchObject(failed);
  for (const { claim } of [good, delayed, partly])
    expect(await claim()).toMatchObject({ delivery: 'sent', noticesSent: 1 });
  expect(JSON.stringify(await partly.claim())).toContain('unknown user');
  expect((await records()).advanceNotice).toMatchObject([
    { status: 'failed', failure: expect.stringContaining('outside delivery is off') },
  ]);

  // A restarted server reads the same reports again.
  const before = await records();
  const restarted = backgroundJobs(server.context);
  await restarted.runOnce().finally(restarted.stop);
  expect(await records()).toEqual(before);

  server.clock.advance(3 * DAY_MS);
  await server.runJobs();
  expect([(await good.claim()).noticesSent, (await mistyped.claim()).delivery]).toEqual([2, 'failed']);
});
