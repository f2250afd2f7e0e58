import { expect, it } from 'vitest';
import { isSameBroker, isSameFacility } from '../../src';
import { aBroker, aFacility } from '../builders';

it.each([
  [{ name: 'EXAMPLE FREIGHT, LLC' }, true],
  [{ name: 'Other', email: 'AP@broker.example' }, true],
  [{ name: 'Other', moreEmails: 'ap@broker.example' }, true],
  [{ name: 'Other', mcNumber: '012345' }, true],
  [{ mcNumber: 'MC 999' }, false],
  [{ name: 'Example Freight Lines' }, false],
])('a broker with %o is the same: %s', (fields, isSame) => {
  const added = aBroker({ email: 'loads@other.example', ...fields });
  expect(isSameBroker(aBroker({ mcNumber: 'MC-12345' }), added)).toBe(isSame);
});

it.each([
  [{ name: 'joliet cold storage inc.', address: '' }, true],
  [{ address: '100 Example Road' }, true],
  [{ name: 'JCS' }, true],
  [{ address: '900 Other Ave' }, false],
  [{ name: 'JCS', address: '' }, false],
  [{ city: 'Elwood' }, false],
])('a facility with %o is the same: %s', (fields, isSame) => {
  expect(isSameFacility(aFacility(), aFacility(fields))).toBe(isSame);
});
