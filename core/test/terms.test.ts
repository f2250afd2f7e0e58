import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detentionLines, detentionSoFar, finalDetention, parseDollars, toInstant } from '../src';
import { aDetail, aStamp, aStop, chicago } from './builders';

const START = Date.parse(chicago('08:00'));
const after = (minutes) => toInstant(START + minutes * 60_000);

// Small ranges too, so that thresholds are met exactly.
const minutes = fc.oneof(fc.nat(12), fc.nat(900));
const cents = fc.oneof(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 1, max: 100_000 }));
const half = (values) => fc.option(values, { freq: 2 });
const visits = fc.record({
  workMin: minutes,
  lingerMin: minutes,
  hasCompleted: fc.boolean(),
  freeMin: fc.oneof(fc.nat(5), fc.nat(600)),
  rateCents: fc.integer({ min: 1, max: 50_000 }),
});
const moreTerms = fc.record({
  clockEndsAt: fc.constantFrom('departed', 'completed'),
  stepMin: fc.integer({ min: 1, max: 60 }),
  stepRounding: fc.constantFrom('up', 'down'),
  capCents: half(cents),
  layoverAfterMin: half(minutes.map((value) => value + 1)),
  layoverCents: half(cents),
  agreedCents: fc.option(cents, { freq: 2 }).map((value) => (value % 3 ? null : value)),
});

function stamped({ workMin, lingerMin, hasCompleted, freeMin, rateCents }, terms = {}) {
  const stop = aStop({ freeMin, rateCents, ...terms });
  const times = { arrived: 0, ...(hasCompleted && { completed: workMin }), departed: workMin + lingerMin };
  return { stop, stamps: Object.entries(times).map(([kind, at]) => aStamp(stop.id, kind, after(at))) };
}

// A meter that ticks minute by minute in sixtieths of a cent, sharing nothing with the formula.
function oracle({ workMin, lingerMin, hasCompleted, freeMin, rateCents }, terms) {
  const lastMin = terms.clockEndsAt === 'completed' && hasCompleted ? workMin : workMin + lingerMin;
  let [ticks, intoStep, sixtieths, isLayover] = [0, 0, 0n, false];
  for (let minute = freeMin + 1; minute <= lastMin; minute++) {
    if (++ticks === terms.layoverAfterMin && terms.layoverCents !== null) isLayover = true;
    intoStep += 1;
    if (intoStep === (terms.stepRounding === 'up' ? 1 : terms.stepMin)) sixtieths += BigInt(rateCents * terms.stepMin);
    if (intoStep === terms.stepMin) intoStep = 0;
  }
  const metered = Number((sixtieths + 30n) / 60n);
  if (terms.agreedCents !== null) return terms.agreedCents;
  if (isLayover) return terms.layoverCents;
  return terms.capCents !== null && terms.capCents < metered ? terms.capCents : metered;
}

test('every combination of terms agrees with the integer oracle', () => {
  fc.assert(
    fc.property(visits, moreTerms, (visit, terms) => {
      expect(finalDetention(stamped(visit, terms)).payCents).toBe(oracle(visit, terms));
    }),
    { numRuns: 3000 },
  );
});

test('with no terms set, it is the plain formula in its five lines', () => {
  fc.assert(
    fc.property(visits, (visit) => {
      const detail = stamped(visit);
      const detention = finalDetention(detail);
      const billable = Math.max(0, visit.workMin + visit.lingerMin - visit.freeMin);
      expect(detention.payCents).toBe(Math.round((billable * visit.rateCents) / 60));
      expect(detentionLines(detail.stop, detention, 'UTC')).toHaveLength(5);
    }),
  );
});

test('a clerk who adds up the printed amounts gets the total', () => {
  fc.assert(
    fc.property(visits, moreTerms, (visit, terms) => {
      const detail = stamped(visit, terms);
      const detention = finalDetention(detail);
      const amounts = detentionLines(detail.stop, detention, 'UTC').slice(5);
      const sum = amounts.reduce(
        (total, { value }) => total + parseDollars(value.replace('−', '-').replace('+', '')),
        0,
      );
      expect(amounts.length > 0 ? sum : detention.minuteCents).toBe(detention.payCents);
    }),
  );
});

test('the running total stops at Completed when the clock does', () => {
  const detail = aDetail({ arrived: '08:00', completed: '11:30' }, { clockEndsAt: 'completed', rateCents: 5000 });
  expect(detentionSoFar(detail, Date.parse(chicago('15:00')))).toMatchObject({ payCents: 7500, endedBy: 'completed' });
  expect(finalDetention(detail)).toBeNull();
});
