import type { StopDetail } from '@detention/core';
import { usePaywall } from '@/components/Paywall/usePaywall';
import { useAppNavigation } from '@/components/routes';
import { confirm } from '@/components/ui/Dialog';
import { useAccount, useEntitlement, useUser } from '@/stores/hooks';

/** Opens "Send to broker", by way of the Paywall for a free driver. */
export function useOpenSend(stopId: string): (amountCents?: number) => unknown {
  const navigation = useAppNavigation();
  const gate = usePaywall();
  return (amountCents) => gate('sendInvoice', () => navigation.navigate('SendInvoice', { stopId }), { amountCents });
}

/** Asks whether the invoice went to the broker, and on a yes records that and opens the claim. */
export function useAskIfSelfSent({ stop, broker, claim }: StopDetail): () => Promise<void> {
  const navigation = useAppNavigation();
  const { claims } = useAccount();
  const { isPro, can } = useEntitlement();
  const recipient = useUser().leasedOn ? 'your carrier' : (broker?.name ?? 'the broker');
  return async () => {
    const message = [
      'Yes tracks it under Claims and counts it in Reports. We email nothing.',
      claim?.nextNoticeAt && 'The notices for the old invoice stop.',
      !isPro && can.autoDetect && 'Your first invoice ends the free trial of auto-detect and dock reminders.',
    ];
    const isSent = await confirm({
      title: `Did you send it to ${recipient}?`,
      message: message.filter(Boolean).join('\n\n'),
      label: 'Yes, I sent it',
      dismiss: 'Not yet',
    });
    if (isSent) navigation.navigate('ClaimDetail', { claimId: await claims.markSelfSent(stop.id) }, { pop: true });
  };
}
