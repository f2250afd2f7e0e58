import {
  advanceNoticeLetter,
  advanceNoticeRecipients,
  joinAddresses,
  latestAdvanceNotice,
  MINUTE_MS,
  newAdvanceNotice,
  type AdvanceNotice,
} from '@detention/core';
import { Refusal } from '@/api/errors';
import type { OutboxEntry } from '@/sync/outbox';
import type { Foundation } from '../account/foundation';

export interface AdvanceNotices {
  /** Does nothing while the same people's last notice is waiting or under a minute old, as after a double tap. */
  sendAdvanceNotice(stopId: string, to: string): Promise<void>;
  /** Takes it off the invoice, and stops its mail if that has not left. */
  removeAdvanceNotice(notice: AdvanceNotice): Promise<void>;
}

export function createAdvanceNotices({ device, outbox, profile, serverClock, stops }: Foundation): AdvanceNotices {
  function isRepeat(last: AdvanceNotice | null, to: string): boolean {
    if (!last || joinAddresses(advanceNoticeRecipients(last)) !== to || last.status === 'failed') return false;
    if (outbox.store.getState().entries.some(({ record, failure }) => record.id === last.id && failure)) return false;
    return last.status === 'queued' || serverClock.now() - Date.parse(last.createdAt) < MINUTE_MS;
  }

  return {
    sendAdvanceNotice: (stopId, to) =>
      stops.act(stopId, async (detail) => {
        const letter = advanceNoticeLetter(detail, profile.store.getState().user, serverClock.now());
        if ('message' in letter) throw new Refusal(letter);
        if (isRepeat(latestAdvanceNotice(detail), to)) return;
        const request = { id: device.newId(), stopId, brokerId: detail.stop.brokerId, to };
        const isRefused = (entry: OutboxEntry): boolean =>
          entry.type === 'advanceNotice' && entry.record.stopId === stopId && entry.failure !== null;
        await outbox.add(
          [{ type: 'advanceNotice', record: newAdvanceNotice(request, serverClock.now()), request }],
          isRefused,
        );
      }),
    removeAdvanceNotice: (record) =>
      outbox.add([{ type: 'advanceNotice', record, removes: true }], (entry) => entry.record.id === record.id),
  };
}
