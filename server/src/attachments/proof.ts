import { linkTokenSchema, type Attachment } from '@detention/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { attachments } from '../db/tables/records';
import { sendPage } from '../http/page';
import type { App } from '../http/types';

const EXTENSIONS: Record<Attachment['mime'], string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

const NOT_HERE = `<p>It has not arrived from the driver's phone yet, or it was removed. A phone uploads its files when
it next has signal, so try this link again later, or ask the driver.</p>`;

export function registerProofRoutes(app: App, { db, storage }: Context): void {
  app.get(
    '/proof/:token',
    {
      config: { public: true },
      schema: { summary: 'The file behind a link in an invoice', params: z.object({ token: z.string() }) },
    },
    async ({ params: { token } }, reply) => {
      void reply.header('x-robots-tag', 'noindex, nofollow');
      const [file] = linkTokenSchema.safeParse(token).success
        ? await db.select().from(attachments).where(eq(attachments.linkToken, token))
        : [];
      const bytes = file && (await storage.get(file.storageKey));
      if (!file || !bytes) return sendPage(reply.code(404), 'This file is not here', NOT_HERE);
      return reply
        .type(file.mime)
        .headers({
          'content-disposition': `inline; filename="${file.kind}-${file.id.slice(0, 8)}.${EXTENSIONS[file.mime]}"`,
          'cache-control': 'private, max-age=300',
          // Not "sandbox" or "default-src 'none'": either can blank a browser's own PDF viewer.
          'content-security-policy': "script-src 'none'; frame-ancestors 'self'",
          'cross-origin-resource-policy': 'cross-origin',
        })
        .send(bytes);
    },
  );
}
