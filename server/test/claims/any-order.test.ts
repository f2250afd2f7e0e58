import { randomUUID } from 'node:crypto';
import { dateClaims, formatMoney, taxReport, toInstant } from '@detention/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { smtpError } from '../mail/inbox';
import { okBody } from '../support';
import { amountsIn, day, DAY_0, openOffice } from './office';

const office = openOffice();

const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ send: fc.constantFrom('a', 'b', 'refused'), corrected: fc.boolean() }) },
  { weight: 5, arbitrary: fc.record({ days: fc.integer({ min: 0, max: 6 }) }) },
  { weight: 2, arbitrary: fc.record({ pay: fc.integer({ min: 1, max: 12_000 }) }) },
  fc.record({ rateCents: fc.constantFrom(7_500, 5_000) }),
  fc.record({ remitTo: fc.constantFrom('First Factor', 'Second Factor') }),
  fc.record({ status: fc.constantFrom('open', 'open', 'paid', 'denied', 'withdrawn') }),
  fc.record({ unpay: fc.nat(3) }),
);

it('names only the present amount less payments and the present payee, and reports the payments to the cent', async () => {
  let demands = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), async (steps) => {
      office.server.clock.set(DAY_0);
      office.inbox.hooks.onRecipient = (address) =>
        address.startsWith('refused') && Promise.reject(smtpError(550, 'No'));
      const { driver, to, send, mark, editStop, claim } = await office.aCase();
      const truth = {
        today: 0,
        rateCents: 7_500,
        remitTo: 'First Factor',
        payments: [] as { id: string; cents: number }[],
      };
      const paid = () => truth.payments.reduce((sum, { cents }) => sum + cents, 0);
      const received = () => ['a', 'b'].flatMap((name) => office.inbox.mailTo(`${name}-${to}`));
      okBody(await driver.put('/me', { remitTo: truth.remitTo }));
      okBody(await send({ to: `a-${to}` }));

      for (const each of steps) {
        if ('send' in each) okBody(await send({ to: `${each.send}-${to}`, corrected: each.corrected }));
        if ('rateCents' in each) await editStop({ rateCents: (truth.rateCents = each.rateCents) });
        if ('remitTo' in each) okBody(await driver.put('/me', { remitTo: (truth.remitTo = each.remitTo) }));
        if ('status' in each) expect((await mark(each)).status).toBeLessThan(500);
        if ('unpay' in each)
          for (const { id } of truth.payments.splice(each.unpay, 1)) okBody(await mark({ removePayment: id }));
        if ('pay' in each) {
          const payment = { id: randomUUID(), cents: each.pay, receivedAt: toInstant(day(truth.today)) };
          truth.payments.push(payment);
          okBody(await mark({ payment }));
        }
        if (!('days' in each)) continue;
        const [before, { status }] = [received(), await claim()];
        await office.runOn((truth.today += each.days));
        for (const mail of received().filter((one) => !before.includes(one) && !one.subject!.startsWith('Withdrawn'))) {
          demands++;
          expect([status, ...amountsIn(mail)]).toEqual([
            'open',
            formatMoney(Math.max(0, 3 * truth.rateCents - paid())),
          ]);
          expect(mail.text!.match(/\w+ Factor/g)).toEqual([truth.remitTo]);
        }
      }
      const { total, lines } = taxReport(dateClaims([await claim()], 'America/Chicago'), 2027);
      expect([total.paidCents, lines.reduce((sum, line) => sum + line.paidCents, 0)]).toEqual([paid(), paid()]);
      await mark({ status: 'denied' });
    }),
    { numRuns: Number(process.env.SCHEDULES ?? 12) },
  );
  expect(demands).toBeGreaterThan(0);
});
