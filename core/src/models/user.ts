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

const carrierFields = {
  phone: textSchema(40).nullable(),
  address: textSchema(200).nullable(),
  /** New stops start with these two. */
  truckNo: textSchema(30).nullable(),
  trailerNo: textSchema(30).nullable(),
  /** The driver's own carrier bills the broker, so the document is a record for it and demands nothing. */
  leasedOn: z.boolean(),
  /** Where a leased-on driver's records go. */
  carrierEmail: emailSchema.nullable(),
};

/** The part of the account that the driver may change. */
export const profileSchema = z.object({
  name: textSchema(100),
  company: textSchema(100).nullable(),
  mcNumber: textSchema(40).nullable(),
  remitTo: textSchema(300).nullable(),
  ...carrierFields,
  replyEmail: emailSchema,
  defaultFreeMin: freeMinSchema,
  defaultRateCents: rateCentsSchema,
  autoDetect: z.boolean(),
  reminders: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileWriteSchema = profileSchema.extend({ versions: versionsSchema }).partial();

export const userSchema = profileSchema.extend({
  // Only here: in a partial write, a default would clear what was left out.
  phone: carrierFields.phone.default(null),
  address: carrierFields.address.default(null),
  truckNo: carrierFields.truckNo.default(null),
  trailerNo: carrierFields.trailerNo.default(null),
  leasedOn: carrierFields.leasedOn.default(false),
  carrierEmail: carrierFields.carrierEmail.default(null),
  id: idSchema,
  email: emailSchema,
  /** "unasked" on a server that sends no mail, and "lost" once the address's owner has claimed it for another account. */
  emailStatus: z.enum(['unasked', 'unconfirmed', 'confirmed', 'lost']).default('unasked'),
  /** Becomes `email` when its code is typed in. */
  pendingEmail: emailSchema.nullable().default(null),
  /** Whether the server would hear of a mail that came back. */
  bouncesRead: z.boolean().default(false),
  // A plan or store that a newer server names must not stop this version from syncing.
  plan: z.enum(['free', 'pro']).catch('free'),
  proExpiresAt: instantSchema.nullable(),
  firstInvoiceSentAt: instantSchema.nullable(),
  subscription: subscriptionSchema.nullable().catch(null),
  versions: versionsSchema,
});
export type User = z.infer<typeof userSchema>;

export const PROFILE_FIELDS = profileSchema.keyof().options;
