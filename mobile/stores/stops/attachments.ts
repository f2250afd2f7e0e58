import {
  attachmentProblem,
  attachmentRoom,
  proofUrl,
  toInstant,
  type Attachment,
  type AttachmentKind,
  type Problem,
} from '@detention/core';
import { Refusal } from '@/api/errors';
import type { PhotoSource, Picked } from '@/device/ports';
import type { Foundation } from '../account/foundation';

const PICKING_KEY = 'pickingFor';
const FILE_EMPTY: Problem = { code: 'file_empty', message: 'That file is empty. Download or save it again.' };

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
  async function keepOne({ stopId, kind }: PickTarget, picked: Picked): Promise<Problem | null> {
    if ('code' in picked) return picked;
    if (picked.sizeBytes === 0) return FILE_EMPTY;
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
    try {
      await stops.act(stopId, ({ attachments }) => {
        const problem = attachmentProblem(kind, picked.sizeBytes, attachments);
        if (problem) throw new Refusal(problem);
        return outbox.add([{ type: 'attachment', record: attachment }]);
      });
      return null;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await device.files.remove(attachment);
      return error.problem;
    }
  }

  async function keep(target: PickTarget, files: Picked[]): Promise<void> {
    const problems: Problem[] = [];
    for (const picked of files) {
      const problem = await keepOne(target, picked);
      if (problem) problems.push(problem);
    }
    const [first] = problems;
    if (!first) return;
    const tally = files.length > 1 ? `Added ${files.length - problems.length} of ${files.length}. ` : '';
    throw new Refusal({ ...first, message: tally + first.message });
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
