import { RECORD_TYPES, ratingSchema } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { ratings } from '../db/tables/records';
import { ApiError, idTaken } from '../http/errors';
import type { App } from '../http/types';
import { toRecord } from '../rows/models';
import { deleteRow, findWritable, putRow, requireStop } from '../rows/ownership';
import { mergeSent } from '../rows/sent';
import { writeAccount } from '../rows/write-account';
import { recountScores } from '../scores/recount';
import { addDeleteRoute, addSaveRoute } from './record-routes';

export function registerRatingRoutes(app: App, context: Context): void {
  addSaveRoute(app, 'rating', ratingSchema, (sent, request) =>
    writeAccount(context.db, request.user.id, async (write) => {
      const { tx, user } = write;
      const { stopId, targetType } = sent.record;
      const stop = await requireStop(tx, user.id, stopId);
      const stored = await findWritable(tx, user.id, 'rating', sent.record.id);
      if (stored && (stored.stopId !== stopId || stored.targetType !== targetType)) throw idTaken();
      const rating = stored ? mergeSent(stored, sent, RECORD_TYPES.rating.editable, context.clock()) : sent.record;
      if (rating === stored) return toRecord('rating', stored);
      if (rating.targetId !== stop[`${targetType}Id`]) {
        throw new ApiError(404, {
          code: 'rating_target',
          field: 'targetId',
          message: `You can only rate this stop's own ${targetType}.`,
        });
      }

      const [earlier] = await tx
        .select()
        .from(ratings)
        .where(and(eq(ratings.stopId, stopId), eq(ratings.targetType, targetType)));
      if (earlier && !stored) await deleteRow(write, 'rating', earlier.id);
      await putRow(write, 'rating', rating);
      await recountScores(tx, user.id, [rating.targetId, earlier?.targetId ?? null]);
      return toRecord('rating', rating);
    }),
  );

  addDeleteRoute(app, context, 'rating', async (write, id) => {
    const rating = await deleteRow(write, 'rating', id);
    if (rating) await recountScores(write.tx, write.user.id, [rating.targetId]);
  });
}
