import { expect, test } from 'vitest';
import { lookingAhead } from '@/sync/look-ahead';

function setUp() {
  const asked: string[] = [];
  const after = lookingAhead(async ({ cursor, mark }, { large, ahead }) => {
    asked.push(`${mark}${cursor}${large ? '' : ' small'}${ahead ? ' ahead' : ''}`);
    return `${mark}${cursor}`;
  });
  return { asked, after: (page, tookMs = 100) => after({ page: { mark: 'a', ...page }, tookMs }) };
}

test('four large pages travel at once, none twice, and the last asks what follows it', async () => {
  const { asked, after } = setUp();
  expect(await after({ cursor: 10, nextCursors: [20, 30, 40, 50] })).toBe('a10');
  expect(asked).toEqual(['a10', 'a20', 'a30', 'a40']);
  for (const cursor of [20, 30, 40, 50, 60]) expect(await after({ cursor })).toBe(`a${cursor}`);
  expect(asked.slice(4)).toEqual(['a50', 'a60 ahead']);
});

test('each page is asked for up to where the next is guessed to start', () => {
  const spans: unknown[] = [];
  const after = lookingAhead(async ({ cursor }, { until }) => spans.push([cursor, until]));
  void after({ page: { cursor: 10, nextCursors: [20, 30] }, tookMs: 100 });
  expect(spans).toEqual([
    [10, 20],
    [20, 30],
    [30, undefined],
  ]);
});

test.each([
  { page: { cursor: 21 }, given: 'a21' },
  { page: { cursor: 20, mark: 'b' }, given: 'b20' },
])('a guess is dropped when the account has changed: $page', async ({ page, given }) => {
  const { after } = setUp();
  await after({ cursor: 10, nextCursors: [20] });
  expect(await after(page)).toBe(given);
});

test.each([
  { tookMs: 1_500, expected: ['a10', 'a20'] },
  { tookMs: 3_000, expected: ['a10 small'] },
  { tookMs: 8_000, expected: ['a10 small'] },
])('a slower link carries less: $tookMs ms a page', async ({ tookMs, expected }) => {
  const { asked, after } = setUp();
  await after({ cursor: 10, nextCursors: [20, 30, 40] }, tookMs);
  expect(asked).toEqual(expected);
});
