import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  isActive,
  RECORD_TYPES,
  recordTypeSchema,
  stopStateSchema,
  type RecordLists,
  type SyncPage,
  type SyncQuery,
} from '@detention/core';
import { and, desc, eq, inArray, isNull, or, type Column } from 'drizzle-orm';
import type { Context } from '../context';
import { selectMany } from '../db/select-many';
import { facilities, stops } from '../db/tables/records';
import type { UserRow } from '../db/tables/users';
import type { Db } from '../db/types';
import { toAttachment, toRecord, type RowOf } from '../rows/models';
import { changedBetween, planPage, SOURCES, type SourceName } from './pages';

const MOST_EARLY_STOPS = 50;

/**
 * The changes after revision `since`, up to the revision that `user` was read at. Those are all committed, and a
 * row that changes meanwhile moves past the page and comes with a later one, so no snapshot is needed.
 */
export async function readChanges(
  { db, publicUrl }: Context,
  user: UserRow,
  query: SyncQuery,
): Promise<Pick<SyncPage, 'records' | 'deleted' | 'cursor' | 'nextCursors'>> {
  const { since, openFirst } = query;
  const { cursor, nextCursors, changedSources } = await planPage(db, user, query);
  const earlyIds = openFirst && since === 0 && cursor < user.revision ? await openStopsAndParties(db, user.id) : [];

  async function read<Name extends SourceName>(name: Name): Promise<(typeof SOURCES)[Name]['$inferSelect'][]> {
    if (!changedSources.has(name) && earlyIds.length === 0) return [];
    const table = SOURCES[name as SourceName];
    const early = and(changedBetween(name, user.id, cursor, user.revision), inArray(familyColumn(name), earlyIds));
    const isWanted = or(changedBetween(name, user.id, since, cursor), earlyIds.length > 0 ? early : undefined);
    const rows = await selectMany(db, table, isWanted, table.revision);
    // The embedded database answers without letting go of the thread, which the page before needs to get sent.
    await nextTurn();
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
    nextCursors,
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
