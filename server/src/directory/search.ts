import { facilitySchema, MINUTE_MS, type Facility, type FacilityQuery } from '@detention/core';
import { Mutex } from 'async-mutex';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { facilities } from '../db/tables/records';
import type { Db } from '../db/types';
import { createHelper } from '../helper-process';
import type { SearchAnswer, SearchTask } from './search-worker';
import { directoryRevision, isPreloaded } from './shared-rows';

const REVISIONS_PER_PAGE = 500;

export interface DirectorySearch {
  /** The account's own facilities and then the shared ones, up to `limit` of each. */
  find(ownerId: string, query: FacilityQuery, limit: number): Promise<Facility[]>;
  close(): void;
}

async function facilitiesJson(db: Db, condition: SQL | undefined): Promise<string> {
  const fields = facilitySchema.keyof().options.map((field) => sql`${field}::text, ${facilities[field]}`);
  const [list] = await db
    .select({ json: sql<string | null>`json_agg(json_build_object(${sql.join(fields, sql`, `)}))::text` })
    .from(facilities)
    .where(condition);
  return list?.json ?? '[]';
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

  async function sendPage(since: number, needs: number): Promise<void> {
    const upTo = Math.min(needs, since + REVISIONS_PER_PAGE);
    const inPage = and(isPreloaded, gt(facilities.revision, since), lte(facilities.revision, upTo));
    await helper.run({ since, upTo, changedJson: await facilitiesJson(db, inPage) });
  }

  return {
    async find(ownerId, query, limit) {
      const needs = await directoryRevision(db);
      const ownJson = await facilitiesJson(db, eq(facilities.ownerId, ownerId));
      return oneLoader.runExclusive(async () => {
        // Room to load it all twice. A helper that keeps dying must not be fed for ever.
        for (let pagesLeft = 2 * (needs / REVISIONS_PER_PAGE + 1); pagesLeft > 0; pagesLeft--) {
          const { found, revision } = await helper.run({ needs, ownJson, query, limit });
          if (found) return found;
          await sendPage(revision, needs);
        }
        throw new Error('The search helper keeps losing its index. It may be short of memory.');
      });
    },
    close: helper.end,
  };
}
