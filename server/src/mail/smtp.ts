import { oneLine, SECOND_MS } from '@detention/core';
import type { NodemailerError } from 'nodemailer';
import { isLoopbackHost } from '../settings/server';
import { LANES } from './lanes';

export const SMTP_CONNECTIONS = LANES.length;

const LOGIN_REPLIES = [530, 534, 535, 538];
/** Postfix keeps its complaints about the sender until RCPT TO. */
const ABOUT_OUR_SETUP =
  /\b5\.1\.[78]\b|relay(ing)? (access )?(denied|not permitted)|(sender address|client host) rejected/i;

/** Whether a password for this mail server would cross a network. */
export function needsTls(url: URL): boolean {
  return url.username !== '' && !isLoopbackHost(url.hostname.replace(/^\[|\]$/g, ''));
}

export function smtpOptions(address: string): { url: string; pool: true } {
  const url = new URL(address);
  // Nodemailer lets the URL's own options win over any others.
  if (needsTls(url)) url.searchParams.set('requireTLS', 'true');
  const limits = {
    maxConnections: SMTP_CONNECTIONS,
    // Our own retry checks the claim first; the pool's would not.
    maxRequeues: 0,
    connectionTimeout: 20 * SECOND_MS,
    socketTimeout: 60 * SECOND_MS,
  };
  return { url: url.href, pool: true, ...limits };
}

/** A refused login, sender or relay is the operator's to mend, and no reason to fail a driver's notice. */
export function isRefusedForGood({ code, command, responseCode = 0, response = '' }: NodemailerError): boolean {
  if (responseCode < 500 || (code !== 'EENVELOPE' && code !== 'EMESSAGE')) return false;
  return command !== 'MAIL FROM' && !LOGIN_REPLIES.includes(responseCode) && !ABOUT_OUR_SETUP.test(response);
}

export function refusalReason({ response = '' }: NodemailerError): string {
  return `The mail server refused it: ${oneLine(response).slice(0, 200)}`;
}
