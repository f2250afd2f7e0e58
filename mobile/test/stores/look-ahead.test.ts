import { expect, test } from 'vitest';
import { lookingAhead } from '@/sync/look-ahead';

function setUp() {
  const asked: string[] = [];
  const after = lookingAhead(async ({ cursor, mark }, { large }) => {
    asked.push(`${mark}${cursor}${large ? '' : ' small'}`);
    return `${mark}${cursor}`;
  });
  return { asked, after: (page, tookMs = 100) => after({ page: { mark: 'a', ...page }, tookMs }) };
}

test('two large pages travel at once, and none twice', async () => {
  const { asked, after } = setUp();
  expect([await after({ cursor: 10, nextCursor: 20 }), asked]).toEqual(['a10', ['a10', 'a20']]);
  expect([await after({ cursor: 20 }), asked]).toEqual(['a20', ['a10', 'a20']]);
});

test.each([
  { page: { cursor: 21 }, given: 'a21' },
  { page: { cursor: 20, mark: 'b' }, given: 'b20' },
])('a guess is dropped when the account has changed: $page', async ({ page, given }) => {
  const { after } = setUp();
  await after({ cursor: 10, nextCursor: 20 });
  expect(await after(page)).toBe(given);
});

test('a slow link carries one small page at a time', async () => {
  const { asked, after } = setUp();
  await after({ cursor: 10, nextCursor: 20 }, 8_000);
  expect(asked).toEqual(['a10 small']);
});
