import { HOUR_MS } from '@detention/core';
import { keyValue } from '../key-value';
import { onSiteActivity, type TimerFace } from './live-activity';
import type { RunningTimer, SystemTimer } from './ports';

const STARTED_KEY = 'live-activity';
/** iOS ends a Live Activity after this long. */
const LIFETIME_MS = 8 * HOUR_MS;
const LOG_STOP_URL = 'detentionpay://app/log';

/** An activity outlives the app's process, and tells neither its age nor what it shows. */
interface Started {
  alertId: string;
  expiresMs: number;
}

function faceOf({ title, body, atMs, untilMs }: RunningTimer, { expiresMs }: Started): TimerFace {
  return { title, body, fromMs: atMs, toMs: Math.min(untilMs, expiresMs) };
}

async function endAll(): Promise<void> {
  await Promise.all(onSiteActivity.getInstances().map((activity) => activity.end('immediate')));
  await keyValue.remove(STARTED_KEY);
}

async function start(timer: RunningTimer): Promise<number | null> {
  const started = { alertId: timer.id, expiresMs: Date.now() + LIFETIME_MS };
  const face = faceOf(timer, started);
  try {
    onSiteActivity.start(face, LOG_STOP_URL, new Date(face.toMs));
  } catch {
    // Live Activities are off in Settings, or the app is not in front. The library has no way to ask first.
    return null;
  }
  await keyValue.set(STARTED_KEY, JSON.stringify(started));
  return face.toMs;
}

/** A Live Activity. Android has its own twin of this file. */
export const systemTimer: SystemTimer = {
  async show(timer) {
    const started: Started | null = JSON.parse((await keyValue.get(STARTED_KEY)) ?? 'null');
    if (!timer || started?.alertId !== timer.id || Date.now() >= started.expiresMs) {
      await endAll();
      return timer && start(timer);
    }
    const [activity] = onSiteActivity.getInstances();
    // The driver swiped it away, or the phone was restarted.
    if (!activity) return null;
    const face = faceOf(timer, started);
    await activity.update(face, new Date(face.toMs));
    return face.toMs;
  },
  // A tap opens its link.
  onTap: () => () => undefined,
};
