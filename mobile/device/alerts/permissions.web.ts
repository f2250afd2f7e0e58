import { currentPosition } from '../location/browser-position';
import type { PermissionKind, Permissions, PermissionState } from './ports';

/** Notifications are drawn by the app and need no permission. A page has one permission for location. */
async function check(kind: PermissionKind): Promise<PermissionState> {
  if (kind === 'notifications') return 'granted';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'unasked' : state;
}

export const permissions: Permissions = {
  check,
  async request(kind) {
    const state = await check(kind);
    if (state !== 'unasked') return state;
    // Asking for a position is the only way to raise the browser's prompt.
    return currentPosition().then(
      () => 'granted',
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    );
  },
  openSettings: null,
  openExactAlarmSettings: null,
};
