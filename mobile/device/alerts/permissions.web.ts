import { currentPosition } from '../location/browser-position';
import type { PermissionKind, Permissions, PermissionState } from './ports';

// Safari goes on reporting "prompt" after the driver has allowed it for this visit.
let wasAllowed = false;

/** Notifications are drawn by the app and need no permission. A page has one permission for location. */
async function check(kind: PermissionKind): Promise<PermissionState> {
  if (kind === 'notifications') return 'granted';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt') return state;
  return wasAllowed ? 'granted' : 'unasked';
}

export const permissions: Permissions = {
  check,
  async request(kind) {
    const state = await check(kind);
    if (state !== 'unasked') return state;
    // Asking for a position is the only way to raise the browser's prompt.
    wasAllowed = await currentPosition().then(
      () => true,
      (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
    );
    return wasAllowed ? 'granted' : 'denied';
  },
  openSettings: null,
  openExactAlarmSettings: null,
};
