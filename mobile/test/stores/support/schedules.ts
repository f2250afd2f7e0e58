import type { Fault } from '@detention/server/testing';
import fc from 'fast-check';

const weighted = <Value>(weights: [Value, number][]) =>
  fc.oneof(...weights.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight: weight * 2 })));

const ACTIONS = {
  tap: 12,
  arriveNow: 1,
  checkIn: 1,
  undo: 1,
  edit: 3,
  choose: 2,
  remove: 1,
  editStop: 2,
  photo: 2,
  deleteStop: 1,
  cancel: 1,
  invoice: 2,
  markPaid: 1,
  advanceNotice: 1,
  endWaits: 8,
  sync: 6,
  toggleSignal: 2,
  expireTokens: 1,
  restart: 2,
  backUp: 1,
  restore: 2,
  empty: 0.5,
};

export const schedules = fc.noBias(
  fc.record({
    steps: fc.array(
      fc.record({
        phone: fc.constantFrom(0, 1),
        action: weighted(Object.entries(ACTIONS) as [Action, number][]),
        pick: fc.nat(1000),
        /** Kills the app just before this many more SQL statements have run. */
        diesAfter: fc.oneof({ arbitrary: fc.constant(null), weight: 7 }, { arbitrary: fc.nat(12), weight: 1 }),
      }),
      { minLength: 25, maxLength: 45, size: 'max' },
    ),
    faults: fc.array(
      weighted<Fault | null>([
        [null, 12],
        [{ delay: 8 }, 2],
        [{ drop: 'before' }, 2],
        [{ drop: 'after' }, 3],
        [{ refuse: 503 }, 1],
        [{ refuse: 429 }, 1],
        [{ portal: true }, 1],
      ]),
      { minLength: 50, maxLength: 50 },
    ),
  }),
);

export type Action = keyof typeof ACTIONS;
export type Schedule = typeof schedules extends fc.Arbitrary<infer Value> ? Value : never;
