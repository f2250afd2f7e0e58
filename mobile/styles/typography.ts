import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };
/** Only the sign-in screens have it, so a start does not wait for it. */
export const BRAND_FONT = { PlayfairDisplay_700Bold };

function type(
  fontFamily: keyof typeof FONT_FILES | keyof typeof BRAND_FONT,
  fontSize: number,
  lineHeight: number,
  more?: TextStyle,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, ...more };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  brand: type('PlayfairDisplay_700Bold', 32, 40),
  amount: type('Inter_700Bold', 38, 46, TABULAR),
  stat: type('Inter_700Bold', 21, 26, TABULAR),
  title: type('Inter_600SemiBold', 22, 28),
  heading: type('Inter_600SemiBold', 18, 24),
  strong: type('Inter_600SemiBold', 16, 21),
  /** Times and money in a row. */
  figure: type('Inter_600SemiBold', 16, 21, TABULAR),
  body: type('Inter_400Regular', 16, 22),
  small: type('Inter_400Regular', 13, 18),
  smallStrong: type('Inter_600SemiBold', 13, 18),
  label: type('Inter_700Bold', 12, 16, { textTransform: 'uppercase', letterSpacing: 0.8 }),
  tab: type('Inter_600SemiBold', 11, 14),
};

export type TextVariant = keyof typeof TYPE;
