import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, SIZES, useColors } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A line above the title. */
  eyebrow?: string;
  /** Defaults to true. */
  back?: boolean;
  /** Round buttons at the end. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, eyebrow, back = true, actions }: HeaderProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const smallLine = (text: string | undefined): ReactNode =>
    !!text && (
      <Text variant="small" color="onHeader" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    );
  return (
    <LinearGradient
      colors={[colors.headerFrom, colors.headerTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: top + 14 }]}
    >
      {back && navigation.canGoBack() && (
        <HeaderButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      )}
      <View style={styles.words}>
        {smallLine(eyebrow)}
        <Text variant="title" color="onHeader" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {smallLine(subtitle)}
      </View>
      {actions}
    </LinearGradient>
  );
}

export function HeaderButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
      <Icon name={icon} size={22} color="onHeader" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.gap,
    paddingHorizontal: SIZES.gutter + 3,
    paddingBottom: SIZES.headerOverlap + 14,
    backgroundColor: colors.headerFrom,
    borderBottomLeftRadius: 24,
    borderBottomRightRadius: 24,
  },
  words: { flex: 1, minHeight: SIZES.target, justifyContent: 'center' },
  button: {
    width: SIZES.target,
    borderRadius: SIZES.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.headerButton,
  },
}));
