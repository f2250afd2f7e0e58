import { recordListsSchema, summarized } from '@detention/core';
import { chicago } from '@detention/core/testing';
import { afterAll, expect, test } from 'vitest';
import { claims } from '../../src/db/tables/claims';
import { pdfPages, startInbox } from '../mail/inbox';
import { okBody, RELEASED_SERVER, startTestServer, TEST_PASSWORD } from '../support';

const inbox = await startInbox();
const server = await startTestServer({
  upgradedFrom: RELEASED_SERVER,
  now: chicago('11:00', '2027-01-08'),
  preload: false,
  settings: { SMTP_URL: inbox.url, MAIL_FROM: 'notices@pay.example' },
});
afterAll(() => Promise.all([server.close(), inbox.close()]));

const login = { email: 'driver@example.com', password: TEST_PASSWORD };
const { accessToken } = okBody(await server.request('POST', '/auth/login', login));
const get = (path: string) => server.request('GET', path, undefined, { authorization: `Bearer ${accessToken}` });
const { user, records } = okBody(await get('/sync'));
const claimOf = (loadNo: string) => records.claim.find((claim) => claim.loadNo === loadNo);
const asInstant = (value) => (/^\d{4}-\d\d-\d\d[T ]/.test(value) ? new Date(value).toISOString() : value);

test('the database of the first release opens with every record and value', () => {
  const { tables } = RELEASED_SERVER;
  const ids = (list) => list.map(({ id }) => id).sort();
  expect(recordListsSchema.safeParse(records).error).toBeUndefined();
  for (const [type, table] of Object.entries({
    facility: 'facilities',
    pin: 'pins',
    broker: 'brokers',
    stop: 'stops',
    stamp: 'stamps',
    attachment: 'attachments',
    advanceNotice: 'advance_notices',
    claim: 'claims',
    rating: 'ratings',
  })) {
    expect(ids(records[type]), type).toEqual(ids(tables[table]));
    for (const row of tables[table]) {
      const record = records[type].find(({ id }) => id === row.id);
      const released = Object.entries(row)
        .map(([column, value]) => [column.replace(/_(.)/g, (_, letter) => letter.toUpperCase()), asInstant(value)])
        .filter(([field]) => field in record);
      expect(record, type).toMatchObject(Object.fromEntries(released));
    }
  }
  expect(user).toMatchObject({ company: 'Example Hauling LLC', plan: 'pro' });
});

test('its claims keep their history and totals', () => {
  expect(claimOf('OPEN')).toMatchObject({ status: 'open', amountCents: 22_500, noticesSent: 1 });
  expect(claimOf('PART-PAID')).toMatchObject({ status: 'paid', amountCents: 22_500, paidCents: 15_025 });
  expect(claimOf('SELF-SENT')).toMatchObject({ status: 'open', amountCents: 22_500, selfSent: true });
  for (const row of RELEASED_SERVER.tables.claims) {
    const instant = (column: string) => row[column] && new Date(row[column]).toISOString();
    const released = {
      ...{ history: row.history, to: row.to, noticesSent: row.notices_sent, paidCents: row.paid_cents },
      ...{ sentAt: instant('sent_at'), billedAt: instant('billed_at'), closedAt: instant('closed_at') },
      ...{ nextNoticeAt: instant('next_notice_at'), amountCents: row.amount_cents },
    };
    const claim = claimOf(row.load_no);
    // The second is what the next write makes of it.
    expect([claim, summarized(claim, server.clock.now())], row.load_no).toMatchObject([released, released]);
  }
});

test('its claims are weighed for the sync', async () => {
  const sizes = (await server.db.select().from(claims)).map(({ sizeBytes }) => sizeBytes);
  expect(Math.min(...sizes)).toBeGreaterThan(300);
});

test('its proof links still open', async () => {
  const { status, headers } = await server.request('GET', `/proof/${records.attachment[0].linkToken}`);
  expect([status, headers.get('content-type')]).toEqual([200, 'image/jpeg']);
});

test('its open claim gets the next notice, with the invoice as it was sent', async () => {
  server.clock.set(chicago('13:00', '2027-01-08'));
  await server.runJobs();
  const mail = inbox.mailTo('ap@broker.example');
  expect(mail.map(({ subject }) => subject)).toEqual([expect.stringMatching(/Second Notice.*OPEN.*\$225\.00/)]);
  expect((await pdfPages(mail[0].attachments[0].content))[0]).toMatch(/Example Factoring/);
});

test('its claims gain their record, and notices wait once the payee is another', async () => {
  const open = claimOf('OPEN');
  expect(open).toMatchObject({
    stopType: 'delivery',
    invoices: [{ serial: 1 }],
    mails: [{ notice: 1, status: 'sent' }],
  });
  expect(claimOf('PART-PAID').payments).toMatchObject([{ cents: 15_025, receivedAt: claimOf('PART-PAID').closedAt }]);
  const put = (path: string, body: object) =>
    server.request('PUT', path, body, { authorization: `Bearer ${accessToken}` });
  server.clock.set(chicago('11:00', '2027-01-08'));
  okBody(await put('/me', { remitTo: 'Another Factor' }));
  server.clock.set(chicago('13:00', '2027-01-20'));
  await server.runJobs();
  expect(inbox.mailTo('ap@broker.example')).toHaveLength(1);
});
