import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, toInstant } from '@detention/core';
import { eq, gt } from 'drizzle-orm';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { freePort } from '../../../scripts/throwaway-postgres.mjs';
import { users } from '../../src/db/tables/users';
import { noticeMailId } from '../../src/claims/save-claim';
import { claims, sentInvoices } from '../../src/db/tables/claims';
import { openPostgres } from '../../src/db/postgres';
import type { Db } from '../../src/db/types';
import { SMTP_CONNECTIONS } from '../../src/mail/smtp';
import { mails } from '../../src/db/tables/mail';
import { stamps, stops } from '../../src/db/tables/records';
import { stopFolder } from '../../src/storage/keys';
import { okBody, saveStop, signUpAt } from '../support';
import { skipConfirmation } from '../support/confirmation';
import { postgresRig, startInstance } from './rig';

const CLAIMS_PER_ACCOUNT = 50;
const PATIENTLY = { timeout: 20 * 60_000, interval: 250 };

/** An SMTP server that keeps the Message-IDs that each address got. */
async function startSink() {
  const port = await freePort();
  const received = new Map<string, string[]>();
  const listen = async () => {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      async onData(stream, { envelope }, done) {
        const chunks = await stream.toArray().catch(done);
        if (!chunks) return;
        const to = envelope.rcptTo[0]!.address;
        const messageId = /^Message-ID:\s*(.*)/im.exec(Buffer.concat(chunks).toString())![1]!;
        received.set(to, [...(received.get(to) ?? []), messageId]);
        done();
      },
    }).on('error', () => undefined);
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return () => new Promise<void>((resolve) => server.close(resolve));
  };
  let close = await listen();
  onTestFinished(() => close());
  return {
    url: `smtp://127.0.0.1:${port}`,
    received,
    async restart() {
      await close();
      await sleep(500);
      close = await listen();
    },
  };
}

/** Copies the one claim that was really sent, with its stored PDF, as claims whose Second Notice is due. */
async function copyClaim(db: Db, dataDir: string, pdf: Buffer, count: number) {
  const [[user], [stop], [invoice], [claim]] = await Promise.all([
    db.select().from(users),
    db.select().from(stops),
    db.select().from(sentInvoices),
    db.select().from(claims),
  ]);
  const [sentAt, dueAt] = [toInstant(Date.now() - 3 * DAY_MS), toInstant(Date.now())];
  const stamped = await db.select().from(stamps);
  const due: (typeof mails.$inferInsert)[] = [];
  while (due.length < count) {
    const ownerId = randomUUID();
    const copies = Array.from({ length: CLAIMS_PER_ACCOUNT }, () => ({
      id: randomUUID(),
      ownerId,
      stopId: randomUUID(),
    }));
    await db.insert(users).values({ ...user!, id: ownerId, email: `${ownerId}@example.com` });
    await db
      .insert(stops)
      .values(copies.map(({ stopId }) => ({ ...stop!, id: stopId, ownerId, facilityId: null, brokerId: null })));
    await db
      .insert(stamps)
      .values(
        copies.flatMap(({ stopId }) => stamped.map((stamp) => ({ ...stamp, id: randomUUID(), ownerId, stopId }))),
      );
    await db.insert(sentInvoices).values(copies.map((copy) => ({ ...invoice!, ...copy })));
    await db.insert(claims).values(
      copies.map((copy) => ({
        ...claim!,
        ...copy,
        brokerId: null,
        invoices: claim!.invoices.map((sent) => ({ ...sent, brokerId: null })),
        mails: claim!.mails.map((mail) => ({ ...mail, to: [`${copy.id}@broker.example`], at: sentAt })),
        sentAt,
        nextNoticeAt: dueAt,
      })),
    );
    for (const { id, stopId } of copies) {
      const folder = join(dataDir, 'files', stopFolder(ownerId, stopId));
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, `invoice-${id}.pdf`), pdf);
      due.push({
        id: noticeMailId(id, 2),
        ownerId,
        stopId,
        dueAt,
        topic: { kind: 'claimNotice', invoiceId: id, notice: 2 },
      });
    }
  }
  for (let from = 0; from < count; from += 1_000) await db.insert(mails).values(due.slice(from, from + 1_000));
}

async function twoInstancesWithDueNotices(count: number) {
  const { postgres, settings } = await postgresRig();
  const sink = await startSink();
  const [first, second] = await Promise.all([1, 2].map(() => startInstance({ ...settings, SMTP_URL: sink.url })));
  const { db, close } = await openPostgres(postgres.url, 2, pino({ level: 'silent' }));
  onTestFinished(close);

  const driver = await signUpAt(first!.url);
  await skipConfirmation(db, driver);
  okBody(await driver.post('/billing/receipts', { store: 'local', plan: 'yearly' }));
  const { stop } = await saveStop(driver);
  okBody(await driver.put(`/claims/${randomUUID()}`, { stopId: stop.id, to: 'ap@broker.example' }));
  await expect.poll(() => db.$count(claims, eq(claims.noticesSent, 1)), PATIENTLY).toBe(1);
  sink.received.clear();
  await copyClaim(db, settings.DATA_DIR, (await driver.get(`/stops/${stop.id}/invoice.pdf`)).bytes, count);
  return {
    postgres,
    sink,
    db,
    instances: [first!, second!],
    recorded: () => db.$count(claims, eq(claims.noticesSent, 2)),
  };
}

it('has two instances drain 10,000 due notices with none doubled or missed', async () => {
  const { sink, recorded } = await twoInstancesWithDueNotices(10_000);
  const startedMs = Date.now();
  await expect.poll(recorded, PATIENTLY).toBe(10_000);
  console.log(`drained in ${Math.round((Date.now() - startedMs) / 1000)} s`);
  expect(sink.received.size).toBe(10_000);
  expect([...sink.received.values()].filter((copies) => copies.length > 1)).toEqual([]);
});

it('misses no notice while the SMTP server and PostgreSQL restart', async () => {
  const { postgres, sink, db, instances, recorded } = await twoInstancesWithDueNotices(2_000);
  const faults = [sink.restart, () => postgres.restart('immediate'), sink.restart, () => postgres.restart('fast')];
  for (const fault of faults) {
    const wanted = sink.received.size + 150;
    await expect.poll(() => sink.received.size, { ...PATIENTLY, interval: 10 }).toBeGreaterThan(wanted);
    await fault();
  }
  // What is left waits for its retry or for its lease to run out. Skip that wait once the instances are idle.
  for (let before = -1; sink.received.size > before; await sleep(7_000)) before = sink.received.size;
  await db
    .update(mails)
    .set({ dueAt: toInstant(Date.now()) })
    .where(gt(mails.attempts, 0));
  await expect.poll(recorded, PATIENTLY).toBe(2_000);

  expect(sink.received.size).toBe(2_000);
  // SMTP can't tell whether a message in flight was taken, so that one goes again, under the same Message-ID.
  const repeated = [...sink.received.values()].filter((copies) => copies.length > 1);
  console.log(`${repeated.length} notices were in flight at a fault and went twice`);
  expect(repeated.length).toBeLessThanOrEqual(faults.length * instances.length * SMTP_CONNECTIONS);
  expect(repeated.filter((copies) => new Set(copies).size > 1)).toEqual([]);
  expect(await Promise.all(instances.map((instance) => instance.stop()))).toEqual([0, 0]);
});
