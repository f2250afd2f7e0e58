/** Long enough for a screen's worth of questions. */
const TRUSTED_MS = 5_000;

let last = { timeZone: '', atMs: -Infinity };

/** Each card asks, and Intl is slow on Hermes. */
export function timeZone(): string {
  const atMs = Date.now();
  if (Math.abs(atMs - last.atMs) > TRUSTED_MS)
    last = { timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone, atMs };
  return last.timeZone;
}
