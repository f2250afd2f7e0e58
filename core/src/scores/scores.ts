import type { Broker, Facility, Score, TargetType } from '../models';
import { formatPlural } from '../text/format';
import { nameKey } from '../text/words';

export const MIN_CLAIMS_FOR_PAY_PCT = 3;

export const SCORE_TITLES: Record<TargetType, string> = { broker: 'Broker Pay Score', facility: 'Dock Score' };

/** What the drivers' private records of one broker or facility have in common. */
export interface ScorePool {
  /** May hold an email address, so it is never shown. */
  key: string;
  /** With `detail`, all that a rating publishes. */
  name: string;
  detail: string | null;
}

export interface ScoreTotals {
  /** The sum of each driver's own mean. */
  voiceSum: number;
  raterCount: number;
  ratingCount: number;
  claimsSent: number;
  claimsPaid: number;
}

/** "MC-012345", "mc# 12345" and "12345" give "12345". A DOT number alone, or "n/a", gives null. */
function mcDigits(mcNumber: string | null): string | null {
  const text = (mcNumber ?? '').replace(/(\d)[, -](?=\d{3}\b)/g, '$1');
  const match = /MC\D{0,8}?0*([1-9]\d{2,7})\b/i.exec(text) ?? /^[#\s]*0*([1-9]\d{2,7})$/.exec(text);
  return match?.[1] ?? null;
}

/** Some drivers type the address into the name. */
const withoutEmail = (name: string): string => name.replace(/\s*\S+@\S+\.\S+/g, '').trim() || 'Unnamed';

/** Whom an address belongs to: its company, or only itself on a mail service that unrelated companies share. */
export function contactKey(email: string, publicMailDomains: ReadonlySet<string>): string {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  return publicMailDomains.has(domain) ? `email:${email}` : `domain:${domain}`;
}

export function brokerPool(
  { name, email, mcNumber }: Pick<Broker, 'name' | 'email' | 'mcNumber'>,
  publicMailDomains: ReadonlySet<string>,
): ScorePool {
  const mc = mcDigits(mcNumber);
  return {
    key: mc ? `mc:${mc}` : contactKey(email, publicMailDomains),
    name: withoutEmail(name),
    detail: mc && `MC ${mc}`,
  };
}

export function facilityPool({ name, city, state }: Pick<Facility, 'name' | 'city' | 'state'>): ScorePool {
  return {
    key: `place:${nameKey(name)}|${nameKey(city)}|${state}`,
    name: withoutEmail(name),
    detail: `${city}, ${state}`,
  };
}

export function scoreFigures({
  voiceSum,
  raterCount,
  ratingCount,
  claimsSent,
  claimsPaid,
}: ScoreTotals): Omit<Score, 'targetType' | 'targetId' | 'name' | 'detail'> {
  return {
    avgStars: raterCount > 0 ? voiceSum / raterCount : null,
    raterCount,
    ratingCount,
    claimsSent,
    claimsPaid,
    payPct: claimsSent >= MIN_CLAIMS_FOR_PAY_PCT ? claimsPaid / claimsSent : null,
  };
}

export function formatStars({
  avgStars,
  ratingCount,
  raterCount,
}: Pick<Score, 'avgStars' | 'ratingCount' | 'raterCount'>): string {
  if (avgStars === null) return 'No ratings yet';
  const by = raterCount < ratingCount ? ` by ${formatPlural(raterCount, 'driver')}` : '';
  return `${avgStars.toFixed(1)} from ${formatPlural(ratingCount, 'rating')}${by}`;
}

export function formatPayPct({ payPct, claimsSent }: Pick<Score, 'payPct' | 'claimsSent'>): string {
  return payPct === null
    ? 'Not enough data'
    : `${Math.round(payPct * 100)}% of ${formatPlural(claimsSent, 'claim')} paid`;
}
