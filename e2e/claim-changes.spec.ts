import { aBroker, aDetail } from '@detention/core/testing';
import { EMPTY_SERVER, okBody, saveStop, type TestDriver, type TestServer } from '@detention/server/testing';
import { correspondentFor } from '../server/src/background';
import { sentInvoices } from '../server/src/db/tables/claims';
import { writeAccount } from '../server/src/rows/write-account';
import { smtpError } from '../server/test/mail/inbox';
import { driveApp, expect } from './support';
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
  await app.tap('Send corrected record');
  await app.field('Carrier email').fill('payroll@carrier.example');
  await app.tap('Send $225.00 record');
  await app.sees(`Your earlier invoice went to ${BROKER}`);
  await app.tap('Send, and tell them');
  await app.sees('Record · $225.00');
  await app.sees(/^Withdrawal$/);
  await seesLine(app, 'Notices sent', '1 of 4');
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

test('a part payment after the last notice promises no further one', async ({ app, driver, server }) => {
  await sendByApi(app, server, driver);
  for (const day of [3, 7, 14]) {
    await app.setTime(onDay(day));
    await server.runJobs();
  }
  await openClaim(app, driver);
  await app.tap('Mark paid');
  await app.field('Amount received').fill('150');
  await app.tap('Save payment');
  await app.sees('No notices are left to go');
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

test('a payment entered on two phones counts once, and more than was billed is pointed out', async ({
  app,
  browser,
  driver,
  server,
}) => {
  await sendByApi(app, server, driver);
  const other = driveApp(await browser.newPage(), server);
  await other.setTime(onDay(0));
  for (const phone of [app, other]) await openClaim(phone, driver);
  await other.setSignal(false);
  for (const phone of [app, other]) {
    await phone.tap('Mark paid');
    await phone.field('Amount received').fill('150.25');
    await phone.tap('Save payment');
    await phone.tap('Chase the rest');
    await seesLine(phone, 'Still open', '$74.75');
  }
  const answered = other.page.waitForResponse(/\/claims\//);
  await other.setSignal(true);
  expect(await (await answered).json()).toMatchObject({ paidCents: 15_025 });
  await other.page.close();

  await app.tap('Mark paid');
  await app.field('Amount received').fill('150.25');
  await app.tap('Save payment');
  await app.tap('Yes, save it');
  await app.sees('$75.50 more than you billed');
  await app.shot('overpaid');
  await app.tap('Back');
  await app.sees('$75.50 over');
});

test("a refused notice's address is mended for the broker, and a notice is removed after Departed", async ({
  app,
  driver,
  inbox,
}) => {
  inbox.hooks.onRecipient = (address) => address.startsWith('typo') && Promise.reject(smtpError(550, 'No such user'));
  const detail = aDetail({ arrived: '08:00', dockIn: '08:30', completed: '09:00' });
  await app.setTime('09:10');
  await saveStop(driver, { ...detail, broker: aBroker({ ...detail.broker, noticeEmail: 'typo@broker.example' }) });
  await app.signIn(driver);
  await app.tap(/^Advance notice/);
  await app.tap('Send notice');
  await app.sees('550 No such user');
  await app.setTime('09:15');
  await app.field('Broker email').fill('desk@broker.example');
  await app.sees('In place of typo@broker.example');
  await app.shot('notice-mended');
  await app.tap('Retry');
  await app.sees('Sent 9:15 AM');
  await expect
    .poll(async () => okBody(await driver.get('/sync')).records.broker)
    .toMatchObject([{ email: BROKER, noticeEmail: 'desk@broker.example' }]);
  await app.field('Broker email').fill('night@broker.example');
  await expect(app.button('Send notice')).toBeVisible();
  await app.field('Broker email').fill('desk@broker.example');
  await app.tap('Done');

  await app.stamp('Departed', '13:00');
  await app.tap(/^Advance notice Sent 9:15 AM/);
  await app.button('Remove').last().click();
  await app.tap('Remove notice');
  await app.tap('Back');
  await app.tap('Preview invoice');
  await app.sees('No advance notice was sent');
  await expect(app.testId('Invoice preview')).not.toContainText('desk@broker.example');
});

test('a billed stop that now owes nothing leads to its claim', async ({ app, driver, server }) => {
  const { stop } = await sendByApi(app, server, driver);
  okBody(await driver.post('/stops', { ...stop, freeMin: 600 }));
  await app.signIn(driver);
  await app.open(`/app/stops/${stop.id}`);
  await app.tap('Nothing is owed now: open the claim');
  await expect(app.button('Withdraw the claim')).toBeVisible();
});
