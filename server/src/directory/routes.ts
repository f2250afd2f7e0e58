import {
  directoryPageSchema,
  facilityTypeSchema,
  stateCodeSchema,
  textSchema,
  toStateCode,
  type DirectoryPage,
  type FacilityQuery,
} from '@detention/core';
import { and, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { facilities } from '../db/tables/records';
import type { Db } from '../db/types';
import { createCapacity } from '../http/capacity';
import type { App } from '../http/types';
import { toRecord } from '../rows/models';
import { createDirectorySearch } from './search';
import { directoryRevision, isPreloaded } from './shared-rows';

const PAGE_SIZE = 1_000;
const SEARCH_LIMIT = 100;

const querySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  q: textSchema(100).optional(),
  state: textSchema(40).overwrite(toStateCode).pipe(stateCodeSchema).optional(),
  type: z.string().toLowerCase().pipe(facilityTypeSchema).optional(),
});

async function pageSince(db: Db, since: number): Promise<DirectoryPage> {
  const rows = await db
    .select()
    .from(facilities)
    .where(and(isPreloaded, gt(facilities.revision, since)))
    .orderBy(facilities.revision)
    .limit(PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE);
  // A cursor below `since` tells a phone that the directory was restored from a backup.
  const cursor = page.at(-1)?.revision ?? Math.min(since, await directoryRevision(db));
  return { facilities: page.map((row) => toRecord('facility', row)), cursor, more: rows.length > PAGE_SIZE };
}

export function registerDirectoryRoutes(app: App, { db }: Context): void {
  const directory = createDirectorySearch(db);
  const searching = createCapacity({ perAccount: 8, inAll: 64, noun: 'searches' });
  app.addHook('onClose', async () => directory.close());

  async function search(ownerId: string, query: FacilityQuery): Promise<DirectoryPage> {
    const found = await searching(ownerId, () => directory.find(ownerId, query, SEARCH_LIMIT + 1));
    return { facilities: found.slice(0, SEARCH_LIMIT), cursor: 0, more: found.length > SEARCH_LIMIT };
  }

  app.get(
    '/facilities',
    {
      schema: {
        summary: 'Page the preloaded directory, or search it together with your own facilities',
        querystring: querySchema,
        response: { 200: directoryPageSchema },
      },
    },
    ({ user, query: { since, ...query } }) =>
      Object.keys(query).length > 0 ? search(user.id, query) : pageSince(db, since),
  );
}
