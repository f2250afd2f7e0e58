import { facilitySchema, MINUTE_MS, type Facility, type FacilityQuery } from '@detention/core';
import { Mutex } from 'async-mutex';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { facilities } from '../db/tables/records';
import type { Db } from '../db/types';
import { createHelper } from '../helper-process';
import { createPace } from '../spare-time';
import type { SearchAnswer, SearchTask } from './search-worker';
import { directoryRevision, isPreloaded } from './shared-rows';

const REVISIONS_PER_PAGE = 250;

export interface DirectorySearch {
  /** The account's own facilities and then the shared ones, up to `limit` of each. */
  find(ownerId: string, query: FacilityQuery, limit: number): Promise<Facility[]>;
  close(): void;
}

function prepareFacilitiesJson(
  db: Db,
  name: string,
  condition: SQL | undefined,
): (values: Record<string, unknown>) => Promise<string> {
  const fields = facilitySchema.keyof().options.map((field) => sql`${sql.raw(`'${field}'`)}, ${facilities[field]}`);
  const query = db
    .select({ json: sql<string | null>`json_agg(json_build_object(${sql.join(fields, sql`, `)}))::text` })
    .from(facilities)
    .where(condition)
    .prepare(name);
  return async (values) => (await query.execute(values))[0]?.json ?? '[]';
}

/**
 * The index lives in a helper process, since building a large one takes seconds. The app searches its own
 * copy, so it is built only if another client asks, and again only after an import.
 */
export function createDirectorySearch(db: Db): DirectorySearch {
  const helper = createHelper<SearchTask, SearchAnswer>({
    module: new URL('search-worker', import.meta.url),
    taskLimitMs: 2 * MINUTE_MS,
  });
  const oneLoader = new Mutex();
  const pace = createPace();
  const { placeholder } = sql;
  const readOwn = prepareFacilitiesJson(db, 'own_facilities', eq(facilities.ownerId, placeholder('ownerId')));
  const readPage = prepareFacilitiesJson(
    db,
    'shared_facilities',
    and(isPreloaded, gt(facilities.revision, placeholder('since')), lte(facilities.revision, placeholder('upTo'))),
  );

  async function sendPages(from: number, needs: number): Promise<void> {
    for (let since = from; since < needs; since += REVISIONS_PER_PAGE) {
      await pace();
      const page = { since, upTo: Math.min(needs, since + REVISIONS_PER_PAGE) };
      const { revision } = await helper.run({ ...page, changedJson: await readPage(page) });
      // A helper that took over from a dead one needs the earlier pages first.
      if (revision !== page.upTo) return;
    }
  }

  return {
    async find(ownerId, query, limit) {
      const needs = await directoryRevision(db);
      const ownJson = await readOwn({ ownerId });
      return oneLoader.runExclusive(async () => {
        // Room to load it all twice. A helper that keeps dying must not be fed for ever.
        for (let loadsLeft = 2; loadsLeft >= 0; loadsLeft--) {
          const { found, revision } = await helper.run({ needs, ownJson, query, limit });
          if (found) return found;
          await sendPages(revision, needs);
        }
        throw new Error('The search helper keeps losing its index. It may be short of memory.');
      });
    },
    close: helper.end,
  };
}
