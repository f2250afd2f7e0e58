import { sideOfFix, zoneKey } from '@detention/core';
import { reportError } from '../crash-reports';
import { watchPosition } from '../location/browser-position';
import { forgetZone, onCrossing, rememberZone, reportSide } from './crossings';
import type { Geofence } from './ports';

export const geofence: Geofence = {
  onCrossing,
  async watch(zone) {
    await rememberZone(zone);
    watchPosition(({ coords }) => {
      const side = sideOfFix(zone, { lat: coords.latitude, lng: coords.longitude }, coords.accuracy);
      if (side) reportSide(zoneKey(zone), side).catch(reportError);
    });
  },
  async stop() {
    watchPosition(null);
    await forgetZone();
  },
};
