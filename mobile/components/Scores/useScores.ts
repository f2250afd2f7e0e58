import type { Score, ScoresPage, ScoresQuery } from '@detention/core';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { needsPro } from '@/stores/directory/scores';
import { useAccount, useEntitlement } from '@/stores/hooks';
import { LOCAL_QUERY } from '@/stores/local-queries';

export function useScores(query: ScoresQuery): UseInfiniteQueryResult<Score[]> {
  const { scores, billing } = useAccount();
  const isPro = useEntitlement().can.allScores;

  async function fetchPage(offset: number): Promise<ScoresPage> {
    try {
      return await scores.fetch({ ...query, offset });
    } catch (error) {
      if (!isPro || !needsPro(error)) throw error;
      // The phone holds Pro and the server does not, as after a missed store notification.
      await billing.recheck();
      return scores.fetch({ ...query, offset });
    }
  }

  return useInfiniteQuery({
    // Keyed as a local query, so it is asked again once a rating, stop or claim has reached the server.
    queryKey: [LOCAL_QUERY, 'scores', isPro, query],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.more ? offset + page.scores.length : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.scores),
    subscribed: useIsFocused(),
  });
}
