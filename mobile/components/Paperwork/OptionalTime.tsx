import { toTypedTime, type TypedTime } from '@detention/core';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import type { Controlled } from '@/components/ui/TextField';
import { ZonedTimeField } from '@/components/ui/ZonedTimeField';

interface Props<Values extends FieldValues, Output> extends Controlled<Values, Output> {
  label: string;
  timeZone: string;
  /** Where the field starts once it is added, so that only the minutes need turning. */
  near: string;
}

/** A time at the facility that most stops leave out. The form's value is null until it is added. */
export function OptionalTime<Values extends FieldValues, Output>({
  control,
  name,
  label,
  timeZone,
  near,
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const value: TypedTime | null = field.value;
  if (!value) {
    return (
      <Button kind="secondary" icon="add" label={label} onPress={() => field.onChange(toTypedTime(near, timeZone))} />
    );
  }
  return (
    <>
      <ZonedTimeField
        label={label}
        value={value}
        onChange={field.onChange}
        timeZone={timeZone}
        error={fieldState.error?.message}
      />
      <Button kind="quiet" label="Remove this time" onPress={() => field.onChange(null)} />
    </>
  );
}
