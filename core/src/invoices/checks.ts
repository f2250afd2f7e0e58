import { finalDetention, type Detention } from '../detention/detention';
import { stampKindSchema, type Claim, type Problem, type StopDetail } from '../models';
import { standingStamps, stopState } from '../stamps/standing';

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

function nothingBillableReason({ waitMin, billableMin, minuteCents }: Detention, freeMin: number): string {
  if (minuteCents > 0)
    return `Nothing to invoice: the ${billableMin} billable min are less than one step, and round down.`;
  return billableMin > 0
    ? 'Nothing to invoice: the pay comes to less than a cent.'
    : `Nothing to invoice: the wait of ${waitMin} min is within the ${freeMin} min of free time.`;
}

/** How release 0.1 tells that a stop has changed. Its app and its claims still go by this, so it must not change. */
export function invoiceFingerprint({ stop, stamps, attachments }: StopDetail): string {
  const standing = standingStamps(stamps);
  return JSON.stringify([
    [stop.facilityId, stop.brokerId, stop.type, stop.loadNo, stop.rateConNo],
    [stop.appointmentAt, stop.freeMin, stop.rateCents],
    stampKindSchema.options.map((kind) => standing[kind]?.at ?? null),
    attachments.map(({ id }) => id.slice(0, 8)).sort(),
  ]);
}

export function stopDeletionProblem(claim: Pick<Claim, 'status'> | null): Problem | null {
  if (claim?.status !== 'open') return null;
  return { code: 'claim_open', message: 'Mark the claim paid or denied, or withdraw it, before deleting this stop.' };
}
