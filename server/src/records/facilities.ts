import { FACILITY_FIELDS, facilitySchema, mergeWrite, pinSchema } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import { writeAccount } from '../account/write-account';
import type { Context } from '../context';
import { deleted } from '../http/errors';
import type { App } from '../http/types';
import { recountScores } from '../scores/recount';
import { toFacility, toPin } from './models';
import { deleteRow, findWritable, isUsable, putRow } from './ownership';
import { deleteTarget } from './rated-target';
import { addDeleteRoute, addSaveRoute, sentAmong } from './record-routes';
import { pins } from './tables';

export function registerFacilityRoutes(app: App, context: Context): void {
  addSaveRoute(app, 'facility', facilitySchema, (sent, request) =>
    writeAccount(context.db, request.user.id, async (write) => {
      const stored = await findWritable(write.tx, write.user.id, 'facility', sent.id);
      const facility = stored
        ? mergeWrite(stored, sent, sentAmong(FACILITY_FIELDS, request), context.clock())
        : { ...sent, source: 'user' as const };
      if (facility !== stored) {
        await putRow(write, 'facility', facility);
        if (stored) await recountScores(write.tx, write.user.id, [facility.id]);
      }
      return toFacility(facility);
    }),
  );

  addDeleteRoute(app, context, 'facility', async (write, id) => {
    const ownPins = await write.tx
      .select({ id: pins.id })
      .from(pins)
      .where(and(eq(pins.facilityId, id), eq(pins.ownerId, write.user.id)));
    for (const pin of ownPins) await deleteRow(write, 'pin', pin.id);
    await deleteTarget(write, 'facility', id);
  });

  addSaveRoute(app, 'pin', pinSchema, (sent, request) =>
    writeAccount(context.db, request.user.id, async (write) => {
      const stored = await findWritable(write.tx, write.user.id, 'pin', sent.id);
      if (stored) return toPin(stored);
      if (!(await isUsable(write.tx, write.user.id, 'facility', sent.facilityId))) throw deleted('facility');
      await putRow(write, 'pin', sent);
      return sent;
    }),
  );

  addDeleteRoute(app, context, 'pin', async (write, id) => void (await deleteRow(write, 'pin', id)));
}
