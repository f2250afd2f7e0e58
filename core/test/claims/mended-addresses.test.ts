import { expect, test } from 'vitest';
import { mendAddresses } from '../../src';

const failed = (...to) => ({ to, status: 'failed', refused: [] });
const sent = (to, refused = []) => ({ to, status: 'sent', refused: refused.map((address) => ({ address })) });

test.each([
  ['a refused address is replaced', [failed('typo')], ['typo'], ['ap'], ['ap']],
  ['those that work are kept', [sent(['pat', 'typo'], ['typo'])], ['pat', 'typo'], ['lee'], ['pat', 'lee']],
  ['the list stays at three', [failed('typo')], ['a', 'b', 'typo'], ['c', 'd'], ['a', 'b', 'c']],
  ['a retry to the same address changes nothing', [failed('ap')], ['ap'], ['ap', 'lee'], undefined],
  ['another address for one claim changes nothing', [sent(['ap'])], ['ap'], ['lee'], undefined],
  ['an address that took a later mail stays', [failed('ap'), sent(['ap'])], ['ap'], ['lee'], undefined],
])("a broker's saved addresses: %s", (_, mails, saved, typed, mended) => {
  expect(mendAddresses({ mails }, saved, typed)?.mended).toEqual(mended);
});
