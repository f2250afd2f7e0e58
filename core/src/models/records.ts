import { z } from 'zod';
import { advanceNoticeSchema } from './advance-notice';
import { attachmentSchema } from './attachment';
import { brokerSchema } from './broker';
import { claimSchema } from './claim';
import { facilitySchema, pinSchema } from './facility';
import { ratingSchema } from './rating';
import { stampSchema } from './stamp';
import { stopSchema } from './stop';

type FieldOf<Item> = keyof Item & string;
type IdFieldOf<Item> = Extract<keyof Item, `${string}Id`>;

interface Declaration<Schema extends z.ZodObject, Item = z.output<Schema>> {
  path: string;
  schema: Schema;
  /** What each of its id fields names. The record is not sent before those are. */
  ids: Record<IdFieldOf<Item>, 'parent' | 'reference' | 'noRecord'>;
  /** The fields that no later write changes. In a record with versions, every other field is editable. */
  fixed?: readonly FieldOf<Item>[];
}

export interface RecordTypeInfo<Schema extends z.ZodObject, Item = z.output<Schema>> {
  path: string;
  schema: Schema;
  /** The field that names the record which this one belongs to. */
  parent: IdFieldOf<Item> | undefined;
  /** The fields that name other records which must reach the server first. */
  references: IdFieldOf<Item>[];
  editable: FieldOf<Item>[];
}

function recordType<Schema extends z.ZodObject>({
  path,
  schema,
  ids,
  fixed = [],
}: Declaration<Schema>): RecordTypeInfo<Schema> {
  const idFields = Object.keys(ids) as (keyof typeof ids)[];
  const parent = idFields.find((field) => ids[field] === 'parent');
  const fields = Object.keys(schema.shape) as FieldOf<z.output<Schema>>[];
  const unchanging: unknown[] = ['id', 'versions', parent, ...fixed];
  return {
    path,
    schema,
    parent,
    references: idFields.filter((field) => ids[field] === 'reference'),
    editable: 'versions' in schema.shape ? fields.filter((field) => !unchanging.includes(field)) : [],
  };
}

/** Every kind of record that an account owns and syncs, each after those that it can name. */
export const RECORD_TYPES = {
  facility: recordType({ path: '/facilities', schema: facilitySchema, ids: {}, fixed: ['pinApproximate', 'source'] }),
  pin: recordType({ path: '/pins', schema: pinSchema, ids: { facilityId: 'parent' } }),
  broker: recordType({ path: '/brokers', schema: brokerSchema, ids: {} }),
  stop: recordType({
    path: '/stops',
    schema: stopSchema,
    ids: { facilityId: 'reference', brokerId: 'reference' },
    fixed: ['createdAt', 'phoneTimeZone'],
  }),
  stamp: recordType({
    path: '/stamps',
    schema: stampSchema,
    ids: { stopId: 'parent', deviceId: 'noRecord' },
    fixed: [
      // What the tap recorded.
      ...(['kind', 'lat', 'lng', 'accuracyM', 'locationIssue', 'enteredLater'] as const),
      ...(['clockOffsetMs', 'backwardsClockAt', 'crossingConfirmedAt', 'deviceId'] as const),
      // The history, which `admitStamp` keeps.
      ...(['originalAt', 'edits'] as const),
    ],
  }),
  attachment: recordType({ path: '/attachments', schema: attachmentSchema, ids: { stopId: 'parent' } }),
  advanceNotice: recordType({
    path: '/advance-notices',
    schema: advanceNoticeSchema,
    ids: { stopId: 'parent', brokerId: 'noRecord' },
  }),
  claim: recordType({ path: '/claims', schema: claimSchema, ids: { stopId: 'parent', brokerId: 'noRecord' } }),
  rating: recordType({
    path: '/ratings',
    schema: ratingSchema,
    ids: { stopId: 'parent', targetId: 'reference' },
    fixed: ['targetType'],
  }),
};

export type RecordType = keyof typeof RECORD_TYPES;
export type RecordOf<Type extends RecordType> = z.output<(typeof RECORD_TYPES)[Type]['schema']>;
export type RecordLists = { [Type in RecordType]: RecordOf<Type>[] };

export const recordTypeSchema = z.enum(Object.keys(RECORD_TYPES) as RecordType[]);

export const recordListsSchema = z.object(
  Object.fromEntries(recordTypeSchema.options.map((type) => [type, z.array(RECORD_TYPES[type].schema)])),
) as unknown as z.ZodType<RecordLists>;

/** The stop that a record belongs to, the facility of a pin, or else the record itself. */
export function parentIdOf<Type extends RecordType>(type: Type, record: RecordOf<Type>): string {
  return record[(RECORD_TYPES[type].parent ?? 'id') as keyof typeof record] as string;
}

export function referencedIds<Type extends RecordType>(type: Type, record: RecordOf<Type>): string[] {
  return RECORD_TYPES[type].references.flatMap(
    (field) => (record[field as keyof typeof record] as string | null) ?? [],
  );
}
