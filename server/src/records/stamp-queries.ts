import type { Stamp, StopState } from '@detention/core';
import { and, eq, exists, getTableColumns, ne, sql } from 'drizzle-orm';
import { users, type UserRow } from '../account/tables';
import type { Db } from '../db/types';
import { deleted } from '../http/errors';
import { toStamp } from './models';
import { missingStop } from './ownership';
import { stamps, stops, tombstones } from './tables';

const { placeholder } = sql;

export interface StampedStop {
  state: StopState;
  stamps: Stamp[];
}

/** Reads in one statement all that admitting a stamp needs. Refuses a deleted stamp and a missing stop. */
export function prepareStampedStop(db: Db): (ownerId: string, stamp: Stamp) => Promise<StampedStop> {
  const tombstone = db
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(
      and(
        eq(tombstones.ownerId, placeholder('ownerId')),
        eq(tombstones.id, placeholder('id')),
        eq(tombstones.type, 'stamp'),
      ),
    );
  const query = db
    .select({ state: stops.state, stamp: stamps, isStampDeleted: exists(tombstone) })
    .from(stops)
    .leftJoin(stamps, eq(stamps.stopId, stops.id))
    .where(and(eq(stops.id, placeholder('stopId')), eq(stops.ownerId, placeholder('ownerId'))))
    .prepare('stamped_stop');

  return async (ownerId, { id, stopId }) => {
    const rows = await query.execute({ ownerId, id, stopId });
    if (!rows[0]) throw await missingStop(db, ownerId, stopId);
    if (rows[0].isStampDeleted) throw deleted('stamp');
    return { state: rows[0].state, stamps: rows.flatMap(({ stamp }) => (stamp ? [toStamp(stamp)] : [])) };
  };
}

/**
 * Adds a stamp and sets its stop's state in one statement, with no transaction to open. Returns false, having
 * stored neither, if the id is taken or the account has been written to since `user` was read.
 */
export function prepareStampInsert(db: Db): (user: UserRow, stamp: Stamp, state: StopState) => Promise<boolean> {
  const account = db.$with('account').as(
    db
      .update(users)
      .set({ revision: sql`${users.revision} + 1` })
      .where(and(eq(users.id, placeholder('ownerId')), eq(users.revision, placeholder('seenRevision'))))
      .returning({ revision: users.revision }),
  );
  const values = Object.entries(getTableColumns(stamps)).map(([field, column]) =>
    field === 'revision' ? sql`revision` : sql.param(placeholder(field), column),
  );
  const added = db.$with('added').as(
    db
      .insert(stamps)
      .select(sql`select ${sql.join(values, sql`, `)} from ${account}`)
      .onConflictDoNothing()
      .returning({ stopId: stamps.stopId, revision: stamps.revision }),
  );
  const moved = db.$with('moved').as(
    db
      .update(stops)
      .set({ state: sql`${placeholder('state')}`, revision: sql`added.revision` })
      .from(added)
      .where(and(eq(stops.id, placeholder('stopId')), ne(stops.state, placeholder('state'))))
      .returning({ id: stops.id }),
  );
  const query = db.with(account, added, moved).select({ revision: added.revision }).from(added).prepare('add_stamp');

  return async (user, stamp, state) => {
    const rows = await query.execute({ ...stamp, state, ownerId: user.id, seenRevision: user.revision });
    return rows.length > 0;
  };
}
