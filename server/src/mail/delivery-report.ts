import { idSchema, oneLine } from '@detention/core';
import PostalMime, { type Attachment } from 'postal-mime';

/** Carries a mail's token. Reports quote it, and relays that rewrite the Message-ID or the sender leave it alone. */
export const REPORT_HEADER = 'X-Detention-Pay-Mail';

const STATUS_PART = /^message\/(global-)?delivery-status$/;
const QUOTED_PART = /^(message\/(rfc822|global|global-headers)|text\/rfc822-headers)$/;

export interface DeliveryReport {
  token: string;
  /** An address can have two names: the one that we wrote to, and the one that it was forwarded to. */
  failures: { addresses: string[]; reason: string }[];
}

type Fields = Partial<Record<string, string>>;

const textOf = ({ content }: Attachment): string => content as string;

async function fieldsOf(block: string): Promise<Fields> {
  const { headers } = await PostalMime.parse(`${block.trim()}\r\n\r\n`);
  return Object.fromEntries(headers.map(({ key, value }) => [key, value]));
}

/** "rfc822; <ap@broker.example>" and "smtp; 550 No such user" start with their type. */
const untyped = (value: string): string => value.replace(/^[\w-]+\s*;\s*/, '');

function toFailure(fields: Fields): DeliveryReport['failures'][number] {
  const names = [fields['original-recipient'], fields['final-recipient']].filter((name) => name !== undefined);
  const detail = untyped(fields['diagnostic-code'] ?? `status ${fields.status}`);
  return {
    addresses: names.map((name) =>
      untyped(name)
        .replace(/[<>\s]/g, '')
        .toLowerCase(),
    ),
    reason: `It came back undelivered: ${oneLine(detail.replaceAll('\0', '')).slice(0, 200)}`,
  };
}

/** Reads an RFC 3464 report on one of our mails. Null for anything else, such as an auto-reply that quotes one. */
export async function readDeliveryReport(source: Buffer): Promise<DeliveryReport | null> {
  const { attachments } = await PostalMime.parse(source, { rfc822Attachments: true, attachmentEncoding: 'utf8' });
  const status = attachments.find(({ mimeType }) => STATUS_PART.test(mimeType));
  const quoted = attachments.find(({ mimeType }) => QUOTED_PART.test(mimeType));
  if (!status || !quoted) return null;
  const [head = ''] = textOf(quoted)
    .trim()
    .split(/\r?\n\r?\n/, 1);
  const token = idSchema.safeParse((await fieldsOf(head))[REPORT_HEADER.toLowerCase()]);
  if (!token.success) return null;
  const blocks = await Promise.all(
    textOf(status)
      .split(/(?:\r?\n){2,}/)
      .map(fieldsOf),
  );
  // "delayed", "delivered", "relayed" and "expanded" fail nothing.
  return { token: token.data, failures: blocks.filter(({ action }) => /^failed/i.test(action ?? '')).map(toFailure) };
}
