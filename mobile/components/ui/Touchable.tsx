import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { SIZES } from '@/styles/theme';
import { showError } from './toast';

/** When it returns a promise, the control rests until that settles, and shows the error if it rejects. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((state: { busy: boolean }) => ReactNode);
}

/** The base of everything that can be tapped. */
export function Touchable({ onPress, style, disabled, children, ...rest }: TouchableProps): ReactElement {
  const [busy, setBusy] = useState(false);

  function press(): void {
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setBusy(true);
    result.catch(showError).finally(() => setBusy(false));
  }

  return (
    <Pressable
      role="button"
      disabled={disabled || busy}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    >
      {typeof children === 'function' ? children({ busy }) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: SIZES.target }, pressed: { opacity: 0.65 } });
