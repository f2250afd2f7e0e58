import { describeTerms, formatAppointment, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { STOP_TYPE_LABELS } from '@/components/shared/stop-words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Line } from '@/components/ui/Row';

const NOT_GIVEN = 'Not given';

export function LoadCard({ detail, timeZone }: { detail: StopDetail; timeZone: string }): ReactElement {
  const navigation = useAppNavigation();
  const { stop, facility, broker } = detail;
  const noAppointment = stop.termsConfirmed ? 'None, first come' : NOT_GIVEN;
  return (
    <Card title="Load details">
      <Line
        label={STOP_TYPE_LABELS[stop.type]}
        value={facility ? `${facility.name}, ${facility.city}, ${facility.state}` : NOT_GIVEN}
      />
      <Line label="Appointment" value={formatAppointment(stop, timeZone) ?? noAppointment} />
      <Line label="Broker" value={broker?.name ?? NOT_GIVEN} />
      <Line label="Load" value={stop.loadNo || NOT_GIVEN} />
      <Line label="Rate confirmation" value={stop.rateConNo || NOT_GIVEN} />
      <Line label="Terms" value={describeTerms(stop)} />
      <Button
        kind="secondary"
        icon="create-outline"
        label="Edit details"
        onPress={() => navigation.push('PlanStop', { stopId: stop.id })}
      />
    </Card>
  );
}
