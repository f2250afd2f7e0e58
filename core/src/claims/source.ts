import { z } from 'zod';
import { invoiceBlockers } from '../invoices/checks';
import { buildInvoice, type Invoice } from '../invoices/invoice';
import {
  advanceNoticeSchema,
  attachmentSchema,
  briefWriter,
  brokerSchema,
  facilitySchema,
  pinSchema,
  stampSchema,
  stopSchema,
  userSchema,
  type ClaimFacts,
  type SentInvoice,
  type StopDetail,
  type User,
} from '../models';

/*
 * A sent invoice keeps the records that it was printed from, and not the print. Printing both those and today's
 * records with today's code shows any change of theirs, in any field, and no change of our own wording.
 */

export interface InvoiceSource {
  detail: StopDetail;
  user: User;
}

const sourceSchema: z.ZodType<InvoiceSource> = z.object({
  detail: z.object({
    stop: stopSchema,
    facility: facilitySchema.nullable(),
    ownPin: pinSchema.nullable(),
    broker: brokerSchema.nullable(),
    stamps: z.array(stampSchema),
    attachments: z.array(attachmentSchema),
    advanceNotices: z.array(advanceNoticeSchema),
    claim: z.null(),
    ratings: z.tuple([]),
  }),
  user: userSchema,
});

/** Brief, since it is most of a claim's size. */
export function writeSource({ detail, user }: InvoiceSource): string {
  const { stop, facility, broker, stamps } = detail;
  return JSON.stringify({
    detail: {
      ...detail,
      stop: briefWriter(stopSchema)(stop),
      facility: facility && briefWriter(facilitySchema)(facility),
      broker: broker && briefWriter(brokerSchema)(broker),
      stamps: stamps.map(briefWriter(stampSchema)),
      claim: null,
      ratings: [],
    },
    user: briefWriter(userSchema)({ ...user, subscription: null }),
  });
}

/** A deleted stop's stamps, positions and files must not live on in its claim. */
export function withoutSources({ invoices }: Pick<ClaimFacts, 'invoices'>): SentInvoice[] {
  return invoices.map((invoice) => ({ ...invoice, source: null }));
}

/** Null for an invoice of release 0.1 or of a deleted stop, and for a restored copy that can't be read. */
export function readSource({ invoices }: ClaimFacts, { edition }: SentInvoice): InvoiceSource | null {
  try {
    const source = sourceSchema.parse(JSON.parse(invoices.find(({ serial }) => serial === edition)?.source ?? ''));
    return invoiceBlockers(source.detail).length === 0 ? source : null;
  } catch {
    return null;
  }
}

export function printsTheSame(a: InvoiceSource, b: InvoiceSource): boolean {
  const print = ({ detail, user }: InvoiceSource): string =>
    JSON.stringify(buildInvoice(detail, user, { serverUrl: '', nowMs: 0 }));
  return print(a) === print(b);
}

type Dated = Pick<SentInvoice, 'issuedAt' | 'to' | 'replaces'>;

/** Everyone gets the same page, so it names an earlier invoice only if all of them had that one. */
export function printInvoice(
  { detail, user }: InvoiceSource,
  { issuedAt, to, replaces }: Dated,
  serverUrl: string,
): Invoice {
  const replacesAt = replaces.find((earlier) => earlier.to.length === to.length)?.issuedAt;
  return buildInvoice(detail, user, { serverUrl, nowMs: Date.parse(issuedAt), replacesAt });
}

/** Null where only the invoice's date and amount were kept. */
export function invoiceAsSent(
  claim: ClaimFacts,
  serial: number,
  serverUrl: string,
): { invoice: Invoice; source: InvoiceSource } | null {
  const sent = claim.invoices.find((invoice) => invoice.serial === serial);
  const source = sent && readSource(claim, sent);
  return source ? { invoice: printInvoice(source, sent, serverUrl), source } : null;
}
