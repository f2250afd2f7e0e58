import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TONES, useColors, type ColorName, type Tone } from '@/styles/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Draws the glyph itself: the start has loaded the font, and the library's component is two more for each icon. */
export function Icon({ name, size = 20, color = 'green' }: IconProps): ReactElement {
  const style = [styles.glyph, { fontSize: size, color: useColors()[color] }];
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

interface BadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted, rounded square. */
export function IconBadge({ name, tone = 'green', size = 38 }: BadgeProps): ReactElement {
  const backgroundColor = useColors()[TONES[tone].fill];
  const square = { width: size, height: size, borderRadius: size * 0.3, backgroundColor };
  return (
    <View style={[square, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={size * 0.54} color={TONES[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });
