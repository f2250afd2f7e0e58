import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, SIZES } from '@/styles/theme';
import { TYPE } from '@/styles/typography';
import { useRevealable } from './reveal-error';
import { Text } from './Text';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldWords & { children: ReactNode }): ReactElement {
  const field = useRef<View>(null);
  useRevealable(field, !!error);
  return (
    <View ref={field} style={useFieldStyles().field}>
      <Text variant="smallStrong" color="secondary" aria-hidden>
        {label}
      </Text>
      {children}
      {!!(error ?? hint) && (
        <Text variant="small" color={error ? 'red' : 'secondary'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  field: { gap: 4 },
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    justifyContent: 'center',
    borderRadius: SIZES.controlRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.red },
  // A line height pushes the text of an iOS input off centre.
  value: { fontFamily: TYPE.body.fontFamily, fontSize: TYPE.body.fontSize, color: colors.text },
  multiline: { minHeight: 84, paddingVertical: 12, textAlignVertical: 'top' },
}));
