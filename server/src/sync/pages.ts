import type { SyncPage, SyncQuery } from '@detention/core';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { claims } from '../db/tables/claims';
import { tombstones } from '../db/tables/records';
import type { UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { RECORD_TABLES } from '../rows/models';

/* Where pages of changes end. All of it is read from indexes, but for the claims' sizes. */

const PAGE_RECORDS = { usual: 1_000, large: 4_000 };
/** A claim counts as one more record for each of these, or a page could be gigabytes. */
const RECORD_BYTES = 4 * 1024;
const MOST_PAGES_AHEAD = 16;

export const SOURCES = { ...RECORD_TABLES, tombstones };
export type SourceName = keyof typeof SOURCES;

export function changedBetween(name: SourceName, ownerId: string, after: number, upTo: number): SQL | undefined {
  const table = SOURCES[name];
  return and(eq(table.ownerId, ownerId), gt(table.revision, after), lte(table.revision, upTo));
}

interface Change {
  source: SourceName;
  revision: number;
  /** How many records it counts as. */
  weight: number;
}

/** Each source's first changes between two revisions, in the order of their revisions. */
async function firstChanges(db: Db, ownerId: string, after: number, upTo: number, most: number): Promise<Change[]> {
  const selects = (Object.keys(SOURCES) as SourceName[]).map((name) => {
    const weights = name === 'claim' ? sql`json_agg(1 + ${claims.sizeBytes} / ${RECORD_BYTES})` : sql`null::json`;
    return sql`select ${name}::text as source, json_agg(revision) as revisions, ${weights} as weights from (
      select * from ${SOURCES[name]} where ${changedBetween(name, ownerId, after, upTo)}
      order by revision limit ${most}) as ${SOURCES[name]}`;
  });
  const { rows } = await db.execute<{ source: SourceName; revisions: number[] | null; weights: number[] | null }>(
    sql.join(selects, sql` union all `),
  );
  return rows
    .flatMap(({ source, revisions, weights }) =>
      (revisions ?? []).map((revision, at) => ({ source, revision, weight: weights?.[at] ?? 1 })),
    )
    .sort((a, b) => a.revision - b.revision);
}

/** The revisions that fill a first page and the large ones after it. A page never splits a revision, so it may run over. */
function pageEnds(changes: Change[], firstRecords: number): number[] {
  const ends: number[] = [];
  let room = firstRecords;
  for (const { revision, weight } of changes) {
    if (revision !== ends.at(-1)) room -= weight;
    if (room > 0) continue;
    ends.push(revision);
    room = PAGE_RECORDS.large;
  }
  return ends;
}

interface PagePlan extends Pick<SyncPage, 'cursor' | 'nextCursors'> {
  /** Any other has no change in the page. */
  changedSources: Set<SourceName>;
}

export async function planPage(
  db: Db,
  user: UserRow,
  { since, until = 0, large, ahead }: SyncQuery,
): Promise<PagePlan> {
  const records = PAGE_RECORDS[large ? 'large' : 'usual'];
  const most = records + (ahead ? MOST_PAGES_AHEAD * PAGE_RECORDS.large : 0);
  const upTo = until > since ? Math.min(until, user.revision) : user.revision;
  const changes = since < upTo ? await firstChanges(db, user.id, since, upTo, most) : [];
  // Further on, a source that was cut off at `most` would be missing.
  const [cursor = upTo, ...later] = pageEnds(changes.slice(0, most), records);
  return {
    cursor,
    nextCursors: ahead ? later.filter((end) => end < user.revision).slice(0, MOST_PAGES_AHEAD) : undefined,
    changedSources: new Set(changes.filter(({ revision }) => revision <= cursor).map(({ source }) => source)),
  };
}
