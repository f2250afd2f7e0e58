import { stampKindSchema, type Stamp, type StampKind, type Stop, type StopDetail, type StopState } from '../models';

/** The four buttons, in order. Check-in is apart from them. */
export const TAP_KINDS = ['arrived', 'dockIn', 'completed', 'departed'] as const;
export type TapKind = (typeof TAP_KINDS)[number];

export const STAMP_LABELS: Record<StampKind, string> = {
  arrived: 'Arrived',
  checkin: 'Check-in',
  dockIn: 'Dock In',
  completed: 'Completed',
  departed: 'Departed',
};

export type StandingStamps = Partial<Record<StampKind, Stamp>>;

/** When the driver last decided whether this stamp counts, or 0. */
export const chosenAt = (stamp: Stamp): number => stamp.versions.setAside ?? 0;

/**
 * The stamp that counts for each kind. A phone can briefly hold two that are not set aside:
 * then the one that the driver chose last stands, else the first in the list.
 */
export function standingStamps(stamps: readonly Stamp[]): StandingStamps {
  const standing: StandingStamps = {};
  for (const stamp of stamps) {
    const rival = standing[stamp.kind];
    if (!stamp.setAside && (!rival || chosenAt(stamp) > chosenAt(rival))) standing[stamp.kind] = stamp;
  }
  return standing;
}

/** The stamps that count, earliest first. */
export function stampsInOrder(stamps: readonly Stamp[]): Stamp[] {
  const standing = standingStamps(stamps);
  return stampKindSchema.options
    .flatMap((kind) => standing[kind] ?? [])
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

export function stopState(stop: Pick<Stop, 'state' | 'cancelledWith'>, stamps: readonly Stamp[]): StopState {
  const { state, cancelledWith } = stop;
  if (state === 'cancelled' && stamps.every(({ id }) => cancelledWith?.includes(id) ?? true)) return 'cancelled';
  const { arrived, dockIn, completed, departed } = standingStamps(stamps);
  if (departed) return 'departed';
  if (completed) return 'completed';
  if (dockIn) return 'docked';
  return arrived ? 'arrived' : 'planned';
}

export function isOnSite(state: StopState): boolean {
  return state === 'arrived' || state === 'docked' || state === 'completed';
}

export function isActive(state: StopState): boolean {
  return state === 'planned' || isOnSite(state);
}

/** The one button that is enabled, or null once the stop is over. */
export function nextTapKind({ stop, stamps }: Pick<StopDetail, 'stop' | 'stamps'>): TapKind | null {
  if (!isActive(stopState(stop, stamps))) return null;
  const standing = standingStamps(stamps);
  const lastStamped = TAP_KINDS.map((kind) => kind in standing).lastIndexOf(true);
  return TAP_KINDS.slice(lastStamped + 1).find((kind) => !stop.skipped.some((skipped) => skipped === kind)) ?? null;
}

export function canTap(detail: Pick<StopDetail, 'stop' | 'stamps'>, kind: StampKind): boolean {
  if (kind !== 'checkin') return nextTapKind(detail) === kind;
  return isOnSite(stopState(detail.stop, detail.stamps)) && !standingStamps(detail.stamps).checkin;
}
