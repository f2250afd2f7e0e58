import type { LocationPermissionResponse } from 'expo-location';

/** Both platforms say "granted" when the driver allowed only an approximate location. */
export function isApproximateOnly({ android, ios }: LocationPermissionResponse): boolean {
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
}
