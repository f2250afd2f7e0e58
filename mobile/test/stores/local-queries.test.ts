import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { localQuery, outdateLocalQueries } from '@/stores/local-queries';

/** A record changes after the first read has seen it, and before that read has answered. */
function readAcrossAChange() {
  const queries = new QueryClient();
  let loadNo = 'before';
  const query = localQuery(['load'], async () => {
    const seen = loadNo;
    await new Promise((resolve) => setTimeout(resolve));
    return seen;
  });
  const change = () => {
    loadNo = 'after';
    outdateLocalQueries(queries);
  };
  return { queries, query, change };
}

test('a screen whose first read a change overtook shows the change', async () => {
  const { queries, query, change } = readAcrossAChange();
  const screen = new QueryObserver(queries, query);
  const close = screen.subscribe(() => undefined);
  change();
  await vi.waitFor(() => expect(screen.getCurrentResult().data).toBe('after'));
  close();
});

test('what was read ahead across a change is read again when it is asked for', async () => {
  const { queries, query, change } = readAcrossAChange();
  const readingAhead = queries.prefetchQuery(query);
  change();
  await readingAhead;
  await vi.waitFor(async () => expect(await queries.fetchQuery(query)).toBe('after'));
});
