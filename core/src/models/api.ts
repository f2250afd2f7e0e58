import { z } from 'zod';
import { facilitySchema } from './facility';
import { emailSchema, idSchema, instantSchema, textSchema } from './fields';
import { scoreSchema, targetTypeSchema } from './rating';
import { recordListsSchema, recordTypeSchema } from './records';
import { userSchema } from './user';

export const problemSchema = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });
/** Why a rule or the server says no, in words for the driver. Also the body of every API error. */
export type Problem = z.infer<typeof problemSchema>;

export const passwordSchema = z.string().min(1, 'Enter your password.').max(200, 'Use at most 200 characters.');

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const mailedCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, 'Enter the 8-digit code from the email.');

export const passwordResetSchema = credentialsSchema.extend({
  code: mailedCodeSchema,
  /** Says that the account which holds this address unconfirmed is somebody else's. */
  startFresh: z.boolean().optional(),
  /** Shows that it is the caller's own: its MC number, or a recent load number. */
  ownNumber: textSchema(60).optional(),
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const sessionSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** "stored" means that the server holds all that a phone had been given at its sync mark. */
export const accountFateSchema = z.enum(['deleted', 'stored', 'unknown']);
export type AccountFate = z.infer<typeof accountFateSchema>;

export const tombstoneSchema = z.object({
  type: recordTypeSchema,
  id: idSchema,
  /** For a stop, the `workIn` it that the deletion covered. */
  seen: z.array(z.string()).optional(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const syncQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  /** The `mark` that came with the cursor. */
  mark: idSchema.optional(),
  /** Asks for a mark that no backup holds yet. */
  renew: z.stringbool().optional(),
  /** Leaves out each field that is null or false and has that as its default. */
  brief: z.stringbool().optional(),
  /** Answers in two lines of JSON: the page with `ids` in place of `records`, then the brief records as rows. */
  rows: z.stringbool().optional(),
  /** About 4,000 records in place of 1,000, for a quick link. */
  large: z.stringbool().optional(),
  /** Asks for `nextCursors`. */
  ahead: z.stringbool().optional(),
  /** One of `nextCursors`. The page ends there at the latest, which saves the server a search for its end. */
  until: z.coerce.number().int().min(0).optional(),
  /** A first page that is not the last also brings the planned and open stops, which come again in their turn. */
  openFirst: z.stringbool().optional(),
});
export type SyncQuery = z.infer<typeof syncQuerySchema>;

export const syncPageSchema = z.object({
  user: userSchema,
  /** Changed records, and the preloaded facilities that the page's stops and pins refer to. */
  records: recordListsSchema,
  /** A deleted stop takes its records with it, all but its claim. */
  deleted: z.array(tombstoneSchema),
  cursor: z.int(),
  /** Where the next pages, if `large`, are likely to end, so that several can be asked for at once. */
  nextCursors: z.array(z.int()).optional(),
  mark: idSchema.optional(),
  /** The server has lost history that the caller had seen, so this is the first page again. */
  restarted: z.boolean().optional(),
  more: z.boolean(),
  serverTime: instantSchema,
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const directoryPageSchema = z.object({
  facilities: z.array(facilitySchema),
  cursor: z.int(),
  more: z.boolean(),
});
export type DirectoryPage = z.infer<typeof directoryPageSchema>;

export const scoresQuerySchema = z.object({
  /** "all" needs Pro. Without it a free driver gets their own, and a Pro driver all. */
  scope: z.enum(['own', 'all']).optional(),
  targetType: targetTypeSchema.optional(),
  /** One of the caller's brokers, or a facility. */
  targetId: idSchema.optional(),
  q: textSchema(100).optional(),
  offset: z.coerce.number().int().min(0).max(100_000).optional(),
});
export type ScoresQuery = z.infer<typeof scoresQuerySchema>;

export const scoresPageSchema = z.object({ scores: z.array(scoreSchema), more: z.boolean() });
export type ScoresPage = z.infer<typeof scoresPageSchema>;
