import type { Stamp } from '../models';
import { nextVersion } from '../sync/versions';

/** Set aside for another phone's stamp, with no word from the driver yet. Any decision gives `setAside` a version. */
export function isUndecided({ setAside, removedAt, versions }: Stamp): boolean {
  return setAside && removedAt === null && versions.setAside === undefined;
}

export function hasRivalStamps(stamps: readonly Stamp[]): boolean {
  return stamps.some(isUndecided);
}

/** The write by which the driver agrees that a stamp does not count. */
export function leftOutStamp(stamp: Stamp, nowMs: number): Stamp {
  return { ...stamp, versions: { ...stamp.versions, setAside: nextVersion(stamp.versions.setAside, nowMs) } };
}
