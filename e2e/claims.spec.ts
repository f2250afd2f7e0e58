import { aDetail } from '@detention/core/testing';
import { okBody, saveStop } from '@detention/server/testing';
import { smtpError } from '../server/test/mail/inbox';
import { expect, type App } from './support';
import { BROKER, openClaim, sendByApi } from './support/claims';
import { onDay, openFinishedStop, seesLine } from './support/invoicing';
import { test } from './support/mail';

async function sendFromSummary(app: App) {
  await app.tap('Preview invoice');
  await app.tap('Send to broker');
  await expect(app.field('Broker email')).toHaveValue(BROKER);
  await app.shot('send');
  await app.tap('Send $225.00 invoice');
}

test('acceptance check 7: "Send to broker" opens the Paywall for a free driver, and goes on after a purchase', async ({
  app,
  driver,
}) => {
  await openFinishedStop(app, driver);
  await app.tap('Preview invoice');
  await app.tap('Send to broker');
  await app.sees('Send it with Pro');
  await app.tap(/^Subscribe/);
  await expect(app.field('Broker email')).toHaveValue(BROKER);
});

test('acceptance check 8: an invoice sent on day 0 shows 1 notice sent and the next on day 3', async ({
  app,
  driver,
  server,
  inbox,
}) => {
  await server.grantPro(driver);
  await openFinishedStop(app, driver);
  await sendFromSummary(app);
  await seesLine(app, 'Notices sent', '1 of 4');
  await seesLine(app, 'Next notice', 'Jan 8, 2027');
  await expect(app.button('Plan the next stop')).toBeVisible();
  await app.shot('claim');
  expect(inbox.mailTo(BROKER).map(({ attachments }) => attachments.length)).toEqual([1]);

  await app.open('/app/claims');
  await app.sees('1 notice sent · Next on Jan 8');
  await app.shot('claims');
});

test('acceptance check 9: marking a claim paid after 2 notices clears the next date and ends the notices', async ({
  app,
  driver,
  server,
  inbox,
}) => {
  await sendByApi(app, server, driver);
  await app.setTime(onDay(3));
  await server.runJobs();
  await openClaim(app, driver);
  await seesLine(app, 'Notices sent', '2 of 4');
  await seesLine(app, 'Next notice', 'Jan 12, 2027');

  await app.tap('Mark paid');
  await app.field('Amount received').fill('a lot');
  await app.field('Date received').fill('2027-01-09');
  await app.tap('Save payment');
  await app.sees('Enter dollars, like 75 or 62.50.');
  await app.sees("The date can't be in the future.");
  await app.field('Amount received').fill('$200');
  await app.field('Date received').fill('2027-01-07');
  await app.sees('$25.00 short');
  await app.shot('mark-paid');
  await app.tap('Save payment');
  await app.tap('Close as paid');
  await seesLine(app, 'Next notice', 'None');
  await seesLine(app, 'Paid on', 'Jan 7, 2027');
  await seesLine(app, 'Short by', '$25.00');
  await app.shot('paid');

  await expect.poll(async () => okBody(await driver.get('/sync?since=0')).records.claim[0].status).toBe('paid');
  for (const days of [7, 14, 30]) {
    await app.setTime(onDay(days));
    await server.runJobs();
  }
  expect(inbox.mailTo(BROKER)).toHaveLength(2);
});

test('a send is queued offline, fails at a wrong address, and goes once that is corrected', async ({
  app,
  driver,
  server,
  inbox,
}) => {
  inbox.hooks.onRecipient = (address) => address === BROKER && Promise.reject(smtpError(550, 'No such user'));
  await server.grantPro(driver);
  await openFinishedStop(app, driver);
  await app.setSignal(false);
  await sendFromSummary(app);
  await app.sees('It goes to the broker when you have signal.');
  await app.shot('queued');

  await app.setSignal(true);
  await expect(app.text('550 No such user')).toBeVisible({ timeout: 60_000 });
  await app.shot('failed');
  await app.tap(/^Retry/);
  await app.field('Broker email').fill('billing at broker');
  await app.tap('Send $225.00 invoice');
  await app.sees('Enter an email address like name@example.com.');
  await app.shot('send-again');
  await app.field('Broker email').fill('Billing@Broker.example ');
  await app.tap('Send $225.00 invoice');
  await seesLine(app, 'Notices sent', '1 of 4');
  expect(inbox.mailTo('billing@broker.example')).toHaveLength(1);
});

test('a changed stop offers a corrected invoice, and a mistaken close can be undone', async ({
  app,
  driver,
  server,
  inbox,
}) => {
  const { stop } = await sendByApi(app, server, driver);
  await app.setTime(onDay(1));
  okBody(await driver.post('/stops', { ...stop, rateCents: 10_000 }));
  await openClaim(app, driver);
  await app.sees('Notices wait for a correction');
  await app.shot('outdated');
  await app.tap('Send corrected invoice');
  await app.tap('Send $300.00 invoice');
  await expect(app.testId('Claim amount')).toHaveText('$300.00');
  await seesLine(app, 'Next notice', 'Jan 9, 2027');
  expect(inbox.mailTo(BROKER)[1].subject).toContain('$300.00');

  await app.setSignal(false);
  await app.tap('Mark denied');
  await app.tap('Yes, it was denied');
  await app.sees('A notice may still go out before this phone reconnects.');
  await app.shot('denied');
  await app.tap('Reopen');
  await app.tap('Yes, reopen it');
  await seesLine(app, 'Next notice', 'Jan 9, 2027');
});

test('a claim takes a part payment and an approval, shows its invoice as sent, and is withdrawn', async ({
  app,
  driver,
  server,
  inbox,
}) => {
  await sendByApi(app, server, driver);
  await openClaim(app, driver);
  await app.tap('Mark paid');
  await app.field('Amount received').fill('22500');
  await app.field('Date received').fill('2026-01-05');
  await app.tap('Save payment');
  await app.sees("The date can't be before the stop.");
  await app.field('Date received').fill('2027-01-05');
  await app.tap('Save payment');
  await app.sees('Did you receive $22,500.00?');
  await app.tap('Check the amount');
  await app.field('Amount received').fill('150.25');
  await app.tap('Save payment');
  await app.shot('part-payment');
  await app.tap('Chase the rest');
  await seesLine(app, 'Still open', '$74.75');

  await app.tap(/^Approved, to be paid by/);
  await app.shot('approval');
  await app.tap('Save date');
  await seesLine(app, 'Next notice', 'Feb 4, 2027');
  await app.shot('approved');
  await app.tap(/^Invoice · \$225\.00/);
  await app.sees('Invoice as sent');
  await app.shot('as-sent');

  await app.open('/app/claims');
  await expect(app.testId('Waiting')).toHaveText('$74.75');
  await expect(app.testId('Paid this year')).toHaveText('$150.25');
  await app.field('Search claims').fill('nobody');
  await app.sees('No such claim');
  await app.field('Search claims').fill('213');
  await app.sees('$74.75 open');
  await app.page.getByRole('radio', { name: 'Paid' }).click();
  await app.sees('No such claim');
  await app.page.getByRole('radio', { name: 'Open' }).click();
  await app.tap(/^Example Freight/);
  await app.tap(/^Withdraw/);
  await app.tap('Yes, withdraw it');
  await expect.poll(() => inbox.mailTo(BROKER).at(-1)?.subject).toMatch(/^Withdrawn/);
  await app.shot('withdrawn');

  await app.open('/app/reports');
  await expect(app.testId('Paid')).toHaveText('$150.25');
  await expect(app.testId('Billed')).toHaveText('$0.00');
});

test('a claim says that its notices are paused once Pro has ended', async ({ app, driver, server }) => {
  await sendByApi(app, server, driver);
  await server.grantPro(driver, onDay(1));
  await app.setTime(onDay(4));
  await openClaim(app, driver);
  await seesLine(app, 'Next notice', 'Paused');
  await app.shot('paused');
  await app.tap(/^Get Pro/);
  await app.tap(/^Subscribe/);
  await seesLine(app, 'Next notice', 'Jan 9, 2027');
});

test('an advance notice shows Queued, Failed and Sent on Log Stop', async ({ app, driver, inbox }) => {
  inbox.hooks.onRecipient = () => Promise.reject(smtpError(550, 'Mailbox full'));
  await app.setTime('09:31');
  await saveStop(driver, aDetail({ arrived: '08:00' }));
  await app.signIn(driver);
  await app.tap(/^Advance notice/);
  await app.sees('Free time ends Jan 5, 2027, 10:00 AM CST');
  await app.shot('notice');
  await app.setSignal(false);
  await app.tap('Send notice');
  await app.sees('The broker has not been told yet.');
  await app.shot('notice-queued');
  await app.tap('Done');
  await expect(app.button('Advance notice Queued')).toBeVisible();

  await app.setSignal(true);
  await app.tap('Advance notice Failed');
  await app.sees('550 Mailbox full');
  await app.shot('notice-failed');
  inbox.hooks.onRecipient = () => undefined;
  await app.setTime('09:40');
  await app.tap('Retry');
  await app.tap('Done');
  await expect(app.button('Advance notice Sent 9:40 AM')).toBeVisible();
  expect(inbox.mailTo(BROKER).map(({ replyTo }) => replyTo?.value[0].address)).toEqual([driver.email]);
});
