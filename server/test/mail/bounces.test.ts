import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { correspondentFor } from '../../src/background';
import { createJobRunner } from '../../src/jobs';
import { applyReport } from '../../src/mail/bounces';
import { readDeliveryReport } from '../../src/mail/delivery-report';
import { mailJobs } from '../../src/mail/jobs';
import { MAIL_JOB } from '../../src/mail/queue';
import { openOffice } from '../claims/office';
import { okBody } from '../support';
import type { Received } from './inbox';

const office = openOffice();

/** An RFC 3464 report, laid out as Postfix does it. */
function aReport(original: string, recipient: string[], quotedAs = 'message/rfc822') {
  const parts = [
    'Content-Type: text/plain\r\n\r\nYour message could not be delivered.',
    `Content-Type: message/delivery-status\r\n\r\nReporting-MTA: dns; relay.example\r\n\r\n${recipient.join('\r\n')}\r\n`,
    `Content-Type: ${quotedAs}\r\n\r\n${original}`,
  ];
  const head = 'Content-Type: multipart/report; report-type=delivery-status; boundary="part"';
  return Buffer.from(`${[`${head}\r\n`, ...parts].join('\r\n--part\r\n')}\r\n--part--\r\n`);
}

const failedAt = (address: string) => [
  `Final-Recipient: rfc822; ${address}`,
  'Action: failed',
  'Status: 5.1.1',
  'Diagnostic-Code: smtp; 550 5.1.1 No such\r\n    user here',
];

describe('reading a report', () => {
  const token = randomUUID();
  const original = `Subject: Invoice\r\nx-detention-pay-mail:\r\n ${token}\r\n\r\nAttached.`;

  it.each(['message/rfc822', 'text/rfc822-headers', 'message/global'])('finds the mail quoted as %s', async (type) => {
    const fields = ['Original-Recipient: RFC822;<AP@Broker.example>', ...failedAt('pat@forwarded.example')];
    expect(await readDeliveryReport(aReport(original, fields, type))).toEqual({
      token,
      failures: [
        {
          addresses: ['ap@broker.example', 'pat@forwarded.example'],
          reason: 'It came back undelivered: 550 5.1.1 No such user here',
        },
      ],
    });
  });

  it('fails nothing for a delay, an auto-reply or a report on other mail', async () => {
    const delay = aReport(original, ['Final-Recipient: rfc822; ap@broker.example', 'Action: delayed', 'Status: 4.4.1']);
    expect((await readDeliveryReport(delay))?.failures).toEqual([]);
    expect(
      await readDeliveryReport(Buffer.from(`Auto-Submitted: auto-replied\r\n\r\nAction: failed\r\n${original}`)),
    ).toBeNull();
    expect(await readDeliveryReport(aReport('Subject: Other\r\n\r\n', failedAt('ap@broker.example')))).toBeNull();
  });
});

describe('a bounce', () => {
  /** Runs the lanes of a server that has a mailbox. The drill reads a real one. */
  async function sendWatched() {
    const { context } = office.server;
    const watching = { ...context, config: { ...context.config, IMAP_URL: 'imap://never:opened@127.0.0.1' } };
    const jobs = createJobRunner(
      watching,
      mailJobs(watching, correspondentFor).filter(({ name, close }) => name === MAIL_JOB || close),
    );
    await jobs.runOnce().finally(jobs.stop);
  }

  async function bounce(raw: Received['raw'] | string, address: string) {
    const report = await readDeliveryReport(aReport(raw.toString(), failedAt(address)));
    return applyReport(office.server.context, correspondentFor, report!);
  }

  it('fails the claim with the reason and ends its notices, but only with the right token and address', async () => {
    const { send, to, mail, claim } = await office.aCase();
    okBody(await send());
    await sendWatched();
    const [{ raw, headers }] = mail();
    await bounce(raw.toString().replace(String(headers.get('x-detention-pay-mail')), randomUUID()), to);
    await bounce(raw, 'somebody-else@broker.example');
    expect(await claim()).toMatchObject({ delivery: 'sent' });

    await bounce(raw, to);
    expect(await claim()).toMatchObject({ delivery: 'failed', failure: expect.stringContaining('No such user here') });
    await office.runOn(3);
    expect(mail()).toHaveLength(1);
  });

  it('leaves a later try standing when it is read again', async () => {
    const { send, to, mail, claim } = await office.aCase();
    okBody(await send());
    await sendWatched();
    await bounce(mail()[0].raw, to);
    okBody(await send({ version: office.server.clock.now() + 1_000 }));
    await sendWatched();
    await bounce(mail()[0].raw, to);
    expect([mail().length, (await claim()).delivery]).toEqual([2, 'sent']);
  });

  it('waits when it comes before its mail is recorded, and then fails an advance notice', async () => {
    const { driver, stopId, to, mail, sync } = await office.aCase();
    okBody(await driver.post('/advance-notices', { id: randomUUID(), stopId, to }));
    const applied: boolean[] = [];
    office.inbox.hooks.onMessage = async ({ raw, recipients }) =>
      recipients.includes(to) && applied.push(await bounce(raw, to));
    await sendWatched();
    applied.push(await bounce(mail()[0].raw, to));
    expect(applied).toEqual([false, true]);
    expect((await sync()).records.advanceNotice).toMatchObject([{ status: 'failed' }]);
  });
});
