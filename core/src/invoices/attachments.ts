import {
  MAX_ATTACHMENT_BYTES,
  MAX_ELD_LOGS_PER_STOP,
  MAX_PHOTOS_PER_STOP,
  type Attachment,
  type AttachmentKind,
  type Problem,
} from '../models';

type Labelled = Pick<Attachment, 'kind' | 'mime'>;

export const ATTACHMENT_LABELS: Record<AttachmentKind, string> = {
  bol: 'BOL',
  rateCon: 'Rate confirmation',
  receipt: 'Receipt',
  eld: 'ELD log',
};

const PAPERS = { most: MAX_PHOTOS_PER_STOP, name: 'BOL photos and other papers' };
const ELD_LOGS = { most: MAX_ELD_LOGS_PER_STOP, name: 'ELD logs' };
const limitOn = (kind: AttachmentKind): typeof PAPERS => (kind === 'eld' ? ELD_LOGS : PAPERS);

/** A photo of a paper gets a page in the invoice. PDFs and ELD logs are only linked. */
export function isPrinted({ kind, mime }: Labelled): boolean {
  return kind !== 'eld' && mime !== 'application/pdf';
}

export function attachmentLabel(attachment: Labelled): string {
  const label = ATTACHMENT_LABELS[attachment.kind];
  return attachment.kind === 'bol' && isPrinted(attachment) ? `${label} photo` : label;
}

export const FILE_TOO_LARGE: Problem = { code: 'file_too_large', message: 'A file can be at most 10 MB.' };

/** How many more of this kind the stop takes. */
export function attachmentRoom(kind: AttachmentKind, attachments: readonly Pick<Attachment, 'kind'>[]): number {
  const limit = limitOn(kind);
  return Math.max(0, limit.most - attachments.filter((attachment) => limitOn(attachment.kind) === limit).length);
}

export function attachmentProblem(
  kind: AttachmentKind,
  sizeBytes: number,
  attachments: readonly Pick<Attachment, 'kind'>[],
): Problem | null {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) return FILE_TOO_LARGE;
  if (attachmentRoom(kind, attachments) > 0) return null;
  return {
    code: 'too_many_files',
    message: `A stop holds at most ${limitOn(kind).most} ${limitOn(kind).name}. Remove one to add another.`,
  };
}

/** The link that a broker opens with no account. */
export function proofUrl(serverUrl: string, { linkToken }: Pick<Attachment, 'linkToken'>): string {
  return `${serverUrl}/proof/${linkToken}`;
}
