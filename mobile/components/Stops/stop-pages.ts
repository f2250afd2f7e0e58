import type { StopDetail } from '@detention/core';
import type { Lists } from '@/stores/account/lists';
import type { PageReader } from '@/stores/local-queries';

export function stopPages(lists: Lists, search = ''): [key: string, readPage: PageReader<StopDetail>] {
  return [`stops ${search}`, (limit, after) => lists.stops(limit, after, search)];
}
