import { formatTime, latestAdvanceNotice, stopTimeZone, type StopDetail } from '@detention/core';
import { UNDELIVERED } from '@/components/Claims/mail-words';
import { useUnsent } from '@/stores/hooks';
import type { Tone } from '@/styles/theme';

export interface NoticeStatus {
  label: string;
  tone: Tone;
  message: string;
  to: string;
}

/** How the stop's latest advance notice fared. Null when there is none. */
export function useNoticeStatus(detail: StopDetail): NoticeStatus | null {
  const unsent = useUnsent(detail.stop.id);
  const notice = latestAdvanceNotice(detail.advanceNotices);
  if (!notice) return null;
  const { to, sentAt } = notice;
  const failure = unsent.find(({ record }) => record.id === notice.id)?.failure?.message ?? notice.failure;
  if (failure) return { to, label: 'Failed', tone: 'red', message: failure };
  if (!sentAt) return { to, label: 'Queued', tone: 'amber', message: 'The broker has not been told yet.' };
  if (notice.undelivered) return { to, label: 'Not delivered', tone: 'amber', message: UNDELIVERED.message };
  const label = `Sent ${formatTime(sentAt, stopTimeZone(detail), { zone: false })}`;
  return { to, label, tone: 'green', message: `To ${to}. The time goes on your invoice.` };
}
