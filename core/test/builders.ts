import { randomUUID } from 'node:crypto';
import {
  brokerSchema,
  facilitySchema,
  stampSchema,
  stopSchema,
  type Broker,
  type Facility,
  type Stamp,
  type StampKind,
  type Stop,
  type StopDetail,
  type User,
} from '../src';

export const JOLIET = { lat: 41.525, lng: -88.0817 };

/** A Chicago wall time on 2027-01-05, such as "08:00" or "13:00:12". */
export const chicago = (time: string, day = '2027-01-05') =>
  new Date(`${day}T${time.padEnd(8, ':00')}-06:00`).toISOString();

export const aUser = (fields: Partial<User> = {}): User => ({
  id: randomUUID(),
  email: 'driver@example.com',
  name: 'Test Driver',
  company: 'Example Hauling LLC',
  mcNumber: 'MC 123456',
  remitTo: null,
  phone: null,
  address: null,
  truckNo: null,
  trailerNo: null,
  leasedOn: false,
  carrierEmail: null,
  replyEmail: 'driver@example.com',
  defaultFreeMin: 120,
  defaultRateCents: 7500,
  autoDetect: false,
  reminders: true,
  plan: 'free',
  proExpiresAt: null,
  firstInvoiceSentAt: null,
  emailStatus: 'unasked',
  pendingEmail: null,
  bouncesRead: false,
  subscription: null,
  versions: {},
  ...fields,
});

export const aFacility = (fields: Partial<Facility> = {}) =>
  facilitySchema.parse({
    id: randomUUID(),
    name: 'Joliet Cold Storage',
    address: '100 Example Rd',
    city: 'Joliet',
    state: 'IL',
    ...JOLIET,
    ...fields,
  });

export const aBroker = (fields: Partial<Broker> = {}) =>
  brokerSchema.parse({ id: randomUUID(), name: 'Example Freight', email: 'ap@broker.example', ...fields });

export const aStop = (fields: Partial<Stop> = {}) =>
  stopSchema.parse({
    id: randomUUID(),
    type: 'delivery',
    appointmentAt: chicago('08:00'),
    loadNo: '48213',
    rateConNo: 'RC-7731',
    freeMin: 120,
    rateCents: 7500,
    createdAt: chicago('06:00'),
    ...fields,
  });

export const aStamp = (stopId: string, kind: StampKind, at: string, fields: Partial<Stamp> = {}) =>
  stampSchema.parse({ id: randomUUID(), stopId, kind, at, ...JOLIET, accuracyM: 8, ...fields });

/** By default the worked example: 08:00 to 13:00 with 120 free minutes at $75, so $225.00. */
export function aDetail(
  times: Partial<Record<StampKind, string>> = {
    arrived: '08:00',
    dockIn: '10:41',
    completed: '12:45',
    departed: '13:00',
  },
  stopFields: Partial<Stop> = {},
): StopDetail {
  const facility = aFacility();
  const broker = aBroker();
  const stop = aStop({ facilityId: facility.id, brokerId: broker.id, ...stopFields });
  const stamps = Object.entries(times).map(([kind, time]) => aStamp(stop.id, kind as StampKind, chicago(time)));
  return {
    stop,
    facility,
    ownPin: null,
    broker,
    stamps,
    attachments: [],
    advanceNotices: [],
    claim: null,
    ratings: [],
  };
}
