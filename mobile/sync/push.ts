import type { Client } from '@/api/client';
import { isFinalRefusal, NoAnswer, Refusal } from '@/api/errors';
import { putProfile } from '@/api/me';
import { deleteRecord, putRecord, uploadAttachment } from '@/api/records';
import type { FileStore } from '@/device/ports';
import type { Outbox, OutboxEntry } from './outbox';
import type { Typed } from './rows';
import { nextToSend, type Lane } from './send-order';

export interface Pusher {
  client: Client;
  outbox: Outbox;
  files: FileStore;
  onAnswer(entry: OutboxEntry, answer: Typed | null): void;
}

async function send({ client, files }: Pusher, entry: OutboxEntry): Promise<Typed | null> {
  if (entry.type === 'user') return { type: 'user', record: await putProfile(client, entry.record) };
  if (entry.removes) {
    await deleteRecord(client, entry.type, entry.record.id);
    return null;
  }
  if (entry.type === 'attachment') {
    const file = await files.uploadPart(entry.record);
    if (!file) throw new Refusal({ code: 'file_missing', message: 'The file is no longer on this phone.' });
    return { type: 'attachment', record: await uploadAttachment(client, entry.record, file) };
  }
  const record = await putRecord(client, entry.type, entry.record.id, entry.request ?? entry.record);
  return { type: entry.type, record } as Typed;
}

/**
 * Sends all that is ready in one lane. An entry that meets a passing fault is left for the next
 * round, so that it holds back nothing else. Rejects when the server can't be reached at all.
 */
export async function pushLane(pusher: Pusher, lane: Lane): Promise<void> {
  const { outbox } = pusher;
  const passedOver = new Set<number>();
  const next = (): OutboxEntry | undefined => nextToSend(outbox.store.getState().entries, lane, passedOver);
  let unanswered = 0;
  for (let entry = next(); entry; entry = next()) {
    const { seq } = entry;
    try {
      const answer = await send(pusher, entry);
      await outbox.confirm(entry, answer);
      pusher.onAnswer(entry, answer);
    } catch (error) {
      if (isFinalRefusal(error)) await outbox.setFailure((each) => each.seq === seq, error.problem);
      // One request may go unanswered for its own reasons, as a large photo does. Two mean no signal.
      else if (error instanceof Refusal || (error instanceof NoAnswer && ++unanswered < 2)) passedOver.add(seq);
      else throw error;
    }
  }
}
