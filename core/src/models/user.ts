import { z } from 'zod';
import { subscriptionSchema } from './billing';
import {
  emailSchema,
  freeMinSchema,
  idSchema,
  instantSchema,
  rateCentsSchema,
  textSchema,
  versionsSchema,
} from './fields';

export const DEFAULT_FREE_MIN = 120;
/** Stands until Profile setup, where the driver confirms or replaces it. */
export const DEFAULT_RATE_CENTS = 5_000;

/** The part of the account that the driver may change. */
export const profileSchema = z.object({
  name: textSchema(100),
  company: textSchema(100).nullable(),
  mcNumber: textSchema(40).nullable(),
  remitTo: textSchema(300).nullable(),
  replyEmail: emailSchema,
  defaultFreeMin: freeMinSchema,
  defaultRateCents: rateCentsSchema,
  autoDetect: z.boolean(),
  reminders: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileWriteSchema = profileSchema.extend({ versions: versionsSchema }).partial();

export const userSchema = profileSchema.extend({
  id: idSchema,
  email: emailSchema,
  plan: z.enum(['free', 'pro']),
  proExpiresAt: instantSchema.nullable(),
  firstInvoiceSentAt: instantSchema.nullable(),
  subscription: subscriptionSchema.nullable(),
  versions: versionsSchema,
});
export type User = z.infer<typeof userSchema>;

export const PROFILE_FIELDS = profileSchema.keyof().options;
