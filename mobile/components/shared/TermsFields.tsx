import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Columns } from '@/components/ui/Row';
import { FormText } from '@/components/ui/TextField';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  freeMin: FieldPath<Values>;
  rate: FieldPath<Values>;
}

export function TermsFields<Values extends FieldValues, Output>({
  control,
  freeMin,
  rate,
}: Props<Values, Output>): ReactElement {
  return (
    <Columns>
      <FormText control={control} name={freeMin} label="Free minutes" inputMode="numeric" selectTextOnFocus />
      <FormText control={control} name={rate} label="Hourly rate ($)" inputMode="decimal" selectTextOnFocus />
    </Columns>
  );
}
