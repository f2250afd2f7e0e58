import type { ClaimFacts, Problem } from '../models';
import { DAY_MS, toInstant } from '../time/units';

/** A phone's clock may run ahead, and nothing can have happened later than now. */
export function atLatestNow(at: string, nowMs: number): string {
  return toInstant(Math.min(Date.parse(at), nowMs));
}

/** A typed date has no time of day, so it may lie up to a day before Arrived. */
export function beforeStopProblem(
  { stopAt }: Pick<ClaimFacts, 'stopAt'>,
  at: string | null | undefined,
  field: string,
): Problem | null {
  if (!at || !stopAt || Date.parse(at) > Date.parse(stopAt) - DAY_MS) return null;
  return { code: 'before_stop', field, message: "The date can't be before the stop." };
}
