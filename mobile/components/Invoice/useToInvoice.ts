import { formatTimeNear, stopTimeZone, type ToInvoice } from '@detention/core';
import { useStore } from 'zustand';
import { useClockValue } from '@/components/ui/useClockValue';
import { useAccount } from '@/stores/hooks';

/** The finished stops that wait for an invoice, latest deadline first. */
export function useToInvoice(): ToInvoice[] {
  return useStore(useAccount().toInvoice.store);
}

export function useDeadline({ detail, dueMs }: ToInvoice): { isPast: boolean; words: string } {
  const isPast = useClockValue((nowMs) => nowMs > dueMs);
  // The far reference makes it name the day, which then stays true past midnight.
  return { isPast, words: `${isPast ? 'Was due' : 'Send by'} ${formatTimeNear(dueMs, 0, stopTimeZone(detail))}` };
}
