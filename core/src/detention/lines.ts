import { STAMP_LABELS } from '../stamps/standing';
import { formatMinutes, formatMoney, formatRate, formatTimeNear } from '../text/format';
import type { Detention, DetentionTerms } from './detention';
import type { Adjustment, Pay } from './pay';

export interface DetentionLine {
  label: string;
  value: string;
}

export function adjustmentLabel(adjustment: Adjustment, terms: DetentionTerms): string {
  const amount = formatMoney(adjustment.payCents);
  switch (adjustment.kind) {
    case 'step':
      return `In ${terms.stepMin}-min steps, ${terms.stepRounding ?? 'up'} to ${formatMinutes(adjustment.billedMin)}`;
    case 'cap':
      return `Capped at ${amount}`;
    case 'layover':
      return `Flat ${amount} layover, from ${formatMinutes(terms.layoverAfterMin ?? 0)}`;
    case 'agreed':
      return `Agreed ${amount}${terms.agreedReason ? `: ${terms.agreedReason}` : ''}`;
  }
}

/** Each adjustment is a difference, so that a clerk can add the column up to the total. */
function adjustmentLines(terms: DetentionTerms, { minuteCents, adjustments }: Pay): DetentionLine[] {
  if (adjustments.length === 0) return [];
  const changes = adjustments.map((adjustment, index) => {
    const cents = adjustment.payCents - (adjustments[index - 1]?.payCents ?? minuteCents);
    return {
      label: adjustmentLabel(adjustment, terms),
      value: `${cents < 0 ? '−' : '+'} ${formatMoney(Math.abs(cents))}`,
    };
  });
  return [{ label: 'Pay to the minute', value: formatMoney(minuteCents) }, ...changes];
}

/** The minute math line by line and then each adjustment, in the same words on Stop Summary and on the invoice. */
export function detentionLines(terms: DetentionTerms, detention: Detention, timeZone: string): DetentionLine[] {
  const time = (epochMs: number): string => formatTimeNear(epochMs, detention.startMs, timeZone, { seconds: true });
  return [
    { label: `Clock start (${detention.startedBy})`, value: time(detention.startMs) },
    { label: STAMP_LABELS[detention.endedBy], value: time(detention.endMs) },
    { label: 'Wait', value: formatMinutes(detention.waitMin) },
    { label: 'Free time', value: `− ${formatMinutes(terms.freeMin)}` },
    { label: `Billable at ${formatRate(terms.rateCents)}`, value: formatMinutes(detention.billableMin) },
    ...adjustmentLines(terms, detention),
  ];
}
