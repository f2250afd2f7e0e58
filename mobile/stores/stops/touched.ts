import type { StopDetail } from '@detention/core';

/** Past this many families, one read of everything in hand is as quick. */
const MOST_READ_ALONE = 20;

/**
 * The ids to read again after a small change, as every tap and every answer is: the families themselves, and the
 * stops in hand that name one as their facility or broker. Null when all should be.
 */
export function touchedIds(families: string[] | null | undefined, inHand: (StopDetail | null)[]): string[] | null {
  const changed = new Set<string | null>(families);
  if (!families || changed.size > MOST_READ_ALONE) return null;
  const naming = inHand.flatMap((detail) =>
    detail && (changed.has(detail.stop.facilityId) || changed.has(detail.stop.brokerId)) ? detail.stop.id : [],
  );
  return [...new Set([...families, ...naming])];
}
