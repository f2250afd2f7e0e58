import { formatDate, isTakenBack, latestInvoice, type Claim } from '@detention/core';
import type { ReactElement } from 'react';
import { useOpenSend } from '@/components/Invoice/useSending';
import { useAppNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/stores/hooks';
import { useClaimDecisions } from './useClaimDecisions';

export function ClaimLinks({ claim, hasStop }: { claim: Claim; hasStop: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { device } = useAccount();
  const openSend = useOpenSend(claim.stopId);
  const { withdraw } = useClaimDecisions(claim);
  const { id: claimId, stopId, status, selfSent, payBy } = claim;
  const open = (screen: 'InvoicePreview' | 'StopSummary'): void =>
    navigation.navigate(screen, { stopId }, { pop: true });
  const latest = latestInvoice(claim);
  if (!hasStop) {
    const counts = claim.billedAt || claim.paidCents ? ` Invoice ${claim.invoiceNo} still counts in Reports.` : '';
    return (
      <Card>
        <Row
          icon="trash-outline"
          tone="neutral"
          title={claim.facilityName}
          subtitle={`The stop was deleted.${counts}`}
        />
      </Card>
    );
  }
  return (
    <Card>
      {status === 'open' && claim.billedAt && (
        <Row
          icon="calendar-outline"
          title={payBy ? 'Change the approval' : 'Approved, to be paid by…'}
          subtitle={selfSent ? 'Note the date that the broker gave' : 'Holds the notices until that date'}
          onPress={() => navigation.navigate('ClaimDate', { claimId, field: 'payBy' })}
        />
      )}
      {latest.selfSent && status !== 'withdrawn' && (
        <Row
          icon="person-outline"
          title={`You sent it on ${formatDate(latest.issuedAt, device.timeZone())}`}
          subtitle="Change the date, or undo"
          onPress={() => navigation.navigate('ClaimDate', { claimId, field: 'selfSentAt' })}
        />
      )}
      {status === 'open' && claim.delivery === 'sent' && (
        <Row
          icon="paper-plane-outline"
          title={selfSent ? 'Email it for me' : 'Send to another address'}
          subtitle={selfSent ? 'With three follow-up notices' : 'The notices start again there'}
          onPress={() => openSend(claim.amountCents)}
        />
      )}
      <Row
        icon="document-text-outline"
        title="Invoice"
        subtitle={`${claim.invoiceNo}, as it stands now`}
        onPress={() => open('InvoicePreview')}
      />
      <Row icon="location-outline" title="Stop" subtitle={claim.facilityName} onPress={() => open('StopSummary')} />
      {(status === 'paid' ? isTakenBack(claim) : status !== 'withdrawn') && (
        <Row
          icon="arrow-undo-outline"
          tone="neutral"
          title="Withdraw"
          subtitle="If it should not have been billed"
          onPress={withdraw}
        />
      )}
    </Card>
  );
}
