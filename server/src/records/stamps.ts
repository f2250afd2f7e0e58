import { admitStamp, CLOCK_TOLERANCE_MS, stampSchema, stopState, type Stamp } from '@detention/core';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { writeAccount, type AccountWrite } from '../account/write-account';
import type { Context } from '../context';
import { ApiError, idTaken } from '../http/errors';
import type { App } from '../http/types';
import { deleteRow, findRow, putRow, requireStop } from './ownership';
import { addDeleteRoute, addSaveRoute } from './record-routes';
import { prepareStampedStop, prepareStampInsert, type StampedStop } from './stamp-queries';
import { stamps, stops } from './tables';

export function registerStampRoutes(app: App, context: Context): void {
  const { db, clock } = context;
  const readStampedStop = prepareStampedStop(db);
  const insertStamp = prepareStampInsert(db);

  function admit(stop: StampedStop, sent: Stamp): { stamp: Stamp; changed: Stamp[]; isNew: boolean } {
    const admission = admitStamp(stop.stamps, sent, { nowMs: clock(), toleranceMs: CLOCK_TOLERANCE_MS });
    if ('problem' in admission) throw new ApiError(422, admission.problem);
    return { ...admission, isNew: !stop.stamps.some(({ id }) => id === sent.id) };
  }

  async function save(sent: Stamp, { caller }: FastifyRequest): Promise<Stamp> {
    // Nearly every write is a new stamp from the account's only busy phone, and needs no lock.
    const stop = await readStampedStop(caller, sent);
    const { stamp, changed, isNew } = admit(stop, sent);
    if (changed.length === 0) return stamp;
    if (isNew && (await insertStamp(stop, stamp))) return stamp;

    return writeAccount(db, caller.userId, async (write) => {
      const admitted = admit(await prepareStampedStop(write.tx)(caller, sent), sent);
      if (admitted.isNew && (await findRow(write.tx, 'stamp', sent.id))) throw idTaken();
      for (const each of admitted.changed) await putRow(write, 'stamp', each);
      await followStamps(write, sent.stopId);
      return admitted.stamp;
    });
  }

  addSaveRoute(app, 'stamp', stampSchema, save, { checksSessionItself: true });

  addDeleteRoute(app, context, 'stamp', async (write, id) => {
    const stamp = await deleteRow(write, 'stamp', id);
    if (stamp) await followStamps(write, stamp.stopId);
  });
}

async function followStamps({ tx, user, revision }: AccountWrite, stopId: string): Promise<void> {
  const stop = await requireStop(tx, user.id, stopId);
  const state = stopState(stop, await tx.select().from(stamps).where(eq(stamps.stopId, stopId)));
  if (state !== stop.state) await tx.update(stops).set({ state, revision }).where(eq(stops.id, stopId));
}
