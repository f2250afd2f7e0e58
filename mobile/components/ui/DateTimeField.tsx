import { wallTimeAt, type WallTime } from '@detention/core';
import type { ReactElement } from 'react';
import { DateTimeInput } from '@/device/views';
import { useSession } from '@/stores/hooks';
import { useIsDark } from '@/styles/theme';
import { Field, useFieldStyles, type FieldWords } from './Field';

interface Props extends FieldWords {
  value: WallTime | null;
  onChange(value: WallTime | null): void;
  /** Only for where an empty picker opens: the value is a plain wall time. */
  timeZone: string;
  mode?: 'datetime' | 'date';
}

export function DateTimeField({ value, onChange, timeZone, mode = 'datetime', ...words }: Props): ReactElement {
  const styles = useFieldStyles();
  const { device } = useSession();
  return (
    <Field {...words}>
      <DateTimeInput
        label={words.label}
        value={value}
        onChange={onChange}
        mode={mode}
        defaultValue={{ ...wallTimeAt(device.clock(), timeZone), second: 0 }}
        style={[styles.box, { paddingVertical: 0 }, !!words.error && styles.invalid]}
        textStyle={styles.value}
        isDark={useIsDark()}
      />
    </Field>
  );
}
