import { hasTypedWords, type Score } from '@detention/core';
import { useEffect } from 'react';
import { useAccount, useLocalQuery } from '@/stores/hooks';
import { useScores } from './useScores';

export type Scope = 'own' | 'all';

export interface ScoreRow extends Pick<Score, 'targetType' | 'targetId' | 'name' | 'detail'> {
  /** Missing until the server has answered. */
  score?: Score;
}

interface ScoreRows {
  /** Undefined while loading. */
  rows: ScoreRow[] | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
  loadMore(): void;
}

/** The driver's own list comes from this phone, and the server's scores join it as they arrive. */
export function useScoreRows(scope: Scope, q: string): ScoreRows {
  const isOwn = scope === 'own';
  const { data: targets } = useLocalQuery(['own targets'], useAccount().lists.ownTargets);
  const {
    data: scores,
    error,
    refetch,
    fetchNextPage,
    hasNextPage,
    isFetching,
  } = useScores(isOwn ? { scope } : { scope, q });
  const loadMore = (): void => void fetchNextPage({ cancelRefetch: false });

  // The server pages by name, and this list goes by the latest stop. The phone's own list is shown first.
  const lacksPages = isOwn && !!targets && hasNextPage && !isFetching && !error;
  useEffect(() => void (lacksPages && fetchNextPage()), [fetchNextPage, lacksPages, scores]);

  if (!isOwn) return { rows: scores?.map((score) => ({ ...score, score })), error, refetch, loadMore };
  const scoresById = new Map(scores?.map((score) => [score.targetId, score]));
  const rows = targets
    ?.filter(({ words }) => hasTypedWords(words, q))
    .map((target) => ({ ...target, score: scoresById.get(target.targetId) }));
  return { rows, error, refetch, loadMore };
}
