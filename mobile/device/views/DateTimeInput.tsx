import { formatDate, formatDateTime, wallTimeAsUtc, wallTimeAt, type WallTime } from '@detention/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimeInputProps } from './props';

type Mode = DateTimeInputProps['mode'];

interface Step {
  mode: Mode | 'time';
  date: Date;
}

function describe(value: WallTime | null, mode: Mode): string {
  if (!value) return mode === 'date' ? 'Choose a date' : 'Choose a date and time';
  const asUtc = wallTimeAsUtc(value);
  return mode === 'date' ? formatDate(asUtc, 'UTC') : formatDateTime(asUtc, 'UTC', { zone: false });
}

/** The picker runs in UTC, where every wall time exists exactly once, whatever zone the phone is in. */
export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { label, value, onChange, mode, defaultValue, style, textStyle, isDark } = props;
  const [step, setStep] = useState<Step | null>(null);
  const opensAt = new Date(wallTimeAsUtc(value ?? defaultValue));
  // Android needs two dialogs, and the library would join their answers in the phone's own zone.
  const isChained = mode === 'datetime' && Platform.OS === 'android';

  const open = (): void => {
    Keyboard.dismiss();
    setStep({ mode: isChained ? 'date' : mode, date: opensAt });
  };
  const confirm = (date: Date): void => {
    if (isChained && step?.mode === 'date') return setStep({ mode: 'time', date });
    setStep(null);
    onChange({ ...wallTimeAt(date.getTime(), 'UTC'), second: 0 });
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={describe(value, mode)}
        onPress={open}
        style={({ pressed }) => [{ justifyContent: 'center' }, style, pressed && { opacity: 0.7 }]}
      >
        <Text style={textStyle}>{describe(value, mode)}</Text>
      </Pressable>
      <DateTimePickerModal
        key={isChained ? step?.mode : mode}
        isVisible={step !== null}
        mode={step?.mode ?? mode}
        date={step?.date ?? opensAt}
        timeZoneName="UTC"
        isDarkModeEnabled={isDark}
        themeVariant={isDark ? 'dark' : 'light'}
        onConfirm={confirm}
        onCancel={() => setStep(null)}
      />
    </>
  );
}
