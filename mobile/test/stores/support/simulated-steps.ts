import { setTimeout as sleep } from 'node:timers/promises';
import {
  floorTo,
  isUndecided,
  MINUTE_MS,
  nextTapKind,
  stampsInOrder,
  standingStamps,
  toInstant,
  type Stamp,
} from '@detention/core';
import { GOOD_FIX } from './fake-device';
import type { Phone } from './phone';
import type { Action } from './schedules';
import { addPhoto } from './two-phones';

/** What the drivers saw happen. Every step has a second of its own, so that names a tap or a photo, and its copies. */
export function createLedger() {
  return {
    tapped: new Set<string>(),
    /** Taps that the driver saw land, by the stamp's id. */
    shown: new Map<string, string>(),
    undone: new Set<string>(),
    photos: new Set<string>(),
    /** Taps and photos that were on a phone when its driver deleted their stop. */
    deleted: new Set<string>(),
  };
}

export type Ledger = ReturnType<typeof createLedger>;

export const tapTime = ({ originalAt, at }: Stamp) => originalAt ?? at;

/** Does one thing on a phone, as its driver would. */
export async function drive(phone: Phone, action: Action, pick: number, ledger: Ledger) {
  const { stamping, corrections, planning, claims, stops, lists, sync, device } = phone.account;
  const now = toInstant(device.clock());
  const oneOf = <Item>(items: Item[]) => items[pick % items.length];
  const tap = async (press: () => Promise<Stamp | null>) => {
    ledger.tapped.add(now);
    const made = await press();
    if (made) ledger.shown.set(made.id, made.at);
  };
  phone.hardware.locate = () => (pick % 5 === 0 ? sleep(3, GOOD_FIX) : Promise.resolve(GOOD_FIX));

  if (action === 'endWaits') return phone.pass();
  if (action === 'sync') return pick % 2 ? sync.syncNow() : void sync.syncNow();
  if (action === 'restart') return phone.kill();
  if (action === 'undo') {
    const { undoable } = stamping.store.getState();
    if (!undoable) return;
    // Until the undo has finished, either outcome is right.
    ledger.shown.delete(undoable.id);
    await stamping.undo();
    return ledger.undone.add(undoable.id);
  }

  const { details, activeIds } = stops.store.getState();
  const isForAnyStop = ['deleteStop', 'invoice', 'markPaid'].includes(action);
  const detail = isForAnyStop ? oneOf(await lists.stops(50)) : details[oneOf(activeIds)];
  if (action === 'arriveNow' || !detail) return tap(stamping.arriveNow);
  const stopId = detail.stop.id;
  // An address of its own, so that a second mail to it can only be a repeat.
  const to = `ap-${device.clock()}@broker.example`;
  if (action === 'tap') return tap(() => stamping.tap(stopId, nextTapKind(detail)!));
  if (action === 'checkIn') return tap(() => stamping.tap(stopId, 'checkin'));
  if (action === 'editStop') return planning.update(stopId, pick % 2 ? { loadNo: `L${pick}` } : { freeMin: pick % 3 });
  if (action === 'remove') return corrections.remove(stopId, stampsInOrder(detail.stamps).at(-1)?.kind ?? 'arrived');
  if (action === 'cancel') return planning.setCancelled(stopId, true);
  if (action === 'invoice') return claims.send(stopId, to);
  if (action === 'advanceNotice') return claims.sendAdvanceNotice(stopId, to);
  if (action === 'markPaid') return detail.claim && claims.change(detail.claim.id, { status: 'paid', paidCents: 100 });
  if (action === 'photo') return addPhoto(phone, stopId).then(() => ledger.photos.add(now));
  if (action === 'deleteStop') {
    // Noted first, since the app may die before it returns.
    const seen = [...detail.stamps.map(tapTime), ...detail.attachments.map(({ createdAt }) => createdAt)];
    for (const at of seen) ledger.deleted.add(at);
    return planning.remove(stopId);
  }

  const stamp = oneOf(detail.stamps);
  if (!stamp) return;
  if (action === 'choose')
    return corrections[isUndecided(stamp) && pick % 3 === 0 ? 'leaveOut' : 'choose'](stopId, stamp.id);
  if (!standingStamps(detail.stamps)[stamp.kind]) return;
  const at = toInstant(floorTo(Date.parse(stamp.at), MINUTE_MS) + ((pick % 9) - 4) * MINUTE_MS);
  return corrections.setTime(stopId, stamp.kind, at);
}
