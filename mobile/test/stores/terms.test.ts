import { finalDetention, formatMoney } from '@detention/core';
import { aPhoto, okBody } from '@detention/server/testing';
import { expect, it } from 'vitest';
import { pdfPages } from '../../../server/test/mail/inbox';
import { sharedServer } from '../../../server/test/support/shared-server';
import { startDriving } from './support/driving';

const server = sharedServer();

async function stampedStop(terms, times) {
  const driving = await startDriving(server);
  const { phone } = driving;
  const brokerId = await phone.account.planning.saveBroker({ name: 'Example Freight', email: 'ap@broker.example' });
  const stopId = await driving.plan((await driving.addFacility()).id, '08:00', { brokerId, loadNo: '48213', ...terms });
  const [completed, departed = completed] = times;
  for (const [kind, time] of Object.entries({ arrived: '08:00', dockIn: '08:10', completed, departed })) {
    await driving.stampAt(stopId, kind, time);
  }
  return { ...driving, stopId };
}

it.each([
  ['$200.00', 430, { rateCents: 4000, capCents: 20_000 }, ['17:10'], 'Capped at $200.00 − $86.67'],
  ['$250.00', 320, { rateCents: 4000, layoverAfterMin: 300, layoverCents: 25_000 }, ['15:20'], 'from 300 min + $36.67'],
  ['$150.00', 420, { rateCents: 2500, capCents: 15_000 }, ['17:00'], 'Capped at $150.00 − $25.00'],
  ['$50.00', 47, { rateCents: 5000, stepMin: 15, stepRounding: 'up' }, ['10:47'], 'up to 60 min + $10.83'],
  ['$18.75', 5, { rateCents: 7500, stepMin: 15, stepRounding: 'up' }, ['10:05'], 'up to 15 min + $12.50'],
  ['$75.00', 90, { rateCents: 5000, clockEndsAt: 'completed' }, ['11:30', '12:00'], 'Completed 11:30:00 AM CST Wait'],
  ['$150.00', 0, { agreedCents: 15_000, agreedReason: 'Sent away' }, ['08:50'], 'Agreed $150.00: Sent away + $150.00'],
])('bills %s for %i billable minutes under %o', async (owed, billableMin, terms, times, printed) => {
  const { phone, driver, stopId } = await stampedStop(terms, times);
  expect(formatMoney(finalDetention(await phone.detail(stopId)).payCents)).toBe(owed);

  await phone.account.claims.markSelfSent(stopId);
  await phone.sync();
  const [claim] = okBody(await driver.get('/sync?since=0')).records.claim;
  expect([formatMoney(claim.amountCents), claim.billableMin]).toEqual([owed, billableMin]);
  const [page] = await pdfPages((await driver.get(`/stops/${stopId}/invoice.pdf`)).bytes);
  expect(page).toContain(`${printed} `);
  expect(page).toContain(`Total due ${owed}`);
});

it('keeps the good files of a pick, and refuses an empty one at once', async () => {
  const { phone, driver, stopId } = await stampedStop({}, ['13:00']);
  const pdf = (contents: string) => new Blob([contents], { type: 'application/pdf' });
  phone.hardware.picks = [pdf(''), pdf('%PDF-1.4\n%%EOF\n'), new Blob([await aPhoto()], { type: 'image/jpeg' })];
  await expect(phone.account.attachments.add(stopId, 'rateCon', 'document')).rejects.toThrow(
    'Added 2 of 3. That file is empty.',
  );
  await phone.sync();
  expect(phone.unsent).toEqual([]);
  const pages = await pdfPages((await driver.get(`/stops/${stopId}/invoice.pdf`)).bytes);
  expect(pages).toEqual([
    expect.stringMatching(/Rate confirmation 1 http.*Rate confirmation 2 http/),
    expect.stringMatching(/^Rate confirmation \d/),
  ]);
});

it('lists a stop to invoice on both phones, until it is given up or billed', async () => {
  const { phone, addPhone, stopId } = await stampedStop({ rateCents: 3500, submitWithinHours: 48 }, ['15:00']);
  async function waitingOn({ account }) {
    await account.toInvoice.settled();
    return account.toInvoice.store.getState().map(({ amountCents, dueMs }) => [amountCents, dueMs]);
  }
  const waiting = [[17_500, Date.parse('2027-01-07T15:00:00-06:00')]];
  expect(await waitingOn(phone)).toEqual(waiting);
  await phone.sync();
  const other = await addPhone();
  expect(await waitingOn(other)).toEqual(waiting);

  await phone.account.planning.update(stopId, { notBilling: true });
  expect(await waitingOn(phone)).toEqual([]);
  await phone.sync();
  await other.sync();
  expect(await waitingOn(other)).toEqual([]);

  await phone.account.planning.update(stopId, { notBilling: false });
  expect(await waitingOn(phone)).toEqual(waiting);
  await phone.account.claims.markSelfSent(stopId);
  expect(await waitingOn(phone)).toEqual([]);
});

it.each([
  ['an agreed amount', { agreedCents: 15_000 }, '08:50', 1],
  ['one minute past free time', {}, '10:01', 1],
  ['no appointment', { appointmentAt: null }, '10:01', 1],
  ['nothing billable', {}, '10:00', 0],
])('lists a synced stop with %s by what it is owed', async (_, terms, departed, count) => {
  const { phone } = await stampedStop(terms, [departed]);
  await phone.sync();
  await phone.account.toInvoice.settled();
  expect(phone.account.toInvoice.store.getState()).toHaveLength(count);
});
