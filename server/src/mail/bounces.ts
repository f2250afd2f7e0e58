import { DAY_MS, MINUTE_MS, toInstant } from '@detention/core';
import { eq, lt } from 'drizzle-orm';
import type { Context } from '../context';
import { handedMails, mails, type MailRow } from '../db/tables/mail';
import type { Db } from '../db/types';
import type { Job } from '../jobs';
import { lockAccount } from '../rows/write-account';
import { readDeliveryReport, type DeliveryReport } from './delivery-report';
import { openReportBox } from './report-box';
import type { CorrespondentFinder } from './types';

/** Mail servers give up on an address after about five days. */
const WATCH_MS = 30 * DAY_MS;

export async function watchForBounces(
  { config, clock }: Context,
  tx: Db,
  { token, ownerId, topic }: MailRow,
  recipients: string[],
): Promise<void> {
  if (config.IMAP_URL)
    await tx.insert(handedMails).values({ token, ownerId, topic, recipients, at: toInstant(clock()) });
}

export async function forgetOldHandovers({ db, clock }: Context): Promise<void> {
  await db.delete(handedMails).where(lt(handedMails.at, toInstant(clock() - WATCH_MS)));
}

/** Tells the mail's writer of each failed address once. False when the report came before its mail was recorded. */
export async function applyReport(
  context: Context,
  correspondentFor: CorrespondentFinder,
  { token, failures }: DeliveryReport,
): Promise<boolean> {
  const { db, log } = context;
  if (await db.$count(mails, eq(mails.token, token))) return false;
  const thisMail = eq(handedMails.token, token);
  const [known] = await db.select({ ownerId: handedMails.ownerId }).from(handedMails).where(thisMail);
  if (!known) return true;
  await db.transaction(async (tx) => {
    const write = await lockAccount(tx, known.ownerId);
    const [mail] = await tx.select().from(handedMails).where(thisMail);
    if (!write || !mail) return;
    const standing = new Set(mail.recipients);
    for (const { addresses, reason } of failures) {
      const address = addresses.find((name) => standing.delete(name));
      if (!address) continue;
      await correspondentFor(context, mail.topic).bounced?.(write, { address, reason });
      log.warn({ account: mail.ownerId, kind: mail.topic.kind }, 'mail bounced');
    }
    await tx
      .update(handedMails)
      .set({ recipients: [...standing] })
      .where(thisMail);
  });
  return true;
}

export function bounceJobs(context: Context, correspondentFor: CorrespondentFinder): Job[] {
  const { config, clock, log } = context;
  if (!config.IMAP_URL) return [];
  const box = openReportBox(config.IMAP_URL, log);
  const waiting = new Set<DeliveryReport>();

  async function run(stopping: AbortSignal): Promise<void> {
    for await (const source of box.newReports(clock() - WATCH_MS, stopping)) {
      const report = await readDeliveryReport(source).catch((error: unknown) => {
        log.warn({ err: error }, 'skipped a delivery report that could not be read');
      });
      if (report?.failures.length) waiting.add(report);
    }
    for (const report of waiting) if (await applyReport(context, correspondentFor, report)) waiting.delete(report);
  }

  return [{ name: 'bounces', everyMs: MINUTE_MS, run }];
}
