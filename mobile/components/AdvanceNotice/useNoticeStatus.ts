import {
  advanceNoticeRecipients,
  formatTime,
  joinAddresses,
  latestAdvanceNotice,
  printedAdvanceNotice,
  stopTimeZone,
  type StopDetail,
} from '@detention/core';
import { describeRefusals, UNDELIVERED } from '@/components/Claims/mail-words';
import { useUnsent, useUser } from '@/stores/hooks';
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
  const { bouncesRead } = useUser();
  const notice = latestAdvanceNotice(detail);
  if (!notice) return null;
  const to = joinAddresses(advanceNoticeRecipients(notice));
  const failure = unsent.find(({ record }) => record.id === notice.id)?.failure?.message ?? notice.failure;
  if (failure) return { to, label: 'Failed', tone: 'red', message: failure };
  const printed = printedAdvanceNotice(detail);
  if (!notice.sentAt || !printed)
    return { to, label: 'Queued', tone: 'amber', message: notice.held ?? 'The broker has not been told yet.' };
  if (notice.undelivered) return { to, label: 'Not delivered', tone: 'amber', message: UNDELIVERED.message };
  const label = `Sent ${formatTime(printed.sentAt, stopTimeZone(detail), { zone: false })}`;
  const sent = `${bouncesRead ? 'To' : 'Handed to the mail server for'} ${joinAddresses(printed.to)}. The time goes on your invoice.`;
  if (notice.refused.length === 0) return { to, label, tone: 'green', message: sent };
  return { to, label, tone: 'amber', message: `${sent}\n${describeRefusals(notice.refused)}` };
}
