import type { Attachment } from '@detention/core';
import { Refusal } from '@/api/errors';
import { isSameRecord, type OutboxEntry } from '@/sync/outbox';
import { familyOf } from '@/sync/rows';
import { laneOf } from '@/sync/send-order';
import type { Foundation } from './foundation';
import { saveAnew } from './kept-stop';
import { retryStrandedEvidence } from './stranded';

const NOT_DELETED = { code: 'not_deleted', message: 'This stop has not been deleted.' };

export type UnsentChange = OutboxEntry;

export function stopIdOf(change: UnsentChange): string | null {
  return change.type === 'stop' || 'stopId' in change.record ? familyOf(change) : null;
}

export function isWaitingUpload(change: UnsentChange): change is UnsentChange & { record: Attachment } {
  return laneOf(change) === 'uploads' && !change.failure;
}

/** A file that a restored server has lost, and that this phone has no copy of. */
export function isMissingFile({ failure }: UnsentChange): boolean {
  return failure?.code === 'file_missing';
}

export interface Unsent {
  /** Sends failed changes again. */
  retry(matches: (change: UnsentChange) => boolean): Promise<void>;
  /** Gives a change up, which uncovers the server's copy. */
  discard(change: UnsentChange): Promise<void>;
  discardMissingFiles(): Promise<void>;
  /** For a stop that another phone deleted, the files that only that phone had. Null for any other stop. */
  filesLostWith(stopId: string): Promise<Attachment[] | null>;
  /** Saves a stop that another phone deleted under new ids, with all that this phone has of it. */
  keepAsNewStop(stopId: string): Promise<void>;
}

export function createUnsent(foundation: Foundation): Unsent {
  const { device, outbox, records, stops, sync } = foundation;
  retryStrandedEvidence(foundation);
  return {
    retry: (matches) => outbox.setFailure((entry) => entry.failure !== null && matches(entry), null),
    async discard(change) {
      // Later entries build on it, but for the profile's, which each hold their own fields.
      const lastSeq = change.type === 'user' ? change.seq : Infinity;
      await outbox.discard((entry) => isSameRecord(entry, change) && entry.seq >= change.seq && entry.seq <= lastSeq);
      // With no copy on the server, there is nothing left for its stamps or pins to belong to.
      const { type, record } = change;
      if (type !== 'user' && !(await records.get(type, record.id)))
        await outbox.discard((entry) => familyOf(entry) === record.id && entry.type !== type);
      void sync.syncNow();
    },
    discardMissingFiles: () => outbox.discard(isMissingFile),

    async filesLostWith(stopId) {
      const [detail] = (await records.isDeletedElsewhere(stopId)) ? await records.details([stopId]) : [];
      if (!detail) return null;
      const uris = await Promise.all(detail.attachments.map((attachment) => device.files.uri(attachment)));
      return detail.attachments.filter((_, index) => !uris[index]);
    },
    keepAsNewStop: (stopId) =>
      stops.act(stopId, async (detail) => {
        if (!(await records.isDeletedElsewhere(stopId))) throw new Refusal(NOT_DELETED);
        await saveAnew(foundation, detail);
      }),
  };
}
