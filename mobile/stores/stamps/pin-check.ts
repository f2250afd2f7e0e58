import {
  checkArrival,
  FIRST_VERSIONS,
  likelierStop,
  metersFromPin,
  positionOf,
  revise,
  sitePin,
  stampsInOrder,
  standingStamps,
  type ArrivalCheck,
  type Facility,
  type Site,
  type Stamp,
  type StopDetail,
} from '@detention/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Write } from '@/sync/outbox';
import type { Foundation } from '../account/foundation';
import { newPin } from '../stops/new-records';
import { arrivalWrites, followingWrites, siteWrites } from '../stops/sites';
import { removalWrites } from './removal';

const PENDING_KEY = 'pendingPinChecks';

export type PinAnswer = 'confirm' | 'movePin' | 'otherStop' | 'cancel';

/** A check that is owed. It is on disk until it is answered, so that a restart asks again. */
export interface PendingCheck {
  stopId: string;
  stampId: string;
  /** Where the facility was chosen after Arrived, the site that Cancel goes back to. Cancel then keeps the stamp. */
  siteBefore?: Site;
}

export interface PinQuestion extends ArrivalCheck {
  stopId: string;
  facility: Facility;
  cancelsStamp: boolean;
  /** A planned stop whose dock the driver seems to be at. */
  otherStop: StopDetail | null;
  answer(answer: PinAnswer | null): void;
}

export interface PinCheck {
  store: StoreApi<{ questions: PinQuestion[] }>;
  /** Notes a check before the position or facility that calls for it is stored. */
  expect(check: PendingCheck): Promise<void>;
  /** Holds Arrived against the pin, asking the driver if need be. `takeBack` drops a stamp that is still held. */
  run(check: PendingCheck, takeBack?: () => Promise<void>): Promise<void>;
  /** Closes a stop's question unanswered, as when its stamp is undone. */
  withdraw(stopId: string): void;
}

export function createPinCheck(foundation: Foundation): PinCheck {
  const { device, outbox, stops, records, settings, signal } = foundation;
  const store: PinCheck['store'] = createStore(() => ({ questions: [] as PinQuestion[] }));
  const noting = new Mutex();
  const readPending = async (): Promise<PendingCheck[]> => (await settings.get<PendingCheck[]>(PENDING_KEY)) ?? [];
  const note = (change: (pending: PendingCheck[]) => PendingCheck[]): Promise<void> =>
    noting.runExclusive(async () => settings.set(PENDING_KEY, change(await readPending())));

  function withdraw(stopId: string): void {
    for (const question of store.getState().questions) if (question.stopId === stopId) question.answer(null);
  }

  function ask(question: Omit<PinQuestion, 'answer'>): Promise<PinAnswer | null> {
    device.haptic('warning');
    return new Promise((resolve) => {
      const asked: PinQuestion = {
        ...question,
        answer(answer) {
          store.setState(({ questions }) => ({ questions: questions.filter((each) => each !== asked) }));
          resolve(answer);
        },
      };
      store.setState(({ questions }) => ({ questions: [...questions, asked] }));
    });
  }

  /** Records the outcome on the stamp as it stands by now, which may have been edited or undone. */
  const settle = ({ stopId, stampId }: PendingCheck, movesPin: boolean): Promise<void> =>
    stops.act(stopId, async (detail) => {
      const { facility } = detail;
      const stamp = detail.stamps.find(({ id }) => id === stampId);
      const position = stamp && positionOf(stamp);
      if (!stamp || !position || !facility) return;
      const outcome = {
        distanceFromPinM: movesPin ? 0 : metersFromPin(stamp, sitePin(detail)),
        confirmedFar: !movesPin && ['far', 'remote'].includes(checkArrival(detail, stamp).finding),
      };
      const isNews = outcome.distanceFromPinM !== stamp.distanceFromPinM || outcome.confirmedFar !== stamp.confirmedFar;
      const isHeld = outbox.store.getState().entries.some(({ heldFor }) => heldFor === stampId);
      const ownPin = movesPin && newPin(foundation, facility.id, await records.site(facility.id), position);
      const writes: Write[] = ownPin
        ? [{ type: 'pin', record: ownPin }, ...followingWrites(foundation, { facility, ownPin }, detail)]
        : [];
      if (isNews && isHeld) await outbox.amend(stampId, outcome);
      else if (isNews) writes.push({ type: 'stamp', record: revise(stamp, outcome, device.clock()) });
      if (writes.length > 0)
        await outbox.add(writes.map((write) => ({ ...write, heldFor: isHeld ? stampId : undefined })));
    });

  /** The taps keep their times and positions. */
  async function copyStamps(fromId: string, toId: string): Promise<void> {
    const stamps = await stops.act(fromId, async (detail) => stampsInOrder(detail.stamps));
    await stops.act(toId, (other) => {
      const copies = stamps.map((stamp): Stamp => ({
        ...stamp,
        id: device.newId(),
        stopId: toId,
        distanceFromPinM: metersFromPin(stamp, sitePin(other)),
        versions: FIRST_VERSIONS,
      }));
      return outbox.add([
        ...arrivalWrites(foundation, other),
        ...copies.map((record): Write => ({ type: 'stamp', record })),
      ]);
    });
    stops.choose(toId);
  }

  /** Stamps that have left the phone, as after a restart, can only be removed. */
  async function cancel({ stopId, siteBefore }: PendingCheck, takeBack?: () => Promise<void>): Promise<void> {
    await takeBack?.();
    // A stop that "I'm here now" began has gone with its stamp.
    if (!(await records.get('stop', stopId))) return;
    await stops.act(stopId, async (detail) => {
      const writes = siteBefore
        ? siteWrites(foundation, detail, siteBefore)
        : removalWrites(foundation, detail, stampsInOrder(detail.stamps));
      if (writes.length > 0) await outbox.add(writes);
    });
  }

  async function check(pending: PendingCheck, takeBack?: () => Promise<void>): Promise<void> {
    const { stopId, stampId, siteBefore } = pending;
    const [detail] = await records.details([stopId]);
    const arrived = detail && standingStamps(detail.stamps).arrived;
    if (!detail?.facility || arrived?.id !== stampId) return;
    const found = checkArrival(detail, arrived);
    const inHand = Object.values(stops.store.getState().details).filter((each) => each !== null);
    const otherStop = siteBefore ? null : likelierStop(detail, arrived, inHand);
    if (found.finding === 'fine' || (found.finding === 'noPin' && !otherStop)) {
      return settle(pending, found.finding === 'noPin');
    }

    const answer = await ask({ ...found, stopId, facility: detail.facility, cancelsStamp: !siteBefore, otherStop });
    if (answer === null) return;
    if (answer === 'confirm' || answer === 'movePin') return settle(pending, answer === 'movePin');
    if (answer === 'otherStop' && otherStop) await copyStamps(stopId, otherStop.stop.id);
    await cancel(pending, takeBack);
  }

  const run: PinCheck['run'] = async (pending, takeBack) => {
    await check(pending, takeBack);
    const isThisOne = (each: PendingCheck): boolean => JSON.stringify(each) === JSON.stringify(pending);
    if (!signal.aborted) await note((all) => all.filter((each) => !isThisOne(each)));
  };

  readPending()
    .then((pending) => Promise.all(pending.map((each) => run(each))))
    .catch(device.reportError);

  return {
    store,
    run,
    withdraw,
    expect(pending) {
      withdraw(pending.stopId);
      return note((all) => [...all.filter(({ stopId }) => stopId !== pending.stopId), pending]);
    },
  };
}
