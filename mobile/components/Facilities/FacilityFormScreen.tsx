import {
  facilitySchema,
  formatCoordinates,
  stateCodeSchema,
  toStateCode,
  type Facility,
  type Position,
} from '@detention/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { returnToPlan, useAppNavigation, type Routes, type ScreenProps } from '@/components/routes';
import { askAboutDuplicate } from '@/components/shared/ask-about-duplicate';
import { HideButton } from '@/components/shared/HideButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Columns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { CODE_INPUT, FormText } from '@/components/ui/TextField';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAccount, useLocalQuery } from '@/stores/hooks';
import { TYPE_OPTIONS } from './facility-types';
import { confirmPin, typedPinSchema } from './pin-form';
import { PinField } from './PinField';

const formSchema = facilitySchema.pick({ name: true, address: true, city: true, type: true }).extend({
  state: z.string().transform(toStateCode).pipe(stateCodeSchema),
  pin: typedPinSchema,
});

export function FacilityFormScreen({ route }: ScreenProps<'FacilityForm'>): ReactElement {
  const { directory } = useAccount();
  const facilityId = route.params?.facilityId;
  const { data: own } = useLocalQuery(['own facility', facilityId], async () =>
    facilityId ? directory.own(facilityId) : null,
  );
  if (own !== undefined || !facilityId) return <FacilityForm {...route.params} {...own} />;
  return (
    <Screen title="Edit facility">
      <Skeleton cards={2} />
    </Screen>
  );
}

type Props = NonNullable<Routes['FacilityForm']> & { facility?: Facility; pin?: Position | null };

function FacilityForm({ facility, pin = null, pick, name = '' }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { directory } = useAccount();
  const pinText = pin ? formatCoordinates(pin) : '';
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { name, address: '', city: '', state: '', type: 'dock' as const, ...facility, pin: pinText },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const finish = (facilityId: string): void => (pick ? returnToPlan(navigation, { facilityId }) : navigation.goBack());

  /** A pin that the driver gave is not lost where the listed one has none. */
  async function takeListed(listed: Facility, givenPin: Position | null): Promise<void> {
    const known = listed.hidden ? await directory.save({ hidden: false }, listed) : listed;
    await directory.keep(known);
    if (givenPin && !(await directory.pinOf(known.id))) await directory.setPin(known, givenPin);
    finish(known.id);
  }

  const submit = useSubmit(form, async (details, changes) => {
    const isPlaced = !facility || 'pin' in changes || 'state' in changes;
    if (isPlaced && !(await confirmPin(details.pin, details.state))) return;
    const listed = !facility && (await directory.findDuplicate(details));
    if (listed) {
      const where = [listed.address, listed.city, listed.state].filter(Boolean).join(', ');
      const choice = await askAboutDuplicate(listed, where);
      if (choice === 'use') await takeListed(listed, details.pin);
      if (choice !== 'add') return;
    }
    finish((await directory.save(facility ? changes : details, facility)).id);
  });
  return (
    <Screen
      title={facility ? 'Edit facility' : 'Add facility'}
      subtitle="It stays in your own directory"
      footer={<Button label="Save facility" onPress={submit} />}
    >
      <Card>
        <FormText control={control} name="name" label="Facility name" autoCapitalize="words" />
        <FormText control={control} name="address" label="Street address (optional)" autoCapitalize="words" />
        <Columns>
          <FormText control={control} name="city" label="City" autoCapitalize="words" />
          <FormText control={control} name="state" label="State" {...CODE_INPUT} />
        </Columns>
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <Chips label="Type" options={TYPE_OPTIONS} value={field.value} onChange={field.onChange} />
          )}
        />
      </Card>
      <Card title="Pin at the gate">
        <Controller
          control={control}
          name="pin"
          render={({ field, fieldState }) => (
            <PinField ref={field.ref} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
      </Card>
      {facility && (
        <HideButton noun="facility" record={facility} setHidden={(hidden) => directory.save({ hidden }, facility)} />
      )}
    </Screen>
  );
}
