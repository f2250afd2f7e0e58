import { formatMoney, invoiceHtml, type Claim } from '@detention/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/components/routes';
import { joinWords } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Columns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { HtmlView } from '@/device/views';
import type { AsSent } from '@/stores/claims/invoices';
import { useAccount } from '@/stores/hooks';
import { makeStyles, SIZES } from '@/styles/theme';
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
  const styles = useStyles();
  const { invoices } = useAccount().claims;
  const { invoice, attachments } = sent;
  const { data: photos } = useQuery({
    queryKey: ['invoice photos', ...attachments.map(({ id }) => id)],
    queryFn: () => invoices.photos(attachments),
    gcTime: 0,
  });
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
      <View style={styles.sheet}>
        <HtmlView title={TITLE} html={invoiceHtml(invoice, { photos })} />
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    aspectRatio: 8.5 / 11,
    overflow: 'hidden',
    borderRadius: SIZES.listRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
