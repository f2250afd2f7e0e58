import { ZONE_RADIUS_METERS, zoneKey } from '@detention/core';
import { startGeofencingAsync } from 'expo-location';
import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { GEOFENCE_TASK } from './background';
import { forgetZone, onCrossing, rememberZone } from './crossings';
import type { Geofence } from './ports';

export const geofence: Geofence = {
  onCrossing,
  async watch(zone) {
    await rememberZone(zone);
    await startGeofencingAsync(GEOFENCE_TASK, [
      { identifier: zoneKey(zone), latitude: zone.lat, longitude: zone.lng, radius: ZONE_RADIUS_METERS },
    ]);
  },
  async stop() {
    await forgetZone();
    // On Android, expo-location's own calls for this throw once the permission is gone.
    if (await isTaskRegisteredAsync(GEOFENCE_TASK)) await unregisterTaskAsync(GEOFENCE_TASK);
  },
};
