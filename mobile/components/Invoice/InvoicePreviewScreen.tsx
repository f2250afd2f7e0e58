import { formatMoney, type Invoice, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StopClaimCard } from '@/components/Claims/StopClaimCard';
import type { ScreenProps } from '@/components/routes';
import { NextStopOffer } from '@/components/shared/NextStopOffer';
import { joinWords, loadLabel } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { putsMapInPdf, SiteMap } from '@/device/views';
import { SIZES, useColors } from '@/styles/theme';
import { Checklist } from './Checklist';
import { CopyTimesButton } from './CopyTimesButton';
import { InvoiceView } from './InvoiceView';
import { useInvoicePreview } from './useInvoicePreview';
import { WithInvoice } from './WithInvoice';

export function InvoicePreviewScreen({ route }: ScreenProps<'InvoicePreview'>): ReactElement {
  return (
    <WithInvoice stopId={route.params.stopId} title="Invoice">
      {(detail) => <Preview detail={detail} />}
    </WithInvoice>
  );
}

function Preview({ detail }: { detail: StopDetail }): ReactElement {
  const { state, handlers } = useInvoicePreview(detail);
  const { invoice, isUnbilled } = state;
  return (
    <Screen
      title={invoice.isRecord ? 'Detention record' : 'Invoice'}
      subtitle={joinWords(formatMoney(invoice.amountCents), loadLabel(detail))}
      footer={
        <>
          <Columns>
            <Button kind="secondary" icon="download-outline" label="Export" onPress={handlers.exportPdf} />
            <Button kind="secondary" icon="share-outline" label="Share" onPress={handlers.share} />
          </Columns>
          <Button {...state.mainAction} onPress={handlers.main} />
        </>
      }
    >
      <StopClaimCard detail={detail} />
      {isUnbilled && <Checklist detail={detail} />}
      <InvoiceView invoice={invoice} attachments={detail.attachments} map={state.map} />
      {putsMapInPdf && <MapForPdf invoice={invoice} onSnapshot={handlers.setMap} />}
      <CopyTimesButton detail={detail} />
      {isUnbilled && (
        <Button kind="secondary" icon="checkmark" label="I sent it myself" onPress={handlers.askIfSelfSent} />
      )}
      <NextStopOffer detail={detail} />
    </Screen>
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
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 180, borderRadius: SIZES.listRadius, overflow: 'hidden' } });
