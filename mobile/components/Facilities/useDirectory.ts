import type { Position } from '@detention/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { DirectoryView } from '@/stores/directory/directory';
import { useAccount } from '@/stores/hooks';

/** Not a local query, which would put the whole directory in order again after every synced record. */
export function useDirectory(here: Position | null): UseQueryResult<DirectoryView> {
  const { directory } = useAccount();
  const edition = useStore(directory.store, (state) => state.edition);
  useEffect(() => void directory.update(), [directory]);
  return useQuery({
    queryKey: ['directory', edition, here],
    queryFn: ({ client, queryKey }) => directory.open(here, (recent) => client.setQueryData(queryKey, recent)),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
