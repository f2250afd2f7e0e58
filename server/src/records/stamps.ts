import { admitStamp, CLOCK_TOLERANCE_MS, revise, stampSchema, stopState, type Stamp } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { stamps, stops } from '../db/tables/records';
import { ApiError, idTaken } from '../http/errors';
import type { App } from '../http/types';
import { deleteRow, findRow, putRow, requireStop } from '../rows/ownership';
import { hasVersions, type Sent } from '../rows/sent';
import { writeAccount, type AccountWrite } from '../rows/write-account';
import { recountRatingsOf } from '../scores/recount';
import { addDeleteRoute, addSaveRoute } from './record-routes';
import { prepareStampedStop, prepareStampInsert, type StampedStop } from './stamp-queries';

export function registerStampRoutes(app: App, context: Context): void {
  const { db, clock } = context;
  const readStampedStop = prepareStampedStop(db);
  const insertStamp = prepareStampInsert(db);

  function admit(stop: StampedStop, sent: Sent<Stamp>): { stamp: Stamp; changed: Stamp[]; isNew: boolean } {
    const stored = stop.stamps.find(({ id }) => id === sent.record.id);
    const write = stored && !hasVersions(sent) ? plainEdit(stored, sent.record, clock()) : sent.record;
    const admission = admitStamp(stop.stamps, write, { nowMs: clock(), toleranceMs: CLOCK_TOLERANCE_MS });
    if ('problem' in admission) throw new ApiError(422, admission.problem);
    return { ...admission, isNew: !stored };
  }

  async function save(sent: Sent<Stamp>, { caller }: FastifyRequest): Promise<Stamp> {
    const { record } = sent;
    // Nearly every write is a new stamp from the account's only busy phone, and needs no lock.
    const stop = await readStampedStop(caller, record);
    const { stamp, changed, isNew } = admit(stop, sent);
    if (changed.length === 0) return stamp;
    if (isNew && changed.length === 1 && !stop.isRated && (await insertStamp(stop, stamp))) return stamp;

    return writeAccount(db, caller.userId, async (write) => {
      const admitted = admit(await prepareStampedStop(write.tx)(caller, record), sent);
      if (admitted.isNew && (await findRow(write.tx, 'stamp', record.id))) throw idTaken();
      for (const each of admitted.changed) await putRow(write, 'stamp', each);
      await followStamps(write, record.stopId);
      return admitted.stamp;
    });
  }

  addSaveRoute(app, 'stamp', stampSchema, save, { checksSessionItself: true });

  addDeleteRoute(app, context, 'stamp', async (write, id) => {
    const stamp = await deleteRow(write, 'stamp', id);
    if (stamp) await followStamps(write, stamp.stopId);
  });
}

/** Without versions, a time that the stamp has had before can only be told for a replay by its history. */
function plainEdit(stored: Stamp, { kind, at, edits, confirmedFar }: Stamp, nowMs: number): Stamp {
  const isReplay = at === stored.originalAt || stored.edits.some((edit) => edit.at === at);
  const changes = { at: isReplay ? undefined : at, confirmedFar: confirmedFar || undefined };
  return { ...revise(stored, changes, nowMs), kind, edits };
}

async function followStamps({ tx, user, revision }: AccountWrite, stopId: string): Promise<void> {
  const stop = await requireStop(tx, user.id, stopId);
  const state = stopState(stop, await tx.select().from(stamps).where(eq(stamps.stopId, stopId)));
  if (state === stop.state) return;
  await tx.update(stops).set({ state, revision }).where(eq(stops.id, stopId));
  await recountRatingsOf(tx, user.id, stopId);
}
