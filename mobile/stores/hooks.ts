import type { RecordOf, RecordType, StopDetail, User } from '@detention/core';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Account, AccountView } from './account/account';
import type { Access } from './account/profile';
import type { SessionStore } from './account/session';
import { stopIdOf, type UnsentChange } from './account/unsent';
import { localPages, localQuery, type PageReader } from './local-queries';

export const SessionContext = createContext<SessionStore | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSession(): SessionStore {
  const session = use(SessionContext);
  if (!session) throw new Error('No session has been opened above this screen.');
  return session;
}

function useWholeAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen needs a signed-in account.');
  return account;
}

export const useAccount: () => AccountView = useWholeAccount;

export function useUser(): User {
  return useStore(useAccount().profile.store, (state) => state.user);
}

export function useEntitlement(): Access {
  return useStore(useAccount().profile.store, (state) => state.access);
}

/** Undefined while loading, and null for a stop that does not exist. */
export function useStopDetail(stopId: string | null | undefined): StopDetail | null | undefined {
  const { stops } = useAccount();
  useEffect(() => (stopId ? stops.watch(stopId) : undefined), [stops, stopId]);
  return useStore(stops.store, (state) => (stopId ? state.details[stopId] : null));
}

/** The changes that the server has not confirmed: all of them, or one stop's. */
export function useUnsent(stopId?: string): UnsentChange[] {
  const { outbox, stops } = useWholeAccount();
  // Told along with the stops in hand. Any sooner, a frame would be drawn between a tap's write and its stamp.
  const subscribe: typeof outbox.store.subscribe = (listener) =>
    outbox.store.subscribe((...change) => queueMicrotask(() => void stops.settled().then(() => listener(...change))));
  return useStore(
    { ...outbox.store, subscribe },
    useShallow(({ entries }) => entries.filter((entry) => !stopId || stopIdOf(entry) === stopId)),
  );
}

/** True while a purchase is paid for and the server has not heard of it. */
export function useHasUnsentPurchase(): boolean {
  return useStore(useAccount().billing.store, ({ unreported }) => unreported.length > 0);
}

/** False when the last try did not reach the server. */
export function useIsReachable(): boolean {
  return useStore(useAccount().sync.store, (state) => state.reachable !== false);
}

/** Reads this phone's records, and again after each change while the screen is in front. */
export function useLocalQuery<Result>(key: unknown[], read: () => Promise<Result>): UseQueryResult<Result> {
  return useQuery({ ...localQuery(key, read), subscribed: useIsFocused() });
}

export type LocalPages<Item> = UseInfiniteQueryResult<InfiniteData<Item[]>>;

/** A long list, read a page at a time as it is scrolled. Under a new key, the old pages stay until the new are read. */
export function useLocalPages<Item>(key: string, readPage: PageReader<Item>): LocalPages<Item> {
  return useInfiniteQuery({
    ...localPages(key, readPage),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

/** Undefined while loading, and null without an id or a record. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | null | undefined {
  const { records } = useWholeAccount();
  const { data } = useLocalQuery([type, id], async () => (id ? records.get(type, id) : null));
  return id ? data : null;
}

/** How the phone and the server differ, apart from the unsent changes. */
export type SyncGap = 'needsUpdate' | 'restoring' | 'notRestored' | 'rechecking';

export function useSyncGap(): SyncGap | null {
  return useStore(useAccount().sync.store, ({ needsUpdate, restoring, rechecking, reachable }) => {
    if (needsUpdate) return 'needsUpdate';
    if (restoring) return reachable === false ? 'notRestored' : 'restoring';
    return rechecking ? 'rechecking' : null;
  });
}
