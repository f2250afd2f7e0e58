import { linkTokenSchema, type Attachment } from '@detention/core';
import { Mutex } from 'async-mutex';
import { eq, sql } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { attachments } from '../db/tables/records';
import { createCapacity } from '../http/capacity';
import { reportFailure } from '../http/error-handler';
import { sendPaced } from '../http/paced';
import { sendPage } from '../http/page';
import type { App } from '../http/types';
import type { RowOf } from '../rows/models';
import { createPace } from '../spare-time';
import { strippedPicture } from './pictures';

const EXTENSIONS: Record<Attachment['mime'], string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

const NOT_HERE = `<p>It has not arrived from the driver's phone yet, or it was removed. A phone uploads its files when
it next has signal, so try this link again later, or ask the driver.</p>`;

const sendNotHere = (reply: FastifyReply): FastifyReply => sendPage(reply.code(404), 'This file is not here', NOT_HERE);

function sendTryLater(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status } = reportFailure(error, request);
  void reply
    .code(status)
    .removeHeader('content-disposition')
    .headers({ 'retry-after': 5, 'cache-control': 'no-store' });
  void sendPage(reply, "This file can't be opened just now", '<p>Try this link again in a moment.</p>');
}

/** A picture that an earlier release stored loses its EXIF the first time that it is opened. */
async function stripStored({ db, storage }: Context, id: string): Promise<void> {
  const isThisOne = eq(attachments.id, id);
  const [file] = await db.select().from(attachments).where(isThisOne);
  const original = file && !file.isStripped && (await storage.get(file.storageKey));
  if (!original) return;
  const stripped = await strippedPicture(file.ownerId, original);
  if (!stripped) throw new Error(`The stored picture ${id} can't be decoded.`);
  if (!stripped.equals(original)) await storage.put(file.storageKey, stripped);
  const marked = await db
    .update(attachments)
    .set({ isStripped: true, sizeBytes: stripped.length })
    .where(isThisOne)
    .returning();
  // It was deleted meanwhile, and the copy must not outlive it.
  if (marked.length === 0) await storage.remove(file.storageKey);
}

export function registerProofRoutes(app: App, context: Context): void {
  const { db, storage } = context;
  // A reader who stalls holds a socket's buffers. One account's share is more than all of a stop's files.
  const reading = createCapacity({ perAccount: 32, inAll: 128, noun: 'downloads' });
  const oneStripAtATime = new Mutex();
  // A crowd of readers would otherwise take every database connection.
  const oneLookUpAtATime = new Mutex();
  const fileByToken = db
    .select()
    .from(attachments)
    .where(eq(attachments.linkToken, sql.placeholder('token')))
    .prepare('file_by_token');
  const pace = createPace();

  async function sendFile(reply: FastifyReply, file: RowOf<'attachment'>): Promise<void> {
    if (!file.isStripped && file.mime !== 'application/pdf') {
      await oneStripAtATime.runExclusive(() => stripStored(context, file.id));
    }
    await pace();
    const stored = await storage.open(file.storageKey);
    if (!stored) return void sendNotHere(reply);
    void reply.type(file.mime).headers({
      'content-length': stored.sizeBytes,
      'content-disposition': `inline; filename="${file.kind}-${file.id.slice(0, 8)}.${EXTENSIONS[file.mime]}"`,
      // A browser's cache would keep the file past its deletion.
      'cache-control': 'no-store',
      // Not "sandbox" or "default-src 'none'": either can blank a browser's own PDF viewer.
      'content-security-policy': "script-src 'none'; frame-ancestors 'self'",
      'cross-origin-resource-policy': 'cross-origin',
    });
    await sendPaced(reply, stored.chunks, pace).finally(() => stored.close());
  }

  app.get(
    '/proof/:token',
    {
      config: { public: true },
      errorHandler: sendTryLater,
      schema: { summary: 'The file behind a link in an invoice', params: z.object({ token: z.string() }) },
    },
    async ({ params: { token } }, reply) => {
      void reply.header('x-robots-tag', 'noindex, nofollow');
      const [file] = linkTokenSchema.safeParse(token).success
        ? await oneLookUpAtATime.runExclusive(() => fileByToken.execute({ token }))
        : [];
      if (!file) return sendNotHere(reply);
      await reading(file.ownerId, () => sendFile(reply, file));
      return reply;
    },
  );
}
