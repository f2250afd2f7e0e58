import type { Context } from '../context';
import type { MailTopic } from '../db/tables/mail';
import type { AccountWrite } from '../rows/write-account';

export interface MailFile {
  filename: string;
  content: Buffer;
}

export interface Message {
  to: string[];
  /** The driver's copy. It leaves only once a recipient has taken the mail, and is no part of the outcome. */
  copyTo?: string;
  subject: string;
  text: string;
  html?: string;
  /** The carrier that we write for, and who gets the replies. */
  onBehalfOf?: { name: string; address: string };
  /** The ids of the earlier mails in the thread, oldest first. */
  follows?: string[];
  /** Goes only to people who already have the claim, so it is neither held nor counted. */
  continuesThread?: boolean;
  loadAttachment?(): Promise<MailFile>;
}

export interface Rejection {
  address: string;
  reason: string;
}

/** A failure reached nobody. Otherwise the mail was handed over for every address but the refused ones. */
export type MailOutcome = { undelivered: boolean; refused?: Rejection[] } | { failure: string };

/** All run under the account's lock. */
export interface Correspondent {
  /** Null when the message is no longer wanted. */
  compose(write: AccountWrite): Promise<Message | { notBeforeMs: number } | null>;
  /** The message waits for something that the driver must do. Null when it waits no longer. */
  held?(write: AccountWrite, reason: string | null): Promise<void>;
  record?(write: AccountWrite, outcome: MailOutcome): Promise<void>;
  /** The mail came back from one of its addresses, up to a month after it was recorded as handed over. */
  bounced?(write: AccountWrite, rejection: Rejection): Promise<void>;
}

export type CorrespondentFinder = (context: Context, topic: MailTopic) => Correspondent;
