import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currentStopId, HOUR_MS, inWorkingOrder, toInstant } from '../src';
import { aDetail, aStamp, aStop, chicago } from './builders';

const ms = (time, day?) => Date.parse(chicago(time, day));
const planned = (time, day?, fields = {}) => aDetail({}, { appointmentAt: time && chicago(time, day), ...fields });
const current = (details, nowMs, choice = null) =>
  details.find(({ stop }) => stop.id === currentStopId(details, choice, nowMs));

test('of 08:00, 12:00 and 16:00 the first is due, also for a driver who is late', () => {
  const stops = ['08:00', '12:00', '16:00'].map((time) => planned(time));
  expect([current(stops, ms('07:00')), current(stops, ms('11:00'))]).toEqual([stops[0], stops[0]]);
});

test('a stop missed two days ago gives way to today’s, and shows when there is no other', () => {
  const [missed, today] = [planned('08:00', '2027-01-03'), planned('16:00')];
  expect([current([missed, today], ms('07:00')), current([missed], ms('07:00'))]).toEqual([today, missed]);
});

test('a window is not missed while it is open', () => {
  const window = planned('00:00', undefined, { appointmentUntil: chicago('23:00') });
  expect(current([planned('20:00'), window], ms('15:00'))).toBe(window);
});

test('a first-come delivery waits for its pickup', () => {
  const [pickup, delivery] = [planned('14:00'), planned(null, undefined, { createdAt: chicago('06:05') })];
  expect(current([delivery, pickup], ms('07:00'))).toBe(pickup);
});

test('a choice by hand lapses when its stop is missed, or at an arrival elsewhere', () => {
  const [chosen, tomorrow] = [planned('08:00'), planned('08:00', '2027-01-06')];
  const choice = { stopId: chosen.stop.id, atMs: ms('07:00') };
  const [before, after] = [aDetail({ arrived: '06:00' }), aDetail({ arrived: '07:30' })];
  expect(current([chosen, before], ms('08:00'), choice)).toBe(chosen);
  expect(current([chosen, after], ms('08:00'), choice)).toBe(after);
  expect(current([chosen, tomorrow], ms('21:00'), choice)).toBe(tomorrow);
});

const NOW_MS = ms('12:00');
const anyStop = fc
  .record({
    hours: fc.option(fc.integer({ min: -100, max: 100 })),
    arrivedHoursAgo: fc.nat(100),
    stage: fc.constantFrom('planned', 'planned', 'open', 'departed', 'cancelled'),
  })
  .map(({ hours, arrivedHoursAgo, stage }) => {
    const appointmentAt = hours === null ? null : toInstant(NOW_MS + hours * HOUR_MS);
    const stop = aStop({ appointmentAt, state: stage === 'cancelled' ? stage : 'planned' });
    const kinds = { open: ['arrived'], departed: ['arrived', 'departed'] }[stage] ?? [];
    const stamps = kinds.map((kind) => aStamp(stop.id, kind, toInstant(NOW_MS - arrivedHoursAgo * HOUR_MS)));
    return { stop, stamps, stage, hours, arrivedHoursAgo };
  });

test('the latest open stop comes first, else the soonest that is not missed, in whatever order they are listed', () => {
  fc.assert(
    fc.property(fc.array(anyStop), (all) => {
      const shown = current(all, NOW_MS);
      const [open, waiting] = ['open', 'planned'].map((stage) => all.filter((each) => each.stage === stage));
      const due = waiting.filter(({ hours }) => hours !== null && hours > -12);
      expect(inWorkingOrder([...all].reverse(), NOW_MS)).toEqual(inWorkingOrder(all, NOW_MS));
      expect(shown?.stage).toBe((open[0] ?? waiting[0])?.stage);
      if (open.length > 0) expect(shown.arrivedHoursAgo).toBe(Math.min(...open.map((each) => each.arrivedHoursAgo)));
      else if (due.length > 0 && shown.hours !== null)
        expect(shown.hours).toBe(Math.min(...due.map(({ hours }) => hours)));
    }),
  );
});

test('a choice just made holds exactly while its stop has not ended', () => {
  fc.assert(
    fc.property(anyStop, fc.array(anyStop), (chosen, others) => {
      const shown = current([...others, chosen], NOW_MS, { stopId: chosen.stop.id, atMs: NOW_MS });
      expect(shown).toBe(['open', 'planned'].includes(chosen.stage) ? chosen : current(others, NOW_MS));
    }),
  );
});
