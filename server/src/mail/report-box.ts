import { SECOND_MS } from '@detention/core';
import { ImapFlow, type MessageStructureObject } from 'imapflow';
import type { Logger } from 'pino';
import { needsTls } from './smtp';

/** A report and the headers that it quotes come first. The rest may be a whole invoice. */
const REPORT_BYTES = 256 * 1024;

export interface ReportBox {
  /** The start of each delivery report that has arrived since the last call, or at first since `sinceMs`. */
  newReports(sinceMs: number, stopping: AbortSignal): AsyncGenerator<Buffer>;
}

const holdsReport = ({ type, childNodes = [] }: MessageStructureObject): boolean =>
  type.endsWith('delivery-status') || (type.startsWith('multipart/') && childNodes.some(holdsReport));

/** Only reads, so people and other instances can share the mailbox. */
export function openReportBox(address: string, log: Logger): ReportBox {
  const url = new URL(address);
  const secure = url.protocol === 'imaps:';
  const folder = decodeURIComponent(url.pathname.slice(1)) || 'INBOX';
  let read = { uidValidity: 0n, lastUid: 0 };

  return {
    async *newReports(sinceMs, stopping) {
      const client = new ImapFlow({
        host: url.hostname.replace(/^\[|\]$/g, ''),
        port: Number(url.port) || (secure ? 993 : 143),
        secure,
        doSTARTTLS: !secure && needsTls(url),
        auth: { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) },
        connectionTimeout: 10 * SECOND_MS,
        socketTimeout: 60 * SECOND_MS,
        disableAutoIdle: true,
        logger: false,
      });
      client.on('error', (error: unknown) => log.warn({ err: error }, 'lost the connection to IMAP_URL'));
      const close = (): void => client.close();
      stopping.addEventListener('abort', close);
      try {
        await client.connect();
        const { uidValidity } = await client.mailboxOpen(folder, { readOnly: true });
        if (uidValidity !== read.uidValidity) read = { uidValidity, lastUid: 0 };
        const found = await client.search({ since: new Date(sinceMs), uid: `${read.lastUid + 1}:*` }, { uid: true });
        // A range that ends in "*" always holds the newest message.
        for (const uid of (found || []).filter((id) => id > read.lastUid).sort((a, b) => a - b)) {
          const outline = await client.fetchOne(uid, { bodyStructure: true }, { uid: true });
          if (outline && outline.bodyStructure && holdsReport(outline.bodyStructure)) {
            const report = await client.fetchOne(uid, { source: { maxLength: REPORT_BYTES } }, { uid: true });
            if (report && report.source) yield report.source;
          }
          if (!client.usable) return;
          read.lastUid = uid;
        }
        await client.logout();
      } catch (error) {
        const { responseText, message } = error as Error & { responseText?: string };
        if (!stopping.aborted) throw new Error(`Could not read the mailbox of IMAP_URL: ${responseText ?? message}`);
      } finally {
        stopping.removeEventListener('abort', close);
        close();
      }
    },
  };
}
