import { positionOf, standingStamps } from '@detention/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useDirectory } from '@/components/Facilities/useDirectory';
import { useAppNavigation, type ScreenProps } from '@/components/routes';
import { ScoreLine } from '@/components/Scores/ScoreLine';
import { STOP_TYPE_LABELS } from '@/components/shared/stop-words';
import { WithStop } from '@/components/shared/WithStop';
import { StopTerms } from '@/components/Terms/StopTerms';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Columns } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { CODE_INPUT, FormText } from '@/components/ui/TextField';
import { useAccount } from '@/stores/hooks';
import { AppointmentCard } from './AppointmentCard';
import { usePlanForm, type PlanSource } from './usePlanForm';

const TYPES = (['pickup', 'delivery'] as const).map((value) => ({ value, label: STOP_TYPE_LABELS[value] }));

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
  const { form, facility, broker, brokerTerms, placing, timeZone, submit } = usePlanForm(source);
  const { control } = form;
  // Choosing the facility is most likely the next tap, so its list is made ready.
  useDirectory(null);

  function chooseFacility(): void {
    const { arrived } = standingStamps(editing?.stamps ?? []);
    navigation.navigate('Facilities', { pick: true, ...(arrived && positionOf(arrived)) });
  }

  async function chooseBroker(): Promise<void> {
    const hasBrokers = (await lists.brokers()).some(({ hidden }) => !hidden);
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
        {brokerTerms.filled && <Banner tone="green" icon="checkmark-circle-outline" {...brokerTerms.filled} />}
        {broker && <ScoreLine targetType="broker" targetId={broker.id} />}
      </Card>
      <AppointmentCard control={control} placing={facility || editing ? placing : undefined} timeZone={timeZone} />
      <Card title="Load and terms">
        <Columns>
          <FormText control={control} name="loadNo" label="Load number" {...CODE_INPUT} />
          <FormText control={control} name="rateConNo" label="Rate con number" {...CODE_INPUT} />
        </Columns>
        <StopTerms control={control} remembering={brokerTerms.remembering} />
      </Card>
    </Screen>
  );
}
