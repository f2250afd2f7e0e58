import { formatMinutes, formatRate, formatTimeNear } from '../text/format';
import type { Detention, DetentionTerms } from './detention';

export interface DetentionLine {
  label: string;
  value: string;
}

/** The math line by line, in the same words on Stop Summary and on the invoice. */
export function detentionLines(terms: DetentionTerms, detention: Detention, timeZone: string): DetentionLine[] {
  const time = (epochMs: number): string => formatTimeNear(epochMs, detention.startMs, timeZone, { seconds: true });
  return [
    { label: `Clock start (${detention.startedBy})`, value: time(detention.startMs) },
    { label: 'Departed', value: time(detention.endMs) },
    { label: 'Wait', value: formatMinutes(detention.waitMin) },
    { label: 'Free time', value: `− ${formatMinutes(terms.freeMin)}` },
    { label: `Billable at ${formatRate(terms.rateCents)}`, value: formatMinutes(detention.billableMin) },
  ];
}
