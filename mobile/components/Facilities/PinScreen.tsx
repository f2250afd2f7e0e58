import { formatCoordinates, sitePin, standingStamps, type Facility, type StopDetail } from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { WithStop } from '@/components/shared/WithStop';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useLocalQuery } from '@/stores/hooks';
import { confirmPin, typedPinSchema } from './pin-form';
import { PinField } from './PinField';

const formSchema = z.object({ pin: typedPinSchema });

export function PinScreen({ route: { params } }: ScreenProps<'Pin'>): ReactElement {
  return (
    <WithStop stopId={params.stopId} title="Pin">
      {(detail) => <>{detail.facility && <PinForm detail={detail} facility={detail.facility} />}</>}
    </WithStop>
  );
}

function PinForm({ detail, facility }: { detail: StopDetail; facility: Facility }): ReactElement {
  const navigation = useAppNavigation();
  const { directory, stops } = useAccount();
  const stopId = detail.stop.id;
  const isCurrent = useStore(stops.store, ({ currentId }) => currentId === stopId);
  const isPast = !isCurrent && 'arrived' in standingStamps(detail.stamps);
  const { data: facilityPin } = useLocalQuery(['pin of', facility.id], () => directory.pinOf(facility.id));
  const pin = sitePin(detail);
  const pinText = pin ? formatCoordinates(pin) : '';
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { pin: pinText } });

  const submit = useSubmit(form, async (typed, changes) => {
    if ('pin' in changes) {
      if (!(await confirmPin(typed.pin, facility.state))) return;
      await (isPast ? directory.correctStopPin(stopId, typed.pin) : directory.setPin(facility, typed.pin));
    }
    navigation.goBack();
  });

  return (
    <Screen title="Pin at the gate" subtitle={facility.name} footer={<Button label="Save pin" onPress={submit} />}>
      <Card>
        <Controller
          control={form.control}
          name="pin"
          render={({ field, fieldState }) => (
            <PinField ref={field.ref} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
        {isPast && facilityPin && formatCoordinates(facilityPin) !== pinText && (
          <Button
            kind="secondary"
            icon="business-outline"
            label="Use the facility's present pin"
            onPress={() => form.setValue('pin', formatCoordinates(facilityPin), { shouldDirty: true })}
          />
        )}
        <Text variant="small" color="secondary">
          {isPast
            ? 'This corrects this stop alone, and the distances on its invoice.'
            : 'It is your pin for this stop and later ones here. Finished stops keep theirs.'}
        </Text>
      </Card>
    </Screen>
  );
}
