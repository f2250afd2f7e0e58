import { mergeWrite, RATING_FIELDS, ratingSchema } from '@detention/core';
import { and, eq } from 'drizzle-orm';
import { writeAccount } from '../account/write-account';
import type { Context } from '../context';
import { ApiError, idTaken } from '../http/errors';
import type { App } from '../http/types';
import { recountScores } from '../scores/recount';
import { toRating } from './models';
import { deleteRow, findWritable, putRow, requireStop } from './ownership';
import { addDeleteRoute, addSaveRoute, sentAmong } from './record-routes';
import { ratings } from './tables';

export function registerRatingRoutes(app: App, context: Context): void {
  addSaveRoute(app, 'rating', ratingSchema, (sent, request) =>
    writeAccount(context.db, request.user.id, async (write) => {
      const { tx, user } = write;
      const { stopId, targetType } = sent;
      const stop = await requireStop(tx, user.id, stopId);
      const stored = await findWritable(tx, user.id, 'rating', sent.id);
      if (stored && (stored.stopId !== stopId || stored.targetType !== targetType)) throw idTaken();
      const rating = stored ? mergeWrite(stored, sent, sentAmong(RATING_FIELDS, request), context.clock()) : sent;
      if (rating === stored) return toRating(stored);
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
      return toRating(rating);
    }),
  );

  addDeleteRoute(app, context, 'rating', async (write, id) => {
    const rating = await deleteRow(write, 'rating', id);
    if (rating) await recountScores(write.tx, write.user.id, [rating.targetId]);
  });
}
