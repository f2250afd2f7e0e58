// expo-widgets and react-native-notify-kit, as their Swift and Java sources behave.
import { phone, type Activity } from './phone';

const EIGHT_HOURS = 8 * 3_600_000;

const running = () => phone.activities.filter(({ startedMs }) => Date.now() < startedMs + EIGHT_HOURS);

function handleOf(activity: Activity) {
  const find = () => {
    if (!phone.activities.includes(activity)) throw new Error("Can't find live activity");
    return activity;
  };
  return {
    update: async (props: object, staleDate: Date) => void Object.assign(find(), { props: copy(props), staleDate }),
    async end(policy: string) {
      // Any other policy leaves it on the Lock Screen for four hours.
      if (find() && policy === 'immediate') phone.activities = phone.activities.filter((each) => each !== activity);
    },
  };
}

const copy = (props: object) => JSON.parse(JSON.stringify(props));

export const fakeWidgets = {
  createLiveActivity: (_name: string, layout: string) => ({
    start(props: object, url: string, staleDate: Date) {
      if (!phone.allowsActivities) throw new Error('Live Activities are not supported on this device');
      phone.activities.push({ layout, props: copy(props), url, staleDate, startedMs: Date.now() });
    },
    getInstances: () => running().map(handleOf),
  }),
};

type Node = { type: string; props: Record<string, any> };

/** Runs the layout's text as the extension does, with nothing in scope but @expo/ui and the JSX runtime. */
function draw({ layout, props, staleDate }: Activity): Node[] {
  const jsx = (type: string, nodeProps: object) => ({ type, props: nodeProps });
  const views = ['HStack', 'VStack', 'Spacer', 'Text', 'Image'].map((name) => [name, name]);
  const modifiers = ['font', 'frame', 'monospacedDigit', 'multilineTextAlignment', 'padding'].map((name) => [
    name,
    () => name,
  ]);
  const scope = Object.fromEntries([...views, ...modifiers, ['_jsx', jsx], ['_jsxs', jsx], ['_jsxFileName', '']]);
  const layOut = new Function(...Object.keys(scope), `return ${layout}`)(...Object.values(scope));
  const flatten = (node: Node): Node[] => [node, ...[node.props?.children ?? []].flat().flatMap(flatten)];
  return flatten(layOut(props, { isStale: Date.now() >= +staleDate }).banner).filter(({ type }) => type === 'Text');
}

const PRESS = 1;

export const fakeNotifyKit = {
  __esModule: true,
  AndroidVisibility: { PUBLIC: 1 },
  EventType: { PRESS },
  default: {
    async displayNotification(notification: any) {
      const { channelId, timeoutAfter = Infinity } = notification.android;
      if (!(timeoutAfter > 0)) throw new Error('invalid millisecond timestamp');
      if (phone.grants.notifications !== 'granted') throw new Error('POST_NOTIFICATIONS permission is not granted.');
      if (phone.channels.has(channelId)) phone.chronometer = { notification, goneMs: Date.now() + timeoutAfter };
    },
    async cancelDisplayedNotification(id: string) {
      if (phone.chronometer?.notification.id === id) phone.chronometer = null;
    },
    onBackgroundEvent: (handler: (event: object) => void) => void (phone.process.timerHandler = handler),
    onForegroundEvent: () => () => undefined,
    async getInitialNotification() {
      const launch = phone.timerLaunch;
      phone.timerLaunch = null;
      return launch;
    },
  },
};

export function tapChronometer({ launches }: { launches: boolean }) {
  const { notification } = phone.chronometer!;
  if (launches) phone.timerLaunch = { notification };
  else phone.process.timerHandler!({ type: PRESS, detail: { notification } });
}

/** The timers that are counting on the Lock Screen now. */
export function tickingTimers(): { words: string[]; elapsedMs: number }[] {
  if (phone.system === 'ios') {
    return running().flatMap((activity) => {
      const texts = draw(activity).map(({ props }) => props);
      const clock = texts.find(({ timerInterval, countsDown }) => timerInterval && countsDown === false);
      if (!clock) return [];
      const { lower, upper } = clock.timerInterval;
      return { words: texts.flatMap(({ children }) => children ?? []), elapsedMs: Math.min(Date.now(), upper) - lower };
    });
  }
  if (!phone.chronometer || Date.now() >= phone.chronometer.goneMs) return [];
  const { title, body, android } = phone.chronometer.notification;
  const fromHtml = (html: string) =>
    html.replace(/<.*?>/g, '').replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  const isTicking = android.ongoing && android.showChronometer && android.showTimestamp;
  return isTicking ? [{ words: [title, body].map(fromHtml), elapsedMs: Date.now() - android.timestamp }] : [];
}
