import { finalDetention, type Detention } from '../detention/detention';
import { stampKindSchema, type Claim, type Problem, type StopDetail } from '../models';
import { isFarFromPin, metersFromPin, sitePin } from '../places/geo';
import { standingStamps, stopState } from '../stamps/standing';
import { locationCaveat } from '../stamps/wording';
import { formatDistance, formatSpan } from '../text/format';
import { MINUTE_MS } from '../time/units';

/** Made from the stop's id, so that a phone with no signal prints the same number as the server. */
export function invoiceNumber(stopId: string): string {
  return `DP-${stopId.slice(0, 4)}-${stopId.slice(4, 8)}`.toUpperCase();
}

/** Everything that stops this stop from being invoiced, most basic first. */
export function invoiceBlockers(detail: StopDetail): Problem[] {
  const { stop, facility, broker } = detail;
  const detention = finalDetention(detail);
  const blockers: (Problem | false)[] = [
    stopState(stop, detail.stamps) === 'cancelled' && { code: 'stop_cancelled', message: 'This stop is cancelled.' },
    !detention && { code: 'stop_unfinished', message: 'Stamp Arrived and Departed before invoicing.' },
    !facility && { code: 'facility_required', field: 'facilityId', message: 'Choose the facility before invoicing.' },
    !broker && { code: 'broker_required', field: 'brokerId', message: 'Choose the broker before invoicing.' },
    stop.loadNo === '' && { code: 'load_no_required', field: 'loadNo', message: 'Enter the load number to invoice.' },
    !stop.termsConfirmed && { code: 'terms_unconfirmed', message: 'Confirm the appointment, free time and rate.' },
    detention?.payCents === 0 && { code: 'nothing_billable', message: nothingBillableReason(detention, stop.freeMin) },
  ];
  return blockers.filter((blocker) => blocker !== false);
}

function nothingBillableReason({ waitMin, billableMin }: Detention, freeMin: number): string {
  return billableMin > 0
    ? 'Nothing to invoice: the pay comes to less than a cent.'
    : `Nothing to invoice: the wait of ${waitMin} min is within the ${freeMin} min of free time.`;
}

export interface Weakness {
  code: 'no_bol' | 'no_notice' | 'late_arrival' | 'edited_stamps' | 'no_position' | 'far_from_pin';
  title: string;
  message: string;
}

export function lateArrivalWeakness({ lateMin }: Detention): Weakness | null {
  if (lateMin === 0) return null;
  return {
    code: 'late_arrival',
    title: `Arrived ${formatSpan(lateMin * MINUTE_MS)} late`,
    message: 'The clock starts at Arrived. Brokers often deny detention after a late arrival.',
  };
}

/** What a broker may hold against the claim. None of it blocks sending. */
export function claimWeaknesses(detail: StopDetail): Weakness[] {
  const standing = standingStamps(detail.stamps);
  const detention = finalDetention(detail);
  const arrivalMeters = standing.arrived ? metersFromPin(standing.arrived, sitePin(detail)) : null;
  const weaknesses: (Weakness | false | null)[] = [
    !detail.attachments.some(({ kind }) => kind === 'bol') && {
      code: 'no_bol',
      title: 'No signed BOL yet',
      message: 'Brokers ask for in and out times on it.',
    },
    !detail.advanceNotices.some(({ status, undelivered }) => status === 'sent' && !undelivered) && {
      code: 'no_notice',
      title: 'No advance notice was sent',
      message: 'Some brokers only pay when told before free time ends.',
    },
    detention && lateArrivalWeakness(detention),
    Object.values(standing).some((stamp) => stamp.originalAt !== null || stamp.enteredLater) && {
      code: 'edited_stamps',
      title: 'Edited or typed-in stamps',
      message: 'The invoice marks them. A signed BOL backs them up.',
    },
    [standing.arrived, standing.departed].some((stamp) => stamp && !stamp.enteredLater && locationCaveat(stamp)) && {
      code: 'no_position',
      title: 'No exact GPS position',
      message: 'Arrived or Departed has no exact position, and the invoice says why.',
    },
    isFarFromPin(arrivalMeters) && {
      code: 'far_from_pin',
      title: `Arrived ${formatDistance(arrivalMeters ?? 0)} from the pin`,
      message: 'The invoice shows the distance.',
    },
  ];
  return weaknesses.filter((weakness) => weakness !== false && weakness !== null);
}

/** Changes whenever the stop changes in a way that the broker should see in a corrected invoice. */
export function invoiceFingerprint({ stop, stamps, attachments }: StopDetail): string {
  const standing = standingStamps(stamps);
  return JSON.stringify([
    [stop.facilityId, stop.brokerId, stop.type, stop.loadNo, stop.rateConNo],
    [stop.appointmentAt, stop.freeMin, stop.rateCents],
    stampKindSchema.options.map((kind) => standing[kind]?.at ?? null),
    attachments.map(({ id }) => id.slice(0, 8)).sort(),
  ]);
}

export function isClaimOutdated(detail: StopDetail): boolean {
  return detail.claim?.status === 'open' && detail.claim.fingerprint !== invoiceFingerprint(detail);
}

export function stopDeletionProblem(claim: Pick<Claim, 'status'> | null): Problem | null {
  if (claim?.status !== 'open') return null;
  return { code: 'claim_open', message: 'Mark the claim paid or denied before deleting this stop.' };
}
