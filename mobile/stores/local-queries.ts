import type {
  FetchQueryOptions,
  GetNextPageParamFunction,
  QueryClient,
  QueryFunction,
  QueryKey,
} from '@tanstack/react-query';

/* Queries of this phone's records. They hold until a record changes, whether a screen asks or they are read ahead. */

/** The first part of the key of each. */
export const LOCAL_QUERY = 'local';

/** The first page fills a screen and no more, since the driver waits for that one. */
const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 40;

export type PageReader<Item> = (limit: number, after?: Item) => Promise<Item[]>;

interface LocalPagesOptions<Item> {
  queryKey: QueryKey;
  queryFn: QueryFunction<Item[], QueryKey, unknown>;
  initialPageParam: unknown;
  getNextPageParam: GetNextPageParamFunction<unknown, Item[]>;
  staleTime: number;
}

export function localQuery<Result>(key: unknown[], read: () => Promise<Result>): FetchQueryOptions<Result> {
  return { queryKey: [LOCAL_QUERY, ...key], queryFn: read, staleTime: Infinity };
}

export function localPages<Item>(key: string, readPage: PageReader<Item>): LocalPagesOptions<Item> {
  return {
    queryKey: [LOCAL_QUERY, key],
    queryFn: ({ pageParam }) => (pageParam ? readPage(PAGE_SIZE, pageParam as Item) : readPage(FIRST_PAGE_SIZE)),
    initialPageParam: null,
    getNextPageParam: (page, _, after) =>
      page.length === (after ? PAGE_SIZE : FIRST_PAGE_SIZE) ? page.at(-1) : undefined,
    staleTime: Infinity,
  };
}

export function outdateLocalQueries(queries: QueryClient): void {
  // The library starts neither a first read nor an unwatched one anew, and would take its answer for fresh.
  const missed = queries.getQueryCache().findAll({
    queryKey: [LOCAL_QUERY],
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined || !query.isActive(),
  });
  void queries.invalidateQueries({ queryKey: [LOCAL_QUERY] });
  for (const query of missed) {
    const outdate = (): void => void queries.invalidateQueries({ queryKey: query.queryKey, exact: true });
    query.promise?.then(outdate, () => undefined);
  }
}
