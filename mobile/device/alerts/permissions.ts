import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { isApproximateOnly } from '../location/precision';
import { notifier } from './notifier';
import type { PermissionKind, Permissions, PermissionState } from './ports';

const ANDROID_12 = 31;

interface Answer {
  granted: boolean;
  canAskAgain: boolean;
}

const stateOf = ({ granted, canAskAgain }: Answer): PermissionState =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';

const locationStateOf = (answer: Location.LocationPermissionResponse): PermissionState =>
  answer.granted && isApproximateOnly(answer) ? 'approximate' : stateOf(answer);

const CHECKS: Record<PermissionKind, () => Promise<PermissionState>> = {
  notifications: () => Notifications.getPermissionsAsync().then(stateOf),
  location: () => Location.getForegroundPermissionsAsync().then(locationStateOf),
  backgroundLocation: () => Location.getBackgroundPermissionsAsync().then(stateOf),
};

const REQUESTS: Record<PermissionKind, () => Promise<PermissionState>> = {
  async notifications() {
    // Android 13 shows no prompt until a channel exists.
    await notifier.registerDevice();
    return stateOf(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
  },
  location: () => Location.requestForegroundPermissionsAsync().then(locationStateOf),
  backgroundLocation: () => Location.requestBackgroundPermissionsAsync().then(stateOf),
};

export const permissions: Permissions = {
  check: (kind) => CHECKS[kind](),
  async request(kind) {
    const state = await REQUESTS[kind]();
    return state === 'unasked' ? 'denied' : state;
  },
  openSettings: () => Linking.openSettings(),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
};
