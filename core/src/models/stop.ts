import { z } from 'zod';
import { isTimeZone } from '../time/wall-time';
import {
  freeMinSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  orNull,
  rateCentsSchema,
  textSchema,
  versionsSchema,
} from './fields';
import { agreementSchema, moreTermsSchema } from './terms';

export const stopStateSchema = z.enum(['planned', 'arrived', 'docked', 'completed', 'departed', 'cancelled']);
export type StopState = z.infer<typeof stopStateSchema>;

export const skippableKindSchema = z.enum(['dockIn', 'completed']);
export type SkippableKind = z.infer<typeof skippableKindSchema>;

/** The pin that a stop is stamped against, and the zone of its times. See `places/site.ts`. */
export const siteSchema = z.object({
  facilityId: orNull(idSchema),
  pin: orNull(z.object({ lat: latitudeSchema, lng: longitudeSchema, setByDriver: z.boolean().default(true) })),
  timeZone: textSchema(60),
  /** The driver chose the zone against the map, so no pin changes it. */
  zoneChosen: z.boolean().default(false),
  /** The zone only followed a change to the facility, on a phone that took the stop for planned. */
  followed: z.literal(true).optional(),
});
export type Site = z.infer<typeof siteSchema>;

export const stopSchema = z.object({
  id: idSchema,
  facilityId: orNull(idSchema),
  brokerId: orNull(idSchema),
  type: z.enum(['pickup', 'delivery']),
  /** Null for first come, first served. */
  appointmentAt: orNull(instantSchema),
  /** Where the appointment is a window, its end. */
  appointmentUntil: orNull(instantSchema),
  site: orNull(siteSchema),
  loadNo: textSchema(60).default(''),
  rateConNo: textSchema(60).default(''),
  freeMin: freeMinSchema,
  rateCents: rateCentsSchema,
  ...moreTermsSchema.shape,
  ...agreementSchema.shape,
  truckNo: orNull(textSchema(30)),
  trailerNo: orNull(textSchema(30)),
  /** Printed on the invoice: a PO number, payment terms. */
  invoiceNote: orNull(textSchema(300)),
  /** The in and out times as the dock wrote them on the BOL. They never change the pay. */
  bolInAt: orNull(instantSchema),
  bolOutAt: orNull(instantSchema),
  /** When the driver gave the advance notice by phone or in the broker's own app. */
  toldBrokerAt: orNull(instantSchema),
  /** Ends the reminders to invoice it. */
  notBilling: z.boolean().default(false),
  /** Only "cancelled" is a choice; every other state follows from the stamps. */
  state: stopStateSchema.default('planned'),
  /** The stamps that the cancelling phone had seen. Any other takes the cancellation back. Null covers them all. */
  cancelledWith: orNull(z.array(idSchema).max(100)),
  createdAt: instantSchema,
  /** False after "I'm here now", until the driver has confirmed appointment, free time and rate. */
  termsConfirmed: z.boolean().default(true),
  skipped: z.array(skippableKindSchema).max(2).default([]),
  /** Stands in for the facility's zone while the stop has neither facility nor position. */
  phoneTimeZone: orNull(z.string().max(60).refine(isTimeZone, 'Must be an IANA time zone.')),
  versions: versionsSchema.default({}),
});
export type Stop = z.infer<typeof stopSchema>;

export const stopWriteSchema = stopSchema.partial({ createdAt: true }).extend({
  site: orNull(siteSchema.extend({ timeZone: textSchema(60).refine(isTimeZone, 'Must be an IANA time zone.') })),
});
