import { FIX_LIMIT_MS } from './fix';

// A maximum age of 0 rules out a cached fix, so its timestamp needs no check.
const FRESH: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

let watcher: PositionCallback | null = null;
let watchId: number | null = null;
let openRequests = 0;

/** While a watch runs, Chromium answers a single request only when the position changes. So they take turns. */
function syncWatch(): void {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = watcher && openRequests === 0 ? navigator.geolocation.watchPosition(watcher, null, FRESH) : null;
}

/** Replaces the page's one watcher. Null ends the watch. */
export function watchPosition(listener: PositionCallback | null): void {
  watcher = listener;
  syncWatch();
}

export async function currentPosition(): Promise<GeolocationPosition> {
  openRequests += 1;
  syncWatch();
  try {
    return await new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, { ...FRESH, timeout: FIX_LIMIT_MS }),
    );
  } finally {
    openRequests -= 1;
    syncWatch();
  }
}
