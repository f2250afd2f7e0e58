import { alertSubject, promptIdOf, type Alert, type ReminderPlan, type Zone } from '@detention/core';
import type { RunningTimer } from '@/device/alerts/ports';
import type { Device } from '@/device/ports';

/** All that the phone should hold. */
export interface Wanted extends ReminderPlan {
  zone: Zone | null;
  /** One of the on-site alerts in `due`, to be shown ticking where the phone can. */
  timer: RunningTimer | null;
}

export const NOTHING: Wanted = { upcoming: [], due: [], zone: null, timer: null };

const signatureOf = ({ id, atMs, title, body }: Alert): string => JSON.stringify([id, atMs, title, body]);

/**
 * The only code that schedules reminders, shows the timer or sets the geofence. Calls must not overlap.
 * `renew` sets everything again: Android forgets alarms and fences on a force stop and still lists them.
 */
export function createReconciler({
  notifier,
  geofence,
  clock,
  reportError,
}: Device): (wanted: Wanted, renew: boolean) => Promise<void> {
  let watchedZone: string | null = null;
  let shownTimer: { wanted: string; stopsMs: number | null } | null = null;
  let postedOnSite = new Set<string>();

  const schedule = ({ id, atMs, title, body }: Alert): Promise<void> =>
    notifier.schedule(id, new Date(atMs), title, body);

  async function matchNotifications({ upcoming, due, zone }: Wanted, renew: boolean): Promise<void> {
    const [pending, showing] = await Promise.all([notifier.pending(), notifier.showing()]);
    // One that is due but still waiting is an alarm that Android runs late, and is left to fire.
    const mayWait = new Set([...upcoming, ...due].map(signatureOf));
    const mayShow = new Set([...due.map(({ id }) => id), zone && promptIdOf(zone)]);
    const unwanted = [
      ...pending.filter((alert) => !mayWait.has(signatureOf(alert))).map(({ id }) => id),
      ...showing.filter((id) => !mayShow.has(id)),
    ];
    // Cancelled first, or iOS would pass its limit on the way.
    await Promise.all(unwanted.map((id) => notifier.cancel(id)));

    const inPlace = new Set(renew ? [] : pending.filter(({ id }) => !unwanted.includes(id)).map(signatureOf));
    // Posted once for each wording, so one that the driver swiped away stays away.
    const onSite = due.filter(({ id }) => alertSubject(id)?.kind === 'onSite');
    const missing = [
      ...onSite.filter((alert) => !postedOnSite.has(signatureOf(alert))),
      ...upcoming.filter((alert) => !inPlace.has(signatureOf(alert))),
    ];
    await Promise.all(missing.map(schedule));
    postedOnSite = new Set(onSite.map(signatureOf));
  }

  /** Gives what is left for the notifications: the timer's alert is fixed text only while no timer runs. */
  async function matchTimer(wanted: Wanted, renew: boolean): Promise<Wanted> {
    const { timer, due, upcoming } = wanted;
    if (renew || shownTimer?.wanted !== JSON.stringify(timer)) {
      const stopsMs = await notifier.showTimer(timer).catch(reportError);
      shownTimer = { wanted: JSON.stringify(timer), stopsMs: stopsMs ?? null };
    }
    const { stopsMs } = shownTimer;
    if (!timer || stopsMs === null || stopsMs <= clock()) return wanted;
    const takeover = stopsMs < timer.untilMs ? [{ ...timer, atMs: stopsMs }] : [];
    return { ...wanted, due: due.filter(({ id }) => id !== timer.id), upcoming: [...upcoming, ...takeover] };
  }

  async function matchZone({ zone }: Wanted, renew: boolean): Promise<void> {
    if (JSON.stringify(zone) === watchedZone && !(renew && zone)) return;
    await (zone ? geofence.watch(zone) : geofence.stop());
    watchedZone = JSON.stringify(zone);
  }

  // The zone goes first, so that no prompt for an old one can appear after the sweep. Its failure spares the rest.
  return (wanted, renew) =>
    matchZone(wanted, renew).finally(async () => matchNotifications(await matchTimer(wanted, renew), renew));
}
