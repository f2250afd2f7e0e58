import { z } from 'zod';
import { US_STATES } from '../places/us-states';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema, orNull, textSchema, versionsSchema } from './fields';

export const facilityTypeSchema = z.enum(['dock', 'ramp', 'port']);
export type FacilityType = z.infer<typeof facilityTypeSchema>;

export const stateCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => code in US_STATES, 'Enter a US state, like IL.');

export const facilitySchema = z.object({
  id: idSchema,
  name: textSchema(150).min(1, 'Enter the facility name.'),
  address: textSchema(200).default(''),
  city: textSchema(100).min(1, 'Enter the city.'),
  state: stateCodeSchema,
  type: facilityTypeSchema.default('dock'),
  lat: orNull(latitudeSchema),
  lng: orNull(longitudeSchema),
  /** The pin is only the town's centre: good for the time zone and "nearby", never for a distance. */
  pinApproximate: z.boolean().default(false),
  source: z.enum(['preloaded', 'user']).default('user'),
  /** Left out of the directory. Stops that use it keep it. */
  hidden: z.boolean().default(false),
  versions: versionsSchema.default({}),
});
export type Facility = z.infer<typeof facilitySchema>;

/** One driver's own pin for a facility. Pins are only ever added, and the newest stands. */
export const pinSchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  setAt: instantSchema,
});
export type Pin = z.infer<typeof pinSchema>;
