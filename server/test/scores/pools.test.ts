import { randomUUID } from 'node:crypto';
import { formatStars, scoreFigures } from '@detention/core';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { scoreShares } from '../../src/db/tables/scores';
import type { Share } from '../../src/scores/shares';
import { tallyPool } from '../../src/scores/tally';
import { sharedServer } from '../support/shared-server';

const server = sharedServer();
const [ALDER, ELSEWHERE] = [randomUUID(), randomUUID()];
const owners: Record<string, string> = {};
beforeAll(async () => {
  for (const letter of 'abcz') owners[letter] = (await server.signUp()).id;
});

const aShare = (driver: string, fields: Partial<Share> = {}) => ({
  ownerId: owners[driver],
  name: 'Alder',
  contactId: ALDER,
  isCompanyContact: true,
  starSum: 5,
  ratingCount: 1,
  claimsSent: 0,
  claimsPaid: 0,
  ...fields,
});

async function tally(shares: ReturnType<typeof aShare>[]) {
  const poolId = randomUUID();
  const placed = { targetType: 'broker', homeId: poolId, poolId, isPublic: true } as const;
  await server.db.insert(scoreShares).values(shares.map((share) => ({ ...share, ...placed, targetId: randomUUID() })));
  const { totals, label } = (await tallyPool(server.db, poolId))!;
  return { ...scoreFigures(totals), ...label };
}

it('gives each driver one voice, however many stops and broker records they rate', async () => {
  const loud = [aShare('z', { starSum: 60, ratingCount: 60 }), aShare('z', { starSum: 40, ratingCount: 40 })];
  expect(formatStars(await tally([aShare('a'), ...loud]))).toBe('3.0 from 101 ratings by 2 drivers');
});

it('lets one more driver move the mean of n by at most 4 / (n + 1)', async () => {
  const ratedBy = (drivers: string) =>
    fc.array(
      fc
        .tuple(fc.constantFrom(...drivers), fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 100 }))
        .map(([driver, stars, ratingCount]) => aShare(driver, { starSum: stars * ratingCount, ratingCount })),
      { minLength: 1 },
    );
  await fc.assert(
    fc.asyncProperty(ratedBy('abc'), ratedBy('z'), async (earlier, added) => {
      const [before, after] = [await tally(earlier), await tally([...earlier, ...added])];
      expect(Math.abs(after.avgStars! - before.avgStars!)).toBeLessThanOrEqual(4 / after.raterCount + 1e-9);
    }),
    { seed: 15, numRuns: 30 },
  );
});

it('takes the name that most drivers use, however they spell it, and the earliest on a tie', async () => {
  const nameOf = async (...votes: string[][]) =>
    (await tally(votes.map(([driver, name]) => aShare(driver, { name })))).name;
  const crooks = ['Crooks', 'CROOKS', 'Crooks.'].map((name) => ['a', name]);
  expect(await nameOf(...crooks, ['b', 'Alder Inc.'], ['c', 'ALDER INC'])).toBe('Alder Inc.');
  expect(await nameOf(['a', 'Crooks'], ['b', 'Alder'])).toBe('Crooks');
});

it("counts no claims sent to a lone driver's address beside a better-known one", async () => {
  const lone = (isCompanyContact: boolean) => aShare('z', { contactId: ELSEWHERE, isCompanyContact, claimsSent: 3 });
  expect((await tally([lone(false)])).claimsSent).toBe(3);
  expect((await tally([aShare('a'), lone(false)])).claimsSent).toBe(0);
  expect((await tally([aShare('a'), aShare('b'), lone(true)])).claimsSent).toBe(0);
});
