import { moreTermsPhrases } from '@detention/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Controller, useFormState, useWatch, type Control } from 'react-hook-form';
import { Divider } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Columns, Row } from '@/components/ui/Row';
import { FormText } from '@/components/ui/TextField';
import { moreTermsFields, stopTermsFields, type MoreTermsText } from './terms-fields';

const CLOCK_ENDS = [
  { value: 'departed', label: 'Departed' },
  { value: 'completed', label: 'Completed' },
];
const ROUNDINGS = [
  { value: 'up', label: 'Round up' },
  { value: 'down', label: 'Round down' },
];
const OPTIONAL = { inputMode: 'decimal', placeholder: 'None' } as const;

const hiddenFields = stopTermsFields.omit({ freeMin: true, rateCents: true });

interface Props<Values extends MoreTermsText, Output> {
  control: Control<Values, unknown, Output>;
  /** More fields, for the end. */
  children?: ReactNode;
}

/** One row that says what is set, and opens to the fields. */
export function MoreTerms<Values extends MoreTermsText, Output>(props: Props<Values, Output>): ReactElement {
  const control = props.control as unknown as Control<MoreTermsText>;
  const values = useWatch({ control });
  const { errors } = useFormState({ control });
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && Object.keys(errors).some((field) => field in hiddenFields.shape)) setOpen(true);
  const terms = hiddenFields.safeParse(values).data ?? moreTermsFields.safeParse(values).data;
  const summary = terms
    ? moreTermsPhrases(terms)
        .join(', ')
        .replace(/^./, (first) => first.toUpperCase())
    : '';
  return (
    <>
      <Row title="More terms" subtitle={summary || 'Cap, steps, layover, deadlines'} onPress={() => setOpen(!isOpen)}>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Row>
      {isOpen && (
        <>
          <Field label="The clock ends at">
            <Controller
              control={control}
              name="clockEndsAt"
              render={({ field }) => (
                <Chips label="The clock ends at" options={CLOCK_ENDS} value={field.value} onChange={field.onChange} />
              )}
            />
          </Field>
          <Columns>
            <FormText control={control} name="stepMin" label="Step (minutes)" inputMode="numeric" placeholder="1" />
            <FormText control={control} name="capCents" label="Most it pays ($)" {...OPTIONAL} />
          </Columns>
          {!!values.stepMin && (
            <Controller
              control={control}
              name="stepRounding"
              render={({ field }) => (
                <Chips label="Rounding of steps" options={ROUNDINGS} value={field.value} onChange={field.onChange} />
              )}
            />
          )}
          <Columns>
            <FormText
              control={control}
              name="layoverCents"
              label="Layover ($)"
              hint="Flat, instead of hourly"
              {...OPTIONAL}
            />
            <FormText
              control={control}
              name="layoverAfterMin"
              label="Layover from"
              hint="Billable minutes"
              {...OPTIONAL}
            />
          </Columns>
          <Columns>
            <FormText
              control={control}
              name="noticeLeadMin"
              label="Notice due"
              hint="Minutes before free time ends"
              {...OPTIONAL}
            />
            <FormText
              control={control}
              name="submitWithinHours"
              label="Invoice due"
              hint="Hours after Departed"
              {...OPTIONAL}
            />
          </Columns>
          {props.children && <Divider />}
          {props.children}
        </>
      )}
    </>
  );
}
