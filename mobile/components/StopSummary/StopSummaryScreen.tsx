import {
  finalDetention,
  formatDate,
  formatZone,
  invoiceBlockers,
  isActive,
  isClaimOutdated,
  stampKindSchema,
  standingStamps,
  stopState,
  stopTimeZone,
  type StopDetail,
} from '@detention/core';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StopClaimCard } from '@/components/Claims/StopClaimCard';
import { BillingDeadline, NotBilling } from '@/components/Invoice/BillingDeadline';
import { EldLogCard } from '@/components/Invoice/EldLogCard';
import { PaperworkCard } from '@/components/Paperwork/PaperworkCard';
import { PhotosCard } from '@/components/Photos/PhotosCard';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { RatingCard } from '@/components/Scores/RatingCard';
import { NextStopOffer } from '@/components/shared/NextStopOffer';
import { STATE_TAGS, stopSubtitle } from '@/components/shared/stop-words';
import { WithStop } from '@/components/shared/WithStop';
import { StampHistory } from '@/components/Stamps/StampHistory';
import { StampRow } from '@/components/Stamps/StampRow';
import { StopWarnings } from '@/components/Stamps/StopWarnings';
import { UndoButton } from '@/components/Stamps/UndoButton';
import { SyncLine } from '@/components/Sync/SyncLine';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAccount, useUser } from '@/stores/hooks';
import { EndStopButtons } from './EndStopButtons';
import { LoadCard } from './LoadCard';
import { MapCard } from './MapCard';
import { MathCard } from './MathCard';

export function StopSummaryScreen({ route }: ScreenProps<'StopSummary'>): ReactElement {
  return (
    <WithStop stopId={route.params.stopId} title="Stop Summary">
      {(detail) => <Summary detail={detail} />}
    </WithStop>
  );
}

function Summary({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { stop, stamps } = detail;
  const timeZone = stopTimeZone(detail);
  const state = stopState(stop, stamps);
  const detention = state === 'departed' ? finalDetention(detail) : null;
  const nothingBillable = invoiceBlockers(detail).find(({ code }) => code === 'nothing_billable');
  return (
    <Screen
      title="Stop Summary"
      subtitle={stopSubtitle(detail)}
      actions={<UndoButton stopId={stop.id} onUndone={() => navigation.popTo('Tabs', { screen: 'LogStop' })} />}
      footer={<MainAction detail={detail} isBillable={!nothingBillable} />}
    >
      {detention ? (
        <MathCard terms={stop} detention={detention} timeZone={timeZone} />
      ) : (
        <Card>
          <Row
            icon={state === 'cancelled' ? 'close-circle-outline' : 'time-outline'}
            tone={STATE_TAGS[state].tone}
            title={STATE_TAGS[state].label}
            subtitle={
              state === 'cancelled'
                ? 'Its stamps and photos are kept.'
                : 'The math shows here once Arrived and Departed are in.'
            }
          />
        </Card>
      )}
      <StopWarnings detail={detail} />
      {nothingBillable && (
        <Banner
          tone="neutral"
          icon="information-circle-outline"
          title="No detention"
          message={nothingBillable.message}
        />
      )}
      <StopClaimCard detail={detail} />
      {stamps.length > 0 && (
        <>
          <PhotosCard detail={detail} />
          <BillingDeadline detail={detail} />
          <StampsCard detail={detail} timeZone={timeZone} />
        </>
      )}
      <SyncLine stopId={stop.id} />
      <MapCard detail={detail} />
      <LoadCard detail={detail} timeZone={timeZone} />
      <PaperworkCard detail={detail} />
      {detention && (
        <>
          <EldLogCard detail={detail} />
          <RatingCard detail={detail} />
          <NextStopOffer detail={detail} />
        </>
      )}
      {isActive(state) && <NextStopOffer detail={detail} />}
      <NotBilling detail={detail} />
      <EndStopButtons detail={detail} />
    </Screen>
  );
}

function StampsCard({ detail, timeZone }: { detail: StopDetail; timeZone: string }): ReactElement {
  const firstAt = standingStamps(detail.stamps).arrived?.at ?? detail.stop.createdAt;
  return (
    <Card title={`Stamps · ${formatDate(firstAt, timeZone)} · ${formatZone(firstAt, timeZone)}`} style={styles.stamps}>
      {stampKindSchema.options.map((kind) => (
        <Fragment key={kind}>
          <StampRow detail={detail} kind={kind} timeZone={timeZone} />
          <StampHistory detail={detail} kind={kind} timeZone={timeZone} />
        </Fragment>
      ))}
    </Card>
  );
}

function MainAction({ detail, isBillable }: { detail: StopDetail; isBillable: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { planning, stamping, stops } = useAccount();
  const user = useUser();
  const { stop, stamps } = detail;
  const state = stopState(stop, stamps);

  function openOnLogStop(): void {
    stops.choose(stop.id);
    navigation.popTo('Tabs', { screen: 'LogStop' });
  }

  function openInvoice(): void {
    stamping.keep();
    navigation.navigate('InvoicePreview', { stopId: stop.id });
  }

  if (state === 'cancelled')
    return <Button label="Reopen this stop" onPress={() => planning.setCancelled(stop.id, false)} />;
  if (state !== 'departed') return <Button label="Open on Log Stop" onPress={openOnLogStop} />;
  const { claim } = detail;
  if (!isBillable && claim?.status === 'open') {
    const openClaim = (): void => navigation.navigate('ClaimDetail', { claimId: claim.id }, { pop: true });
    return <Button label="Nothing is owed now: open the claim" onPress={openClaim} />;
  }
  if (!isBillable) return <Button label="Plan a stop" onPress={() => navigation.push('PlanStop')} />;
  // The claim's card says so too, but is out of view after a stamp further down was edited.
  const corrected = detail.claim?.sentAt && isClaimOutdated(detail, user) ? 'corrected ' : '';
  return <Button label={`Preview ${corrected}${user.leasedOn ? 'record' : 'invoice'}`} onPress={openInvoice} />;
}

const styles = StyleSheet.create({ stamps: { gap: 6 } });
