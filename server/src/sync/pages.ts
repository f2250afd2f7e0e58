import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { claims } from '../db/tables/claims';
import { tombstones } from '../db/tables/records';
import type { UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { RECORD_TABLES } from '../rows/models';

/* Where pages of changes end. All of it is read from indexes, but for the claims' sizes. */

const PAGE_RECORDS = { usual: 1_000, large: 3_000 };
/** A claim counts as one more record for each of these, or a page could be gigabytes. */
const RECORD_BYTES = 4 * 1024;
const MOST_PAGES_AHEAD = 16;

export const SOURCES = { ...RECORD_TABLES, tombstones };
export type SourceName = keyof typeof SOURCES;

export function changedBetween(name: SourceName, ownerId: string, after: number, upTo: number): SQL | undefined {
  const table = SOURCES[name];
  return and(eq(table.ownerId, ownerId), gt(table.revision, after), lte(table.revision, upTo));
}

/** The first changes after `since` of each source. With each one's own limit, the database merges and does not sort. */
function firstChanges(user: UserRow, since: number, most: number): SQL {
  const selects = (Object.keys(SOURCES) as SourceName[]).map((name) => {
    const weight = name === 'claim' ? sql`1 + ${claims.sizeBytes} / ${RECORD_BYTES}` : sql`1`;
    return sql`(
      select ${name}::text as source, revision, ${weight} as weight from ${SOURCES[name]}
      where ${changedBetween(name, user.id, since, user.revision)} order by revision limit ${most})`;
  });
  return sql`(${sql.join(selects, sql` union all `)}) changes`;
}

type PageSize = keyof typeof PAGE_RECORDS;

interface PagePlan {
  cursor: number;
  /** Any other has no change after the page's start. */
  changedSources: SourceName[];
}

/** Ends at the revision that fills the page. A page never splits a revision, so it may run a little over. */
export async function planPage(db: Db, user: UserRow, since: number, size: PageSize): Promise<PagePlan> {
  if (since === user.revision) return { cursor: since, changedSources: [] };
  const most = PAGE_RECORDS[size];
  const { rows } = await db.execute<{ last: string | null; sources: SourceName[] | null }>(sql`
    select (min(revision) filter (where taken >= ${most}))::text as last, array_agg(distinct source) as sources
    from (
      select source, revision, sum(weight) over (order by revision rows unbounded preceding) as taken
      from ${firstChanges(user, since, most)} order by revision limit ${most}
    ) running`);
  const { last, sources } = rows[0] ?? {};
  // What fills a page says nothing of the changes behind it.
  if (last) return { cursor: Number(last), changedSources: Object.keys(SOURCES) as SourceName[] };
  return { cursor: user.revision, changedSources: sources ?? [] };
}

/** The ends of the large pages that follow, all but the last page's. */
export async function pageEndsAfter(db: Db, user: UserRow, cursor: number): Promise<number[]> {
  const ends: number[] = [];
  while (ends.length < MOST_PAGES_AHEAD) {
    const { cursor: end } = await planPage(db, user, ends.at(-1) ?? cursor, 'large');
    if (end === user.revision) break;
    ends.push(end);
  }
  return ends;
}
