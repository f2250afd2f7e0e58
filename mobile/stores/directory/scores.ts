import {
  FIRST_VERSIONS,
  ratingSchema,
  revise,
  type Rating,
  type ScoresPage,
  type ScoresQuery,
  type StopDetail,
  type TargetType,
} from '@detention/core';
import { getScores } from '@/api/directory';
import { Refusal } from '@/api/errors';
import type { Foundation } from '../account/foundation';

export type Verdict = Partial<Pick<Rating, 'stars' | 'comment'>>;

export interface Scores {
  fetch(query: ScoresQuery): Promise<ScoresPage>;
  /** Gives or changes the stop's one rating of its broker or facility. */
  rate(stopId: string, targetType: TargetType, verdict: Verdict): Promise<void>;
  removeRating(rating: Rating): Promise<void>;
}

/** Not one left over from a broker or facility that the stop had before. */
export function ratingOf(detail: StopDetail, targetType: TargetType): Rating | undefined {
  return detail.ratings.find(
    (rating) => rating.targetType === targetType && rating.targetId === detail[targetType]?.id,
  );
}

export const needsPro = (error: unknown): boolean => error instanceof Refusal && error.status === 402;

export function createScores({ device, client, outbox, stops }: Foundation): Scores {
  return {
    fetch: (query) => getScores(client, query),
    rate: (stopId, targetType, verdict) =>
      stops.act(stopId, async (detail) => {
        const targetId = detail[targetType]?.id;
        const earlier =
          ratingOf(detail, targetType) ?? detail.ratings.find((rating) => rating.targetType === targetType);
        const changes = { targetId, comment: earlier?.targetId === targetId ? earlier?.comment : null, ...verdict };
        const record = earlier
          ? revise(earlier, changes, device.clock())
          : { id: device.newId(), stopId, targetType, versions: FIRST_VERSIONS, ...changes };
        await outbox.add([{ type: 'rating', record: ratingSchema.parse(record) }]);
      }),
    removeRating: (record) => outbox.add([{ type: 'rating', record, removes: true }]),
  };
}
