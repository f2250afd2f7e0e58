import {
  blankAsNull,
  readTypedTime,
  standingStamps,
  stopSchema,
  stopTimeZone,
  toInstant,
  toTypedTime,
  type StopDetail,
  type TypedTime,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { stopSubtitle } from '@/components/shared/stop-words';
import { WithStop } from '@/components/shared/WithStop';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CODE_INPUT, FormText } from '@/components/ui/TextField';
import { useSubmit } from '@/components/ui/useSubmit';
import { Refusal } from '@/stores/errors';
import { useAccount } from '@/stores/hooks';
import { OptionalTime } from './OptionalTime';

const TITLE = 'Paperwork';

const textFields = z.object({
  truckNo: blankAsNull(stopSchema.shape.truckNo),
  trailerNo: blankAsNull(stopSchema.shape.trailerNo),
  invoiceNote: blankAsNull(stopSchema.shape.invoiceNote),
});

function optionalTime(timeZone: string): z.ZodType<string | null, TypedTime | null> {
  return z.custom<TypedTime | null>().transform((typed, context) => {
    const time = typed ? readTypedTime(typed, timeZone) : { at: null };
    if ('at' in time) return time.at;
    context.addIssue(time.error);
    return z.NEVER;
  });
}

export function PaperworkScreen({ route }: ScreenProps<'Paperwork'>): ReactElement {
  return (
    <WithStop stopId={route.params.stopId} title={TITLE}>
      {(detail) => <PaperworkForm detail={detail} />}
    </WithStop>
  );
}

function PaperworkForm({ detail }: { detail: StopDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { planning, device } = useAccount();
  const { stop } = detail;
  const timeZone = stopTimeZone(detail);
  const { arrived, departed } = standingStamps(detail.stamps);
  const time = optionalTime(timeZone);
  const typed = (at: string | null): TypedTime | null => (at ? toTypedTime(at, timeZone) : null);
  const form = useForm({
    resolver: zodResolver(textFields.extend({ bolInAt: time, bolOutAt: time, toldBrokerAt: time })),
    defaultValues: {
      truckNo: stop.truckNo ?? '',
      trailerNo: stop.trailerNo ?? '',
      invoiceNote: stop.invoiceNote ?? '',
      bolInAt: typed(stop.bolInAt),
      bolOutAt: typed(stop.bolOutAt),
      toldBrokerAt: typed(stop.toldBrokerAt),
    },
  });
  const { control } = form;
  const submit = useSubmit(form, async ({ bolInAt, bolOutAt }, changes) => {
    if (bolInAt && bolOutAt && bolOutAt < bolInAt) {
      throw new Refusal({ code: 'invalid', field: 'bolOutAt', message: 'The out time is before the in time.' });
    }
    if (changes.toldBrokerAt && Date.parse(changes.toldBrokerAt) > device.clock()) {
      throw new Refusal({ code: 'invalid', field: 'toldBrokerAt', message: "That time hasn't come yet." });
    }
    await planning.update(stop.id, changes);
    navigation.goBack();
  });
  const arrivedAt = arrived?.at ?? toInstant(device.clock());

  return (
    <Screen title={TITLE} subtitle={stopSubtitle(detail)} footer={<Button label="Save paperwork" onPress={submit} />}>
      <Card title="On the invoice">
        <Columns>
          <FormText control={control} name="truckNo" label="Truck number" {...CODE_INPUT} />
          <FormText control={control} name="trailerNo" label="Trailer number" {...CODE_INPUT} />
        </Columns>
        <FormText control={control} name="invoiceNote" label="Note" hint="A PO number, payment terms." multiline />
        <OptionalTime
          control={control}
          name="toldBrokerAt"
          label="Told the broker by phone or app"
          timeZone={timeZone}
          near={arrivedAt}
        />
      </Card>
      <Card title="Times on the BOL">
        <Text variant="small" color="secondary">
          As the dock wrote them. You are warned before sending if they differ from your stamps.
        </Text>
        <OptionalTime control={control} name="bolInAt" label="In time" timeZone={timeZone} near={arrivedAt} />
        <OptionalTime
          control={control}
          name="bolOutAt"
          label="Out time"
          timeZone={timeZone}
          near={departed?.at ?? arrivedAt}
        />
      </Card>
    </Screen>
  );
}
