import { z } from 'zod';
import { credentialsSchema, mailedCodeSchema, passwordSchema } from './api';

export const emailConfirmationSchema = z.object({ code: mailedCodeSchema });
export type EmailConfirmation = z.infer<typeof emailConfirmationSchema>;

/** The new address, and the present password. */
export const emailChangeSchema = credentialsSchema;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  password: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
