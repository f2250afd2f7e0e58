import { positionOf, standingStamps } from '@detention/core';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { ScoreLine } from '@/components/Scores/ScoreLine';
import { STOP_TYPE_LABELS } from '@/components/shared/stop-words';
import { TermsFields } from '@/components/shared/TermsFields';
import { WithStop } from '@/components/shared/WithStop';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Columns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { CODE_INPUT, FormText } from '@/components/ui/TextField';
import { ZonedTimeField } from '@/components/ui/ZonedTimeField';
import { useAccount } from '@/stores/hooks';
import { usePlanForm, type PlanSource } from './usePlanForm';

const TYPES = (['pickup', 'delivery'] as const).map((value) => ({ value, label: STOP_TYPE_LABELS[value] }));
const APPOINTMENT_KINDS = [
  { value: true, label: 'I have one' },
  { value: false, label: 'None, first come' },
];

export function PlanStopScreen({ route: { params } }: ScreenProps<'PlanStop'>): ReactElement {
  const sourceId = params?.stopId ?? params?.sameLoadAs;
  if (!sourceId) return <PlanForm editing={null} sameLoad={null} params={params} />;
  return (
    <WithStop stopId={sourceId} title="Plan Stop">
      {(detail) => (
        <PlanForm editing={params?.stopId ? detail : null} sameLoad={params?.stopId ? null : detail} params={params} />
      )}
    </WithStop>
  );
}

function PlanForm(source: PlanSource): ReactElement {
  const { editing, sameLoad } = source;
  const navigation = useAppNavigation();
  const { lists } = useAccount();
  const { form, facility, broker, timeZone, submit } = usePlanForm(source);
  const { control } = form;
  const hasAppointment = useWatch({ control, name: 'hasAppointment' });

  function chooseFacility(): void {
    const { arrived } = standingStamps(editing?.stamps ?? []);
    navigation.navigate('Facilities', { pick: true, ...(arrived && positionOf(arrived)) });
  }

  async function chooseBroker(): Promise<void> {
    const hasBrokers = (await lists.brokers()).length > 0;
    navigation.navigate(hasBrokers ? 'Brokers' : 'BrokerForm', { pick: true });
  }

  return (
    <Screen
      title={editing ? 'Stop details' : 'Plan Stop'}
      subtitle={sameLoad ? 'Next stop, same load' : 'From your rate confirmation'}
      footer={<Button label="Save stop" onPress={submit} />}
    >
      <Card>
        <Controller
          control={control}
          name="type"
          render={({ field }) => <Chips label="Type" options={TYPES} value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="facilityId"
          render={({ fieldState }) => (
            <SelectField
              label="Facility"
              value={facility?.name}
              detail={facility ? `${facility.city}, ${facility.state}` : undefined}
              placeholder="Choose or add"
              error={fieldState.error?.message}
              onPress={chooseFacility}
            />
          )}
        />
        {facility && <ScoreLine targetType="facility" targetId={facility.id} />}
        <SelectField
          label="Broker"
          value={broker?.name}
          detail={broker?.email}
          placeholder="Choose or add"
          onPress={chooseBroker}
        />
        {broker && <ScoreLine targetType="broker" targetId={broker.id} />}
      </Card>
      <Card title="Appointment">
        <Controller
          control={control}
          name="hasAppointment"
          render={({ field }) => (
            <Chips label="Appointment kind" options={APPOINTMENT_KINDS} value={field.value} onChange={field.onChange} />
          )}
        />
        {hasAppointment ? (
          <Controller
            control={control}
            name="appointment"
            render={({ field, fieldState }) => (
              <ZonedTimeField
                label="Appointment time"
                hint={facility || editing ? undefined : 'Local time at the facility'}
                value={field.value}
                onChange={field.onChange}
                timeZone={timeZone}
                error={fieldState.error?.message}
              />
            )}
          />
        ) : (
          <Text variant="small" color="secondary">
            With no appointment, the clock starts at Arrived.
          </Text>
        )}
      </Card>
      <Card title="Load and terms">
        <Columns>
          <FormText control={control} name="loadNo" label="Load number" {...CODE_INPUT} />
          <FormText control={control} name="rateConNo" label="Rate con number" {...CODE_INPUT} />
        </Columns>
        <TermsFields control={control} freeMin="freeMin" rate="rateCents" />
      </Card>
    </Screen>
  );
}
