import { expect, it } from 'vitest';
import { alertSubject, planReminders, toInstant } from '../../src';
import { aDetail, chicago } from '../builders';

const upcoming = (detail, dockRemindersUntilMs = Infinity) =>
  planReminders([detail], { nowMs: Date.parse(chicago('08:00')), dockRemindersUntilMs }).upcoming;
const ofKind = (kind, detail) => upcoming(detail).filter(({ id }) => alertSubject(id).kind === kind);
const timesOf = (alerts) => alerts.map(({ atMs }) => toInstant(atMs));
const waiting = (terms, stamps = {}) => aDetail({ arrived: '08:00', ...stamps }, terms);

it.each([
  [{}, ['09:15']],
  [{ noticeLeadMin: 60 }, ['08:45']],
  [{ noticeLeadMin: 0 }, ['09:45']],
  [{ noticeLeadMin: 120 }, ['08:01']],
  [{ toldBrokerAt: chicago('08:00') }, []],
])('with %o, asks for the advance notice at %s', (terms, times) => {
  expect(timesOf(ofKind('noticeDue', waiting(terms)))).toEqual(times.map((time) => chicago(time)));
});

it.each([
  [{}, [chicago('15:00'), chicago('11:00', '2027-01-06')]],
  [{ submitWithinHours: 48 }, [chicago('15:00'), chicago('11:00', '2027-01-07')]],
  [{ submitWithinHours: 2 }, [chicago('14:00')]],
  [{ notBilling: true }, []],
])('with %o, reminds a free driver to invoice at %s', (terms, times) => {
  expect(timesOf(upcoming(aDetail(undefined, terms), -Infinity))).toEqual(times);
});

it('stops reminding once there is a claim', () => {
  expect(upcoming({ ...aDetail(), claim: { status: 'open' } })).toEqual([]);
});

it("gives hourly totals by the broker's terms, and none once the clock has stopped", () => {
  expect(ofKind('hourlyTotal', waiting({ capCents: 10_000 }))[1]).toMatchObject({
    title: '$100.00 owed so far',
    body: expect.stringContaining('Capped at $100.00.'),
  });
  expect(ofKind('hourlyTotal', waiting({ clockEndsAt: 'completed' }, { completed: '11:30' }))).toHaveLength(1);
  expect(ofKind('hourlyTotal', waiting({ agreedCents: 15_000 }))).toEqual([]);
});
