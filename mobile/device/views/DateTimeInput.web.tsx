import { toInstant, wallTimeAsUtc, wallTimeAt, type WallTime } from '@detention/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateTimeInputProps } from './props';

const INPUTS = {
  date: { type: 'date', min: '2000-01-01', max: '2199-12-31' },
  datetime: { type: 'datetime-local', min: '2000-01-01T00:00', max: '2199-12-31T23:59' },
};

/** Null while a part is missing, or while the year is still being typed and reads 0002 or 0020. */
function wallTimeIn({ valueAsNumber, validity }: HTMLInputElement): WallTime | null {
  return Number.isNaN(valueAsNumber) || !validity.valid ? null : wallTimeAt(valueAsNumber, 'UTC');
}

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { label, value, onChange, mode, style, textStyle, isDark } = props;
  const input = useRef<HTMLInputElement>(null);
  const text = value ? toInstant(wallTimeAsUtc(value)).slice(0, INPUTS[mode].min.length) : '';
  const { color, fontFamily, fontSize } = StyleSheet.flatten(textStyle) ?? {};

  // Not a controlled input: that would wipe the other parts whenever one is half typed.
  useEffect(() => {
    const element = input.current;
    if (element && element.value !== text && (text !== '' || wallTimeIn(element))) element.value = text;
  }, [text]);

  return (
    <View style={[{ justifyContent: 'center' }, style]}>
      <input
        ref={input}
        {...INPUTS[mode]}
        aria-label={label}
        onInput={(event) => onChange(wallTimeIn(event.currentTarget))}
        style={{
          flexGrow: 1,
          width: '100%',
          minWidth: 0,
          padding: 0,
          border: 0,
          background: 'none',
          colorScheme: isDark ? 'dark' : 'light',
          color: color as string | undefined,
          fontFamily,
          fontSize,
        }}
      />
    </View>
  );
}
