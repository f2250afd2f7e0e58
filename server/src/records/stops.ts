import {
  revise,
  isSeen,
  mergeStop,
  stopDeletionProblem,
  stopState,
  stopWriteSchema,
  targetTypeSchema,
  toInstant,
  UNSEEN_WORK,
  workIn,
  windowEnd,
  withoutSources,
  type Stop,
  type Work,
} from '@detention/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { claims } from '../db/tables/claims';
import { ratings, stamps } from '../db/tables/records';
import { ApiError } from '../http/errors';
import type { App } from '../http/types';
import { RECORD_TABLES, toRecord } from '../rows/models';
import { deleteRow, findWritable, isUsable, putRow } from '../rows/ownership';
import { hasVersions, versionedWrite } from '../rows/sent';
import { writeAccount, type AccountWrite } from '../rows/write-account';
import { recountScores } from '../scores/recount';
import { stopFolder } from '../storage/keys';
import { addDeleteRoute, addSaveRoute } from './record-routes';
import { requireWholeLayover } from './terms';

const BACKWARDS_WINDOW = {
  code: 'bad_window',
  field: 'appointmentUntil',
  message: 'The window must end after the appointment starts.',
};

export function registerStopRoutes(app: App, context: Context): void {
  addSaveRoute(app, 'stop', stopWriteSchema, (sent, request) =>
    writeAccount(context.db, request.user.id, async (write) => {
      const { tx, user } = write;
      const nowMs = context.clock();
      const stored = await findWritable(tx, user.id, 'stop', sent.record.id);
      const stamped = stored ? await tx.select().from(stamps).where(eq(stamps.stopId, stored.id)) : [];
      const wanted = {
        ...sent.record,
        state: stopState(sent.record, stamped),
        createdAt: sent.record.createdAt ?? toInstant(nowMs),
      };
      const merged = stored ? mergeStop(stored, versionedWrite(stored, { ...sent, record: wanted }, nowMs)) : wanted;
      if (merged === stored) return toRecord('stop', stored);

      // A phone may hold such a window from two phones' edits, and refusing its stop would strand the stamps.
      const setsWindow = !hasVersions(sent) && sent.record.appointmentUntil !== null;
      if (setsWindow && !windowEnd(merged)) throw new ApiError(422, BACKWARDS_WINDOW);
      requireWholeLayover(sent, merged);

      const stop = await checkTargets(write, { ...merged, state: stopState(merged, stamped) }, nowMs);
      await putRow(write, 'stop', stop);
      if (
        stored &&
        (stored.brokerId !== stop.brokerId || stored.facilityId !== stop.facilityId || stored.state !== stop.state)
      ) {
        await recountScores(tx, user.id, [stored.brokerId, stored.facilityId, stop.brokerId, stop.facilityId]);
      }
      return toRecord('stop', stop);
    }),
  );

  addDeleteRoute(app, context, 'stop', async (write, id, seen) => {
    const { tx, user } = write;
    const work = await workOnStop(write, id);
    if (seen && !work.every((record) => isSeen(record, seen))) throw new ApiError(409, UNSEEN_WORK);
    const [claim] = await tx
      .select({ id: claims.id, status: claims.status, invoices: claims.invoices })
      .from(claims)
      .where(and(eq(claims.stopId, id), eq(claims.ownerId, user.id)));
    const problem = stopDeletionProblem(claim ?? null);
    if (problem) throw new ApiError(409, problem);
    const rated = await tx.select({ targetId: ratings.targetId }).from(ratings).where(eq(ratings.stopId, id));
    const stop = await deleteRow(write, 'stop', id, seen ?? workIn(work));
    if (claim) {
      const kept = { invoices: withoutSources(claim), revision: write.revision };
      await tx.update(claims).set(kept).where(eq(claims.id, claim.id));
    }
    if (!stop) return;
    await recountScores(tx, user.id, [stop.brokerId, stop.facilityId, ...rated.map(({ targetId }) => targetId)]);
    return stopFolder(user.id, id);
  });
}

/** The stop, and every record that would go with it. */
async function workOnStop({ tx, user }: AccountWrite, stopId: string): Promise<Work[]> {
  const work: Work[] = [];
  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    const column = type === 'stop' ? table.id : 'stopId' in table && type !== 'claim' && table.stopId;
    if (column)
      work.push(
        ...(await tx
          .select()
          .from(table)
          .where(and(eq(column, stopId), eq(table.ownerId, user.id)))),
      );
  }
  return work;
}

/**
 * Refuses a broker or facility that is not the driver's to use. One that another phone has deleted is
 * only cleared, because refusing the stop would strand its stamps.
 */
async function checkTargets({ tx, user }: AccountWrite, stop: Stop, nowMs: number): Promise<Stop> {
  let checked = stop;
  for (const type of targetTypeSchema.options) {
    const id = stop[`${type}Id`];
    if (id && !(await isUsable(tx, user.id, type, id))) checked = revise(checked, { [`${type}Id`]: null }, nowMs);
  }
  return checked;
}
