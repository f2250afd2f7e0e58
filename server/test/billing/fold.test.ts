import { DAY_MS } from '@detention/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeFacts, standingOf } from '../../src/billing/event';
import { accountPlan } from '../../src/billing/standing';

const START = Date.parse('2027-01-01');
const day = (count) => START + count * DAY_MS;
// Few distinct values, so that ties are common.
const moment = fc.constantFrom(0, 10, 29, 30, 31, 45, 60, 75).map(day);
const plan = fc.constantFrom('monthly', 'yearly');
const status = fc.constantFrom('pending', 'trial', 'active', 'cancelled', 'grace', 'hold', 'paused', 'expired');

const period = fc
  .record({
    month: fc.nat(2),
    signedMs: moment,
    extraDays: fc.constantFrom(0, 7),
    isUpgraded: fc.boolean(),
    revokedMs: fc.option(moment, { freq: 2 }),
  })
  .map(({ month, extraDays, ...rest }) => ({
    id: `t${month}`,
    plan: month === 2 ? 'yearly' : 'monthly',
    isTrial: month === 0,
    startsMs: day(month * 30),
    endsMs: day(month * 30 + 30 + extraDays),
    ...rest,
  }));

const appleEvent = fc.record({
  store: fc.constant('apple'),
  isTest: fc.constant(false),
  periods: fc.tuple(period),
  renewal: fc.option(
    fc.record({ signedMs: moment, autoRenews: fc.boolean(), isRetrying: fc.boolean(), graceEndsMs: fc.option(moment) }),
  ),
});
const appleEvents = fc.array(appleEvent, { minLength: 1, maxLength: 8 });

const googleEvents = fc
  .array(
    fc.record({
      store: fc.constant('google'),
      reading: fc.option(
        fc.record({ plan, status, endsMs: moment, orderId: fc.constantFrom('a', 'b'), isTest: fc.boolean() }),
      ),
      refundedOrderIds: fc.subarray(['a', 'b'], { maxLength: 1 }),
      isReplaced: fc.constantFrom(false, false, false, false, true),
    }),
    { minLength: 1, maxLength: 8 },
  )
  .map((events) => events.map((it, index) => ({ ...it, reading: it.reading && { ...it.reading, turn: index + 1 } })));

const withReordering = (lists) =>
  lists.chain((list) =>
    fc.tuple(
      fc.constant(list),
      fc.array(fc.constantFrom(...list)).chain((repeats) => {
        const all = [...list, ...repeats];
        return fc.shuffledSubarray(all, { minLength: all.length });
      }),
    ),
  );

const fold = (events) => standingOf(events.reduce(mergeFacts));

describe('folding what a store has said', () => {
  test.each([
    ['Apple', appleEvents],
    ['Google', googleEvents],
  ])('any order and repetition of events from %s gives one result', (_store, events) => {
    fc.assert(
      fc.property(withReordering(events), ([sent, received]) => {
        expect(fold(received)).toEqual(fold(sent));
      }),
      { numRuns: 1_000 },
    );
  });

  test('no receipt signed up to the refund undoes it', () => {
    fc.assert(
      fc.property(appleEvents, (events) => {
        const latest = events.reduce(mergeFacts).periods.at(-1);
        const revokedMs = day(75);
        const refund = { ...events[0], periods: [{ ...latest, signedMs: revokedMs, revokedMs }] };
        expect(fold([refund, ...events])).toMatchObject({ status: 'refunded', entitles: false });
      }),
    );
  });

  test('an account has Pro exactly while one of its purchases gives it, in whatever order they are listed', () => {
    const standing = fc.record({
      store: fc.constantFrom('apple', 'google', 'local'),
      plan,
      status,
      isTest: fc.boolean(),
      endsMs: moment,
      entitles: fc.boolean(),
    });
    const lists = withReordering(fc.array(standing, { minLength: 1, maxLength: 4 }));
    fc.assert(
      fc.property(lists, moment, ([standings, reordered], nowMs) => {
        const isPaid = standings.some(({ entitles, endsMs }) => entitles && endsMs > nowMs);
        expect(accountPlan(standings, nowMs).plan).toBe(isPaid ? 'pro' : 'free');
        expect(accountPlan(reordered, nowMs)).toEqual(accountPlan(standings, nowMs));
      }),
    );
  });
});
