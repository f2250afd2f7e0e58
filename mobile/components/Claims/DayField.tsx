import { readTypedTime, wallTimeAsUtc, wallTimeAt, type Moment, type WallTime } from '@detention/core';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { DateTimeField } from '@/components/ui/DateTimeField';
import type { FieldWords } from '@/components/ui/Field';
import type { Controlled } from '@/components/ui/TextField';
import { useAccount } from '@/stores/hooks';

/** Noon keeps a date the same day in every US zone. */
const atNoon = (wall: WallTime): WallTime => ({ ...wall, hour: 12, minute: 0, second: 0 });

export function dayOf(moment: Moment, timeZone: string): WallTime {
  return atNoon(wallTimeAt(new Date(moment).getTime(), timeZone));
}

interface DayRange {
  timeZone: string;
  stopAt: string | null;
  /** Leave it out to allow the future. */
  nowMs?: number;
}

/** A date from the day of the stop on, as an instant. */
export function daySchema({ timeZone, stopAt, nowMs }: DayRange): z.ZodType<string, WallTime | null> {
  const noonOf = (moment: Moment): number => wallTimeAsUtc(dayOf(moment, timeZone));
  return z.custom<WallTime | null>().transform((typed, context) => {
    const read = typed ? readTypedTime({ wall: atNoon(typed), pass: null }, timeZone) : { error: 'Enter the date.' };
    if ('error' in read) context.addIssue(read.error);
    else if (nowMs !== undefined && noonOf(read.at) > noonOf(nowMs))
      context.addIssue("The date can't be in the future.");
    else if (stopAt && noonOf(read.at) < noonOf(stopAt)) context.addIssue("The date can't be before the stop.");
    return 'at' in read ? read.at : z.NEVER;
  });
}

export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  ...words
}: FieldWords & Controlled<Values, Output>): ReactElement {
  const { device } = useAccount();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DateTimeField
      mode="date"
      value={value}
      onChange={onChange}
      timeZone={device.timeZone()}
      {...words}
      error={error?.message}
    />
  );
}
