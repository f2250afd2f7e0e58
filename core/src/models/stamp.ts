import { z } from 'zod';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema, orNull, versionsSchema } from './fields';

export const MAX_STAMP_EDITS = 100;

export const stampKindSchema = z.enum(['arrived', 'checkin', 'dockIn', 'completed', 'departed']);
export type StampKind = z.infer<typeof stampKindSchema>;

/** "approximate" and "mocked" come with a position; the others explain why there is none. */
export const locationIssueSchema = z.enum(['approximate', 'mocked', 'denied', 'off', 'slow', 'stale']);
export type LocationIssue = z.infer<typeof locationIssueSchema>;

export const stampEditSchema = z.object({ at: instantSchema, editedAt: instantSchema });
export type StampEdit = z.infer<typeof stampEditSchema>;

export const stampSchema = z
  .object({
    id: idSchema,
    stopId: idSchema,
    kind: stampKindSchema,
    at: instantSchema,
    lat: orNull(latitudeSchema),
    lng: orNull(longitudeSchema),
    accuracyM: orNull(z.number().min(0).max(1e8)),
    /** As measured at the tap. Screens and invoices measure again from the stop's own pin. */
    distanceFromPinM: orNull(z.number().min(0).max(1e8)),
    confirmedFar: z.boolean().default(false),
    locationIssue: orNull(locationIssueSchema),
    enteredLater: z.boolean().default(false),
    /** The first time, kept for good once the stamp is edited. */
    originalAt: orNull(instantSchema),
    edits: z.array(stampEditSchema).max(MAX_STAMP_EDITS, 'This stamp has been edited too many times.').default([]),
    /** Phone clock minus server clock at the tap, when they were over two minutes apart. */
    clockOffsetMs: orNull(z.int()),
    /** What the phone's clock read, when that was earlier than the stamp before. */
    backwardsClockAt: orNull(instantSchema),
    deviceId: orNull(idSchema),
    /** When the driver tapped, for a stamp whose time is that of crossing the auto-detect zone. */
    crossingConfirmedAt: orNull(instantSchema),
    /** Kept in the history and not counted: another phone's stamp stands, or the driver removed this one. */
    setAside: z.boolean().default(false),
    removedAt: orNull(instantSchema),
    versions: versionsSchema.default({}),
  })
  .refine((stamp) => (stamp.lat === null) === (stamp.lng === null), {
    path: ['lng'],
    error: 'A position needs both lat and lng.',
  });
export type Stamp = z.infer<typeof stampSchema>;
