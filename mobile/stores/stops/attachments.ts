import {
  attachmentProblem,
  attachmentRoom,
  proofUrl,
  toInstant,
  type Attachment,
  type AttachmentKind,
} from '@detention/core';
import { Refusal } from '@/api/errors';
import type { PhotoSource, PickedFile } from '@/device/ports';
import type { Foundation } from '../account/foundation';

const PICKING_KEY = 'pickingFor';

interface PickTarget {
  stopId: string;
  kind: AttachmentKind;
}

export interface Attachments {
  /** Opens a picker and keeps what was picked. Rejects with the reason for any file that was left out. */
  add(stopId: string, kind: AttachmentKind, source: PhotoSource | 'document'): Promise<void>;
  remove(attachment: Attachment): Promise<void>;
  /** This phone's copy, or else the server's. */
  uri(attachment: Attachment): Promise<string>;
}

export function createAttachments({ device, outbox, stops, settings }: Foundation): Attachments {
  async function keep({ stopId, kind }: PickTarget, files: PickedFile[]): Promise<void> {
    let refusal: Refusal | null = null;
    for (const picked of files) {
      const attachment: Attachment = {
        id: device.newId(),
        stopId,
        kind,
        mime: picked.mime,
        linkToken: device.newLinkToken(),
        createdAt: toInstant(device.clock()),
        uploaded: false,
        remoteUrl: null,
      };
      // Copied outside `act`, so that a large file never holds up a stamp.
      await device.files.keep(attachment, picked);
      const problem = await stops.act(stopId, async ({ attachments }) => {
        const found = attachmentProblem(kind, picked.sizeBytes, attachments);
        if (!found) await outbox.add([{ type: 'attachment', record: attachment }]);
        return found;
      });
      if (!problem) continue;
      await device.files.remove(attachment);
      refusal = new Refusal(problem);
    }
    if (refusal) throw refusal;
  }

  /** Android may kill the app while the camera is open, and hands the photo over at the next start. */
  async function recover(): Promise<void> {
    const target = await settings.get<PickTarget>(PICKING_KEY);
    if (!target) return;
    await settings.set(PICKING_KEY, null);
    await keep(target, await device.pickers.recoverPhotos());
  }
  recover().catch(device.reportError);

  return {
    async add(stopId, kind, source) {
      const attachments = await stops.act(stopId, async (detail) => detail.attachments);
      const full = attachmentProblem(kind, 0, attachments);
      if (full) throw new Refusal(full);
      await settings.set(PICKING_KEY, { stopId, kind });
      try {
        const { pickers } = device;
        const room = attachmentRoom(kind, attachments);
        await keep(
          { stopId, kind },
          await (source === 'document' ? pickers.pickDocument() : pickers.pickPhotos(source, room)),
        );
      } finally {
        await settings.set(PICKING_KEY, null);
      }
    },
    remove: (attachment) =>
      outbox.add(
        [{ type: 'attachment', record: attachment, removes: true }],
        ({ record }) => record.id === attachment.id,
      ),
    uri: async (attachment) => (await device.files.uri(attachment)) ?? proofUrl(device.serverUrl, attachment),
  };
}
