import { randomUUID } from 'node:crypto';
import { DAY_MS, type Claim, type StopDetail } from '@detention/core';
import { aDetail, chicago } from '@detention/core/testing';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { claims } from '../../src/db/tables/claims';
import { mailCounts, mails } from '../../src/db/tables/mail';
import { pdfPages, startInbox, type Inbox, type Received } from '../mail/inbox';
import { okBody, saveStop, startTestServer, type TestServer } from '../support';

export const DAY_0 = Date.parse(chicago('14:00'));
export const day = (days: number) => DAY_0 + days * DAY_MS;
export const daysOf = (mail: Received[]) => mail.map(({ date }) => (date!.getTime() - DAY_0) / DAY_MS);
export const firstPage = async ({ attachments }: Received) => (await pdfPages(attachments[0].content))[0];
export const amountsIn = ({ subject, text, html }: Received) => [
  ...new Set(`${subject}${text}${html}`.match(/\$[\d,]+\.\d\d/g)),
];

/** One server and one SMTP inbox for a test file. Each test starts on day 0 with no mail waiting. */
export function openOffice() {
  const office = {
    server: undefined as unknown as TestServer,
    inbox: undefined as unknown as Inbox,

    async runOn(days: number) {
      office.server.clock.set(day(days));
      await office.server.runJobs();
    },

    /** A driver with a finished stop, whose broker has an address of its own. */
    async aCase({ pro = true, detail = aDetail() }: { pro?: boolean; detail?: StopDetail } = {}) {
      const driver = await office.server.signUp();
      if (pro) await office.server.grantPro(driver);
      await saveStop(driver, detail);
      const [id, stopId, to] = [randomUUID(), detail.stop.id, `ap-${randomUUID()}@broker.example`];
      const sync = async () => okBody(await driver.get('/sync?since=0'));
      return {
        driver,
        detail,
        id,
        stopId,
        to,
        sync,
        send: (fields: object = {}) => driver.put(`/claims/${id}`, { stopId, to, ...fields }),
        mark: (change: object) => driver.put(`/claims/${id}`, change),
        editStop: async (fields: object) => okBody(await driver.post('/stops', { ...detail.stop, ...fields })),
        claim: async (): Promise<Claim> => (await sync()).records.claim[0],
        mail: () => office.inbox.mailTo(to),
      };
    },

    /** The same, with its invoice mailed on day 0. */
    async aSentCase(options: { detail?: StopDetail } = {}) {
      const sent = await office.aCase(options);
      okBody(await sent.send());
      await office.runOn(0);
      return sent;
    },
  };

  beforeAll(async () => {
    office.inbox = await startInbox();
    const settings = { SMTP_URL: office.inbox.url, MAIL_FROM: 'notices@pay.example' };
    office.server = await startTestServer({ now: DAY_0, preload: false, settings });
  });
  beforeEach(async () => {
    office.server.clock.set(DAY_0);
    office.inbox.hooks.onRecipient = office.inbox.hooks.onMessage = () => undefined;
    // Or the server would take the return to day 0 for a clock jump, and queue their notices again.
    await office.server.db.update(claims).set({ lastMailAt: null });
    await office.server.db.delete(mails);
    await office.server.db.delete(mailCounts);
  });
  afterAll(async () => {
    await office.server.close();
    await office.inbox.close();
  });
  return office;
}
