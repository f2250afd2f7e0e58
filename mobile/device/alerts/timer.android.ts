import notifee, { AndroidVisibility, EventType, type Event, type Notification } from 'react-native-notify-kit';
import { reportError } from '../crash-reports';
import { QUIET_CHANNEL } from './channels';
import type { SystemTimer } from './ports';

const TIMER_ID = 'running-timer';

const asHtml = (text: string): string => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const tapListeners = new Set<(alertId: string) => void>();

function reportTap(notification: Notification | undefined): void {
  const alertId = notification?.data?.alertId;
  if (typeof alertId === 'string') tapListeners.forEach((listener) => listener(alertId));
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

// At module scope, because the system may deliver an event with no screen running.
notifee.onBackgroundEvent(onEvent);

/** An ongoing notification whose chronometer the system runs, so it needs no service and no running app. */
export const systemTimer: SystemTimer = {
  async show(timer) {
    if (!timer) return notifee.cancelDisplayedNotification(TIMER_ID).then(() => null);
    const { id, title, body, atMs, untilMs } = timer;
    await notifee.displayNotification({
      id: TIMER_ID,
      // The library reads both as HTML.
      title: asHtml(title),
      body: asHtml(body),
      data: { alertId: id },
      android: {
        channelId: QUIET_CHANNEL,
        smallIcon: 'notification_icon',
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        timestamp: atMs,
        showTimestamp: true,
        showChronometer: true,
        ...(untilMs < Infinity && { timeoutAfter: Math.max(1, untilMs - Date.now()) }),
      },
    });
    return untilMs;
  },

  onTap(listener) {
    tapListeners.add(listener);
    const stopListening = notifee.onForegroundEvent(onEvent);
    notifee.getInitialNotification().then((launch) => reportTap(launch?.notification), reportError);
    return () => {
      tapListeners.delete(listener);
      stopListening();
    };
  },
};
