import { formatZone, US_STATES, ZONE_NAMES, zonesOfState } from '@detention/core';
import { useState, type ReactElement } from 'react';
import { Chips } from '@/components/ui/Chips';
import { ask } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { useAccount } from '@/stores/hooks';
import type { Placing } from '@/stores/stops/placing';

interface Props {
  placing: Placing;
  error?: string;
  onChange(timeZone: string): void;
}

const optionOf = (value: string): { value: string; label: string } => ({ value, label: ZONE_NAMES[value] ?? value });

/** Shows the dock's zone and lets the driver change it. Where it can't be told, it asks. */
export function ZoneField({ placing: { facility, site, isZoneUnknown }, error, onChange }: Props): ReactElement {
  const { device } = useAccount();
  // The question stays once it is answered, so that a slip can be mended.
  const [isAsked] = useState(isZoneUnknown);
  const ownZones = facility ? zonesOfState(facility.state) : [];

  if (facility && (isAsked || isZoneUnknown)) {
    return (
      <Field
        label="Which time zone is the dock in?"
        hint={`${US_STATES[facility.state]?.name} has two, and this facility has no pin.`}
        error={error}
      >
        <Chips<string | null>
          label="Time zone"
          options={ownZones.map(optionOf)}
          value={isZoneUnknown ? null : site.timeZone}
          onChange={(zone) => zone && onChange(zone)}
        />
      </Field>
    );
  }

  async function choose(): Promise<void> {
    const zones = [...new Set([...ownZones, ...Object.keys(ZONE_NAMES)])];
    const chosen = await ask({
      title: "The dock's time zone",
      message: 'The appointment keeps its time on the clock.',
      choices: zones.map((zone) => ({ ...optionOf(zone), kind: zone === site.timeZone ? 'primary' : 'secondary' })),
    });
    if (chosen) onChange(chosen);
  }

  return (
    <SelectField
      label="Time zone"
      value={ZONE_NAMES[site.timeZone] ?? formatZone(device.clock(), site.timeZone)}
      placeholder="Choose"
      error={error}
      onPress={choose}
    />
  );
}
