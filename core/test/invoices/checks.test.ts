import { expect, test } from 'vitest';
import { claimWeaknesses, invoiceBlockers, isBrokerTold } from '../../src';
import { aDetail, aUser, chicago } from '../builders';

const weaknesses = (detail, user = aUser({ address: '1 Main St' }), at = chicago('14:00')) =>
  claimWeaknesses(detail, user, Date.parse(at));
const codes = (list) => list.map(({ code }) => code);

test.each([
  [aDetail(), []],
  [aDetail(undefined, { loadNo: '  ' }), ['load_no_required']],
  [aDetail({ arrived: '08:00' }), ['stop_unfinished']],
  [aDetail({ arrived: '08:00', departed: '10:00' }), ['nothing_billable']],
  [aDetail(undefined, { state: 'cancelled' }), ['stop_cancelled']],
  [
    { ...aDetail(undefined, { termsConfirmed: false }), facility: null, broker: null },
    ['facility_required', 'broker_required', 'terms_unconfirmed'],
  ],
])('what blocks an invoice (%#)', (detail, expected) => expect(codes(invoiceBlockers(detail))).toEqual(expected));

test('the checklist names each weakness', () => {
  const detail = aDetail({ arrived: '08:30', departed: '13:00' });
  expect(codes(weaknesses(detail))).toEqual(['no_bol', 'no_notice', 'late_arrival']);
  Object.assign(detail.stamps[0], { lat: 41.6 });
  Object.assign(detail.stamps[1], { originalAt: chicago('12:00'), lat: null, lng: null });
  expect(codes(weaknesses(detail)).slice(3)).toEqual(['edited_stamps', 'no_position', 'far_from_pin']);
});

const aNotice = (time, to = 'ap@broker.example', fields = {}) => ({
  ...{ to, cc: [], refused: [], status: 'sent', undelivered: false, sentAt: chicago(time) },
  ...fields,
});
const signed = (stopFields = {}, noticeAt = '09:20') => ({
  ...aDetail(undefined, stopFields),
  attachments: [{ kind: 'bol' }],
  advanceNotices: noticeAt ? [aNotice(noticeAt)] : [],
});
const titles = (...args) => weaknesses(...args).map(({ title }) => title);

test.each([
  ['a clean stop', signed(), []],
  ['a notice within free time', signed({}, '09:59'), []],
  ['a notice an hour after free time', signed({}, '11:00'), ['Advance notice was 1 h late']],
  ["a notice past the broker's deadline", signed({ noticeLeadMin: 60 }), ['Advance notice was 20 min late']],
  ['a call in time before a late email', signed({ toldBrokerAt: chicago('09:00') }, '11:00'), []],
  [
    'the late notice that it prints, and not the one in time to a typo',
    { ...signed(), advanceNotices: [aNotice('08:40', 'typo@broker.example'), aNotice('10:30')] },
    ['Advance notice was 30 min late'],
  ],
  ['a late call', signed({ toldBrokerAt: chicago('10:30') }, null), ['Advance notice was 30 min late']],
  ['an agreed amount with no notice', signed({ agreedCents: 15_000 }, null), []],
  ['BOL times a few minutes off', signed({ bolInAt: chicago('08:05'), bolOutAt: chicago('12:55') }), []],
  ['a later in time', signed({ bolInAt: chicago('09:10') }), ["The BOL's times differ from your stamps"]],
  ['an earlier out time', signed({ bolOutAt: chicago('12:45') }), ["The BOL's times differ from your stamps"]],
  [
    'an out time at Completed, where the clock ends',
    signed({ bolOutAt: chicago('12:45'), clockEndsAt: 'completed' }),
    [],
  ],
])('the checklist weighs %s', (_, detail, expected) => expect(titles(detail)).toEqual(expected));

test.each([
  ['its own address', 'desk@earlier.example', false],
  ["an address of the stop's present broker", 'ap@broker.example', true],
])('a notice for an earlier broker, sent to %s', (_, to, counts) => {
  const detail = { ...signed(), advanceNotices: [aNotice('09:20', to, { brokerId: 'earlier' })] };
  expect([isBrokerTold(detail), titles(detail)]).toEqual([counts, counts ? [] : ['No advance notice was sent']]);
});

test('a passed deadline counts, unless the invoice went in time', () => {
  const twoDaysOn = chicago('14:00', '2027-01-07');
  expect(titles(signed(), undefined, twoDaysOn)).toEqual(['25 h past the deadline']);
  expect(titles(signed(), undefined, chicago('15:30', '2027-01-16'))).toEqual(['10 days 2 h past the deadline']);
  expect(titles(signed({ submitWithinHours: 48 }), undefined, twoDaysOn)).toEqual(['1 h past the deadline']);
  expect(titles({ ...signed(), claim: { billedAt: chicago('15:00') } }, undefined, twoDaysOn)).toEqual([]);
});

test('an invoice needs an address to pay to, and a record does not', () => {
  expect(titles(signed(), aUser())).toEqual(['No address to pay to']);
  expect(titles(signed(), aUser({ remitTo: 'PO Box 9' }))).toEqual([]);
  expect(titles(signed(), aUser({ leasedOn: true }))).toEqual([]);
});

test('says why minutes that round down to nothing are not billable', () => {
  const detail = aDetail({ arrived: '08:00', departed: '10:14' }, { stepMin: 15, stepRounding: 'down' });
  expect(invoiceBlockers(detail)[0].message).toContain('14 billable min are less than one step');
});
