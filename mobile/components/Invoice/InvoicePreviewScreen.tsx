import { formatMoney, invoiceHtml, isClaimOutdated, type Invoice, type StopDetail } from '@detention/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StopClaimCard } from '@/components/Claims/StopClaimCard';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { NextStopOffer } from '@/components/shared/NextStopOffer';
import { joinWords, loadLabel } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { HtmlView, putsMapInPdf, SiteMap } from '@/device/views';
import { useAccount, useEntitlement, useUser } from '@/stores/hooks';
import { makeStyles, SIZES, useColors } from '@/styles/theme';
import { Checklist } from './Checklist';
import { useAskIfSelfSent, useOpenSend } from './useSending';
import { WithInvoice } from './WithInvoice';

export function InvoicePreviewScreen({ route }: ScreenProps<'InvoicePreview'>): ReactElement {
  return (
    <WithInvoice stopId={route.params.stopId} title="Invoice">
      {(detail) => <Preview detail={detail} />}
    </WithInvoice>
  );
}

function Preview({ detail }: { detail: StopDetail }): ReactElement {
  const styles = useStyles();
  const { invoices } = useAccount().claims;
  const askIfSelfSent = useAskIfSelfSent(detail);
  const [map, setMap] = useState<string | null>(null);
  const invoice = invoices.build(detail, useUser());
  const { claim, attachments } = detail;
  const { data: photos } = useQuery({
    queryKey: ['invoice photos', ...attachments.map(({ id }) => id)],
    queryFn: () => invoices.photos(attachments),
    gcTime: 0,
  });
  const neverLeft = claim?.status === 'open' && claim.delivery === 'failed' && claim.sentAt === null;
  const isUnbilled = !claim || neverLeft || isClaimOutdated(detail);

  async function share(): Promise<void> {
    await invoices.output('share', detail, map);
    if (isUnbilled) await askIfSelfSent();
  }

  return (
    <Screen
      title="Invoice"
      subtitle={joinWords(formatMoney(invoice.amountCents), loadLabel(detail))}
      footer={
        <>
          <Columns>
            <Button
              kind="secondary"
              icon="download-outline"
              label="Export"
              onPress={() => invoices.output('export', detail, map)}
            />
            <Button kind="secondary" icon="share-outline" label="Share" onPress={share} />
          </Columns>
          <MainAction detail={detail} amountCents={invoice.amountCents} isUnbilled={isUnbilled} />
        </>
      }
    >
      <StopClaimCard detail={detail} />
      {isUnbilled && <Checklist detail={detail} />}
      <View style={styles.sheet}>
        <HtmlView title="Invoice preview" html={invoiceHtml(invoice, { photos, map })} />
      </View>
      {putsMapInPdf && <MapForPdf invoice={invoice} onSnapshot={setMap} />}
      {isUnbilled && <Button kind="secondary" icon="checkmark" label="I sent it myself" onPress={askIfSelfSent} />}
      <NextStopOffer detail={detail} />
    </Screen>
  );
}

interface MainActionProps {
  detail: StopDetail;
  amountCents: number;
  isUnbilled: boolean;
}

function MainAction({ detail, amountCents, isUnbilled }: MainActionProps): ReactElement {
  const navigation = useAppNavigation();
  const openSend = useOpenSend(detail.stop.id);
  const { can } = useEntitlement();
  const { claim } = detail;
  if (claim && !isUnbilled && !(claim.selfSent && claim.status === 'open')) {
    const open = (): void => navigation.navigate('ClaimDetail', { claimId: claim.id }, { pop: true });
    return <Button label="Open the claim" onPress={open} />;
  }
  return (
    <Button
      icon={can.sendInvoice ? 'paper-plane-outline' : 'lock-closed-outline'}
      label={isClaimOutdated(detail) ? 'Send corrected invoice' : 'Send to broker'}
      onPress={() => openSend(amountCents)}
    />
  );
}

/** A snapshot needs a map on screen. */
function MapForPdf({ invoice, onSnapshot }: { invoice: Invoice; onSnapshot(dataUri: string): void }): ReactElement {
  const colors = useColors();
  return (
    <SiteMap
      pin={invoice.pin}
      markers={invoice.stamps.flatMap(({ label, position }) => (position ? [{ ...position, label }] : []))}
      pinColor={colors.headerFrom}
      markerColor={colors.billableBar}
      onSnapshot={onSnapshot}
      style={useStyles().map}
    />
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
  map: { height: 180, borderRadius: SIZES.listRadius, overflow: 'hidden' },
}));
