import { invoiceRecipients, type AdvanceNotice, type StopDetail } from '../models';
import { joinAddresses, splitAddresses } from '../text/addresses';

export interface PrintedNotice {
  sentAt: string;
  to: string[];
  undelivered: boolean;
}

export function advanceNoticeRecipients({ to, cc }: AdvanceNotice): string[] {
  return [to, ...cc];
}

/** Without those that went to a broker which the stop no longer has, unless they reached the present one too. */
export function noticesToBroker({ stop, broker, advanceNotices }: StopDetail): AdvanceNotice[] {
  const isContact = (address: string): boolean =>
    !!broker && splitAddresses(joinAddresses([invoiceRecipients(broker), broker.noticeEmail])).includes(address);
  return advanceNotices.filter(
    (notice) =>
      !notice.brokerId || notice.brokerId === stop.brokerId || advanceNoticeRecipients(notice).some(isContact),
  );
}

/**
 * The advance notice that the invoice names: the addresses that the driver used last, since an earlier one may
 * have been a typo, and the time at which they were first told.
 */
export function printedAdvanceNotice(detail: StopDetail): PrintedNotice | null {
  const sent = noticesToBroker(detail)
    .flatMap((notice) => {
      const { status, sentAt, undelivered, refused } = notice;
      const to = advanceNoticeRecipients(notice).filter((each) => !refused.some(({ address }) => address === each));
      return status === 'sent' && sentAt ? [{ sentAt, to, undelivered }] : [];
    })
    .sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
  const delivered = sent.filter(({ undelivered }) => !undelivered);
  const candidates = delivered.length > 0 ? delivered : sent;
  const latestTo = candidates.at(-1)?.to ?? [];
  const first = candidates.find(({ to }) => to.some((address) => latestTo.includes(address)));
  return first ? { ...first, to: first.to.filter((address) => latestTo.includes(address)) } : null;
}
