import { attachmentLabel } from '@detention/core';
import { useStore } from 'zustand';
import { isWaitingUpload } from '@/stores/account/unsent';
import { useAccount, useUnsent } from '@/stores/hooks';

export const formatShare = (share: number): string => `${Math.floor(share * 100)}%`;

/** How the waiting files of one stop, or of all, are getting on. Null when there is nothing to tell. */
export function useUploadNote(stopId?: string): string | null {
  const moving = useStore(useAccount().sync.uploading);
  // Files go one by one, so whatever holds up the first holds up all.
  const all = useUnsent().filter(isWaitingUpload);
  const own = all.filter(({ record }) => !stopId || record.stopId === stopId);
  if (own.length === 0) return null;
  if (!moving) return all.find(({ delay }) => delay)?.delay?.message ?? null;
  const current = own.find(({ record }) => record.id === moving.id);
  const what = current ? attachmentLabel(current.record) : "another stop's file";
  const waiting = own.length - (current ? 1 : 0);
  return `Uploading ${what}: ${formatShare(moving.share)}${waiting > 0 ? `, ${waiting} more to go` : ''}`;
}
