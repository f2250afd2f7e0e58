import {
  crossingOf,
  promptFor,
  promptIdOf,
  watchZone,
  zoneKey,
  type Crossing,
  type Side,
  type Zone,
  type ZoneWatch,
} from '@detention/core';
import { Mutex } from 'async-mutex';
import { reportError } from '../crash-reports';
import { keyValue } from '../key-value';
import { notifier } from './notifier';
import { isReportTimely, noteRegistration } from './timeliness';

const WATCH_KEY = 'zone-watch';

// The side is on disk, because a crossing can start the app from nothing. Reports can come in bursts.
const mutex = new Mutex();
const load = async (): Promise<ZoneWatch | null> => JSON.parse((await keyValue.get(WATCH_KEY)) ?? 'null');
const listeners = new Set<(crossing: Crossing | null) => void>();

async function save(watch: ZoneWatch | null): Promise<void> {
  await (watch ? keyValue.set(WATCH_KEY, JSON.stringify(watch)) : keyValue.remove(WATCH_KEY));
  for (const listener of listeners) listener(watch && crossingOf(watch));
}

export function onCrossing(listener: (crossing: Crossing | null) => void): () => void {
  listeners.add(listener);
  mutex.runExclusive(load).then((watch) => listener(watch && crossingOf(watch)), reportError);
  return () => void listeners.delete(listener);
}

export function rememberZone(zone: Zone): Promise<void> {
  return mutex.runExclusive(async () => {
    noteRegistration();
    await save(watchZone(await load(), zone));
  });
}

export function forgetZone(): Promise<void> {
  return mutex.runExclusive(() => save(null));
}

/** `key` names the circle that the report is about, which may have been replaced since. */
export function reportSide(key: string, side: Side): Promise<void> {
  return mutex.runExclusive(async () => {
    const isTimely = await isReportTimely();
    const watch = await load();
    if (!watch || zoneKey(watch.zone) !== key || watch.side === side) return;
    const prompt = promptFor(watch, side, Date.now(), isTimely);
    await save({ ...watch, side, crossedMs: isTimely ? prompt?.atMs : undefined });
    // Crossing back makes an unanswered prompt untrue.
    if (!prompt) return notifier.cancel(promptIdOf(watch.zone));
    return notifier.schedule(prompt.id, new Date(prompt.atMs), prompt.title, prompt.body);
  });
}
