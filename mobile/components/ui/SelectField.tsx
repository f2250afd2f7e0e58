import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, useFieldStyles, type FieldWords } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldWords {
  value: string | undefined;
  detail?: string;
  placeholder: string;
  onPress(): void;
}

/** A field whose value is chosen on another screen. */
export function SelectField({ value, detail, placeholder, onPress, ...words }: Props): ReactElement {
  const field = useFieldStyles();
  return (
    <Field {...words}>
      <Touchable
        aria-label={`${words.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[field.box, styles.row, !!words.error && field.invalid]}
      >
        <View style={styles.words}>
          <Text variant={value ? 'strong' : 'body'} color={value ? 'text' : 'secondary'}>
            {value ?? placeholder}
          </Text>
          {!!detail && (
            <Text variant="small" color="secondary">
              {detail}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" color="secondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, words: { flex: 1 } });
