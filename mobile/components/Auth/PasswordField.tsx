import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFieldStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { FormText, type Controlled } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/styles/theme';

interface Props {
  label: string;
  isNew: boolean;
  onSubmit(): void;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  onSubmit,
  ...field
}: Props & Controlled<Values, Output>): ReactElement {
  const [isShown, setShown] = useState(false);
  const { box, value } = useFieldStyles();
  return (
    <View>
      <FormText
        {...field}
        hint={isNew ? 'Three or four unrelated words make a good one.' : undefined}
        secureTextEntry={!isShown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        style={[box, value, styles.input]}
      />
      <Touchable
        aria-label={isShown ? 'Hide what is typed' : 'Show what is typed'}
        onPress={() => setShown(!isShown)}
        style={styles.eye}
      >
        <Icon name={isShown ? 'eye-off-outline' : 'eye-outline'} color="secondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: SIZES.target + 4 },
  eye: { position: 'absolute', top: 24, right: 4, width: SIZES.target, alignItems: 'center', justifyContent: 'center' },
});
