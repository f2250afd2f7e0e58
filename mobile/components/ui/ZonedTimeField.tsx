import { formatTime, formatZone, instantsAtWallTime, wallTimeAsUtc, type TypedTime } from '@detention/core';
import type { ReactElement } from 'react';
import { useSession } from '@/stores/hooks';
import { Chips } from './Chips';
import { DateTimeField } from './DateTimeField';
import type { FieldWords } from './Field';

interface Props extends FieldWords {
  value: TypedTime;
  onChange(value: TypedTime): void;
  timeZone: string;
}

/** A time at the facility, wherever the phone is. It asks which one is meant when an hour comes twice. */
export function ZonedTimeField({ value, onChange, timeZone, ...words }: Props): ReactElement {
  const { device } = useSession();
  const { wall, pass } = value;
  const passes = wall && !Number.isNaN(wallTimeAsUtc(wall)) ? instantsAtWallTime(wall, timeZone) : [];
  const zone = formatZone(passes[pass ?? 0] ?? device.clock(), timeZone);
  return (
    <>
      <DateTimeField
        {...words}
        hint={words.hint ?? `Local time at the facility (${zone})`}
        value={wall}
        onChange={(typed) => onChange({ wall: typed, pass: null })}
        timeZone={timeZone}
      />
      {passes.length > 1 && (
        <Chips<number | null>
          label="Which one"
          options={passes.map((epochMs, index) => ({ value: index, label: formatTime(epochMs, timeZone) }))}
          value={pass}
          onChange={(chosen) => onChange({ wall, pass: chosen })}
        />
      )}
    </>
  );
}
