import { z } from 'zod';

const plainAddress = z.email('must be a plain email address, like notices@example.com');

export const mailSettings = z
  .object({
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an address that starts with smtp:// or smtps://' })
      .optional(),
    MAIL_FROM: plainAddress.optional(),
    IMAP_URL: z
      .string()
      .regex(/^imaps?:\/\/[^:/]+:[^/]+@/, { abort: true, error: 'must look like imaps://user:password@host' })
      .refine((url) => URL.canParse(url), 'must look like imaps://user:password@host')
      .optional(),
    BOUNCE_ADDRESS: plainAddress.optional(),
  })
  .refine(({ IMAP_URL, SMTP_URL }) => !IMAP_URL || SMTP_URL, { path: ['SMTP_URL'], error: 'is needed with IMAP_URL' });
