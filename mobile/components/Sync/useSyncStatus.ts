import type { TagProps } from '@/components/ui/Tag';
import type { UnsentChange } from '@/stores/account/unsent';
import { useHasUnsentPurchase, useSyncGap, useUnsent, type SyncGap } from '@/stores/hooks';

export interface SyncStatus extends Required<TagProps> {
  firstFailure: string | null;
  isSynced: boolean;
}

export const GAP_WORDS: Record<SyncGap, Required<TagProps> & { message: string }> = {
  needsUpdate: {
    label: 'Update the app to sync',
    message: 'The server needs a newer version. Keep stamping: it is all saved on this phone.',
    tone: 'amber',
    icon: 'download-outline',
  },
  restoring: {
    label: 'Restoring your stops…',
    message: 'Your stops, claims and brokers are on their way to this phone.',
    tone: 'neutral',
    icon: 'cloud-download-outline',
  },
  notRestored: {
    label: 'Not restored yet',
    message: 'Earlier stops, claims and brokers may be missing here. They come by themselves when there is signal.',
    tone: 'amber',
    icon: 'cloud-offline-outline',
  },
  rechecking: {
    label: 'Checking with the server',
    message: 'The server went back to a backup. This phone sends again what it lost.',
    tone: 'amber',
    icon: 'sync-outline',
  },
};

export function syncStatusOf(changes: readonly UnsentChange[], hasPurchase = false): SyncStatus {
  const firstFailure = changes.find(({ failure }) => failure)?.failure?.message ?? null;
  const state = { firstFailure, isSynced: changes.length === 0 && !hasPurchase };
  if (firstFailure) return { ...state, label: 'Failed to sync', tone: 'red', icon: 'alert-circle-outline' };
  if (state.isSynced) return { ...state, label: 'Synced', tone: 'green', icon: 'cloud-done-outline' };
  return { ...state, label: 'Saved on this phone', tone: 'neutral', icon: 'phone-portrait-outline' };
}

/** Where one stop's changes stand, or the whole account's. */
export function useSyncStatus(stopId?: string): SyncStatus {
  const hasPurchase = useHasUnsentPurchase();
  const status = syncStatusOf(useUnsent(stopId), hasPurchase && !stopId);
  const gap = useSyncGap();
  // A stop that is here has been restored. A refusal that came before a recheck may be over after it.
  const hasGap = gap === 'rechecking' || (gap && !stopId && !status.firstFailure);
  return hasGap ? { ...GAP_WORDS[gap], firstFailure: null, isSynced: false } : status;
}
