import { DAY_MS } from '@detention/core';
import type { AppleFacts, ApplePeriod, AppleRenewal } from '../../db/tables/store-facts';
import type { Standing } from '../standing';

type Ranking<Fact> = (fact: Fact) => number[];

// Past `signedMs`, these only settle two statements signed in the same millisecond.
const periodRank: Ranking<ApplePeriod> = (it) => [it.signedMs, it.revokedMs ?? 0, Number(it.isUpgraded), it.endsMs];
const renewalRank: Ranking<AppleRenewal> = (it) => [
  it.signedMs,
  it.graceEndsMs ?? 0,
  Number(it.isRetrying),
  Number(it.autoRenews),
];

function newer<Fact>(known: Fact | null | undefined, heard: Fact, rank: Ranking<Fact>): Fact {
  if (!known) return heard;
  const knownRank = rank(known);
  const lead = rank(heard)
    .map((value, index) => value - (knownRank[index] ?? 0))
    .find((difference) => difference !== 0);
  return (lead ?? 0) > 0 ? heard : known;
}

/** Keeps the newest signed statement of each thing, so order and repetition make no difference. */
export function mergeAppleFacts(known: AppleFacts, heard: AppleFacts): AppleFacts {
  const periods = new Map(known.periods.map((period) => [period.id, period]));
  for (const period of heard.periods) periods.set(period.id, newer(periods.get(period.id), period, periodRank));
  return {
    ...known,
    periods: [...periods.values()].sort((a, b) => a.startsMs - b.startsMs || a.id.localeCompare(b.id)),
    renewal: heard.renewal ? newer(known.renewal, heard.renewal, renewalRank) : known.renewal,
  };
}

export function appleStanding({ isTest, periods, renewal }: AppleFacts): Standing | null {
  // Apple charges up to a day ahead. A refund in that day leaves the period before it standing.
  const period = periods.findLast(({ revokedMs, startsMs }) => (revokedMs ?? Infinity) >= startsMs) ?? periods.at(-1);
  if (!period) return null;
  const { plan, startsMs, endsMs, revokedMs } = period;
  const standing = { store: 'apple', plan, isTest, endsMs, entitles: true } as const;

  if (revokedMs !== null) return { ...standing, status: 'refunded', endsMs: revokedMs, entitles: false };
  if (period.isUpgraded) return { ...standing, status: 'expired', entitles: false };
  // Renewal info names no period. Its date tells whether it speaks of this one or of the one before.
  if (renewal && renewal.signedMs > (startsMs + endsMs) / 2) {
    const graceEndsMs = renewal.graceEndsMs ?? 0;
    if (graceEndsMs > Math.max(endsMs, renewal.signedMs)) return { ...standing, status: 'grace', endsMs: graceEndsMs };
    if (renewal.isRetrying) return { ...standing, status: 'hold' };
  }
  if (renewal && !renewal.autoRenews && renewal.signedMs > startsMs - DAY_MS) {
    return { ...standing, status: renewal.signedMs < endsMs ? 'cancelled' : 'expired' };
  }
  return { ...standing, status: period.isTrial ? 'trial' : 'active' };
}
