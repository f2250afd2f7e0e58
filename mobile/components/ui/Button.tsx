import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, SIZES, useColors, type ColorName } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

export type ButtonKind = 'primary' | 'secondary' | 'quiet' | 'danger';

interface Props {
  label: string;
  onPress: PressHandler;
  kind?: ButtonKind;
  icon?: IconName;
  disabled?: boolean;
  /** Shown after the label, such as a status `Tag`. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const INKS: Record<ButtonKind, ColorName> = { primary: 'onGreen', secondary: 'green', quiet: 'green', danger: 'red' };

export function Button({ label, onPress, kind = 'primary', icon, disabled, children, style }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.base, styles[kind], disabled && styles.disabled, style]}
    >
      {({ busy }) => (
        <>
          {busy ? <ActivityIndicator color={colors[ink]} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
          <Text variant="strong" color={ink} center style={styles.label}>
            {label}
          </Text>
          {children}
        </>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: SIZES.controlRadius,
  },
  label: { flexShrink: 1 },
  primary: { minHeight: SIZES.button, backgroundColor: colors.green },
  secondary: { minHeight: 52, backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  quiet: {},
  danger: { minHeight: 52, backgroundColor: colors.redTint },
  disabled: { opacity: 0.5 },
}));
