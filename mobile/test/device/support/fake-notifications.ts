import { answerFor, phone, prompt, type Request } from './phone';

const IOS_LIMIT = 64;
/** How Android lists a notification that another library posted. */
const FOREIGN_ID = 'expo-notifications://foreign_notifications?id=1';

const without = (requests: Request[], identifier: string) => requests.filter((each) => each.identifier !== identifier);

function present(request: Request) {
  const hasChannel = phone.system === 'ios' || phone.channels.has(request.trigger?.channelId ?? '');
  if (phone.grants.notifications !== 'granted' || !hasChannel) return;
  phone.presented = [...without(phone.presented, request.identifier), request];
  phone.seen.push(request.content.title);
}

/** Moves the clock, and delivers what falls due on the way. */
export function waitUntil(instant: string) {
  jest.setSystemTime(Date.parse(instant));
  const due = phone.scheduled.filter(({ trigger }) => +trigger!.date! <= Date.now());
  phone.scheduled = phone.scheduled.filter((request) => !due.includes(request));
  due.sort((a, b) => +a.trigger!.date! - +b.trigger!.date!).forEach(present);
}

export function tapNotification(title: string) {
  const request = phone.presented.find(({ content }) => content.title === title)!;
  phone.presented = without(phone.presented, request.identifier);
  const response = { notification: { request, date: Date.now() } };
  phone.lastResponse = response;
  phone.process.tapListeners.forEach((listener) => listener(response));
  return response;
}

export const fakeNotifications = {
  AndroidImportance: { LOW: 4, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler(handler: typeof phone.process.notificationHandler) {
    phone.process.notificationHandler = handler;
  },
  setNotificationChannelAsync: async (id: string) => phone.channels.add(id),
  getPermissionsAsync: async () => answerFor('notifications'),
  async requestPermissionsAsync() {
    if (phone.system === 'ios' || phone.channels.size > 0) prompt('notifications');
    return answerFor('notifications');
  },
  async scheduleNotificationAsync(request: Request) {
    const date = request.trigger?.date;
    if (!date) return present(request);
    if (+date > Date.now()) {
      const all = [...without(phone.scheduled, request.identifier), request];
      phone.scheduled = phone.system === 'ios' ? all.slice(-IOS_LIMIT) : all;
    } else if (phone.system === 'ios') {
      throw new Error('time interval must be greater than 0');
    }
  },
  async cancelScheduledNotificationAsync(identifier: string) {
    phone.scheduled = without(phone.scheduled, identifier);
  },
  async dismissNotificationAsync(identifier: string) {
    if (identifier === FOREIGN_ID) phone.chronometer = null;
    phone.presented = without(phone.presented, identifier);
  },
  getAllScheduledNotificationsAsync: async () =>
    phone.scheduled.map(({ identifier, content }) => ({ identifier, content })),
  getPresentedNotificationsAsync: async () =>
    [...phone.presented, ...(phone.chronometer ? [{ identifier: FOREIGN_ID }] : [])].map((request) => ({ request })),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse() {
    phone.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    const { tapListeners } = phone.process;
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
