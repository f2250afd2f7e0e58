import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { makeStyles, type ColorName } from '@/styles/theme';
import { TYPE, type TextVariant } from '@/styles/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, style, ...rest }: Props): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles[variant], inks[color], center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, center: { textAlign: 'center' } });

const useInks = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
