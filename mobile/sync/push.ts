import type { Attachment } from '@detention/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Client } from '@/api/client';
import { isFinalRefusal, NoAnswer, Refusal } from '@/api/errors';
import { putProfile } from '@/api/me';
import { deleteRecord, putRecord } from '@/api/records';
import type { Upload } from '@/api/uploads';
import type { FileStore } from '@/device/ports';
import type { Outbox, OutboxEntry } from './outbox';
import type { Typed } from './rows';
import { nextToSend, sendsMail, type Lane } from './send-order';

/** Several stops share each round trip's wait. Files would only share the signal, so they go one by one. */
const RECORDS_AT_ONCE = 4;

const FILE_MISSING = {
  code: 'file_missing',
  message: 'Neither the server nor this phone has the file. If another phone took it, open the app there.',
};

/** The refusals of a deletion that mean the stop is in use, so it is simply shown again. */
const STAYS = ['unseen_work', 'claim_open'];

/** The file that is on its way, and the share of it that the server holds. */
export type Uploading = { id: string; share: number } | null;

export interface Pusher {
  client: Client;
  outbox: Outbox;
  files: FileStore;
  upload: Upload;
  uploading: StoreApi<Uploading>;
  onAnswer(entry: OutboxEntry, answer: Typed | null): void;
  onStopKept(stopId: string, why: Refusal): void;
}

async function sendFile({ files, upload, uploading }: Pusher, attachment: Attachment): Promise<Attachment> {
  const bytes = await files.bytes(attachment);
  if (!bytes) throw new Refusal(FILE_MISSING);
  try {
    return await upload(attachment, bytes, (share) => uploading.setState({ id: attachment.id, share }, true));
  } finally {
    uploading.setState(null, true);
  }
}

async function send(pusher: Pusher, entry: OutboxEntry): Promise<Typed | null> {
  const { client, outbox } = pusher;
  if (entry.type === 'user') return { type: 'user', record: await putProfile(client, entry.record) };
  if (entry.removes) {
    await deleteRecord(client, entry.type, entry.record.id, entry.request);
    return null;
  }
  if (entry.type === 'attachment') return { type: 'attachment', record: await sendFile(pusher, entry.record) };
  if (sendsMail(entry)) await outbox.markTried(entry);
  const answer = await putRecord(client, entry.type, entry.record.id, entry.request ?? entry.record);
  return { type: entry.type, record: answer ?? entry.record } as Typed;
}

/** Whether an entry was refused only because a restored server had not yet been given back what it now has. */
function cameTooSoon({ seq, type, record, failure }: OutboxEntry, answer: Typed | null): boolean {
  // Files go beside the records, so one can miss its stop.
  if (type === 'attachment' && answer?.type === 'stop')
    return failure?.code === 'not_found' && record.stopId === answer.record.id;
  // An edited stamp can pass the old time of the next one.
  if (type === 'stamp' && answer?.type === 'stamp')
    return seq < 0 && failure?.code === 'stamp_order' && record.stopId === answer.record.stopId;
  return false;
}

async function settle(pusher: Pusher, entry: OutboxEntry): Promise<void> {
  const { outbox } = pusher;
  const isThis = ({ seq }: OutboxEntry): boolean => seq === entry.seq;
  try {
    const answer = await send(pusher, entry);
    await outbox.confirm(entry, answer);
    pusher.onAnswer(entry, answer);
    await outbox.setFailure((each) => cameTooSoon(each, answer), null);
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    if (!entry.removes || !STAYS.includes(error.problem.code)) return outbox.setFailure(isThis, error.problem);
    await outbox.discard(isThis);
    pusher.onStopKept(entry.record.id, error);
  }
}

/**
 * Sends all that is ready in these lanes. An entry that meets a passing fault is left for the next round, so that it
 * holds back nothing else. Rejects when the server can't be reached, or wants no more for now.
 */
export async function push(pusher: Pusher, lanes: readonly Lane[]): Promise<void> {
  const { outbox } = pusher;
  const atOnce = lanes.includes('uploads') ? 1 : RECORDS_AT_ONCE;
  const taken = new Set<number>();
  const underWay = new Set<Promise<void>>();
  const endings: unknown[] = [];
  let unanswered = 0;

  function start(entry: OutboxEntry): void {
    taken.add(entry.seq);
    const sending: Promise<void> = settle(pusher, entry)
      .then(
        () => void taken.delete(entry.seq),
        (error: unknown) => {
          outbox.setDelay(entry, error instanceof Refusal ? error.problem : undefined);
          // One request may go unanswered for its own reasons, as a large photo does. Two mean no signal.
          const isItsOwn = error instanceof Refusal ? !error.isForAll : error instanceof NoAnswer && ++unanswered < 2;
          if (!isItsOwn) endings.push(error);
        },
      )
      .finally(() => underWay.delete(sending));
    underWay.add(sending);
  }

  for (;;) {
    const hasRoom = endings.length === 0 && underWay.size < atOnce;
    const entry = hasRoom && nextToSend(outbox.store.getState().entries, lanes, taken);
    if (entry) start(entry);
    else if (underWay.size > 0) await Promise.race(underWay);
    else break;
  }
  if (endings.length > 0) throw endings[0];
}
