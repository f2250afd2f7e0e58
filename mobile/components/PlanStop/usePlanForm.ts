import { startingTerms, stopSchema, type Broker, type Facility, type StopDetail, type User } from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useAppNavigation, type Routes } from '@/components/routes';
import { requireWholeTerms, stopTermsFields, stopTermsText } from '@/components/Terms/terms-fields';
import { useBrokerTerms, type BrokerTerms } from '@/components/Terms/useBrokerTerms';
import { useSubmit } from '@/components/ui/useSubmit';
import { Refusal } from '@/stores/errors';
import { useAccount, useLocalQuery, useRecord, useUser } from '@/stores/hooks';
import type { Placing } from '@/stores/stops/placing';
import {
  appointmentChecks,
  appointmentFieldsSchema,
  confirmAppointment,
  readAppointment,
  startingAppointment,
} from './appointment-fields';

const fieldsSchema = stopSchema.pick({ type: true, loadNo: true, rateConNo: true }).extend({
  facilityId: z.string().nullable(),
  brokerId: z.string().nullable(),
  ...appointmentFieldsSchema.shape,
  ...stopTermsFields.shape,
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
  brokerTerms: BrokerTerms;
  placing: Placing | undefined;
  timeZone: string;
  submit(): Promise<void>;
}

function startingFields({ editing, sameLoad }: PlanSource, user: User): Fields {
  const load = (editing ?? sameLoad)?.stop;
  return {
    facilityId: editing?.stop.facilityId ?? null,
    brokerId: load?.brokerId ?? null,
    type: editing?.stop.type ?? (sameLoad ? 'delivery' : 'pickup'),
    ...startingAppointment(editing),
    loadNo: load?.loadNo ?? '',
    rateConNo: load?.rateConNo ?? '',
    ...stopTermsText(load ?? startingTerms(null, user), editing?.stop),
  };
}

export function usePlanForm(source: PlanSource): PlanForm {
  const { editing, sameLoad, params } = source;
  const navigation = useAppNavigation();
  const { planning, device } = useAccount();
  const defaultValues = startingFields(source, useUser());

  const schema = fieldsSchema.extend({
    facilityId: fieldsSchema.shape.facilityId.refine((id) => editing !== null || id !== null, 'Choose the facility.'),
  });
  const form = useForm({
    defaultValues,
    resolver: async (fields, context, options) => {
      const checks = appointmentChecks(fields, await planning.place(fields.facilityId, editing, fields.timeZone));
      return zodResolver(schema.extend(checks))(fields, context, options);
    },
  }) satisfies PlanForm['form'];

  const { setValue } = form;
  useEffect(() => {
    for (const name of ['facilityId', 'brokerId'] as const) {
      if (params?.[name]) setValue(name, params[name], { shouldDirty: true, shouldValidate: true });
    }
  }, [params, setValue]);

  const facilityId = useWatch({ control: form.control, name: 'facilityId' });
  const pickedZone = useWatch({ control: form.control, name: 'timeZone' });
  // A zone was picked for one facility, and says nothing of the next.
  useEffect(() => setValue('timeZone', null), [facilityId, setValue]);
  const { data: place } = useLocalQuery(['place', editing?.stop.id, facilityId], () =>
    planning.place(facilityId, editing),
  );
  const placing =
    place && pickedZone ? { ...place, site: { ...place.site, timeZone: pickedZone }, isZoneUnknown: false } : place;

  const broker = useRecord('broker', useWatch({ control: form.control, name: 'brokerId' }));
  const brokerTerms = useBrokerTerms(form, { broker, pickedId: params?.brokerId, editing: editing?.stop });

  const submit = useSubmit(form, async (values, changes) => {
    requireWholeTerms(values);
    const { appointmentKind, appointment, windowEnd, ...fields } = values;
    // Reads the zone afresh, so that a quick Save can't take the appointment for the last facility's time.
    const saving = await planning.place(fields.facilityId, editing, fields.timeZone);
    const time = readAppointment(values, saving);
    if ('error' in time) throw new Refusal({ code: 'bad_time', field: time.field, message: time.error });
    if (editing) {
      const { appointmentKind: newKind, appointment: newStart, windowEnd: newEnd, ...changed } = changes;
      const isRetimed = Boolean(newKind ?? newStart ?? newEnd);
      if (isRetimed && !(await confirmAppointment(time, editing, saving.site.timeZone))) return;
      await planning.update(editing.stop.id, {
        ...changed,
        ...(isRetimed && time),
        timeZone: fields.timeZone,
        termsConfirmed: true,
      });
      await brokerTerms.remember(values);
      navigation.goBack();
    } else {
      const rig = sameLoad && { truckNo: sameLoad.stop.truckNo, trailerNo: sameLoad.stop.trailerNo };
      await planning.plan({ ...fields, ...time, ...rig });
      await brokerTerms.remember(values);
      navigation.popTo('Tabs', { screen: 'LogStop' });
    }
  });

  return {
    form,
    facility: place?.facility,
    broker,
    brokerTerms,
    placing,
    timeZone: placing?.site.timeZone ?? device.timeZone(),
    submit,
  };
}
