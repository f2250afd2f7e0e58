import { EMPTY_SERVER, okBody, type TestDriver, type TestServer } from '@detention/server/testing';
import { correspondentFor } from '../server/src/background';
import { sentInvoices } from '../server/src/db/tables/claims';
import { writeAccount } from '../server/src/rows/write-account';
import { smtpError } from '../server/test/mail/inbox';
import { expect } from './support';
import { BROKER, openClaim, sendByApi } from './support/claims';
import { onDay, openFinishedStop, seesLine } from './support/invoicing';
import { test } from './support/mail';

/** What a delivery report about the one invoice does. Reading the report is the server tests' part. */
async function bounce({ db, context }: TestServer, driver: TestDriver, address: string) {
  const [{ id: invoiceId }] = await db.select().from(sentInvoices);
  const mail = correspondentFor(context, { kind: 'claimNotice', invoiceId, notice: 1 });
  const reason = 'It came back undelivered: 550 5.1.1 No such user';
  await writeAccount(db, driver.id, (write) => mail.bounced!(write, { address, reason }));
}

test("a bounced invoice goes again to the broker's mended addresses, and one that is refused can be retyped", async ({
  app,
  driver,
  server,
  inbox,
}) => {
  const { broker } = await sendByApi(app, server, driver);
  await bounce(server, driver, BROKER);
  inbox.hooks.onRecipient = (address) => address.startsWith('typo') && Promise.reject(smtpError(550, 'No such user'));
  okBody(await driver.post('/brokers', { ...broker, email: 'pat@broker.example; typo@broker.example' }));
  await openClaim(app, driver);
  await app.sees('It came back undelivered');
  await expect(app.button('Send corrected invoice')).toBeHidden();
  await app.shot('bounced');

  await app.tap(/^Retry/);
  await expect(app.field('Broker email')).toHaveValue('pat@broker.example, typo@broker.example');
  await app.tap('Send $225.00 invoice');
  await seesLine(app, 'Notices sent', '1 of 4');
  await app.tap(/^Resend/);
  await expect(app.field('Broker email')).toHaveValue('pat@broker.example, typo@broker.example');
  await app.shot('resend');
  await app.field('Broker email').fill('pat@broker.example, Lee <lee@broker.example>');
  await app.sees('In place of typo@broker.example');
  await app.tap('Send $225.00 invoice');
  await expect.poll(() => inbox.mailTo('lee@broker.example')).toHaveLength(1);
  await expect(app.text('Not everyone got it')).toBeHidden();
  await expect(app.button('Send corrected invoice')).toBeHidden();
  expect(okBody(await driver.get('/sync')).records.broker).toMatchObject([
    { email: 'pat@broker.example', moreEmails: 'lee@broker.example' },
  ]);

  await app.tap(/^Send to another address/);
  await app.field('Broker email').fill('typo2@broker.example');
  await app.tap('Send $225.00 invoice');
  await expect(app.text('The invoice that you sent before stands')).toBeInViewport();
  await app.tap('Got it');
  await expect(app.text('The invoice that you sent before stands')).toBeHidden();
});

test('a session that the server ends takes its question along, and leaves the email typed in', async ({
  app,
  driver,
  server,
}) => {
  await sendByApi(app, server, driver);
  await openClaim(app, driver);
  await app.tap('Mark denied');
  await server.restore(EMPTY_SERVER);
  await app.setSignal(true);
  await app.sees('You were signed out');
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await expect(app.field('Email')).toHaveValue(driver.email);
});

test("a changed stop's summary leads to the correction, which is a record for a leased-on driver", async ({
  app,
  driver,
  server,
}) => {
  const { stop } = await sendByApi(app, server, driver);
  okBody(await driver.put('/me', { leasedOn: true }));
  await app.signIn(driver);
  await app.open(`/app/stops/${stop.id}`);
  await app.tap('Preview corrected record');
  await expect(app.button('Send corrected record')).toBeVisible();
});

test('a mistaken "Mark paid" is taken back, also on a withdrawn claim', async ({ app, driver, server }) => {
  await sendByApi(app, server, driver);
  await openClaim(app, driver);
  await app.tap('Mark paid');
  await app.tap('Save payment');
  await app.tap('Reopen');
  await app.sees('If the $225.00 never came');
  await app.shot('reopen');
  await app.tap('Remove the payment');
  await seesLine(app, 'Next notice', 'Jan 8, 2027');

  await app.tap(/^Withdraw/);
  await app.tap('Yes, withdraw it');
  await expect(app.text(/^Withdrawal$/).locator('..')).toContainText(/PST\sap@broker/);
  await app.tap('Mark paid');
  await app.tap('Save payment');
  await app.tap(/^\$225\.00/);
  await app.tap('Remove this payment');
  await app.tap('Remove payment');
  await seesLine(app, 'Withdrawn on', 'Jan 5, 2027');
  await expect(app.button('Invoice again')).toBeVisible();
});

test('"I sent it myself" takes an earlier date, and is undone', async ({ app, driver }) => {
  await openFinishedStop(app, driver);
  await app.setTime(onDay(7));
  await app.tap('Preview invoice');
  await app.tap('I sent it myself');
  await app.tap('Yes, I sent it');
  await app.tap(/^You sent it on Jan 12/);
  await app.field('Date sent').fill('2027-01-06');
  await app.tap('Save date');
  await app.tap(/^You sent it on Jan 6/);
  await app.tap('I did not send it');
  await app.tap('Yes, undo it');
  await app.sees('No claims yet');
  await expect(app.testId('To invoice')).toHaveText('$225.00');
  await app.shot('undone');
});
