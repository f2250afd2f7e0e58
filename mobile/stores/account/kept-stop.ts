import {
  FIRST_VERSIONS,
  standingStamps,
  type AdvanceNotice,
  type Attachment,
  type Stamp,
  type StopDetail,
} from '@detention/core';
import type { Device } from '@/device/ports';
import { readConfirmed } from '@/sync/confirmed';
import type { OutboxEntry, Write } from '@/sync/outbox';
import { familyOf } from '@/sync/rows';
import { cancelledSend, queuedSend, queuesEmail } from '../claims/claim-queue';
import type { Foundation } from './foundation';

function copyStamps(device: Device, stamps: Stamp[], stopId: string): Write[] {
  const standing = Object.values(standingStamps(stamps));
  // Those that do not count go first, as they did.
  return [...stamps.filter((stamp) => !standing.includes(stamp)), ...standing].map((stamp) => ({
    type: 'stamp',
    record: {
      ...stamp,
      id: device.newId(),
      stopId,
      setAside: !standing.includes(stamp),
      versions: { ...FIRST_VERSIONS, ...stamp.versions },
    },
  }));
}

async function copyFile(device: Device, attachment: Attachment, stopId: string): Promise<Write[]> {
  const uri = await device.files.uri(attachment);
  if (!uri) return [];
  const linkToken = device.newLinkToken();
  const copy = { ...attachment, id: device.newId(), stopId, linkToken, uploaded: false, remoteUrl: null };
  await device.files.keep(copy, { uri, mime: attachment.mime, sizeBytes: 0 });
  return [{ type: 'attachment', record: copy }];
}

/** As a record of what happened, which mails nothing. */
function copyNotice(device: Device, notice: AdvanceNotice, stopId: string): Write {
  const record = { ...notice, id: device.newId(), stopId };
  return { type: 'advanceNotice', record, request: { ...record, restored: record } };
}

function copyClaimWrite(entry: OutboxEntry, stopId: string): Write {
  // An email that was held for a reason of its own still needs the driver's word.
  const isHeld = queuesEmail(entry) && entry.failure && entry.failure.code !== 'deleted';
  const request = { ...(isHeld ? cancelledSend(entry) : entry.request), ...(queuedSend(entry) && { stopId }) };
  return { type: 'claim', record: { ...entry.record, id: stopId, stopId }, request } as Write;
}

/** Saves a stop that another phone deleted under new ids, in place of its unsent work. */
export async function saveAnew(foundation: Foundation, detail: StopDetail): Promise<void> {
  const { database, device, outbox, userId } = foundation;
  const { stop, stamps, attachments, advanceNotices, claim, ratings } = detail;
  const stopId = device.newId();
  const isOfStop = (entry: OutboxEntry): boolean => familyOf(entry) === stop.id;
  const claimEntries = outbox.store.getState().entries.filter((entry) => isOfStop(entry) && entry.type === 'claim');
  // A claim that the server has outlives its stop, and must not be billed again. Any other moves to the copy.
  const hasOutlived =
    claim !== null &&
    (claimEntries.some(({ request = {} }) => 'restored' in request) ||
      (await readConfirmed(database, userId, 'claim', claim.id)) !== undefined);
  const staying = hasOutlived ? claimEntries.filter((entry) => !queuedSend(entry)) : [];
  const files = await Promise.all(attachments.map((attachment) => copyFile(device, attachment, stopId)));
  await outbox.add(
    [
      { type: 'stop', record: { ...stop, id: stopId, notBilling: stop.notBilling || hasOutlived } },
      ...copyStamps(device, stamps, stopId),
      ...files.flat(),
      ...advanceNotices.filter(({ sentAt }) => sentAt).map((notice) => copyNotice(device, notice, stopId)),
      ...(hasOutlived ? [] : claimEntries.map((entry) => copyClaimWrite(entry, stopId))),
      ...ratings.map((rating): Write => ({ type: 'rating', record: { ...rating, id: device.newId(), stopId } })),
    ],
    (entry) => isOfStop(entry) && !staying.some(({ seq }) => seq === entry.seq),
  );
}
