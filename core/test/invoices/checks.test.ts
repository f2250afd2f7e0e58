import { expect, test } from 'vitest';
import { claimWeaknesses, invoiceBlockers } from '../../src';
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
