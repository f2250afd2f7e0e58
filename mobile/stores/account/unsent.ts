import { FIRST_VERSIONS, standingStamps, type Attachment, type Stamp } from '@detention/core';
import { isSameRecord, type OutboxEntry, type Write } from '@/sync/outbox';
import { familyOf } from '@/sync/rows';
import type { Foundation } from './foundation';

export type UnsentChange = OutboxEntry;

export function stopIdOf(change: UnsentChange): string | null {
  return change.type === 'stop' || 'stopId' in change.record ? familyOf(change) : null;
}

export interface Unsent {
  /** Sends failed changes again. */
  retry(matches: (change: UnsentChange) => boolean): Promise<void>;
  /** Gives a change up, which uncovers the server's copy. */
  discard(change: UnsentChange): Promise<void>;
  /** Saves a stop that another phone deleted under new ids, with every stamp and each photo that is on this phone. */
  keepAsNewStop(stopId: string): Promise<void>;
}

export function createUnsent({ device, outbox, records, stops, sync }: Foundation): Unsent {
  async function copyFile(attachment: Attachment, stopId: string): Promise<Write[]> {
    const uri = await device.files.uri(attachment);
    if (!uri) return [];
    const linkToken = device.newLinkToken();
    const copy = { ...attachment, id: device.newId(), stopId, linkToken, uploaded: false, remoteUrl: null };
    await device.files.keep(copy, { uri, mime: attachment.mime, sizeBytes: 0 });
    return [{ type: 'attachment', record: copy }];
  }

  return {
    retry: (matches) => outbox.setFailure((entry) => entry.failure !== null && matches(entry), null),
    async discard(change) {
      await outbox.discard((entry) => isSameRecord(entry, change) && entry.seq >= change.seq);
      // With no copy on the server, there is nothing left for its stamps or pins to belong to.
      const { type, record } = change;
      if (type !== 'user' && !(await records.get(type, record.id)))
        await outbox.discard((entry) => familyOf(entry) === record.id && entry.type !== type);
      void sync.syncNow();
    },
    keepAsNewStop: (oldId) =>
      stops.act(oldId, async ({ stop, stamps, attachments }) => {
        const stopId = device.newId();
        const standing = Object.values(standingStamps(stamps));
        const copyStamp = (stamp: Stamp): Write => ({
          type: 'stamp',
          record: {
            ...stamp,
            id: device.newId(),
            stopId,
            setAside: !standing.includes(stamp),
            versions: FIRST_VERSIONS,
          },
        });
        const files = await Promise.all(attachments.map((attachment) => copyFile(attachment, stopId)));
        await outbox.add(
          [{ type: 'stop', record: { ...stop, id: stopId } }, ...stamps.map(copyStamp), ...files.flat()],
          (entry) => familyOf(entry) === oldId,
        );
      }),
  };
}
