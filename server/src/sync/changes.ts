import {
  isActive,
  RECORD_TYPES,
  recordTypeSchema,
  stopStateSchema,
  type RecordLists,
  type SyncPage,
  type SyncQuery,
} from '@detention/core';
import { and, desc, eq, gt, inArray, isNull, lte, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { selectMany } from '../db/select-many';
import { facilities, stops, tombstones } from '../db/tables/records';
import type { UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { RECORD_TABLES, toAttachment, toRecord, type RowOf } from '../rows/models';

const PAGE_RECORDS = { usual: 1_000, large: 2_500 };
const MOST_EARLY_STOPS = 50;

const SOURCES = { ...RECORD_TABLES, tombstones };
type SourceName = keyof typeof SOURCES;

/**
 * The changes after revision `since`, up to the revision that `user` was read at. Those are all committed, and a
 * row that changes meanwhile moves past the page and comes with a later one, so no snapshot is needed.
 */
export async function readChanges(
  { db, publicUrl }: Context,
  user: UserRow,
  { since, large, openFirst }: SyncQuery,
): Promise<Pick<SyncPage, 'records' | 'deleted' | 'cursor' | 'nextCursor'>> {
  const { cursor, changedSources } = await planPage(db, user, since, PAGE_RECORDS[large ? 'large' : 'usual']);
  const following = await planPage(db, user, cursor, PAGE_RECORDS.large);
  const earlyIds = openFirst && since === 0 && cursor < user.revision ? await openStopsAndParties(db, user.id) : [];

  async function read<Name extends SourceName>(name: Name): Promise<(typeof SOURCES)[Name]['$inferSelect'][]> {
    if (!changedSources.includes(name)) return [];
    const table = SOURCES[name as SourceName];
    const early = and(changedBetween(name, user.id, cursor, user.revision), inArray(familyColumn(name), earlyIds));
    const isWanted = or(changedBetween(name, user.id, since, cursor), earlyIds.length > 0 ? early : undefined);
    const rows = await selectMany(db, table, isWanted, table.revision);
    return rows as (typeof SOURCES)[Name]['$inferSelect'][];
  }

  const lists: Partial<Record<keyof RecordLists, unknown[]>> = {};
  for (const type of recordTypeSchema.options) {
    lists[type] = (await read(type)).map((row) =>
      type === 'attachment'
        ? toAttachment(row as RowOf<'attachment'>, publicUrl)
        : toRecord(type, row as RowOf<typeof type>),
    );
  }
  const records = lists as RecordLists;
  for (const row of await preloadedAmong(db, [...records.stop, ...records.pin])) {
    records.facility.push(toRecord('facility', row));
  }
  return {
    records,
    deleted: (await read('tombstones')).map(({ type, id, seen }) => ({ type, id, seen: seen ?? undefined })),
    cursor,
    nextCursor: following.cursor < user.revision ? following.cursor : undefined,
  };
}

/** What names the stop that a row belongs to, the facility of a pin, or else the row itself. */
function familyColumn(name: SourceName): Column {
  const parent = name === 'tombstones' ? undefined : RECORD_TYPES[name].parent;
  return SOURCES[name][(parent ?? 'id') as 'id'];
}

async function openStopsAndParties(db: Db, ownerId: string): Promise<string[]> {
  const open = await db
    .select({ id: stops.id, facilityId: stops.facilityId, brokerId: stops.brokerId })
    .from(stops)
    .where(and(eq(stops.ownerId, ownerId), inArray(stops.state, stopStateSchema.options.filter(isActive))))
    .orderBy(desc(stops.revision))
    .limit(MOST_EARLY_STOPS);
  return open.flatMap((stop) => Object.values(stop).filter((id) => id !== null));
}

function changedBetween(name: SourceName, ownerId: string, after: number, upTo: number): SQL | undefined {
  const table = SOURCES[name];
  return and(eq(table.ownerId, ownerId), gt(table.revision, after), lte(table.revision, upTo));
}

/** Finds the revision that fills a page. A page never splits a revision, so it may run a little over. */
async function planPage(
  db: Db,
  user: UserRow,
  since: number,
  size: number,
): Promise<{ cursor: number; changedSources: SourceName[] }> {
  if (since === user.revision) return { cursor: since, changedSources: [] };
  const firstChanges = (Object.keys(SOURCES) as SourceName[]).map(
    (name) => sql`(
      select ${name}::text as source, revision from ${SOURCES[name]}
      where ${changedBetween(name, user.id, since, user.revision)} order by revision limit ${size})`,
  );
  const { rows } = await db.execute<{ last: string | null; sources: SourceName[] | null }>(sql`
    with changes as (${sql.join(firstChanges, sql` union all `)})
    select (select revision::text from changes order by changes.revision offset ${size - 1} limit 1) as last,
      (select array_agg(distinct source) from changes) as sources`);
  return { cursor: Number(rows[0]?.last ?? user.revision), changedSources: rows[0]?.sources ?? [] };
}

async function preloadedAmong(
  db: Db,
  records: { facilityId: string | null }[],
): Promise<(typeof facilities.$inferSelect)[]> {
  const ids = [...new Set(records.flatMap(({ facilityId }) => facilityId ?? []))];
  if (ids.length === 0) return [];
  return db
    .select()
    .from(facilities)
    .where(and(inArray(facilities.id, ids), isNull(facilities.ownerId)));
}
