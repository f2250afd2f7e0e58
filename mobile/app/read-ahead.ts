import { InfiniteQueryObserver } from '@tanstack/react-query';
import { useEffect } from 'react';
import { TextInput } from 'react-native';
import { StopClaimTag } from '@/components/Claims/StopClaimCard';
import { hourOf, recentLedger } from '@/components/Reports/recent-ledger';
import { ReportsScreen } from '@/components/Reports/ReportsScreen';
import { stopPages } from '@/components/Stops/stop-pages';
import { StopCard } from '@/components/Stops/StopCard';
import { StopsScreen } from '@/components/Stops/StopsScreen';
import { SearchField } from '@/components/ui/SearchField';
import { Tag } from '@/components/ui/Tag';
import { useAccount, useSyncGap } from '@/stores/hooks';
import { localPages, localQuery } from '@/stores/local-queries';
import { inSteps } from './in-steps';

const SETTLED_MS = 300;

/** Once the first screen has settled, loads the code and the first page of the tabs that read the history. */
export function useReadAhead(): void {
  const { device, lists, queries, reports, signal } = useAccount();
  const isRestoring = useSyncGap() === 'restoring';
  useEffect(() => {
    if (isRestoring) return undefined;
    const steps = [
      () => queries.prefetchInfiniteQuery(localPages(...stopPages(lists))),
      () => queries.prefetchQuery(localQuery(...recentLedger(reports, hourOf(device.clock())))),
      // To name a module is to load it.
      () => [StopsScreen, StopCard, ReportsScreen],
      () => [InfiniteQueryObserver, SearchField, TextInput, StopClaimTag, Tag],
    ];
    const timer = setTimeout(() => inSteps(steps, signal).catch(device.reportError), SETTLED_MS);
    return () => clearTimeout(timer);
  }, [device, isRestoring, lists, queries, reports, signal]);
}
