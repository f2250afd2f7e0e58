import { z } from 'zod';
import { idSchema, orNull, textSchema, versionsSchema } from './fields';

export const targetTypeSchema = z.enum(['broker', 'facility']);
export type TargetType = z.infer<typeof targetTypeSchema>;

export const ratingSchema = z.object({
  id: idSchema,
  stopId: idSchema,
  targetType: targetTypeSchema,
  targetId: idSchema,
  stars: z.int().min(1, 'Choose 1 to 5 stars.').max(5, 'Choose 1 to 5 stars.'),
  comment: orNull(textSchema(500)),
  versions: versionsSchema.default({}),
});
export type Rating = z.infer<typeof ratingSchema>;

export const scoreSchema = z.object({
  targetType: targetTypeSchema,
  /** The caller's own broker or a facility they can see; otherwise an opaque id of the pool. */
  targetId: z.string(),
  name: z.string(),
  /** The MC number of a broker, or the city and state of a facility. */
  detail: z.string().nullable(),
  /** The mean of each driver's own mean. */
  avgStars: z.number().nullable(),
  ratingCount: z.int(),
  raterCount: z.int(),
  claimsSent: z.int(),
  claimsPaid: z.int(),
  /** 0 to 1, or null under three claims. */
  payPct: z.number().nullable(),
});
export type Score = z.infer<typeof scoreSchema>;
