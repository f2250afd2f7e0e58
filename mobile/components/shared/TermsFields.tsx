import {
  formatPlural,
  formatRate,
  formatSpan,
  minutesText,
  hoursOrMinutes,
  MINUTE_MS,
  typedFreeMinSchema,
  typedRateSchema,
} from '@detention/core';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Chips } from '@/components/ui/Chips';
import { Columns } from '@/components/ui/Row';
import { FormText } from '@/components/ui/TextField';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  freeMin: FieldPath<Values>;
  rate: FieldPath<Values>;
}

/** Each field says below it what it has made of the text. */
export function TermsFields<Values extends FieldValues, Output>({
  control,
  freeMin,
  rate,
}: Props<Values, Output>): ReactElement {
  const { field: free } = useController({ control, name: freeMin });
  const { field: hourly } = useController({ control, name: rate });
  const minutes = typedFreeMinSchema.safeParse(free.value).data;
  const cents = typedRateSchema.safeParse(hourly.value).data;
  const count = hoursOrMinutes(free.value);
  return (
    <>
      <Columns>
        <FormText
          control={control}
          name={freeMin}
          label="Free minutes"
          hint={minutes === undefined ? undefined : `${formatSpan(minutes * MINUTE_MS)} free`}
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormText
          control={control}
          name={rate}
          label="Hourly rate ($)"
          hint={cents === undefined ? undefined : formatRate(cents)}
          inputMode="decimal"
          selectTextOnFocus
        />
      </Columns>
      {count !== null && (
        <Chips
          label="Hours or minutes"
          options={[
            { value: minutesText(count * 60), label: formatPlural(count, 'hour') },
            { value: minutesText(count), label: formatPlural(count, 'minute') },
          ]}
          value=""
          onChange={free.onChange}
        />
      )}
    </>
  );
}
