import { finalDetention } from '../detention/detention';
import { detentionLines, type DetentionLine } from '../detention/lines';
import { oneLine } from '../documents/markup';
import {
  attachmentKindSchema,
  stampKindSchema,
  type AttachmentKind,
  type Stamp,
  type StampKind,
  type StopDetail,
  type User,
} from '../models';
import { positionOf, sitePin, type Position, type SitePin } from '../places/geo';
import { stopTimeZone } from '../places/time-zone';
import { STAMP_LABELS, standingStamps } from '../stamps/standing';
import { describePosition, removalNotes, timeCaveats } from '../stamps/wording';
import { joinAddresses } from '../text/addresses';
import { formatCoordinates, formatDate, formatDateTime } from '../text/format';
import { formatAppointment } from '../time/appointment';
import { attachmentLabel, proofUrl } from './attachments';
import { invoiceBlockers, invoiceNumber } from './checks';
import { printedAdvanceNotice } from './printed-notice';
import type { SiteMark } from './site-layout';

export interface InvoiceStamp {
  label: string;
  /** Null for a stamp that was not recorded. */
  time: string | null;
  flags: string[];
  timeNotes: string[];
  position: Position | null;
  positionNotes: string[];
}

export interface InvoiceProof {
  attachmentId: string;
  kind: AttachmentKind;
  label: string;
  url: string;
}

/**
 * Everything that an invoice says, as plain JSON, so that a claim can keep it as it was sent.
 * The optional fields are left out when there is nothing to print, as they are in older stored invoices.
 */
export interface Invoice {
  number: string;
  date: string;
  /** The date of an earlier invoice for this stop. */
  replacesDate: string | null;
  /** A leased-on driver's record for their own carrier, which demands no payment. */
  isRecord?: true;
  amountCents: number;
  /** The amount was agreed, and replaces the math. */
  isAgreed?: true;
  billableMin: number;
  /** The clock stopped at Completed, and not at Departed. */
  endsAtCompleted?: true;
  loadNo: string;
  rateConNo: string;
  truckNo?: string;
  trailerNo?: string;
  note?: string[];
  carrier: {
    name: string;
    driver: string | null;
    mcNumber: string | null;
    email: string;
    remitTo: string[];
    phone?: string;
    address?: string[];
  };
  broker: { name: string; mcNumber: string | null; email: string };
  facility: { name: string; address: string; place: string };
  stopType: 'Pickup' | 'Delivery';
  stopDate: string;
  appointment: string | null;
  advanceNotice: { sent: string; to: string; undelivered: boolean } | null;
  /** When the driver told the broker by phone or app. */
  toldBroker?: string;
  stamps: InvoiceStamp[];
  math: DetentionLine[];
  pin: SitePin | null;
  proofs: InvoiceProof[];
}

export interface InvoiceOptions {
  /** Where the proof links point. */
  serverUrl: string;
  /** Dates the invoice. */
  nowMs: number;
  /** The date of the invoice that this one replaces. */
  replacesAt?: string;
}

export function carrierName({ company, name, replyEmail }: Pick<User, 'company' | 'name' | 'replyEmail'>): string {
  return company || name || replyEmail;
}

export function invoiceReference({
  number,
  loadNo,
  isRecord,
}: Pick<Invoice, 'number' | 'loadNo' | 'isRecord'>): string {
  return oneLine(`${isRecord ? 'Record' : 'Invoice'} ${number} · Load ${loadNo}`);
}

export function invoiceFileName({ number, loadNo }: Pick<Invoice, 'number' | 'loadNo'>): string {
  const load = loadNo.match(/[A-Za-z0-9]+/g) ?? [];
  return `${['Detention', number, ...(load.length > 0 ? ['load', ...load] : [])].join('-')}.pdf`;
}

/** The stamps that have a position, under their numbers in the table. */
export function invoiceMarks({ stamps }: Pick<Invoice, 'stamps'>): SiteMark[] {
  return stamps.flatMap(({ position }, index) => (position ? [{ label: String(index + 1), position }] : []));
}

const linesOf = (text: string | null): string[] | undefined => text?.match(/\S[^\r\n]*/g) ?? undefined;

export function stampFlags({ originalAt, enteredLater }: Stamp): string[] {
  return [originalAt !== null && 'edited', enteredLater && 'entered later'].filter((flag) => flag !== false);
}

function invoiceStamp(kind: StampKind, stamps: Stamp[], pin: SitePin | null, timeZone: string): InvoiceStamp {
  const label = STAMP_LABELS[kind];
  const stamp = standingStamps(stamps)[kind];
  if (!stamp) return { label, time: null, flags: [], timeNotes: [], position: null, positionNotes: [] };
  const position = positionOf(stamp);
  return {
    label,
    time: formatDateTime(stamp.at, timeZone, { seconds: true }),
    flags: stampFlags(stamp),
    timeNotes: [...timeCaveats(stamp, timeZone), ...removalNotes(stamp, stamps, timeZone)],
    position,
    positionNotes: [
      position && formatCoordinates(position),
      describePosition(stamp, pin),
      stamp.confirmedFar && 'The driver confirmed this position',
    ].filter((note) => typeof note === 'string'),
  };
}

function invoiceProofs({ attachments }: StopDetail, serverUrl: string): InvoiceProof[] {
  const inOrder = [...attachments].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  return attachmentKindSchema.options.flatMap((kind) =>
    inOrder
      .filter((attachment) => attachment.kind === kind)
      .map((attachment, index, { length }) => ({
        attachmentId: attachment.id,
        kind,
        label: length > 1 ? `${attachmentLabel(attachment)} ${index + 1}` : attachmentLabel(attachment),
        url: proofUrl(serverUrl, attachment),
      })),
  );
}

function advanceNoticeLine(detail: StopDetail, timeZone: string): Invoice['advanceNotice'] {
  const notice = printedAdvanceNotice(detail);
  return (
    notice && {
      sent: formatDateTime(notice.sentAt, timeZone),
      to: joinAddresses(notice.to),
      undelivered: notice.undelivered,
    }
  );
}

/** Throws unless `invoiceBlockers` is empty. */
export function buildInvoice(
  detail: StopDetail,
  user: User,
  { serverUrl, nowMs, replacesAt }: InvoiceOptions,
): Invoice {
  const { stop, facility, broker } = detail;
  const detention = finalDetention(detail);
  const [blocker] = invoiceBlockers(detail);
  if (blocker || !detention || !facility || !broker) throw new Error(blocker?.message);

  const timeZone = stopTimeZone(detail);
  const pin = sitePin(detail);
  return {
    number: invoiceNumber(stop.id),
    date: formatDate(nowMs, timeZone),
    replacesDate: replacesAt ? formatDate(replacesAt, timeZone) : null,
    isRecord: user.leasedOn || undefined,
    amountCents: detention.payCents,
    isAgreed: stop.agreedCents ? true : undefined,
    billableMin: detention.billableMin,
    endsAtCompleted: detention.endedBy === 'completed' || undefined,
    loadNo: stop.loadNo,
    rateConNo: stop.rateConNo,
    truckNo: stop.truckNo || undefined,
    trailerNo: stop.trailerNo || undefined,
    note: linesOf(stop.invoiceNote),
    carrier: {
      name: carrierName(user),
      driver: (user.company && user.name) || null,
      mcNumber: user.mcNumber || null,
      email: user.replyEmail,
      remitTo: linesOf(user.leasedOn ? null : user.remitTo) ?? [],
      phone: user.phone || undefined,
      address: linesOf(user.address),
    },
    broker: { name: broker.name, mcNumber: broker.mcNumber || null, email: broker.email },
    facility: { name: facility.name, address: facility.address, place: `${facility.city}, ${facility.state}` },
    stopType: stop.type === 'pickup' ? 'Pickup' : 'Delivery',
    stopDate: formatDate(detention.startMs, timeZone),
    appointment: formatAppointment(stop, timeZone),
    advanceNotice: advanceNoticeLine(detail, timeZone),
    toldBroker: stop.toldBrokerAt ? formatDateTime(stop.toldBrokerAt, timeZone) : undefined,
    stamps: stampKindSchema.options.map((kind) => invoiceStamp(kind, detail.stamps, pin, timeZone)),
    math: detentionLines(stop, detention, timeZone),
    pin,
    proofs: invoiceProofs(detail, serverUrl),
  };
}
