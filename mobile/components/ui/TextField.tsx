import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/styles/theme';
import { Field, useFieldStyles, type FieldWords } from './Field';

type Props = FieldWords &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** Wraps the text, in a box that is at least this many lines high. */
    lines?: number;
  };

const LINE_HEIGHT = 20;
const PADDING = 16;

export function TextField({ label, hint, error, lines, ...input }: Props): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const sized = !!lines && { minHeight: lines * LINE_HEIGHT + 2 * PADDING, paddingTop: PADDING, paddingBottom: 0 };
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={2}
        multiline={!!lines}
        style={[
          styles.box,
          styles.value,
          (input.multiline || !!lines) && styles.multiline,
          sized,
          !!error && styles.invalid,
        ]}
        {...input}
      />
    </Field>
  );
}

export interface Controlled<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a form. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props & Controlled<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...props} />
  );
}

export const EMAIL_INPUT: TextInputProps = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };
export const CODE_INPUT: TextInputProps = { autoCapitalize: 'characters', autoCorrect: false };
