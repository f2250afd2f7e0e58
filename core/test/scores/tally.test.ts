import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatStars, namingShare, scoreFigures, tallyShares, type ScoreShare } from '../../src';

const aShare = (ownerId: string, fields: Partial<ScoreShare> = {}): ScoreShare => ({
  ownerId,
  name: 'Alder',
  contactId: 'alder.example',
  isCompanyContact: true,
  starSum: 5,
  ratingCount: 1,
  claimsSent: 0,
  claimsPaid: 0,
  ...fields,
});

it('gives each driver one voice, however many stops and broker records they rate', () => {
  const loud = [aShare('loud', { starSum: 60, ratingCount: 60 }), aShare('loud', { starSum: 40, ratingCount: 40 })];
  expect(formatStars(scoreFigures(tallyShares([aShare('quiet'), ...loud])))).toBe('3.0 from 101 ratings by 2 drivers');
});

it('lets one more driver move the mean of n by at most 4 / (n + 1)', () => {
  const ratedBy = (owner: fc.Arbitrary<string>) =>
    fc.array(
      fc
        .tuple(owner, fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 100 }))
        .map(([ownerId, stars, ratingCount]) => aShare(ownerId, { starSum: stars * ratingCount, ratingCount })),
      { minLength: 1 },
    );
  fc.assert(
    fc.property(ratedBy(fc.constantFrom(...'abcdef')), ratedBy(fc.constant('new')), (earlier, added) => {
      const [before, after] = [earlier, [...earlier, ...added]].map((shares) => scoreFigures(tallyShares(shares)));
      expect(Math.abs(after.avgStars! - before.avgStars!)).toBeLessThanOrEqual(4 / after.raterCount + 1e-9);
    }),
  );
});

it('takes the name that most drivers use, however they spell it, and the earliest on a tie', () => {
  const nameOf = (...votes: string[][]) => namingShare(votes.map(([ownerId, name]) => aShare(ownerId, { name })))?.name;
  expect(nameOf(['a', 'Crooks'], ['a', 'Crooks'], ['a', 'Crooks'], ['b', 'Alder Inc.'], ['c', 'ALDER INC'])).toBe(
    'Alder Inc.',
  );
  expect(nameOf(['a', 'Alder'], ['b', 'Crooks'])).toBe('Alder');
});

it("counts no claims sent to a lone driver's address beside a better-known one", () => {
  const lone = (contactId: string, isCompanyContact: boolean) =>
    aShare('z', { contactId, isCompanyContact, claimsSent: 3 });
  const claimsOf = (...shares: ScoreShare[]) => tallyShares(shares).claimsSent;
  expect(claimsOf(lone('z@gmail.com', false))).toBe(3);
  expect(claimsOf(aShare('a'), lone('z@gmail.com', false))).toBe(0);
  expect(claimsOf(aShare('a'), aShare('b'), lone('z.example', true))).toBe(0);
});
