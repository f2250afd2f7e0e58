import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import type { FieldWords } from '@/components/ui/Field';
import { EMAIL_INPUT, FormText, type Controlled } from '@/components/ui/TextField';

/** On a small phone. A browser's field does not grow with its text. */
const LETTERS_PER_LINE = 30;

/** A list of email addresses, with a line for each so that none is sent unread. */
export function AddressesField<Values extends FieldValues, Output>(
  props: FieldWords & Controlled<Values, Output>,
): ReactElement {
  const text: string = useWatch({ control: props.control, name: props.name });
  const lines = (text.match(/\S+/g) ?? []).reduce((sum, word) => sum + Math.ceil(word.length / LETTERS_PER_LINE), 0);
  return <FormText {...props} {...EMAIL_INPUT} autoComplete="off" submitBehavior="blurAndSubmit" lines={lines || 1} />;
}
