import { randomUUID } from 'node:crypto';
import { dateClaims, formatMoney, taxReport, toInstant } from '@detention/core';
import { aDetail, chicago } from '@detention/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { smtpError } from '../mail/inbox';
import { okBody } from '../support';
import { amountsIn, day, DAY_0, firstPage, openOffice } from './office';

const office = openOffice();

const BILLABLE_HOURS = { '13:00': 3, '12:00': 2, '09:50': 0 };

const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ send: fc.constantFrom('a', 'b', 'refused'), corrected: fc.boolean() }) },
  { weight: 7, arbitrary: fc.record({ days: fc.integer({ min: 0, max: 6 }) }) },
  { weight: 2, arbitrary: fc.record({ pay: fc.integer({ min: 1, max: 12_000 }) }) },
  fc.record({ rateCents: fc.constantFrom(7_500, 5_000) }),
  fc.record({ departed: fc.constantFrom(...(Object.keys(BILLABLE_HOURS) as (keyof typeof BILLABLE_HOURS)[])) }),
  fc.record({ remitTo: fc.constantFrom('First Factor', 'Second Factor') }),
  fc.record({ status: fc.constantFrom('open', 'open', 'paid', 'denied', 'withdrawn') }),
  fc.record({ unpay: fc.nat(1) }),
);

it('names only the present amount less payments and the present payee, and reports the payments to the cent', async () => {
  let demands = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), async (steps) => {
      office.server.clock.set(DAY_0);
      office.inbox.hooks.onRecipient = (address) =>
        address.startsWith('refused') && Promise.reject(smtpError(550, 'No'));
      const { driver, detail, to, send, mark, editStop, claim } = await office.aCase({
        detail: aDetail({ arrived: '08:00', departed: '13:00' }),
      });
      const truth = {
        ...{ today: 0, hours: 3, rateCents: 7_500, remitTo: 'First Factor' },
        payments: [] as { id: string; cents: number; receivedAt: string }[],
      };
      const sum = (payments: { cents: number }[]) => payments.reduce((cents, each) => cents + each.cents, 0);
      const checked = new Set();
      okBody(await driver.put('/me', { remitTo: truth.remitTo }));
      okBody(await send({ to: `a-${to}` }));

      for (const [index, each] of steps.entries()) {
        if ('send' in each) {
          const { status } = await send({ to: `${each.send}-${to}`, corrected: each.corrected });
          expect(truth.hours > 0 ? [200] : [200, 422]).toContain(status);
        }
        if ('rateCents' in each) await editStop({ rateCents: (truth.rateCents = each.rateCents) });
        if ('departed' in each) {
          truth.hours = BILLABLE_HOURS[each.departed];
          const edit = { at: chicago(each.departed), versions: { at: DAY_0 + index } };
          okBody(await driver.post('/stamps', { ...detail.stamps.at(-1), ...edit }));
        }
        if ('remitTo' in each) okBody(await driver.put('/me', { remitTo: (truth.remitTo = each.remitTo) }));
        if ('status' in each) expect((await mark(each)).status).toBeLessThan(500);
        if ('unpay' in each)
          for (const { id } of truth.payments.splice(each.unpay, 1)) okBody(await mark({ removePayment: id }));
        if ('pay' in each) {
          const payment = { id: randomUUID(), cents: each.pay, receivedAt: toInstant(day(truth.today)) };
          truth.payments.push(payment);
          okBody(await mark({ payment }));
        }
        if ('days' in each) await office.runOn((truth.today += each.days));

        const billedCents = truth.hours * truth.rateCents;
        for (const mail of ['a', 'b'].flatMap((name) => office.inbox.mailTo(`${name}-${to}`))) {
          if (checked.has(mail) || mail.subject!.startsWith('Withdrawn')) continue;
          checked.add(mail);
          demands++;
          const openCents = Math.max(0, billedCents - sum(truth.payments));
          expect([(await claim()).status, ...amountsIn(mail)]).toEqual(['open', formatMoney(openCents)]);
          const page = await firstPage(mail);
          expect(page).toContain(`Amount due ${formatMoney(billedCents)}`);
          expect(`${mail.text} ${page}`.match(/\w+ Factor/g)).toEqual([truth.remitTo, truth.remitTo]);
        }
      }
      const { months, lines } = taxReport(dateClaims([await claim()], 'America/Chicago'), 2027);
      const paidIn = (month: number) =>
        sum(truth.payments.filter(({ receivedAt }) => new Date(receivedAt).getUTCMonth() === month));
      expect(months.map(({ paidCents }) => paidCents)).toEqual(months.map((_, month) => paidIn(month)));
      expect(lines.reduce((cents, line) => cents + line.paidCents, 0)).toBe(sum(truth.payments));
      await mark({ status: 'denied' });
    }),
    { numRuns: Number(process.env.SCHEDULES ?? 12) },
  );
  expect(demands).toBeGreaterThan(10);
}, 300_000);
