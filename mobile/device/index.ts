import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';
import { geofence } from './alerts/geofence';
import { notifier } from './alerts/notifier';
import { permissions } from './alerts/permissions';
import { billing } from './billing';
import { onConnection } from './connection';
import { reportError } from './crash-reports';
import { openDatabase } from './database';
import { documents } from './documents/documents';
import { files } from './files/file-store';
import { locate } from './location/locate';
import { pickers } from './photos/pickers';
import type { Device } from './ports';
import { serverUrl } from './server-url';
import { timeZone } from './time-zone';
import { vault } from './vault';

const HAPTICS = { stamp: Haptics.NotificationFeedbackType.Success, warning: Haptics.NotificationFeedbackType.Warning };

export const device: Device = {
  serverUrl,
  clock: () => Date.now(),
  wait: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
  timeZone,
  newId: randomUUID,
  // Short enough to type from a printed invoice: a UUID's 122 random bits, and 16 more.
  newLinkToken: () => `${randomUUID()}${randomUUID().slice(0, 4)}`.replaceAll('-', ''),
  openDatabase,
  vault,
  locate,
  onConnection,
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
  // A phone with no motor rejects, and nothing depends on the buzz.
  haptic: (kind) => void Haptics.notificationAsync(HAPTICS[kind]).catch(() => undefined),
  reportError,
  pickers,
  files,
  documents,
  notifier,
  geofence,
  permissions,
  billing,
};
