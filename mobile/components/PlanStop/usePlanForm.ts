import {
  dollarsText,
  readTypedTime,
  stopSchema,
  stopTimeZone,
  toTypedTime,
  typedFreeMinSchema,
  typedRateSchema,
  type Broker,
  type Facility,
  type StopDetail,
  type TypedTime,
  type User,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useAppNavigation, type Routes } from '@/components/routes';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useLocalQuery, useRecord, useUser } from '@/stores/hooks';

const fieldsSchema = stopSchema.pick({ type: true, loadNo: true, rateConNo: true }).extend({
  facilityId: z.string().nullable(),
  brokerId: z.string().nullable(),
  hasAppointment: z.boolean(),
  appointment: z.custom<TypedTime>(),
  freeMin: typedFreeMinSchema,
  rateCents: typedRateSchema,
});
type Fields = z.input<typeof fieldsSchema>;

export interface PlanSource {
  /** The stop being edited. */
  editing: StopDetail | null;
  /** The stop whose load carries over. */
  sameLoad: StopDetail | null;
  params: Routes['PlanStop'];
}

export interface PlanForm {
  form: UseFormReturn<Fields, unknown, z.output<typeof fieldsSchema>>;
  facility: Facility | null | undefined;
  broker: Broker | null | undefined;
  timeZone: string;
  submit(): Promise<void>;
}

function startingFields({ editing, sameLoad }: PlanSource, user: User): Fields {
  const load = (editing ?? sameLoad)?.stop;
  return {
    facilityId: editing?.stop.facilityId ?? null,
    brokerId: load?.brokerId ?? null,
    type: editing?.stop.type ?? (sameLoad ? 'delivery' : 'pickup'),
    // After "I'm here now" the driver has to say so when there was no appointment, since it changes the pay.
    hasAppointment: !editing?.stop.termsConfirmed || editing.stop.appointmentAt !== null,
    appointment: editing ? toTypedTime(editing.stop.appointmentAt, stopTimeZone(editing)) : { wall: null, pass: null },
    loadNo: load?.loadNo ?? '',
    rateConNo: load?.rateConNo ?? '',
    freeMin: String(load?.freeMin ?? user.defaultFreeMin),
    rateCents: dollarsText(load?.rateCents ?? user.defaultRateCents),
  };
}

export function usePlanForm(source: PlanSource): PlanForm {
  const { editing, params } = source;
  const navigation = useAppNavigation();
  const { planning, device } = useAccount();
  const defaultValues = startingFields(source, useUser());
  const facilityId = params?.facilityId ?? defaultValues.facilityId;
  const { data: place } = useLocalQuery(['place', facilityId], () => planning.place(facilityId));
  const zoneWithoutFacility = editing ? stopTimeZone(editing) : device.timeZone();

  // Reads the zone afresh, so that a quick Save can't take the appointment for the last facility's time.
  async function readAppointment(
    fields: Pick<Fields, 'facilityId' | 'hasAppointment' | 'appointment'>,
  ): Promise<{ at: string | null } | { error: string }> {
    if (!fields.hasAppointment) return { at: null };
    return readTypedTime(
      fields.appointment,
      (await planning.place(fields.facilityId))?.timeZone ?? zoneWithoutFacility,
    );
  }

  const schema = fieldsSchema.extend({
    facilityId: fieldsSchema.shape.facilityId.refine((id) => editing !== null || id !== null, 'Choose the facility.'),
  });
  const form = useForm({
    defaultValues,
    resolver: async (fields, context, options) => {
      const time = await readAppointment(fields);
      const appointment = z.custom<TypedTime>(() => !('error' in time), 'error' in time ? time.error : undefined);
      return zodResolver(schema.extend({ appointment }))(fields, context, options);
    },
  }) satisfies PlanForm['form'];

  const { setValue } = form;
  useEffect(() => {
    for (const name of ['facilityId', 'brokerId'] as const) {
      if (params?.[name]) setValue(name, params[name], { shouldDirty: true, shouldValidate: true });
    }
  }, [params, setValue]);

  const submit = useSubmit(form, async ({ hasAppointment, appointment, ...fields }, changes) => {
    const time = await readAppointment({ ...fields, hasAppointment, appointment });
    const appointmentAt = 'at' in time ? time.at : null;
    if (editing) {
      const { hasAppointment: newKind, appointment: newTime, ...changed } = changes;
      // The time on the form is the dock's, so another facility can make it another instant.
      const isRetimed = newKind !== undefined || newTime !== undefined || 'facilityId' in changed;
      await planning.update(editing.stop.id, { ...changed, ...(isRetimed && { appointmentAt }), termsConfirmed: true });
      navigation.goBack();
    } else {
      await planning.plan({ ...fields, appointmentAt });
      navigation.popTo('Tabs', { screen: 'LogStop' });
    }
  });

  const broker = useRecord('broker', useWatch({ control: form.control, name: 'brokerId' }));
  return { form, facility: place?.facility, broker, timeZone: place?.timeZone ?? zoneWithoutFacility, submit };
}
