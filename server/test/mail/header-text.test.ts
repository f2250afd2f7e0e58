import fc from 'fast-check';
import { expect, it } from 'vitest';
import { headerText } from '../../src/mail/header-text';

it.each([
  ['load https://bank.example/login at www.bank.example', 'load at'],
  ['pay at bank.example/x or 203.0.113.9:8080/y now', 'pay at or now'],
  ['Amazon.com Fulfillment', 'Amazon com Fulfillment'],
  [
    'ｂａｎｋ．ｅｘａｍｐｌｅ and bank\u200b.example and bank。example',
    'bank example and bank example and bank example',
  ],
])('takes the links out of "%s"', (text, clean) => expect(headerText(text)).toBe(clean));

it.each([
  'Re: [Second Notice] Detention invoice DP-1A2B for load 12.5/B: $1,225.00',
  'J.B. Hunt, St. Louis D.C. #4',
  'Café Ñandú',
])('leaves "%s" as it is', (text) => expect(headerText(text)).toBe(text));

it('lets no mix of pieces leave a link', () => {
  const piece = fc.constantFrom(
    'http',
    's',
    '://',
    'www',
    '.',
    '。',
    'bank',
    'com',
    '/',
    ' ',
    '\u200b',
    '\n',
    '1',
    '@',
    '-',
  );
  fc.assert(
    fc.property(fc.array(piece, { size: 'medium' }), (pieces) => {
      expect(headerText(pieces.join(''))).not.toMatch(/[a-z]:\/\/|[a-z\d][.。][a-z]{2}|\n/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
