import { z } from 'zod';

export const mailSettings = z.object({
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an address that starts with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.email('must be a plain email address, like notices@example.com').optional(),
});
