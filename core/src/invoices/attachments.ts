import {
  MAX_ATTACHMENT_BYTES,
  MAX_ELD_LOGS_PER_STOP,
  MAX_PHOTOS_PER_STOP,
  type Attachment,
  type AttachmentKind,
  type Problem,
} from '../models';

export const ATTACHMENT_LABELS: Record<AttachmentKind, string> = { bol: 'BOL photo', eld: 'ELD log' };

const MOST_PER_STOP: Record<AttachmentKind, number> = { bol: MAX_PHOTOS_PER_STOP, eld: MAX_ELD_LOGS_PER_STOP };

export const FILE_TOO_LARGE: Problem = { code: 'file_too_large', message: 'A file can be at most 10 MB.' };

/** How many more of this kind the stop takes. */
export function attachmentRoom(kind: AttachmentKind, attachments: readonly Pick<Attachment, 'kind'>[]): number {
  return Math.max(0, MOST_PER_STOP[kind] - attachments.filter((attachment) => attachment.kind === kind).length);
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
    message: `A stop holds at most ${MOST_PER_STOP[kind]} ${ATTACHMENT_LABELS[kind]}s. Remove one to add another.`,
  };
}

/** The link that a broker opens with no account. */
export function proofUrl(serverUrl: string, { linkToken }: Pick<Attachment, 'linkToken'>): string {
  return `${serverUrl}/proof/${linkToken}`;
}
