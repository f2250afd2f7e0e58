import {
  mergeWrite,
  revise,
  STOP_FIELDS,
  stopDeletionProblem,
  stopState,
  stopWriteSchema,
  targetTypeSchema,
  toInstant,
  type Stop,
} from '@detention/core';
import { and, eq } from 'drizzle-orm';
import { writeAccount, type AccountWrite } from '../account/write-account';
import { claims } from '../claims/tables';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import type { App } from '../http/types';
import { recountScores } from '../scores/recount';
import { stopFolder } from '../storage/keys';
import { toStop } from './models';
import { deleteRow, findWritable, isUsable, putRow } from './ownership';
import { addDeleteRoute, addSaveRoute, sentAmong } from './record-routes';
import { ratings, stamps } from './tables';

export function registerStopRoutes(app: App, context: Context): void {
  addSaveRoute(app, 'stop', stopWriteSchema, (sent, request) =>
    writeAccount(context.db, request.user.id, async (write) => {
      const { tx, user } = write;
      const nowMs = context.clock();
      const stored = await findWritable(tx, user.id, 'stop', sent.id);
      const stamped = stored ? await tx.select().from(stamps).where(eq(stamps.stopId, stored.id)) : [];
      const wanted = { ...sent, state: stopState(sent, stamped), createdAt: sent.createdAt ?? toInstant(nowMs) };
      const merged = stored ? mergeWrite(stored, wanted, sentAmong(STOP_FIELDS, request), nowMs) : wanted;
      if (merged === stored) return toStop(stored);

      const stop = await checkTargets(write, merged, nowMs);
      await putRow(write, 'stop', stop);
      if (stored && (stored.brokerId !== stop.brokerId || stored.facilityId !== stop.facilityId)) {
        await recountScores(tx, user.id, [stored.brokerId, stored.facilityId, stop.brokerId, stop.facilityId]);
      }
      return toStop(stop);
    }),
  );

  addDeleteRoute(app, context, 'stop', async (write, id) => {
    const { tx, user } = write;
    const [claim] = await tx
      .select({ status: claims.status })
      .from(claims)
      .where(and(eq(claims.stopId, id), eq(claims.ownerId, user.id)));
    const problem = stopDeletionProblem(claim ?? null);
    if (problem) throw new ApiError(409, problem);
    const rated = await tx.select({ targetId: ratings.targetId }).from(ratings).where(eq(ratings.stopId, id));
    const stop = await deleteRow(write, 'stop', id);
    if (!stop) return;
    await recountScores(tx, user.id, [stop.brokerId, stop.facilityId, ...rated.map(({ targetId }) => targetId)]);
    return stopFolder(user.id, id);
  });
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
