import { finalDetention } from '../detention/detention';
import type { StopDetail, TargetType } from '../models';
import { formatPlural, formatSpan } from '../text/format';
import { DAY_MS, MINUTE_MS } from '../time/units';

/** One night in the lot must not pass for the usual. */
function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

function usualWait(details: readonly StopDetail[]): string | null {
  const waits = details.flatMap((detail) => finalDetention(detail)?.waitMin ?? []);
  if (waits.length === 0) return null;
  const wait = formatSpan(median(waits) * MINUTE_MS);
  return waits.length === 1 ? `You waited ${wait} here` : `You usually wait ${wait} (${waits.length} stops)`;
}

function daysToPay(details: readonly StopDetail[]): string | null {
  const claims = details.flatMap(({ claim }) => claim ?? []);
  const days = claims.flatMap(({ status, billedAt, closedAt }) =>
    status === 'paid' && billedAt && closedAt ? Math.max(0, Date.parse(closedAt) - Date.parse(billedAt)) / DAY_MS : [],
  );
  const usualDays = Math.round(median(days));
  const span = usualDays === 0 ? 'within a day' : `in ${formatPlural(usualDays, 'day')}`;
  const paid = days.length === 1 ? `Paid you ${span}` : `Usually pays you ${span} (${days.length} claims)`;
  // A quick payer who denies the rest is no good payer.
  const unpaid = (['open', 'denied'] as const).flatMap((wanted) => {
    const count = claims.filter(({ status }) => status === wanted).length;
    return count > 0 ? `${formatPlural(count, 'claim')} ${wanted}` : [];
  });
  return [...(days.length > 0 ? [paid] : []), ...unpaid].join(' · ') || null;
}

/** What the driver's own stops at one dock, or for one broker, say of it. Null while they say nothing. */
export function ownFigure(targetType: TargetType, details: readonly StopDetail[]): string | null {
  return targetType === 'facility' ? usualWait(details) : daysToPay(details);
}
