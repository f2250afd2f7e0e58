import type { AccountWrite } from '../rows/write-account';

export interface MailFile {
  filename: string;
  content: Buffer;
}

export interface Message {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** The carrier that we write for, and who gets the replies. */
  onBehalfOf?: { name: string; address: string };
  /** The ids of the earlier mails in the thread, oldest first. */
  follows?: string[];
  loadAttachment?(): Promise<MailFile>;
}

export type MailOutcome = { undelivered: boolean } | { failure: string };

/** Both run under the account's lock. */
export interface Correspondent {
  /** Null when the message is no longer wanted. */
  compose(write: AccountWrite): Promise<Message | { notBeforeMs: number } | null>;
  record?(write: AccountWrite, outcome: MailOutcome): Promise<void>;
}
