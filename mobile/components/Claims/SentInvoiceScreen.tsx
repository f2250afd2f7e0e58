import { formatMoney, type Claim } from '@detention/core';
import type { ReactElement } from 'react';
import { InvoiceView } from '@/components/Invoice/InvoiceView';
import type { ScreenProps } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Columns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { AsSent } from '@/stores/claims/invoices';
import { useAccount } from '@/stores/hooks';
import { WithClaim } from './WithClaim';

const TITLE = 'Invoice as sent';

export function SentInvoiceScreen({ route: { params } }: ScreenProps<'SentInvoice'>): ReactElement {
  const { invoices } = useAccount().claims;
  function show(claim: Claim): ReactElement {
    const sent = invoices.asSent(claim, params.serial);
    if (sent) return <Sent sent={sent} />;
    return (
      <Screen title={TITLE}>
        <EmptyState icon="document-text-outline" title="No copy here" message="Only its date and amount were kept." />
      </Screen>
    );
  }
  return (
    <WithClaim claimId={params.claimId} title={TITLE}>
      {show}
    </WithClaim>
  );
}

function Sent({ sent }: { sent: AsSent }): ReactElement {
  const { invoices } = useAccount().claims;
  const { invoice, attachments } = sent;
  return (
    <Screen
      title={TITLE}
      subtitle={joinWords(formatMoney(invoice.amountCents), invoice.date)}
      footer={
        <Columns>
          <Button
            kind="secondary"
            icon="download-outline"
            label="Export"
            onPress={() => invoices.outputSent('export', sent)}
          />
          <Button
            kind="secondary"
            icon="share-outline"
            label="Share"
            onPress={() => invoices.outputSent('share', sent)}
          />
        </Columns>
      }
    >
      <Card>
        <Text color="secondary">The invoice of {invoice.date}, whatever has changed since.</Text>
      </Card>
      <InvoiceView invoice={invoice} attachments={attachments} />
    </Screen>
  );
}
