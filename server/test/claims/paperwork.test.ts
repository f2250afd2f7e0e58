import { aBroker, aDetail } from '@detention/core/testing';
import { expect, it } from 'vitest';
import { okBody } from '../support';
import { openOffice } from './office';

const office = openOffice();

async function mailsOf(profile: object, detail = aDetail(), days = [0]) {
  const { driver, send, mail } = await office.aCase({ detail });
  okBody(await driver.put('/me', { company: 'Example Hauling LLC', ...profile }));
  okBody(await send());
  for (const day of days) await office.runOn(day);
  return mail().map(({ subject, text }) => `${subject}\n${text}`);
}

it('gives the times, the MC number and the payee in the first email, and asks for a revised rate confirmation', async () => {
  const [first] = await mailsOf({ mcNumber: '123456', remitTo: 'Example Factoring\nPO Box 9' });
  for (const part of [
    'In: Jan 5, 2027, 8:00:00 AM CST',
    'Out: Jan 5, 2027, 1:00:00 PM CST',
    'Carrier: Example Hauling LLC, MC/DOT 123456',
    'Remit to: Example Factoring, PO Box 9',
    'a revised rate confirmation',
  ]) {
    expect(first).toContain(part);
  }
});

it('gives the Completed time where the clock ends there, so that the minutes add up', async () => {
  const [first] = await mailsOf({}, aDetail(undefined, { clockEndsAt: 'completed' }));
  expect(first).toMatch(/for 165 min.*Completed, where the clock ends: Jan 5, 2027, 12:45:00 PM CST/s);
  expect((await mailsOf({}))[0]).not.toContain('Completed');
});

it('names no minutes for an agreed amount', async () => {
  const [first] = await mailsOf({}, aDetail({ arrived: '08:00', departed: '08:50' }, { agreedCents: 15_000 }));
  expect(first).toContain('$150.00 as agreed.');
});

it("demands nothing in any mail of a leased-on driver's record", async () => {
  const mails = await mailsOf({ leasedOn: true }, aDetail(), [0, 3, 7, 14]);
  expect(mails).toHaveLength(4);
  for (const mail of mails) expect(mail).not.toMatch(/invoice|payment|\bdue\b|\bpaid\b/i);
});

it('changes one profile field without clearing the others', async () => {
  const { driver } = await office.aCase();
  okBody(await driver.put('/me', { phone: '815-555-0100', leasedOn: true }));
  expect(okBody(await driver.put('/me', { name: 'A' }))).toMatchObject({ phone: '815-555-0100', leasedOn: true });
});

it.each([
  [{ stepMin: 61 }, 'stepMin'],
  [{ capCents: 0 }, 'capCents'],
  [{ clockEndsAt: 'dockIn' }, 'clockEndsAt'],
  [{ layoverCents: 25_000 }, 'layoverAfterMin'],
])('refuses the terms %o at their field', async (terms, field) => {
  const { driver, detail } = await office.aCase();
  expect((await driver.post('/stops', { ...detail.stop, ...terms })).body).toMatchObject({ field });
  expect((await driver.post('/brokers', { ...aBroker(), ...terms })).body).toMatchObject({ field });
});
