export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Two clocks closer than this count as agreeing. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** Epoch milliseconds. */
export type Clock = () => number;

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function floorTo(epochMs: number, unitMs: number): number {
  return Math.floor(epochMs / unitMs) * unitMs;
}
