import { hasInvoiceChanged, neverLeft, type Invoice, type StopDetail } from '@detention/core';
import { useState } from 'react';
import { useAppNavigation } from '@/components/routes';
import type { IconName } from '@/components/ui/Icon';
import { useAccount, useEntitlement, useUser } from '@/stores/hooks';
import { useAskIfSelfSent, useOpenSend } from './useSending';

export interface InvoicePreview {
  state: {
    invoice: Invoice;
    map: string | null;
    /** The broker does not have this invoice as it now stands. */
    isUnbilled: boolean;
    mainAction: { label: string; icon?: IconName };
  };
  handlers: {
    exportPdf(): Promise<void>;
    share(): Promise<void>;
    main(): unknown;
    askIfSelfSent(): Promise<void>;
    setMap(dataUri: string): void;
  };
}

export function useInvoicePreview(detail: StopDetail): InvoicePreview {
  const navigation = useAppNavigation();
  const { invoices } = useAccount().claims;
  const { can } = useEntitlement();
  const openSend = useOpenSend(detail.stop.id);
  const askIfSelfSent = useAskIfSelfSent(detail);
  const [map, setMap] = useState<string | null>(null);
  const user = useUser();
  const invoice = invoices.build(detail, user);
  const { claim } = detail;
  const isWithdrawn = claim?.status === 'withdrawn';
  const hasFailed = claim?.status === 'open' && neverLeft(claim);
  const isOutdated = claim?.status !== 'paid' && !isWithdrawn && !hasFailed && hasInvoiceChanged(detail, user);
  const isUnbilled = !claim || hasFailed || isWithdrawn || isOutdated;
  const maySend = isUnbilled || (claim.selfSent && claim.status === 'open');
  const sendAction = {
    label: isOutdated
      ? `Send corrected ${invoice.isRecord ? 'record' : 'invoice'}`
      : `Send to ${invoice.isRecord ? 'my carrier' : 'broker'}`,
    icon: can.sendInvoice ? 'paper-plane-outline' : 'lock-closed-outline',
  } as const;

  return {
    state: {
      invoice,
      map,
      isUnbilled,
      mainAction: maySend ? sendAction : { label: 'Open the claim' },
    },
    handlers: {
      exportPdf: () => invoices.output('export', detail, map),
      async share() {
        await invoices.output('share', detail, map);
        if (isUnbilled) await askIfSelfSent();
      },
      main: () =>
        maySend
          ? openSend(invoice.amountCents)
          : navigation.navigate('ClaimDetail', { claimId: claim.id }, { pop: true }),
      askIfSelfSent,
      setMap,
    },
  };
}
