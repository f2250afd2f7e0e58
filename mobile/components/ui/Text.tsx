import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useColors, type ColorName } from '@/styles/theme';
import { TYPE, type TextVariant } from '@/styles/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TYPE[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
