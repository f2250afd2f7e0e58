import {
  isFarFromPin,
  isGoodForPin,
  metersFromPin,
  positionOf,
  revise,
  sitePin,
  standingStamps,
  type StopDetail,
} from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Write } from '@/sync/outbox';
import type { Foundation } from '../account/foundation';
import { keepLocalAppointments } from '../stops/appointments';
import { newPin } from '../stops/new-records';

export type PinAnswer = 'confirm' | 'movePin' | 'cancel';

export interface PinQuestion {
  stopId: string;
  facilityName: string;
  /** Null when the facility's pin is only approximate, and the question is whether to set it. */
  meters: number | null;
  canMovePin: boolean;
  /** False when Arrived was logged before the facility was chosen, so that Cancel keeps it. */
  cancelsStamp: boolean;
  answer(answer: PinAnswer): void;
}

export interface PinCheck {
  store: StoreApi<{ questions: PinQuestion[] }>;
  /** Holds Arrived against the facility's pin, asking the driver if need be. False if they cancel. */
  run(detail: StopDetail, options: { cancelsStamp: boolean }): Promise<boolean>;
  /** Closes a stop's question unanswered, as when its stamp is undone. */
  withdraw(stopId: string): void;
}

export function createPinCheck(foundation: Foundation): PinCheck {
  const { device, outbox, stops } = foundation;
  const store: PinCheck['store'] = createStore(() => ({ questions: [] as PinQuestion[] }));

  function ask(question: Omit<PinQuestion, 'answer'>): Promise<PinAnswer> {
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
  const settle = (stopId: string, stampId: string, movesPin: boolean): Promise<void> =>
    stops.act(stopId, async (detail) => {
      const stamp = detail.stamps.find(({ id }) => id === stampId);
      const position = stamp && positionOf(stamp);
      if (!stamp || !position || !detail.facility) return;
      const meters = movesPin ? 0 : metersFromPin(stamp, sitePin(detail));
      const outcome = { distanceFromPinM: meters, confirmedFar: isFarFromPin(meters) };
      const isHeld = outbox.store.getState().entries.some(({ heldFor }) => heldFor === stampId);
      const pin = movesPin && newPin(foundation, detail.facility.id, detail, position);
      const writes: Write[] = pin
        ? [{ type: 'pin', record: pin }, ...keepLocalAppointments(foundation, detail.facility, pin)]
        : [];
      if (isHeld) await outbox.amend(stampId, outcome);
      else writes.push({ type: 'stamp', record: revise(stamp, outcome, device.clock()) });
      if (writes.length > 0)
        await outbox.add(writes.map((write) => ({ ...write, heldFor: isHeld ? stampId : undefined })));
    });

  return {
    store,
    withdraw: (stopId) =>
      store
        .getState()
        .questions.find((each) => each.stopId === stopId)
        ?.answer('cancel'),
    async run(detail, { cancelsStamp }) {
      const { stop, facility } = detail;
      const { arrived } = standingStamps(detail.stamps);
      if (!facility || !arrived || !positionOf(arrived)) return true;
      const meters = metersFromPin(arrived, sitePin(detail));
      const canMovePin = isGoodForPin(arrived);
      if (meters === null && !canMovePin) return true;

      let answer: PinAnswer = 'confirm';
      if (meters === null && !positionOf(facility)) answer = 'movePin';
      else if (meters === null || isFarFromPin(meters)) {
        answer = await ask({ stopId: stop.id, facilityName: facility.name, meters, canMovePin, cancelsStamp });
      }
      if (answer === 'cancel') return meters === null;
      if (
        answer === 'movePin' ||
        meters !== arrived.distanceFromPinM ||
        isFarFromPin(meters) !== arrived.confirmedFar
      ) {
        await settle(stop.id, arrived.id, answer === 'movePin');
      }
      return true;
    },
  };
}
