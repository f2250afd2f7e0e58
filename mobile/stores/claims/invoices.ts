import {
  invoiceAsSent,
  invoiceFileName,
  invoiceHtml,
  isPrinted,
  presentInvoice,
  proofUrl,
  type Attachment,
  type Claim,
  type Invoice,
  type InvoiceImages,
  type StopDetail,
  type User,
} from '@detention/core';
import { NoAnswer } from '@/api/errors';
import { getInvoicePdf, getSentInvoicePdf } from '@/api/invoices';
import type { OutputAction } from '@/device/ports';
import { familyOf } from '@/sync/rows';
import type { Foundation } from '../account/foundation';
import { until } from '../until';

export interface AsSent {
  claim: Claim;
  serial: number;
  invoice: Invoice;
  attachments: Attachment[];
}

export interface Invoices {
  /** Throws unless `invoiceBlockers` is empty. */
  build(detail: StopDetail, user: User): Invoice;
  /** The photos, sized for the page. */
  photos(attachments: readonly Attachment[]): Promise<NonNullable<InvoiceImages['photos']>>;
  /** `map` goes into the phone's own PDF only. */
  output(action: OutputAction, detail: StopDetail, map?: string | null): Promise<void>;
  /** Null where only the invoice's date and amount were kept. */
  asSent(claim: Claim, serial: number): AsSent | null;
  outputSent(action: OutputAction, sent: AsSent): Promise<void>;
}

export function createInvoices({
  device,
  client,
  outbox,
  profile,
  records,
  sync,
  serverClock,
  userId,
}: Foundation): Invoices {
  const build: Invoices['build'] = (detail, user) => presentInvoice(detail, user, device.serverUrl, serverClock.now());

  const photos: Invoices['photos'] = async (attachments) => {
    const printable: Record<string, string | null> = {};
    // One at a time: twenty decoded photos at once would not fit in a phone's memory.
    for (const photo of attachments.filter(isPrinted)) {
      printable[photo.id] = await device.files.printableDataUri(photo, proofUrl(device.serverUrl, photo));
    }
    return printable;
  };

  /** Only when the server has all that the preview shows. */
  async function serversCopy({ stop }: StopDetail): Promise<ArrayBuffer> {
    const printedIds = [stop.id, stop.facilityId, stop.brokerId, userId];
    const isBehind = (): boolean =>
      outbox.store.getState().entries.some((entry) => printedIds.includes(familyOf(entry)));
    // A Departed that was just tapped may still be waiting for its fix.
    await until(outbox.store, ({ entries }) => !entries.some((entry) => entry.heldFor && familyOf(entry) === stop.id));
    if (isBehind()) await sync.syncNow();
    if (isBehind()) throw new NoAnswer();
    return getInvoicePdf(client, stop.id);
  }

  async function output(
    action: OutputAction,
    { invoice, attachments }: Pick<AsSent, 'invoice' | 'attachments'>,
    fromServer: () => Promise<ArrayBuffer>,
    map?: string | null,
  ): Promise<void> {
    const ownCopy = {
      fileName: invoiceFileName(invoice),
      html: async () => invoiceHtml(invoice, { photos: await photos(attachments), map }),
    };
    try {
      await device.documents.outputPdf(action, { ...ownCopy, fromServer });
    } catch (error) {
      if (!(error instanceof NoAnswer)) throw error;
      await device.documents.outputPdf(action, ownCopy);
    }
  }

  async function serversSentCopy({ claim, serial }: AsSent): Promise<ArrayBuffer> {
    const isKnownThere = !outbox.store.getState().entries.some((entry) => familyOf(entry) === claim.stopId);
    if (!isKnownThere || !(await records.get('stop', claim.stopId))) throw new NoAnswer();
    return getSentInvoicePdf(client, claim.id, serial);
  }

  return {
    build,
    photos,
    async output(action, detail, map) {
      const invoice = build(detail, profile.store.getState().user);
      await output(action, { invoice, attachments: detail.attachments }, () => serversCopy(detail), map);
    },
    asSent(claim, serial) {
      const sent = invoiceAsSent(claim, serial, device.serverUrl);
      return sent && { claim, serial, invoice: sent.invoice, attachments: sent.source.detail.attachments };
    },
    outputSent: (action, sent) => output(action, sent, () => serversSentCopy(sent)),
  };
}
