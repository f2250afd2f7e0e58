import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { ZonedTimeField } from '@/components/ui/ZonedTimeField';
import type { Placing } from '@/stores/stops/placing';
import { shownWindowEnd } from './appointment-fields';
import type { PlanForm } from './usePlanForm';
import { ZoneField } from './ZoneField';

const KINDS = [
  { value: 'time', label: 'A time' },
  { value: 'window', label: 'A window' },
  { value: 'none', label: 'None' },
] as const;

interface Props {
  control: PlanForm['form']['control'];
  /** Undefined until the stop has a place. */
  placing: Placing | undefined;
  timeZone: string;
}

export function AppointmentCard({ control, placing, timeZone }: Props): ReactElement {
  const { field: kind } = useController({ control, name: 'appointmentKind' });
  const start = useController({ control, name: 'appointment' });
  const end = useController({ control, name: 'windowEnd' });
  const zone = useController({ control, name: 'timeZone' });
  const hint = placing && !placing.isZoneUnknown ? undefined : 'Local time at the facility';
  return (
    <Card title="Appointment">
      <Chips label="Appointment kind" options={KINDS} value={kind.value} onChange={kind.onChange} />
      {kind.value === 'none' ? (
        <Text variant="small" color="secondary">
          First come, first served: the clock starts at Arrived.
        </Text>
      ) : (
        <ZonedTimeField
          label={kind.value === 'window' ? 'Window starts' : 'Appointment time'}
          hint={hint}
          value={start.field.value}
          onChange={start.field.onChange}
          timeZone={timeZone}
          error={start.fieldState.error?.message}
        />
      )}
      {kind.value === 'window' && (
        <ZonedTimeField
          label="Window ends"
          hint="Arriving inside the window is on time, and starts the clock."
          value={shownWindowEnd(start.field.value, end.field.value)}
          onChange={end.field.onChange}
          timeZone={timeZone}
          error={end.fieldState.error?.message}
        />
      )}
      {placing && (kind.value !== 'none' || !placing.isZoneUnknown) && (
        <ZoneField
          key={placing.facility?.id}
          placing={placing}
          onChange={zone.field.onChange}
          error={zone.fieldState.error?.message}
        />
      )}
    </Card>
  );
}
