import { RECORD_TYPES, facilitySchema, pinSchema } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { pins } from '../db/tables/records';
import { deleted } from '../http/errors';
import type { App } from '../http/types';
import { toRecord } from '../rows/models';
import { deleteRow, findRow, findWritable, isUsable, putRow } from '../rows/ownership';
import { mergeSent } from '../rows/sent';
import { keepSites } from '../rows/sites';
import { writeAccount } from '../rows/write-account';
import { recountScores } from '../scores/recount';
import { deleteTarget } from './rated-target';
import { addDeleteRoute, addSaveRoute } from './record-routes';

export function registerFacilityRoutes(app: App, context: Context): void {
  addSaveRoute(app, 'facility', facilitySchema, (sent, request) =>
    writeAccount(context.db, request.user.id, async (write) => {
      const stored = await findWritable(write.tx, write.user.id, 'facility', sent.record.id);
      const facility = stored
        ? mergeSent(stored, sent, RECORD_TYPES.facility.editable, context.clock())
        : { ...sent.record, source: 'user' as const };
      if (facility !== stored) {
        if (stored) await keepSites(write, stored.id);
        await putRow(write, 'facility', facility);
        if (stored) await recountScores(write.tx, write.user.id, [facility.id]);
      }
      return toRecord('facility', facility);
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
      const stored = await findWritable(write.tx, write.user.id, 'pin', sent.record.id);
      if (stored) return toRecord('pin', stored);
      if (!(await isUsable(write.tx, write.user.id, 'facility', sent.record.facilityId))) throw deleted('facility');
      await putRow(write, 'pin', sent.record);
      return sent.record;
    }),
  );

  addDeleteRoute(app, context, 'pin', async (write, id) => {
    const pin = await findRow(write.tx, 'pin', id);
    if (pin?.ownerId === write.user.id) await keepSites(write, pin.facilityId);
    await deleteRow(write, 'pin', id);
  });
}
