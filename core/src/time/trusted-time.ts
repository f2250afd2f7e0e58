import { CLOCK_TOLERANCE_MS } from './units';

/** The server's time as last heard, carried forward by the phone's clock but never backward. */
export interface TrustedTime {
  trustedMs: number;
  /** What the phone's clock read at `trustedMs`. */
  phoneMs: number;
  /** Phone clock minus server clock at the last contact, when they disagreed. */
  offsetMs: number | null;
}

export function heardFromServer(serverMs: number, phoneMs: number): TrustedTime {
  const offsetMs = Math.round(phoneMs - serverMs);
  return { trustedMs: serverMs, phoneMs, offsetMs: Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : null };
}

export function advanceTrustedTime(time: TrustedTime, phoneMs: number): TrustedTime {
  return { ...time, trustedMs: time.trustedMs + Math.max(0, phoneMs - time.phoneMs), phoneMs };
}
