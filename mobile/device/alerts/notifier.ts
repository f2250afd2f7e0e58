import { alertSubject, SECOND_MS } from '@detention/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { LOUD_CHANNEL, QUIET_CHANNEL } from './channels';
import type { Notifier } from './ports';
import { systemTimer } from './timer';

/** Android drops a date in the past, and iOS rejects one less than a second away. */
const SOONEST_SCHEDULE_MS = 2 * SECOND_MS;

/** The on-site notification only sits in the list: the driver has just tapped Arrived. */
const isQuiet = (id: string): boolean => alertSubject(id)?.kind === 'onSite';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isLoud = !isQuiet(request.identifier);
    return { shouldShowList: true, shouldShowBanner: isLoud, shouldPlaySound: isLoud, shouldSetBadge: false };
  },
});

export const notifier: Notifier = {
  async schedule(id, at, title, body) {
    const quiet = isQuiet(id);
    const channelId = quiet ? QUIET_CHANNEL : LOUD_CHANNEL;
    const isNow = at.getTime() - Date.now() < SOONEST_SCHEDULE_MS;
    const immediate = Platform.OS === 'android' ? { channelId } : null;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS hands a date trigger back as an interval, so the time is kept in the data.
      content: { title, body, data: { atMs: at.getTime() }, sound: !quiet, sticky: quiet, autoDismiss: !quiet },
      trigger: isNow ? immediate : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  showTimer: systemTimer.show,

  async registerDevice() {
    if (Platform.OS !== 'android') return;
    const { HIGH, LOW } = Notifications.AndroidImportance;
    await Notifications.setNotificationChannelAsync(LOUD_CHANNEL, { name: 'Dock alerts', importance: HIGH });
    await Notifications.setNotificationChannelAsync(QUIET_CHANNEL, { name: 'Time on site', importance: LOW });
  },

  async pending() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      id: identifier,
      atMs: Number(content.data?.atMs),
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },

  async showing() {
    const ids = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    // Android lists the timer too, under an id of expo-notifications' making.
    return ids.filter((id) => alertSubject(id));
  },

  onTap(listener) {
    const launch = Notifications.getLastNotificationResponse();
    const keyOf = ({ notification }: Notifications.NotificationResponse): string =>
      `${notification.request.identifier}@${notification.date}`;
    let echoOfLaunch = launch && keyOf(launch);
    const report = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.identifier);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      // The tap that launched the app may come by both ways.
      if (keyOf(response) !== echoOfLaunch) report(response);
      echoOfLaunch = null;
    });
    if (launch) report(launch);
    const stopTimerTaps = systemTimer.onTap(listener);
    return () => {
      subscription.remove();
      stopTimerTaps();
    };
  },
};
