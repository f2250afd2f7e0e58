import { GeofencingEventType, type LocationRegion } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { reportSide } from './crossings';

export const GEOFENCE_TASK = 'dock-zone';

// At module scope and imported first: an event for a task that is not yet defined unregisters the task.
defineTask<{ eventType: GeofencingEventType; region: LocationRegion }>(GEOFENCE_TASK, async ({ data, error }) => {
  if (error || !data.region.identifier) return;
  await reportSide(data.region.identifier, data.eventType === GeofencingEventType.Enter ? 'inside' : 'outside');
});
