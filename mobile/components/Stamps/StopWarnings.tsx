import {
  describeClockOffset,
  detentionSoFar,
  formatDistance,
  formatSpan,
  isActive,
  lateArrivalWeakness,
  lateDeparture,
  stampsInOrder,
  standingStamps,
  stopState,
  type StopDetail,
} from '@detention/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PlanEndNotice } from '@/components/Alerts/PlanEndNotice';
import { useAppNavigation } from '@/components/routes';
import { SyncProblem } from '@/components/Sync/SyncProblem';
import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/stores/hooks';

function missingDetails({ stop, facility, broker }: StopDetail): string[] {
  return [
    !facility && 'facility',
    !stop.termsConfirmed && 'appointment and terms',
    !broker && 'broker',
    !stop.loadNo && 'load number',
  ].filter((name) => name !== false);
}

/** What could cost the driver this stop's pay, while there is still time to mend it. */
export function StopWarnings({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { serverClock } = useAccount();
  const clockOffset = useStore(serverClock.store, ({ offsetMs }) => offsetMs && describeClockOffset(offsetMs));
  const state = stopState(detail.stop, detail.stamps);
  const detention = detentionSoFar(detail, 0);
  const late = detention && lateArrivalWeakness(detention);
  const missing = detention && state !== 'cancelled' ? missingDetails(detail) : [];
  const { id: stopId, appointmentAt } = detail.stop;
  const departed = state === 'departed' && !detail.claim && standingStamps(detail.stamps).departed;
  const tappedLate = departed && lateDeparture(detail);
  return (
    <>
      <SyncProblem stopId={stopId} />
      {isActive(state) && <PlanEndNotice />}
      {departed && appointmentAt && appointmentAt > departed.at && (
        <Banner
          icon="calendar-outline"
          title="The appointment is after Departed"
          message="Check AM and PM, and the day."
          action={{ label: 'Check', onPress: () => navigation.push('PlanStop', { stopId }) }}
        />
      )}
      {tappedLate && (
        <Banner
          icon="time-outline"
          title={
            'meters' in tappedLate
              ? `Departed ${formatDistance(tappedLate.meters)} from the dock?`
              : `On site for ${formatSpan(tappedLate.stayMs)}?`
          }
          message="If you tapped Departed late, put in the time that you left."
          action={{ label: 'Edit', onPress: () => navigation.navigate('Stamp', { stopId, kind: 'departed' }) }}
        />
      )}
      {missing.length > 0 && (
        <Banner
          icon="create-outline"
          title="Add the details"
          message={`The invoice needs: ${missing.join(', ')}.`}
          action={{ label: 'Add', onPress: () => navigation.push('PlanStop', { stopId }) }}
        />
      )}
      {late && <Banner icon="time-outline" title={late.title} message={late.message} />}
      {!!clockOffset && isActive(state) && (
        <Banner
          icon="time-outline"
          title={`This phone's clock is ${clockOffset}`}
          message="Stamps use it, and the invoice will say so. Turn on automatic time in Settings."
        />
      )}
      {stampsInOrder(detail.stamps).some(({ backwardsClockAt, originalAt }) => backwardsClockAt && !originalAt) && (
        <Banner
          icon="time-outline"
          title="The phone's clock ran backwards"
          message="A stamp took the time of the one before it. Tap it to put in the right time."
        />
      )}
    </>
  );
}
