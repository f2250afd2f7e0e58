import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  alertSubject,
  formatMoney,
  HOUR_MS,
  MINUTE_MS,
  planReminders,
  toInstant,
  type AdvanceNotice,
  type StopDetail,
} from '../../src';
import { aDetail, aStamp, chicago } from '../builders';

const at = (time: string, day?: string) => Date.parse(chicago(time, day));
const plan = (details: StopDetail[], nowMs: number, dockRemindersUntilMs = Infinity) =>
  planReminders(details, { nowMs, dockRemindersUntilMs });
const kindsOf = (alerts: { id: string }[]) => alerts.map(({ id }) => alertSubject(id)?.kind);
const textsOf = (alerts: { atMs: number; title: string; body: string }[]) =>
  alerts.map(({ atMs, title, body }) => [atMs, title, body]);

describe('the reminders of one stop', () => {
  it('are 30 minutes before and at the appointment while it is planned', () => {
    expect(textsOf(plan([aDetail({})], at('06:00')).upcoming)).toEqual([
      [at('07:30'), 'Appointment at 8:00 AM CST', 'Joliet Cold Storage. Tap Arrived when you get there.'],
      [at('08:00'), 'Time for your 8:00 AM CST appointment', expect.stringContaining('Arrived is not logged yet')],
    ]);
  });

  it('call a window a window, so that its start does not read as late', () => {
    const { upcoming } = plan([aDetail({}, { appointmentUntil: chicago('14:00') })], at('06:00'));
    expect(upcoming.map(({ title }) => title)).toEqual([
      'Your window opens at 8:00 AM CST',
      'Your window is open until 2:00 PM CST',
    ]);
  });

  it('are none for a planned stop with no appointment', () => {
    expect(plan([aDetail({}, { appointmentAt: null })], at('06:00'))).toEqual({ upcoming: [], due: [] });
  });

  it('count free time from the appointment after an early arrival', () => {
    const { due, upcoming } = plan([aDetail({ arrived: '07:40' })], at('07:40'));
    expect(textsOf(due)).toEqual([
      [at('07:40'), 'On site since 7:40 AM CST', 'Joliet Cold Storage. Free until 10:00 AM CST, then $75.00 / h.'],
    ]);
    expect(textsOf(upcoming.slice(0, 5))).toEqual([
      [at('08:00'), 'Time for your 8:00 AM CST appointment', expect.stringContaining('runs until 10:00 AM CST')],
      [at('09:15'), 'Free time ends at 10:00 AM CST', expect.stringContaining('Send the advance notice by 9:30 AM')],
      [at('10:00'), 'Free time ended at 10:00 AM CST', 'Joliet Cold Storage. Detention is running at $75.00 / h.'],
      [at('11:00'), '$75.00 owed so far', 'Joliet Cold Storage. 60 min billable as of 11:00 AM CST.'],
      [at('12:00'), '$150.00 owed so far', 'Joliet Cold Storage. 120 min billable as of 12:00 PM CST.'],
    ]);
  });

  it('name the day of a time that is not on the day they show', () => {
    const { upcoming } = plan([aDetail({ arrived: '23:00' })], at('23:00'), -Infinity);
    expect(textsOf(upcoming)).toEqual([
      [at('11:00', '2027-01-06'), 'Still on site?', expect.stringContaining('open since Jan 5, 11:00 PM CST')],
    ]);
  });

  it.each([
    ['queued', false],
    ['sent', false],
    ['failed', true],
  ])('with an advance notice that is %s, still ask for one: %s', (status, isAsked) => {
    const detail = { ...aDetail({ arrived: '08:00' }), advanceNotices: [{ status } as AdvanceNotice] };
    expect(kindsOf(plan([detail], at('08:00')).upcoming).includes('noticeDue')).toBe(isAsked);
  });

  it('keep only the latest total on screen', () => {
    const { due } = plan([aDetail({ arrived: '08:00' })], at('13:10'));
    expect(due.map(({ title }) => title)).toEqual(['On site since 8:00 AM CST', '$225.00 owed so far']);
  });

  it('are none once it is cancelled, or departed with nothing owed', () => {
    const over = [
      aDetail({ arrived: '08:00', departed: '09:00' }),
      aDetail({ arrived: '08:00' }, { state: 'cancelled' }),
    ];
    expect(plan(over, at('08:00'))).toEqual({ upcoming: [], due: [] });
  });
});

describe('any set of stops', () => {
  const DAY_START = at('00:00');
  const moment = fc.integer({ min: 0, max: 3 * 24 * 3600 }).map((seconds) => DAY_START + seconds * 1000);
  const stop = fc
    .record({
      appointmentMs: fc.option(moment),
      arrivedMs: fc.option(moment),
      freeMin: fc.integer({ min: 0, max: 600 }),
      rateCents: fc.integer({ min: 1, max: 50_000 }),
    })
    .map((terms) => {
      const { appointmentMs, arrivedMs, freeMin, rateCents } = terms;
      const detail = aDetail(
        {},
        { appointmentAt: appointmentMs === null ? null : toInstant(appointmentMs), freeMin, rateCents },
      );
      if (arrivedMs !== null) detail.stamps.push(aStamp(detail.stop.id, 'arrived', toInstant(arrivedMs)));
      return { ...terms, detail };
    });
  const untilMs = fc.oneof(moment, fc.constantFrom(Infinity, -Infinity));

  it('stays under 64, in the future and in order, and never loses an open-stop reminder', () => {
    fc.assert(
      fc.property(fc.array(stop, { maxLength: 40, size: 'max' }), moment, untilMs, (stops, nowMs, until) => {
        const details = stops.map(({ detail }) => detail);
        const { upcoming, due } = plan(details, nowMs, until);
        const times = upcoming.map(({ atMs }) => atMs);
        expect(upcoming.length).toBeLessThan(64);
        expect(times).toEqual([...times].sort((a, b) => a - b));
        expect(Math.min(...times)).toBeGreaterThan(nowMs);
        expect(new Set([...upcoming, ...due].map(({ id }) => id)).size).toBe(upcoming.length + due.length);
        const open = stops.filter(({ arrivedMs }) => arrivedMs !== null);
        expect(kindsOf([...upcoming, ...due]).filter((kind) => kind === 'stillOpen')).toHaveLength(open.length);
      }),
      { numRuns: 50 },
    );
  });

  it('has only the free reminder from the moment that the plan ends', () => {
    fc.assert(
      fc.property(stop, moment, untilMs, ({ detail }, nowMs, until) => {
        const { upcoming, due } = plan([detail], nowMs, until);
        const past = [...upcoming, ...due].filter(({ atMs }) => Math.max(atMs, nowMs) >= until);
        expect(kindsOf(past).filter((kind) => kind !== 'stillOpen')).toEqual([]);
      }),
    );
  });

  it('gives whole hours of the rate at each hour past free time', () => {
    fc.assert(
      fc.property(stop, ({ detail, arrivedMs, appointmentMs, freeMin, rateCents }) => {
        fc.pre(arrivedMs !== null);
        const freeEndsMs = Math.max(arrivedMs!, appointmentMs ?? 0) + freeMin * MINUTE_MS;
        const totals = plan([detail], arrivedMs!).upcoming.filter(({ id }) => id.startsWith('hourlyTotal'));
        expect(totals.map(({ atMs, title }) => [atMs, title])).toEqual(
          Array.from({ length: 48 }, (_, index) => [
            freeEndsMs + (index + 1) * HOUR_MS,
            `${formatMoney((index + 1) * rateCents)} owed so far`,
          ]),
        );
      }),
    );
  });
});
