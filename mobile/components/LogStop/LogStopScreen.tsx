import {
  formatAppointment,
  hasRivalStamps,
  isOnSite,
  MINUTE_MS,
  stopState,
  stopTimeZone,
  type StopDetail,
} from '@detention/core';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { RemindersOffer } from '@/components/Alerts/RemindersOffer';
import { ToInvoiceList } from '@/components/Invoice/ToInvoiceList';
import { useToInvoice } from '@/components/Invoice/useToInvoice';
import { useAppNavigation } from '@/components/routes';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { facilityName, joinWords, loadLabel, STOP_TYPE_LABELS } from '@/components/shared/stop-words';
import { StopWarnings } from '@/components/Stamps/StopWarnings';
import { UndoButton } from '@/components/Stamps/UndoButton';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import { SyncLine } from '@/components/Sync/SyncLine';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Later } from '@/components/ui/Later';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useClockValue } from '@/components/ui/useClockValue';
import { useAccount, useSyncGap, useUnsent } from '@/stores/hooks';
import { ForgotButton } from './ForgotButton';
import { LiveTotals } from './LiveTotals';
import { OnSiteActions } from './OnSiteActions';
import { OtherStops } from './OtherStops';
import { StampButton } from './StampButton';
import { StampSteps } from './StampSteps';

export function LogStopScreen(): ReactElement {
  const { stops, crossings } = useAccount();
  const minute = useClockValue((nowMs) => Math.floor(nowMs / MINUTE_MS));
  useEffect(() => stops.reorder(), [stops, minute]);
  const detail = useStore(stops.store, ({ details, currentId }) => details[currentId ?? '']);
  const prompted = useStore(crossings.store, ({ crossing, leavingId }) => `${crossing?.atMs} ${leavingId}`);
  // The key scrolls back to the buttons when another stop takes the screen, or a stamp is called for.
  return detail ? <CurrentStop key={detail.stop.id + prompted} detail={detail} /> : <NoStop />;
}

function NoStop(): ReactElement {
  const navigation = useAppNavigation();
  const { stamping, sync } = useAccount();
  const gap = useSyncGap();
  const isPartial = gap === 'notRestored';
  const hasUnsent = useUnsent().length > 0;
  const hasToInvoice = useToInvoice().length > 0;
  const plan = { label: 'Plan a stop', onPress: () => navigation.navigate('PlanStop') };
  return (
    <Screen
      title="Log Stop"
      subtitle={gap === 'restoring' ? 'Restoring your stops…' : undefined}
      back={false}
      actions={<ProfileButton />}
      onRefresh={sync.syncNow}
    >
      {isPartial && <SyncBanner />}
      {hasToInvoice || isPartial ? (
        <>
          <ToInvoiceList shownAtFirst={1} />
          <Card title={isPartial ? undefined : 'No stop planned'}>
            <Button {...plan} />
          </Card>
        </>
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="No stop planned"
          message="Plan your next pickup or delivery, and it will be ready here."
          action={plan}
        />
      )}
      <Card title="Already at the dock?">
        <StampButton label="I'm here now" onPress={stamping.arriveNow} />
        <Text variant="small" color="secondary" center>
          Stamps Arrived at once. Add the details while you wait.
        </Text>
      </Card>
      {!isPartial && (hasUnsent || (gap && gap !== 'restoring')) && <SyncLine />}
    </Screen>
  );
}

function CurrentStop({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { sync } = useAccount();
  const { stop, stamps } = detail;
  const timeZone = stopTimeZone(detail);
  const appointment = useClockValue(
    (nowMs) => stop.appointmentAt && `Appt ${formatAppointment(stop, timeZone, nowMs)}`,
  );
  const isAtDock = isOnSite(stopState(stop, stamps));
  const openSummary = (): void => navigation.navigate('StopSummary', { stopId: stop.id });
  return (
    <Screen
      title={facilityName(detail)}
      eyebrow={
        isAtDock && !stop.termsConfirmed
          ? 'The clock is running'
          : joinWords(STOP_TYPE_LABELS[stop.type], loadLabel(detail), appointment ?? 'No appointment')
      }
      back={false}
      actions={
        <UndoButton stopId={stop.id}>
          <ProfileButton />
        </UndoButton>
      }
      onRefresh={sync.syncNow}
    >
      <LiveTotals detail={detail} timeZone={timeZone} />
      <StampSteps detail={detail} timeZone={timeZone} />
      <Later>
        {hasRivalStamps(stamps) && (
          <Banner
            icon="phone-portrait-outline"
            title="Two phones stamped this stop"
            message="Check that the right stamps count."
            action={{ label: 'Check', onPress: openSummary }}
          />
        )}
        <StopWarnings detail={detail} />
        {isAtDock && <OnSiteActions detail={detail} timeZone={timeZone} />}
        <ToInvoiceList shownAtFirst={1} />
        <SyncLine stopId={stop.id} />
        <RemindersOffer />
        <Card>
          <ForgotButton detail={detail} />
          <Row
            icon="document-text-outline"
            title="Stop Summary"
            subtitle="Photos, map, edit or cancel"
            onPress={openSummary}
          />
        </Card>
        <OtherStops sameLoadAs={stop.id} />
      </Later>
    </Screen>
  );
}
