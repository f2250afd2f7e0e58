import type { TagProps } from '@/components/ui/Tag';
import type { UnsentChange } from '@/stores/account/unsent';
import { useUnsent } from '@/stores/hooks';

export interface SyncStatus extends Required<TagProps> {
  firstFailure: string | null;
  isSynced: boolean;
}

export function syncStatusOf(changes: readonly UnsentChange[]): SyncStatus {
  const firstFailure = changes.find(({ failure }) => failure)?.failure?.message ?? null;
  const state = { firstFailure, isSynced: changes.length === 0 };
  if (firstFailure) return { ...state, label: 'Failed to sync', tone: 'red', icon: 'alert-circle-outline' };
  if (state.isSynced) return { ...state, label: 'Synced', tone: 'green', icon: 'cloud-done-outline' };
  return { ...state, label: 'Saved on this phone', tone: 'neutral', icon: 'phone-portrait-outline' };
}

/** Where one stop's changes stand, or the whole account's. */
export function useSyncStatus(stopId?: string): SyncStatus {
  return syncStatusOf(useUnsent(stopId));
}
