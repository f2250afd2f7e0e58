import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { extractText } from 'unpdf';

export type Received = ParsedMail & { recipients: string[]; raw: Buffer };

export const smtpError = (responseCode: number, message: string) => Object.assign(new Error(message), { responseCode });

/** A real SMTP server on loopback that keeps what it accepts. */
export async function startInbox() {
  const received: Received[] = [];
  const hooks = {
    onSender: (address: string): unknown => address,
    /** Throw an `smtpError` to refuse the address. */
    onRecipient: (address: string): unknown => address,
    /** Awaited after the message is kept and before it is acknowledged. */
    onMessage: (message: Received): unknown => message,
  };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom({ address }, _session, done) {
      (async () => hooks.onSender(address))().then(() => done(), done);
    },
    onRcptTo({ address }, _session, done) {
      (async () => hooks.onRecipient(address))().then(() => done(), done);
    },
    onData(stream, { envelope }, done) {
      (async () => {
        const raw = Buffer.concat(await stream.toArray());
        const message = {
          ...(await simpleParser(raw)),
          raw,
          recipients: envelope.rcptTo.map(({ address }) => address),
        };
        received.push(message);
        await hooks.onMessage(message);
      })().then(() => done(), done);
    },
  });
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    hooks,
    mailTo: (address: string) => received.filter(({ recipients }) => recipients.includes(address)),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

/** The newest code among these mails. */
export const codeIn = (mail: Received[]) =>
  mail.map(({ text = '' }) => /code is (\d{8})/.exec(text)?.[1]).findLast(Boolean);

/** The text of each page, on one line. */
export async function pdfPages(pdf: Buffer) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
