import { stopState, type Stamp, type StopState } from '@detention/core';
import { and, eq, exists, getTableColumns, ne, sql } from 'drizzle-orm';
import { sessions } from '../db/tables/auth';
import { ratings, stamps, stops, tombstones } from '../db/tables/records';
import { users } from '../db/tables/users';
import type { Db } from '../db/types';
import { deleted, signedOut } from '../http/errors';
import type { Caller } from '../http/types';
import { toRecord } from '../rows/models';
import { missingStop } from '../rows/ownership';

const { placeholder } = sql;

export interface StampedStop {
  ownerId: string;
  /** The account's revision when the stop was read. */
  seenRevision: number;
  state: StopState;
  cancelledWith: string[] | null;
  stamps: Stamp[];
  /** A change of state then changes the scores. */
  isRated: boolean;
}

/** Reads in one statement all that admitting a stamp needs. Refuses an ended session, a missing stop, a deleted stamp. */
export function prepareStampedStop(db: Db): (caller: Caller, stamp: Stamp) => Promise<StampedStop> {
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
  const rating = db
    .select({ id: ratings.id })
    .from(ratings)
    .where(eq(ratings.stopId, placeholder('stopId')));
  const query = db
    .select({
      seenRevision: users.revision,
      state: stops.state,
      cancelledWith: stops.cancelledWith,
      stamp: stamps,
      isStampDeleted: exists(tombstone),
      isRated: exists(rating).mapWith(Boolean),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.ownerId))
    .leftJoin(stops, and(eq(stops.id, placeholder('stopId')), eq(stops.ownerId, users.id)))
    .leftJoin(stamps, eq(stamps.stopId, stops.id))
    .where(eq(sessions.id, placeholder('sessionId')))
    .prepare('stamped_stop');

  return async ({ userId: ownerId, sessionId }, { id, stopId }) => {
    const rows = await query.execute({ ownerId, sessionId, id, stopId });
    if (!rows[0]) throw signedOut();
    const { seenRevision, state, cancelledWith, isStampDeleted, isRated } = rows[0];
    if (!state) throw await missingStop(db, ownerId, stopId);
    if (isStampDeleted) throw deleted('stamp');
    return {
      ownerId,
      seenRevision,
      state,
      cancelledWith,
      isRated,
      stamps: rows.flatMap(({ stamp }) => (stamp ? [toRecord('stamp', stamp)] : [])),
    };
  };
}

/**
 * Adds a stamp and sets its stop's state in one statement, with no transaction to open. Returns false, having
 * stored neither, if the id is taken or the account has been written to since `stop` was read.
 */
export function prepareStampInsert(db: Db): (stop: StampedStop, stamp: Stamp) => Promise<boolean> {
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

  return async (stop, stamp) => {
    const state = stopState(stop, [...stop.stamps, stamp]);
    const rows = await query.execute({ ...stamp, state, ownerId: stop.ownerId, seenRevision: stop.seenRevision });
    return rows.length > 0;
  };
}
