import { floorTo, HOUR_MS } from '@detention/core';
import type { Ledger, Reports } from '@/stores/claims/reports';
import { WEEKS_SHOWN } from './report-page';

/** The app stays open for days, and "this week" has to move on. */
export const hourOf = (nowMs: number): number => floorTo(nowMs, HOUR_MS);

export function recentLedger(reports: Reports, hour: number): [key: unknown[], read: () => Promise<Ledger>] {
  return [['recent ledger', hour], () => reports.readLedger(WEEKS_SHOWN)];
}
